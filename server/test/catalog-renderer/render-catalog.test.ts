import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { stringify } from 'yaml';
import { encodeM4a } from '../../src/audio/process-audio.js';
import { renderCatalog } from '../../src/catalog-renderer/render-catalog.js';
import { readSounds } from '../../src/catalog/read-catalog.js';
import { languageSchema } from '../../src/catalog/sound-schema.js';
import {
  createTone,
  findOnsetMs,
  measureAudio,
} from '../audio/measure-audio.js';

const LINE = { text: 'Hello there', voice: 'robot' };
const MUSIC = { style: 'house', tempo: 120, key: 'C major', chords: [1] };
const CUE = { startMs: 100, endMs: 900, text: 'Beep' };

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'lipcue-render-'));
  await mkdir(join(directory, 'sounds'));
  await writeFile(
    join(directory, 'tone.m4a'),
    await encodeM4a(createTone(440, 0.1, 1024)),
  );
});

afterEach(() => rm(directory, { recursive: true }));

function writeSource(id: string, content: object) {
  const title = Object.fromEntries(
    languageSchema.options.map(language => [language, id]),
  );
  const source = {
    title,
    mood: 'funny',
    category: 'line',
    isFree: true,
    ...content,
  };
  return writeFile(join(directory, 'sounds', `${id}.yaml`), stringify(source));
}

function renderIds(...ids: string[]) {
  return renderCatalog(directory, ids, () => {});
}

async function renderSource(content: object) {
  await writeSource('sample', content);
  await renderIds();
  const [sound] = await readSounds(directory);
  return { ...sound!.row, audio: sound!.audio };
}

function renderLines(...lines: object[]) {
  return renderSource({
    script: { lines: lines.map(line => ({ ...LINE, ...line })) },
  });
}

describe('a script', () => {
  it.each([
    ['Hello there, | my friend', ['Hello there,', 'my friend']],
    ['Hello|there', ['Hello', 'there']],
    ['昨日の夜、|食べた。', ['昨日の夜、', '食べた。']],
  ])('splits %j into cues', async (text, expectedTexts) => {
    const { transcript } = await renderLines({ text });

    expect(transcript.map(cue => cue.text)).toEqual(expectedTexts);
  });

  it('separates words at a no-break space', async () => {
    const [cue] = (await renderLines({ text: 'Hello\u00a0there' })).transcript;

    expect(cue!.words!.map(word => word.text.trim())).toEqual([
      'Hello',
      'there',
    ]);
  });

  it('waits pauseMs after a line', async () => {
    const { transcript } = await renderLines({ pauseMs: 900 }, {});

    expect(transcript[1]!.startMs - transcript[0]!.endMs).toBe(900);
  });

  it('shows text and says spoken', async () => {
    const [cue] = (await renderLines({ text: 'A', spoken: 'Unbelievable' }))
      .transcript;

    expect(cue!.text).toBe('A');
    expect(cue!.endMs - cue!.startMs).toBeGreaterThan(600);
  });

  it('marks a synthetic voice as AI', async () => {
    expect((await renderLines({})).isAi).toBe(true);
  });
});

describe('a recording', () => {
  const recording = { file: '../tone.m4a', cues: [CUE] };

  it('gains the silence that puts its cues 500 ms from each end', async () => {
    expect(await renderSource({ recording })).toMatchObject({
      durationMs: 1800,
      transcript: [{ startMs: 500, endMs: 1300, text: 'Beep' }],
      isAi: false,
    });
  });

  it('moves its audio with its cues', async () => {
    const { pcm } = await measureAudio(
      (
        await renderSource({ recording })
      ).audio,
    );

    expect(findOnsetMs(pcm, 0)).toBeCloseTo(400, -1);
  });
});

describe('an invalid source', () => {
  it.each([
    ['script: Expected exactly one of script and recording', {}],
    [
      'script.lines[0].voice: Invalid option',
      { script: { lines: [{ ...LINE, voice: 'pirate' }] } },
    ],
    [
      'script.lines[0]: Unrecognized key: "pause"',
      { script: { lines: [{ ...LINE, pause: 1 }] } },
    ],
    [
      'script.lines[1].text: Expected a word',
      { script: { lines: [LINE, { ...LINE, text: '🍕' }] } },
    ],
    [
      'script.lines[0].spoken: Expected the 2 words',
      { script: { lines: [{ ...LINE, spoken: 'Hi' }] } },
    ],
    [
      'script.music: Required',
      { script: { rap: [{ ...LINE, rhythm: 'x.x.' }] } },
    ],
    ['script.music.bars: Expected', { script: { music: MUSIC } }],
    [
      'script.music.key: Expected',
      { script: { music: { ...MUSIC, bars: 1, key: 'H' } } },
    ],
    [
      'script.music.lead.melody: Expected a multiple of 16 steps, received 3',
      {
        script: {
          music: {
            ...MUSIC,
            bars: 1,
            lead: { instrument: 'flute', melody: '1-3' },
          },
        },
      },
    ],
    [
      'recording.file: Cannot read',
      { recording: { file: 'missing.wav', cues: [] } },
    ],
    [
      'recording.file: Cannot decode',
      { recording: { file: 'sample.yaml', cues: [] } },
    ],
    [
      'recording.cues[0].endMs: Expected 100 to 1024',
      { recording: { file: '../tone.m4a', cues: [{ ...CUE, endMs: 5000 }] } },
    ],
  ])('is refused with "%s"', async (message, content) => {
    await expect(renderSource(content)).rejects.toThrow(
      `sample.yaml: ${message}`,
    );
  });
});

describe('renderCatalog', () => {
  beforeEach(async () => {
    await writeSource('invalid', {});
    await writeSource('valid', { script: { lines: [LINE] } });
  });

  it('renders only the requested ids', async () => {
    await renderIds('valid');

    expect(await readdir(join(directory, 'rendered'))).toEqual([
      'valid.json',
      'valid.m4a',
    ]);
  });

  it('renders the valid sounds after an invalid one', async () => {
    await expect(renderIds()).rejects.toThrow('invalid.yaml');

    expect(await readdir(join(directory, 'rendered'))).toEqual([
      'valid.json',
      'valid.m4a',
    ]);
  });

  it('refuses an unknown id', async () => {
    await expect(renderIds('other')).rejects.toThrow(
      'No sound has the id "other"',
    );
  });
});
