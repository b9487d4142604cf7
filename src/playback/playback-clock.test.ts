import fc from 'fast-check';
import { simulatePlayback } from '../../test/simulate-playback';
import { PlaybackClock } from './playback-clock';

const SEEDED = { seed: 1, numRuns: 60 };

const scenarios = fc.record({
  rate: fc.constantFrom(2, 4 / 3, 1, 2 / 3, 1 / 2, 1 / 3),
  soundDurationMs: fc.constant(8000),
  // At least one event in 8 is delivered within 5 ms.
  delaysMs: fc
    .array(fc.integer({ min: 0, max: 40 }), { maxLength: 7 })
    .map(delaysMs => [...delaysMs, 5]),
  firstEventMs: fc.integer({ min: 1, max: 50 }),
});
const intervals = fc.record({
  startMs: fc.integer({ min: 1400, max: 2500 }),
  durationMs: fc.integer({ min: 300, max: 1200 }),
});

function getMaxErrorMs(frames, fromMs) {
  return Math.max(
    ...frames.filter(({ timeMs }) => timeMs >= fromMs).map(f => f.errorMs),
  );
}

describe('the displayed position', () => {
  it('settles within 10 ms of the sound at every rate', () => {
    fc.assert(
      fc.property(scenarios, scenario => {
        const { frames } = simulatePlayback(scenario);
        expect(getMaxErrorMs(frames, 600)).toBeLessThan(10);
      }),
      SEEDED,
    );
  });

  it('never moves backward', () => {
    fc.assert(
      fc.property(scenarios, intervals, (scenario, stall) => {
        const { frames } = simulatePlayback({ ...scenario, stall });
        const positionsMs = frames.map(frame => frame.displayedMs);
        expect(positionsMs).toEqual([...positionsMs].sort((a, b) => a - b));
      }),
      SEEDED,
    );
  });

  it('freezes during a stall', () => {
    const { frames } = simulatePlayback({
      rate: 1,
      soundDurationMs: 8000,
      delaysMs: [0],
      stall: { startMs: 2000, durationMs: 1000 },
    });
    const frame = frames.find(({ timeMs }) => timeMs > 2950);
    expect(frame.displayedMs).toBeCloseTo(2150, -1);
  });

  it('is within 20 ms of the sound 250 ms after a stall', () => {
    fc.assert(
      fc.property(scenarios, intervals, (scenario, stall) => {
        const delaysMs = [35, 5, 40];
        const { frames } = simulatePlayback({ ...scenario, delaysMs, stall });
        const resumeMs = stall.startMs + stall.durationMs;
        expect(getMaxErrorMs(frames, resumeMs + 250)).toBeLessThanOrEqual(20);
      }),
      SEEDED,
    );
  });
});

describe('stall detection', () => {
  it('reports a sound that held its position', () => {
    fc.assert(
      fc.property(scenarios, intervals, (scenario, stall) =>
        simulatePlayback({ ...scenario, stall }).clock.hasStalled(),
      ),
      SEEDED,
    );
  });

  it('does not report events that a blocked thread delivered late', () => {
    fc.assert(
      fc.property(scenarios, intervals, (scenario, threadBlock) => {
        const { clock } = simulatePlayback({ ...scenario, threadBlock });
        expect(clock.hasStalled()).toBe(false);
      }),
      SEEDED,
    );
  });
});

describe('the audio origin', () => {
  it('is at most 5 ms late, and ignores the samples after a stall', () => {
    fc.assert(
      fc.property(scenarios, intervals, (scenario, stall) => {
        const { clock } = simulatePlayback({ ...scenario, stall });
        expect(Math.abs(clock.getAudioOriginMs())).toBeLessThan(5.01);
      }),
      SEEDED,
    );
  });

  it('ignores the biased positions at the start of playback', () => {
    const clock = new PlaybackClock(1, 0, 0);
    for (let positionMs = 50; positionMs <= 4000; positionMs += 50) {
      const originMs = positionMs < 500 ? 100 : 200;
      clock.addSample({ positionMs, arrivalMs: originMs + positionMs });
    }
    expect(clock.getAudioOriginMs()).toBe(200);
  });

  it('is null when the position never left 0', () => {
    const clock = new PlaybackClock(1, 0, 0);
    clock.addSample({ positionMs: 0, arrivalMs: 50 });
    expect(clock.getAudioOriginMs()).toBeNull();
  });
});

it.each([
  ['backward', 1000],
  ['forward', 7000],
])('drops an event from before a seek %s', (_, targetMs) => {
  const clock = new PlaybackClock(1, targetMs, 0);
  expect(clock.addSample({ positionMs: 5000, arrivalMs: 10 })).toBeNull();
});
