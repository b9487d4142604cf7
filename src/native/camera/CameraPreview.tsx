import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { Platform } from 'react-native';
import {
  CommonDynamicRanges,
  CommonResolutions,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../../services/camera';
import { isInForeground, subscribeToForeground } from '../foreground';
import { AndroidLookCamera } from './AndroidLookCamera';
import { startCapture } from './capture';
import { IosLookCamera } from './IosLookCamera';

export function CameraPreview({
  position,
  frameRate,
  colorMatrix,
  onRecorderChange,
  onUnavailable,
}: CameraPreviewProps): ReactElement {
  const isIos = Platform.OS === 'ios';
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    enableAudio: false,
    // Unlike the default iOS recorder, it starts the file's timeline at a known time.
    enablePersistentRecorder: isIos,
    fileType: 'mp4',
  });

  const isForeground = useSyncExternalStore(
    subscribeToForeground,
    isInForeground,
  );
  const [isStreaming, setIsStreaming] = useState(false);
  const [appliedConfiguration, setAppliedConfiguration] = useState('');
  const configuration = `${position}@${frameRate}`;
  const canCapture =
    isForeground && isStreaming && appliedConfiguration === configuration;

  const notifyRecorderChange = useEffectEvent(onRecorderChange);
  useEffect(() => {
    if (!canCapture) {
      return;
    }
    const controller = new AbortController();
    const source = { videoOutput, frameRate, signal: controller.signal };
    notifyRecorderChange({
      startCapture: outputPath => startCapture(source, outputPath),
    });
    return () => {
      controller.abort();
      notifyRecorderChange(null);
    };
  }, [canCapture, videoOutput, frameRate]);

  const LookCamera = isIos ? IosLookCamera : AndroidLookCamera;
  return (
    <LookCamera
      colorMatrix={colorMatrix}
      device={position}
      isActive={isForeground}
      outputs={[videoOutput]}
      constraints={[
        { fps: frameRate },
        // Stabilization delays frames by up to a second.
        { videoStabilizationMode: 'off' },
        { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
        { resolutionBias: videoOutput },
      ]}
      mirrorMode={position === 'front' ? 'on' : 'off'}
      orientationSource="interface"
      onConfigured={() => setAppliedConfiguration(configuration)}
      onStarted={() => setIsStreaming(true)}
      onStopped={() => setIsStreaming(false)}
      onInterruptionStarted={() => setIsStreaming(false)}
      onInterruptionEnded={() => setIsStreaming(true)}
      onError={() => {
        setAppliedConfiguration('');
        onUnavailable();
      }}
    />
  );
}
