import {
  DEFAULT_LIMIT_DBFS,
  masterAudio,
  type MasteredAudio,
} from '../audio/master-audio.js';
import { getPeak, type Pcm } from '../audio/pcm.js';
import { decodeAudio } from '../audio/process-audio.js';

const MAX_PEAK_DBFS = -1.7;
const LIMIT_STEP_DB = 1;
const OVERSAMPLED_RATE = 192_000;

/** AAC adds higher peaks to drums than to speech, so the limit is lowered until the decoded file's true peak passes. */
export async function masterBelowPeakLimit(pcm: Pcm): Promise<MasteredAudio> {
  for (let limitDbfs = DEFAULT_LIMIT_DBFS; ; limitDbfs -= LIMIT_STEP_DB) {
    const mastered = await masterAudio(pcm, limitDbfs);
    const decoded = await decodeAudio(mastered.audio, OVERSAMPLED_RATE);
    if (20 * Math.log10(getPeak(decoded.pcm.samples)) <= MAX_PEAK_DBFS) {
      return mastered;
    }
  }
}
