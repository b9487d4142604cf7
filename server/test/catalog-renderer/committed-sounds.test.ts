import { beforeAll, describe, expect, it } from 'vitest';
import { getDurationMs } from '../../src/audio/pcm.js';
import { renderableSourceSchema } from '../../src/catalog-renderer/source-schema.js';
import {
  DEFAULT_CATALOG_DIRECTORY,
  getSoundPaths,
} from '../../src/catalog/catalog-files.js';
import { readSounds } from '../../src/catalog/read-catalog.js';
import { readYamlFile } from '../../src/catalog/read-yaml-file.js';
import { measureAudio } from '../audio/measure-audio.js';

const sounds = await readSounds(DEFAULT_CATALOG_DIRECTORY);

describe.each(sounds.map(({ row, audio }) => [row.id, row, audio] as const))(
  '%s',
  (id, { transcript, durationMs }, audio) => {
    let measurement: Awaited<ReturnType<typeof measureAudio>>;

    beforeAll(async () => {
      measurement = await measureAudio(audio);
    });

    it('is within 1.5 LU of -16 LUFS', () => {
      expect(Math.abs(measurement.loudnessLufs + 16)).toBeLessThanOrEqual(1.5);
    });

    it('peaks below -1.5 dBFS', () => {
      expect(measurement.peakDbfs).toBeLessThan(-1.5);
    });

    it('lasts its durationMs, to within one AAC frame', () => {
      expect(
        Math.abs(getDurationMs(measurement.pcm) - durationMs),
      ).toBeLessThan(25);
    });

    it('has 500 ms without words at each end', () => {
      expect(
        transcript.filter(
          cue => cue.startMs < 500 || cue.endMs > durationMs - 500,
        ),
      ).toEqual([]);
    });

    it('has words that follow each other and have a duration', () => {
      const words = transcript.flatMap(cue => cue.words ?? []);

      expect(
        words.filter(
          (word, index) =>
            word.endMs <= word.startMs ||
            word.startMs < (words[index - 1]?.endMs ?? 0),
        ),
      ).toEqual([]);
    });

    it('has at most 8 words per cue', () => {
      expect(transcript.filter(cue => (cue.words ?? []).length > 8)).toEqual(
        [],
      );
    });

    it('was rendered from the current text of its source', async () => {
      const { script, recording } = await readYamlFile(
        getSoundPaths(DEFAULT_CATALOG_DIRECTORY, id).source,
        renderableSourceSchema,
      );
      const joinTexts = (items: { text: string }[]) =>
        items.map(item => item.text.replace(/[\s|]/g, '')).join('');

      expect(joinTexts(transcript)).toBe(
        joinTexts(recording?.cues ?? script?.lines ?? script?.rap ?? []),
      );
    });
  },
);
