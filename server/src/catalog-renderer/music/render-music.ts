import { execFile } from 'node:child_process';
import { access, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { normalizeLoudness } from '../../audio/master-audio.js';
import type { Pcm } from '../../audio/pcm.js';
import { decodeAudio, filterPcm } from '../../audio/process-audio.js';
import { OperatorError } from '../../operator-error.js';
import { arrangeMusic, type MusicForm } from './arrange-music.js';
import type { Music } from './music-schema.js';

const DEFAULT_SOUNDFONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2';
/** A phone's speaker reproduces no deep bass, so the loudness goes to the range that it does. */
const PHONE_SPEAKER_FILTERS = [
  'highpass=f=50',
  'bass=gain=-3:f=120',
  'lowpass=f=14000',
];

/** Plays `music` with FluidSynth, at the target loudness. */
export async function renderMusic(
  music: Music,
  form: MusicForm,
  sampleRate: number,
): Promise<Pcm> {
  const wavFile = await runFluidSynth(
    arrangeMusic(music, form).toArray(),
    sampleRate,
  );
  const { pcm } = await decodeAudio(wavFile, sampleRate);
  return normalizeLoudness(await filterPcm(pcm, PHONE_SPEAKER_FILTERS));
}

async function runFluidSynth(
  midiFile: Uint8Array,
  sampleRate: number,
): Promise<Uint8Array> {
  const soundFontPath = process.env.SOUNDFONT_PATH ?? DEFAULT_SOUNDFONT_PATH;
  await access(soundFontPath).catch(() => {
    throw new OperatorError(
      `${soundFontPath}: Cannot read the SoundFont. Install fluid-soundfont-gm, or set SOUNDFONT_PATH`,
    );
  });
  const directory = await mkdtemp(join(tmpdir(), 'lipcue-music-'));
  const midiPath = join(directory, 'music.mid');
  const wavPath = join(directory, 'music.wav');
  try {
    await writeFile(midiPath, midiFile);
    await promisify(execFile)('fluidsynth', [
      ...['-ni', '-r', String(sampleRate), '-O', 'float', '-F', wavPath],
      ...[soundFontPath, midiPath],
    ]);
    return await readFile(wavPath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall === 'spawn fluidsynth') {
      throw new OperatorError(
        'Cannot run fluidsynth. Install FluidSynth to render music',
      );
    }
    throw error;
  } finally {
    await rm(directory, { recursive: true });
  }
}
