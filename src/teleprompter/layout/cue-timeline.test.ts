import fc from 'fast-check';
import { createCue, removeDirectionMarks } from '../../../test/fixtures/cues';
import { createTimeline, getActiveBlockIndex } from './cue-timeline';
import { layoutScrollingRows } from './row-keyframes';
import { segmentCue } from './segment-cue';

const SEEDED = { seed: 1, numRuns: 40 };

/** A monospaced font in which a line holds 20 letters. */
const METRICS = {
  fontSize: 25,
  maxWidth: 200,
  getTextWidth: text => removeDirectionMarks(text).length * 10,
};

const createBlocks = cues =>
  createTimeline(cues.map(segmentCue), METRICS, true);
const getLines = blocks =>
  blocks.flatMap(({ rows }) => rows).filter(row => row.type === 'line');

/** Returns the texts of `line` from left to right. */
function getVisualTexts(line) {
  return line.runs
    .flatMap(run =>
      run.texts.map(({ text, centerX }) => ({
        text,
        x: run.centerX + centerX,
      })),
    )
    .sort((first, second) => first.x - second.x)
    .map(({ text }) => removeDirectionMarks(text));
}

const transcripts = fc
  .array(
    fc.record({
      text: fc.string({
        unit: fc.constantFrom(...'abW  \n!(1بها私のー、कि😀'),
        maxLength: 200,
        size: 'max',
      }),
      gapMs: fc.integer({ min: 0, max: 4000 }),
      durationMs: fc.integer({ min: 200, max: 9000 }),
      speaker: fc.constantFrom('A', 'B', null),
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map(turns => {
    let endMs = 0;
    return turns.map(({ text, gapMs, durationMs, speaker }) => {
      const startMs = endMs + gapMs;
      endMs = startMs + durationMs;
      return createCue(text, startMs, endMs, speaker);
    });
  });

function assertForTranscripts(check) {
  fc.assert(
    fc.property(transcripts, cues => {
      check(createBlocks(cues), cues);
    }),
    SEEDED,
  );
}

describe('for any transcript', () => {
  it('shows every character once', () => {
    const sortCharacters = text =>
      [...text.replace(/[\s\u200D]/g, '')].sort().join('');
    assertForTranscripts((blocks, cues) =>
      expect(
        sortCharacters(getLines(blocks).flatMap(getVisualTexts).join('')),
      ).toBe(sortCharacters(cues.map(cue => cue.text).join(''))),
    );
  });

  it('keeps a line active from its first word to its last', () => {
    assertForTranscripts(blocks => {
      const arrivalTimesMs = blocks.map(block => block.arrivalMs);
      for (const line of getLines(blocks)) {
        for (const positionMs of [line.startMs + 0.01, line.endMs - 0.01]) {
          const index = getActiveBlockIndex(arrivalTimesMs, positionMs);
          expect(blocks[index].rows).toContain(line);
        }
      }
    });
  });

  it('fills each run forward in time and in space', () => {
    const isAscending = values =>
      values.every((value, i) => i === 0 || value > values[i - 1] - 1e-6);
    assertForTranscripts(blocks => {
      for (const run of getLines(blocks).flatMap(line => line.runs)) {
        expect(isAscending(run.fillTimesMs)).toBe(true);
        expect(isAscending(run.fillWidths)).toBe(true);
      }
    });
  });

  it('puts the active row on the same reading line, and keeps the next one readable', () => {
    assertForTranscripts(blocks => {
      const { rows } = layoutScrollingRows(blocks, 50);
      blocks.forEach((_, index) => {
        const [active, next] = [index, index + 1].map(blockIndex =>
          rows.find(row => row.blockIndex === blockIndex),
        );
        expect(active.keyframes[index].centerY).toBeCloseTo(68);
        expect(next?.keyframes[index].opacity ?? 1).toBeGreaterThanOrEqual(0.6);
      });
    });
  });
});

it.each([
  ['500 ms before its first word', 3500, 3000],
  ['no sooner than the previous word ends', 2700, 2500],
])('brings a line %s', (_, startMs, expectedMs) => {
  const blocks = createBlocks([
    createCue('One'),
    createCue('Two', startMs, 5000),
  ]);
  expect(blocks.at(-1).arrivalMs).toBe(expectedMs);
});

it.each([
  [1499, ['countdown', 'line', 'line']],
  [1500, ['countdown', 'line', 'countdown', 'line']],
])('for a gap of %d ms between two words, shows %j', (gapMs, expectedTypes) => {
  const words = [
    { text: 'Extraordinary ', startMs: 500, endMs: 1000 },
    { text: 'circumstances', startMs: 1000 + gapMs, endMs: 4000 },
  ];
  const rows = createBlocks([
    { ...createCue('Extraordinary circumstances'), words },
  ]).flatMap(block => block.rows);
  expect(rows.map(row => row.type)).toEqual(expectedTypes);
});

it('scrolls a 200-character cue one wrapped line at a time', () => {
  const blocks = createBlocks([createCue('word '.repeat(40), 500, 20_000)]);
  expect(blocks.slice(1).map(({ rows }) => rows.length)).toEqual(
    Array(10).fill(1),
  );
});

it('balances the two lines of a cue', () => {
  const lines = getLines(
    createBlocks([createCue('I trusted you with the pizza')]),
  );
  expect(lines.map(getVisualTexts)).toEqual([
    ['I', 'trusted', 'you'],
    ['with', 'the', 'pizza'],
  ]);
});

it.each([
  ['أريد New York!', ['!', 'New', 'York', 'أريد']],
  ['Say يا جدتي now', ['Say', 'جدتي', 'يا', 'now']],
  ['هات الـWiFi', ['WiFi', 'الـ', 'هات']],
  ['😀 يا جدتي', ['جدتي', 'يا', '😀']],
])('orders the mixed-direction cue %s', (text, expectedTexts) => {
  const [line] = getLines(createBlocks([createCue(text)]));
  expect(getVisualTexts(line)).toEqual(expectedTexts);
});
