import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { DEFAULT_CATALOG_DIRECTORY } from '../src/catalog/catalog-files.js';
import { readCatalog } from '../src/catalog/read-catalog.js';
import {
  createAudio,
  CUE,
  TITLE,
  writeCatalog,
  type SoundFixture,
} from './support/catalog-fixture.js';

describe('readCatalog', () => {
  it.each<[string, SoundFixture, string]>([
    [
      'a missing translation',
      { source: { title: { ...TITLE, ko: undefined } } },
      'sounds/oops.yaml: title.ko: Required',
    ],
    [
      'an unknown mood',
      { source: { mood: 'grumpy' } },
      'sounds/oops.yaml: mood: Invalid option',
    ],
    [
      'a misspelled key',
      { source: { langauge: 'fr' } },
      'sounds/oops.yaml: Unrecognized key: "langauge"',
    ],
    [
      'too few waveform peaks',
      { rendered: { waveformPeaks: [1] } },
      'rendered/oops.json: waveformPeaks: Too small',
    ],
    [
      'a duration over 10 minutes',
      { rendered: { durationMs: 600_001 } },
      'rendered/oops.json: durationMs: Too big',
    ],
    [
      'a cue that ends after the audio',
      { rendered: { durationMs: 1000 } },
      'rendered/oops.json: transcript[0].endMs: Expected 500 to 1000, received 1500',
    ],
    [
      'cues out of order',
      { rendered: { transcript: [CUE, { ...CUE, startMs: 100 }] } },
      'rendered/oops.json: transcript[1].startMs: Expected at least 500, received 100',
    ],
    [
      'a word outside its cue',
      { rendered: { transcript: [{ ...CUE, endMs: 1400 }] } },
      'rendered/oops.json: transcript[0].words[1].endMs: Expected 800 to 1400, received 1500',
    ],
    [
      "words that differ from the cue's text",
      { rendered: { transcript: [{ ...CUE, text: 'Your pizza!' }] } },
      'rendered/oops.json: transcript[0].words: Expected texts that concatenate',
    ],
    [
      'truncated audio',
      { audio: createAudio().subarray(0, 30) },
      'rendered/oops.m4a: Expected a complete M4A file',
    ],
    [
      'text named .m4a',
      { audio: Buffer.from('This is not audio.') },
      'rendered/oops.m4a: Expected a complete M4A file',
    ],
  ])('refuses a sound with %s', async (_, sound, expectedMessage) => {
    const directory = await writeCatalog({ oops: sound });

    await expect(readCatalog(directory)).rejects.toThrow(expectedMessage);
  });

  it.each([
    [
      'an unknown sound',
      '2027-01-15: nobody',
      /schedule\.yaml: \["2027-01-15"\]: No sound has the id "nobody"/,
    ],
    [
      'an impossible date',
      '2027-02-30: last-slice',
      /schedule\.yaml: \["2027-02-30"\]: Expected entries/,
    ],
    [
      'a date without a sound',
      '2027-01-15:',
      /schedule\.yaml: \["2027-01-15"\]: Required/,
    ],
    [
      'a repeated date',
      '2027-01-15: last-slice\n2027-01-15: last-slice',
      /schedule\.yaml: Map keys must be unique at line 2/,
    ],
  ])('refuses a schedule with %s', async (_, schedule, expectedMessage) => {
    const directory = await writeCatalog(undefined, {
      'schedule.yaml': schedule,
    });

    await expect(readCatalog(directory)).rejects.toThrow(expectedMessage);
  });

  it('refuses two sounds with the same language', async () => {
    const frenchSound = { source: { language: 'fr' } };
    const directory = await writeCatalog({
      bonjour: frenchSound,
      salut: frenchSound,
    });

    await expect(readCatalog(directory)).rejects.toThrow(
      'sounds/salut.yaml: language: "fr" is already set on bonjour',
    );
  });

  it.each([
    ['CR line endings', '# January\r2027-01-15: last-slice\r'],
    ['a no-break space after a key', '2027-01-15:\u00a0last-slice'],
    ['no-break spaces as indentation', '\u00a0\u00a02027-01-15: last-slice'],
  ])('reads a schedule with %s', async (_, schedule) => {
    const directory = await writeCatalog(undefined, {
      'schedule.yaml': schedule,
    });

    expect((await readCatalog(directory)).schedule).toEqual([
      { date: '2027-01-15', soundId: 'last-slice' },
    ]);
  });

  it('keeps a no-break space inside a title', async () => {
    const directory = await writeCatalog({
      question: { source: { title: { ...TITLE, fr: 'Qui\u00a0?' } } },
    });

    expect((await readCatalog(directory)).sounds[0]?.row.title.fr).toBe(
      'Qui\u00a0?',
    );
  });

  it('names the render command for a sound that is not rendered', async () => {
    const directory = await writeCatalog();
    await rm(join(directory, 'rendered/last-slice.json'));

    await expect(readCatalog(directory)).rejects.toThrow(
      'sounds/last-slice.yaml: Not rendered. Run "npm run catalog:render -- last-slice"',
    );
  });

  it('refuses an empty sound file', async () => {
    const directory = await writeCatalog(undefined, {
      'sounds/last-slice.yaml': '',
    });

    await expect(readCatalog(directory)).rejects.toThrow(
      'sounds/last-slice.yaml: The file is empty',
    );
  });

  it('refuses a sound without audio', async () => {
    const directory = await writeCatalog();
    await rm(join(directory, 'rendered/last-slice.m4a'));

    await expect(readCatalog(directory)).rejects.toThrow(
      'rendered/last-slice.m4a: Cannot read the file (ENOENT)',
    );
  });

  it.each(['My Sound.yaml', 'my-sound.yml'])(
    'refuses the file name "%s"',
    async fileName => {
      const directory = await writeCatalog(undefined, {
        [`sounds/${fileName}`]: '',
      });

      await expect(readCatalog(directory)).rejects.toThrow(
        `${fileName}: Expected the name <id>.yaml`,
      );
    },
  );

  it('refuses a catalog without sounds', async () => {
    const directory = await writeCatalog({}, { 'sounds/notes.txt': '' });

    await expect(readCatalog(directory)).rejects.toThrow(
      'Expected at least one <id>.yaml',
    );
  });

  it('refuses a file that is not UTF-8', async () => {
    const directory = await writeCatalog(undefined, {
      'sounds/last-slice.yaml': Buffer.from('title: Dernière', 'latin1'),
    });

    await expect(readCatalog(directory)).rejects.toThrow(
      /last-slice\.yaml: .* not valid for encoding utf-8/,
    );
  });

  it('reports every invalid sound at once', async () => {
    const invalidSound = { source: { isFree: 'maybe' } };
    const directory = await writeCatalog({
      first: invalidSound,
      second: invalidSound,
    });

    await expect(readCatalog(directory)).rejects.toThrow(
      /first\.yaml: isFree: .*\n.*second\.yaml: isFree: /,
    );
  });

  it('reads a file with a byte order mark and CRLF line endings', async () => {
    const directory = await writeCatalog();
    const path = join(directory, 'sounds/last-slice.yaml');
    const text = await readFile(path, 'utf8');
    await writeFile(path, `\uFEFF${text.replaceAll('\n', '\r\n')}`);

    expect((await readCatalog(directory)).sounds[0]?.row.title).toEqual(TITLE);
  });

  it('ignores hidden files', async () => {
    const directory = await writeCatalog(undefined, {
      'sounds/._last-slice.yaml': '\0\0',
    });

    expect((await readCatalog(directory)).sounds).toHaveLength(1);
  });
});

describe('the committed catalog', () => {
  it('is valid', async () => {
    const { sounds } = await readCatalog(DEFAULT_CATALOG_DIRECTORY);

    expect(sounds.map(sound => sound.row.id)).toContain('the-last-slice');
  });
});
