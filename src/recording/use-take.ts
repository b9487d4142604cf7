import { useEffect, useRef, useState } from 'react';
import {
  useSoundPlayback,
  type SoundPlayback,
} from '../playback/use-sound-playback';
import type { CameraRecorder } from '../services/camera';
import { useServices } from '../services/services-context';
import {
  TakeSession,
  type StopReason,
  type TakeOutcome,
  type TakeState,
} from './take-session';

/** Stop and Cancel take the place of Record, and must not receive a double tap's second half. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface TakeOptions {
  /** Null while the sound's file is not on the device. */
  audioPath: string | null;
  soundDurationMs: number;
  speed: number;
  timerSeconds: number;
  /** The state stays `finishing` after the outcome `recorded`, and otherwise returns to `idle`. */
  onFinish(outcome: TakeOutcome): void;
}

export interface TakeControls {
  state: TakeState;
  /** Also plays rehearsals, while the state is `idle`. */
  playback: SoundPlayback;
  canStart: boolean;
  canStop: boolean;
  start(): void;
  stop(): void;
  /** Receives the camera preview's recorder. */
  setRecorder(recorder: CameraRecorder | null): void;
}

/** Connects a `TakeSession` to the camera, the sound and the app's lifecycle. */
export function useTake({
  audioPath,
  soundDurationMs,
  speed,
  timerSeconds,
  onFinish,
}: TakeOptions): TakeControls {
  const { device, files } = useServices();
  const [state, setState] = useState<TakeState>({ phase: 'idle' });
  const [recorder, setRecorder] = useState<CameraRecorder | null>(null);
  const [isDoubleTapPossible, setIsDoubleTapPossible] = useState(false);
  const sessionRef = useRef<TakeSession | null>(null);

  const stopSession = (reason: StopReason): void =>
    sessionRef.current?.stop(reason);
  const interruptSession = (): void => stopSession('interruption');

  const playback: SoundPlayback = useSoundPlayback({
    path: audioPath,
    rate: 1 / speed,
    durationMs: soundDurationMs,
    onEnd: () => stopSession('sound_ended'),
    // One capture lead cannot describe both sides of a stall.
    onStall: interruptSession,
    // A rehearsal has no paused state, so it rewinds.
    onInterruption: () =>
      sessionRef.current ? interruptSession() : playback.stop(),
    onError: interruptSession,
  });

  useEffect(() => () => sessionRef.current?.stop('unmount'), []);
  useEffect(() => () => sessionRef.current?.stop('interruption'), [recorder]);
  useEffect(
    () =>
      device.subscribeToForeground(isForeground => {
        if (!isForeground) {
          sessionRef.current?.stop('interruption');
        }
      }),
    [device],
  );

  async function start(): Promise<void> {
    if (sessionRef.current || !recorder) {
      return;
    }
    playback.stop();
    setIsDoubleTapPossible(true);
    setTimeout(() => setIsDoubleTapPossible(false), DOUBLE_TAP_INTERVAL_MS);

    sessionRef.current = new TakeSession({
      timerSeconds,
      recorder,
      files,
      startSound: playback.play,
      stopSound() {
        playback.pause();
        return {
          audioOriginMs: playback.getAudioOriginMs(),
          stallStartMs: playback.getStallStartMs(),
        };
      },
      onStateChange: setState,
    });
    const outcome = await sessionRef.current.run();
    if (outcome.status !== 'recorded') {
      sessionRef.current = null;
      playback.stop();
      setState({ phase: 'idle' });
    }
    onFinish(outcome);
  }

  return {
    state,
    playback,
    canStart:
      recorder !== null && !['loading', 'failed'].includes(playback.status),
    canStop: !isDoubleTapPossible && state.phase !== 'finishing',
    start,
    stop: () => stopSession('user'),
    setRecorder,
  };
}
