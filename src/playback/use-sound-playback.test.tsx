import { NavigationContainer } from '@react-navigation/native';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import React from 'react';
import { createFakeServices } from '../../test/fakes/fake-services';
import { advanceTime } from '../../test/launch-app';
import { ServicesContext } from '../services/services-context';
import { useSoundPlayback } from './use-sound-playback';

async function mountPlayback(options = {}, services = createFakeServices()) {
  const listeners = {
    onEnd: jest.fn(),
    onStall: jest.fn(),
    onInterruption: jest.fn(),
    onError: jest.fn(),
  };
  const playback = {};
  function Probe(props) {
    const defaults = { path: 'first.m4a', durationMs: 6000, ...listeners };
    Object.assign(playback, useSoundPlayback({ ...defaults, ...props }));
    return playback.player;
  }
  const createTree = props => (
    <ServicesContext.Provider value={services}>
      <NavigationContainer>
        <Probe {...props} />
      </NavigationContainer>
    </ServicesContext.Provider>
  );
  const { rerender, unmount } = render(createTree(options));
  await advanceTime();
  const setOptions = props => rerender(createTree(props));
  return { playback, services, setOptions, unmount, ...listeners };
}

async function playFor(durationMs, options?, services?) {
  const context = await mountPlayback(options, services);
  act(() => context.playback.play());
  // Fake timers run a UI job from a timer 1 ms late, behind the jobs of the next step.
  await advanceTime(durationMs + 1);
  return context;
}

/** Passes within one frame at rate 2. */
function expectPosition(playback, expectedMs) {
  expect(Math.abs(playback.positionMs.get() - expectedMs)).toBeLessThan(35);
}

describe('useSoundPlayback', () => {
  // Reanimated unregisters a frame callback on the next frame, which needs the fake timers.
  afterEach(async () => {
    await cleanupAsync();
    await advanceTime(50);
  });

  it.each([
    [2, 3060],
    [1, 1530],
    [1 / 3, 510],
  ])('interpolates between events at rate %d', async (rate, expectedMs) => {
    const { playback } = await playFor(1530, { rate });
    expectPosition(playback, expectedMs);
  });

  it('holds the position while paused, and resumes from it', async () => {
    const { playback } = await playFor(1000);
    act(() => playback.pause());
    await advanceTime(3000);
    act(() => playback.play());
    await advanceTime(500);
    expectPosition(playback, 1500);
  });

  it('follows a seek backward', async () => {
    const { playback } = await playFor(3000);
    act(() => playback.seek(1000));
    await advanceTime(500);
    expectPosition(playback, 1500);
  });

  it('reports the end once, and rewinds', async () => {
    const { playback, onEnd } = await playFor(7000);
    expect(onEnd).toHaveBeenCalledTimes(1);
    expect(playback.status).toBe('ready');
    expect(playback.positionMs.get()).toBe(0);
  });

  it('keeps the audio origin after the end', async () => {
    const { playback, services } = await playFor(12_100, { rate: 0.5 });
    const [{ startTimeMs }] = services.audio.playbacks;
    expect(playback.getAudioOriginMs()).toBeCloseTo(startTimeMs);
  });

  it.each([300, 60_000])('reports a stall of %d ms once', async durationMs => {
    const { services, onStall } = await playFor(1500);
    services.audio.stall(durationMs);
    await advanceTime(3000);
    expect(onStall).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a call', services => services.audio.interrupt()],
    ['the background', services => services.device.setForeground(false)],
  ])('is silenced by %s, and reports it', async (_, interrupt) => {
    const { services, onInterruption } = await playFor(1000);
    act(() => interrupt(services));
    expect(services.audio.getPlayingPaths()).toEqual([]);
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  it('plays one sound at a time', async () => {
    const { services } = await playFor(500);
    await playFor(500, { path: 'second.m4a' }, services);
    expect(services.audio.getPlayingPaths()).toEqual(['second.m4a']);
  });

  it('rewinds with one player when the rate changes', async () => {
    const { playback, services, setOptions } = await playFor(1000);
    setOptions({ rate: 0.5 });
    await advanceTime(100);
    expect(playback.status).toBe('ready');
    expect(playback.positionMs.get()).toBe(0);
    expect(services.audio.getOpenPlayerCount()).toBe(1);
  });

  it('plays again after an error', async () => {
    const { playback, services } = await playFor(1000);
    act(() => services.audio.fail());
    expect(playback.status).toBe('failed');
    act(() => playback.play());
    await advanceTime(500);
    expectPosition(playback, 500);
  });

  it('reports nothing after it unmounts', async () => {
    const { unmount, onStall, onInterruption } = await playFor(1000);
    unmount();
    await advanceTime(3000);
    expect(onStall).not.toHaveBeenCalled();
    expect(onInterruption).not.toHaveBeenCalled();
  });
});
