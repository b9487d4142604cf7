import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsDiskFull } from '../../../catalog/catalog-slice';
import type { DubbableSound, SoundRef } from '../../../sounds/dubbable-sound';
import { showDownloadProblem } from '../../../sounds/show-download-problem';
import { useDubbableSound } from '../../../sounds/use-dubbable-sound';

interface SoundLoaderProps {
  soundRef: SoundRef;
  onLoad(sound: DubbableSound): void;
  /** The user has already been told the cause. */
  onError(): void;
}

/** Draws nothing. Downloads a sound unless it is on the device, and reports the outcome. */
export function SoundLoader({
  soundRef,
  onLoad,
  onError,
}: SoundLoaderProps): null {
  const { sound, audioStatus } = useDubbableSound(soundRef);
  const isDiskFull = useSelector(selectIsDiskFull);
  // The status of the first render can be the failure of an earlier download.
  const [isRequested, setIsRequested] = useState(false);
  useEffect(() => setIsRequested(true), []);
  const isSettled = isRequested && audioStatus !== 'downloading';

  const reportOutcome = useEffectEvent(() => {
    if (sound && audioStatus === 'ready') {
      onLoad(sound);
    } else {
      showDownloadProblem(audioStatus, isDiskFull);
      onError();
    }
  });
  useEffect(() => {
    if (isSettled) {
      reportOutcome();
    }
  }, [isSettled]);

  return null;
}
