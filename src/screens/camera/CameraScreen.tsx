import React, { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { selectIsDiskFull } from '../../catalog/catalog-slice';
import { Screen } from '../../components/Screen';
import { takeRecorded } from '../../dubs/take';
import { selectIsOnline } from '../../lifecycle/lifecycle-slice';
import type { StackScreenProps } from '../../navigation/routes';
import { useCameraPermission } from '../../recording/use-camera-permission';
import { useDubbableSound } from '../../sounds/use-dubbable-sound';
import { PermissionNotice } from './components/PermissionNotice';
import { SoundNotice } from './components/SoundNotice';
import { Viewfinder } from './components/Viewfinder';
import type { RecordedTake } from './hooks/use-camera-take';

export function CameraScreen({
  navigation,
  route,
}: StackScreenProps<'Camera'>): React.JSX.Element {
  const { soundRef, replacedDubId } = route.params;
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isDiskFull = useSelector(selectIsDiskFull);
  const { sound, audioStatus, retryDownload } = useDubbableSound(soundRef);
  const { permission, requestPermission } = useCameraPermission();

  useEffect(() => {
    if (isOnline) {
      retryDownload();
    }
  }, [isOnline, retryDownload]);

  function closeCamera(): void {
    if (replacedDubId) {
      navigation.replace('Result', { dubId: replacedDubId });
    } else {
      navigation.goBack();
    }
  }

  function openResult(take: RecordedTake): void {
    const dubId = createUuid();
    dispatch(takeRecorded({ ...take, dubId, replacedDubId }));
    navigation.replace('Result', { dubId });
  }

  if (!sound) {
    return <SoundNotice problem="missing" onClose={closeCamera} />;
  }
  if (permission === 'checking') {
    return <Screen isAlwaysDark>{null}</Screen>;
  }
  if (permission !== 'granted') {
    return (
      <PermissionNotice
        permission={permission}
        onRequest={requestPermission}
        onClose={closeCamera}
      />
    );
  }
  if (audioStatus === 'offline' || audioStatus === 'failed') {
    return (
      <SoundNotice
        problem={isDiskFull ? 'diskFull' : audioStatus}
        onRetry={retryDownload}
        onClose={closeCamera}
      />
    );
  }
  return (
    <Viewfinder
      sound={sound}
      isDownloaded={audioStatus === 'ready'}
      onRecorded={openResult}
      onClose={closeCamera}
    />
  );
}
