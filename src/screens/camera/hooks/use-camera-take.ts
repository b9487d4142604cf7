import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { Take } from '../../../dubs/take';
import type { TakeOutcome } from '../../../recording/take-session';
import { useTake, type TakeControls } from '../../../recording/use-take';
import { selectSettings } from '../../../settings/settings-slice';
import type { DubbableSound } from '../../../sounds/dubbable-sound';
import { useForegroundToast } from './use-foreground-toast';

export type RecordedTake = Omit<Take, 'dubId' | 'replacedDubId'>;

/** Records with the remembered settings, and tells the user why a take ended early. */
export function useCameraTake(
  sound: DubbableSound,
  isDownloaded: boolean,
  onRecorded: (take: RecordedTake) => void,
): TakeControls {
  const { t } = useTranslation();
  const { speed, timerSeconds, lookId } = useSelector(selectSettings);
  const showToast = useForegroundToast();

  function handleFinish(outcome: TakeOutcome): void {
    switch (outcome.status) {
      case 'recorded':
        if (outcome.wasInterrupted) {
          showToast('info', t('camera.interruptedAndKept'));
        }
        return onRecorded({
          ...outcome.video,
          sourceType: 'camera',
          sound,
          speed,
          lookId,
        });
      case 'too_short':
        return showToast('info', t('camera.tooShort'));
      case 'interrupted':
        return showToast('info', t('camera.interrupted'));
      case 'failed':
        return showToast('error', t('camera.captureFailed'));
    }
  }

  return useTake({
    audioPath: isDownloaded ? sound.audioPath : null,
    soundDurationMs: sound.durationMs,
    speed,
    timerSeconds,
    onFinish: handleFinish,
  });
}
