import {
  applyEnvelope,
  applyGain,
  getDurationMs,
  mixPcm,
  type Pcm,
} from '../audio/pcm.js';
import type { Cue } from '../catalog/sound-schema.js';
import type { Mixdown } from './mixdown.js';

const DUCKING_DB = -5;
const DUCKING_RAMP_MS = 120;
const FADE_OUT_MS = 400;

/** Adds `music` under the voice, `levelDb` relative to it, and ducks it further during each cue. */
export function mixMusicUnderVoice(
  voice: Mixdown,
  music: Pcm,
  levelDb: number,
): Mixdown {
  const duckedMusic = applyEnvelope(applyGain(music, levelDb), positionMs =>
    getDuckingGain(voice.transcript, positionMs),
  );
  const clips = [voice.pcm, duckedMusic].map(pcm => ({ pcm, startMs: 0 }));
  return {
    ...voice,
    pcm: mixPcm(clips, getDurationMs(voice.pcm), music.sampleRate),
  };
}

/** Cuts or pads `pcm` to `endMs`, fading out over the last `fadeMs`. */
export function fadeOutAt(pcm: Pcm, endMs: number, fadeMs = FADE_OUT_MS): Pcm {
  return applyEnvelope(
    mixPcm([{ pcm, startMs: 0 }], endMs, pcm.sampleRate),
    positionMs => Math.min(1, (endMs - positionMs) / fadeMs),
  );
}

function getDuckingGain(cues: Cue[], positionMs: number): number {
  const distanceToCueMs = cues.reduce(
    (distanceMs, cue) =>
      Math.min(
        distanceMs,
        Math.max(0, cue.startMs - positionMs, positionMs - cue.endMs),
      ),
    DUCKING_RAMP_MS,
  );
  return 10 ** ((DUCKING_DB * (1 - distanceToCueMs / DUCKING_RAMP_MS)) / 20);
}
