import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import React from 'react';
import { App } from '../App';
import type { Sound } from '../src/api/types';
import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { createManifest, TODAY } from './fixtures/catalog';

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00Z`) }));
afterEach(() => {
  // Reanimated's frame loop stalls in later tests unless its pending frame runs.
  cleanup();
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

const TIME_STEP_MS = 100;

/** Advances the fake clock in steps, so that React commits between them. */
export async function advanceTime(durationMs = 0) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, TIME_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function serveSounds(services: FakeServices, sounds: Sound[]) {
  services.network.routes['GET /manifest'] = () =>
    Response.json(createManifest(sounds));
}

/** Mounts the app with its real store and sagas; pass the same services again to relaunch. */
export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function relaunchApp(services: FakeServices) {
  screen.unmount();
  return launchApp(services);
}

/** Launches a fresh install and passes Onboarding. */
export async function launchToHome(services = createFakeServices()) {
  await launchApp(services);
  await press('Get started');
  return services;
}
