import { i18n } from '../i18n/i18n';
import { showToast } from '../toast/show-toast';
import type { AudioStatus } from './dubbable-sound';

/** Tells the user why a download ended without the audio. */
export function showDownloadProblem(
  audioStatus: AudioStatus,
  isDiskFull: boolean,
): void {
  if (audioStatus === 'offline') {
    showToast('info', i18n.t('sound.connectToDownload'));
  } else {
    showToast(
      'error',
      i18n.t(isDiskFull ? 'sound.diskFull' : 'sound.downloadFailed'),
    );
  }
}
