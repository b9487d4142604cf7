import { estimateVideoOriginMs } from './video-origin';

const times = {
  startCallMs: 1000,
  startResolvedMs: 1030,
  latestOriginMs: 1500,
  stopCallMs: 7380,
};

const estimateOnAndroid = (overrides, durationMs = 6000) =>
  estimateVideoOriginMs(
    'android',
    { ...times, ...overrides },
    { durationMs, frameRate: 25 },
  );

it('is the time that the start call resolved on iOS', () => {
  expect(
    estimateVideoOriginMs('ios', times, { durationMs: 6000, frameRate: 25 }),
  ).toBe(1030);
});

it('counts back from the stop call on Android', () => {
  expect(estimateOnAndroid({})).toBe(1400);
});

it('is never before the start call', () => {
  expect(estimateOnAndroid({}, 7000)).toBe(1000);
});

it('is never after the bound from the recorded duration', () => {
  expect(estimateOnAndroid({}, 5000)).toBe(1500);
});

it('is that bound after an interruption', () => {
  expect(estimateOnAndroid({ stopCallMs: null })).toBe(1500);
});
