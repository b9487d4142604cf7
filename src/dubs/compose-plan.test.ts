import fc from 'fast-check';
import { createTake } from '../../test/fixtures/take';
import { LOOK_IDS } from '../looks/looks';
import {
  createMuxPlan,
  createRenderPlan,
  createThumbnailPlan,
} from './compose-plan';
import { createDub } from './dub';
import type { Take } from './take';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

const createTestDub = (overrides: Partial<Take>) =>
  createDub(createTake(overrides), '2027-01-10T12:00:00Z');

const arbitraryDub = fc
  .record({
    speed: fc.constantFrom(0.5, 0.75, 1, 1.5, 2, 3),
    captureLeadMs: fc.integer({ min: -100, max: 2000 }),
    videoDurationMs: fc.integer({ min: 3000, max: 25_000 }),
    lookId: fc.constantFrom(...LOOK_IDS),
    offsetMs: fc.integer({ min: -25, max: 25 }).map(step => step * 20),
  })
  .map(({ offsetMs, ...take }) => ({
    videoDurationMs: take.videoDurationMs,
    dub: { ...createTestDub(take), offsetMs },
  }));

it('plans a 6 s clip of at most 30 fps from an 18 s capture at 3×', () => {
  const dub = createTestDub({
    speed: 3,
    captureLeadMs: 400,
    videoDurationMs: 18_500,
  });

  expect(createRenderPlan(dub, 'render.mp4')).toEqual({
    inputPath: 'temporary/first.mp4',
    outputPath: 'render.mp4',
    trimStartMs: 400,
    durationMs: 6000,
    speed: 3,
    colorMatrix: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0],
    maxShortSide: 720,
    maxFrameRate: 30,
  });
});

it('ends the clip where a take was stopped', () => {
  const dub = createTestDub({
    speed: 2,
    captureLeadMs: 400,
    videoDurationMs: 4400,
  });

  expect(createRenderPlan(dub, 'render.mp4').durationMs).toBe(2000);
});

it('reads only video that was captured', () => {
  fc.assert(
    fc.property(arbitraryDub, ({ dub, videoDurationMs }) => {
      const { trimStartMs, durationMs, speed } = createRenderPlan(
        dub,
        'render.mp4',
      );
      expect(trimStartMs).toBeGreaterThanOrEqual(0);
      expect(trimStartMs + durationMs * speed).toBeLessThanOrEqual(
        videoDurationMs,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('never plans a clip that outlasts its sound', () => {
  fc.assert(
    fc.property(arbitraryDub, ({ dub }) => {
      expect(
        createRenderPlan(dub, 'render.mp4').durationMs,
      ).toBeLessThanOrEqual(6000);
    }),
    PROPERTY_OPTIONS,
  );
});

it('plays each audio position offsetMs after the frame that was captured during it', () => {
  fc.assert(
    fc.property(
      arbitraryDub,
      fc.integer({ min: 0, max: 6000 }),
      ({ dub }, audioPositionMs) => {
        const renderPlan = createRenderPlan(dub, 'render.mp4');
        const muxPlan = createMuxPlan(dub, 'render.mp4', 'clip.mp4');
        const capturedAtMs = dub.captureLeadMs + audioPositionMs * dub.speed;
        const frameTimeMs =
          (capturedAtMs - renderPlan.trimStartMs) / renderPlan.speed;
        const audioTimeMs = muxPlan.offsetMs + audioPositionMs;
        expect(Math.abs(audioTimeMs - frameTimeMs - dub.offsetMs)).toBeLessThan(
          1,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('takes the thumbnail from inside the clip, never from its first frame', () => {
  fc.assert(
    fc.property(arbitraryDub, ({ dub }) => {
      const { timeMs } = createThumbnailPlan(dub, 'clip.mp4', 'thumb.jpg');
      expect(timeMs).toBeGreaterThan(100);
      expect(timeMs).toBeLessThan(dub.durationMs);
    }),
    PROPERTY_OPTIONS,
  );
});
