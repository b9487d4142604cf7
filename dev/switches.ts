import { LANGUAGES } from '../src/i18n/languages';
import type { Unsubscribe } from '../src/services/subscription';
import { subscribeToEvent } from './subscribe-to-event';

export interface SwitchDefinition {
  group: 'Conditions' | 'Store' | 'Camera' | 'Device';
  label: string;
  /** The first value is the default. */
  values: readonly string[];
  /** The app reads the value only at launch. */
  requiresRestart?: boolean;
}

export const TOGGLE_VALUES = ['0', '1'] as const;

/** Each entry is a control beside the phone frame and a query parameter, as in `?offline=1`. */
export const SWITCHES = {
  offline: { group: 'Conditions', label: 'Offline', values: TOGGLE_VALUES },
  lowStorage: {
    group: 'Conditions',
    label: 'Low storage',
    values: TOGGLE_VALUES,
  },
  composeFailure: {
    group: 'Conditions',
    label: 'Compose failure',
    values: TOGGLE_VALUES,
  },
  deletion: {
    group: 'Conditions',
    label: 'Delete all my data',
    values: ['succeeds', 'stalls', 'fails'],
  },
  background: {
    group: 'Conditions',
    label: 'App in the background',
    values: TOGGLE_VALUES,
  },
  pro: { group: 'Store', label: 'Pro', values: TOGGLE_VALUES },
  store: {
    group: 'Store',
    label: 'Store status',
    values: ['available', 'unavailable', 'unresponsive'],
  },
  purchase: {
    group: 'Store',
    label: 'Purchase outcome',
    values: ['success', 'cancelled', 'pending', 'failed', 'unanswered'],
  },
  restorable: {
    group: 'Store',
    label: 'Subscription to restore',
    values: TOGGLE_VALUES,
  },
  camera: {
    group: 'Camera',
    label: 'Source',
    values: ['webcam', 'performer', 'none'],
  },
  cameraPermission: {
    group: 'Camera',
    label: 'Camera permission',
    values: ['granted', 'undetermined', 'denied'],
  },
  cameraDelay: {
    group: 'Camera',
    label: 'Start delay (ms)',
    values: ['0', '400', '1600'],
  },
  galleryPermission: {
    group: 'Device',
    label: 'Gallery permission',
    values: ['granted', 'denied'],
  },
  notificationPermission: {
    group: 'Device',
    label: 'Notification permission',
    values: ['granted', 'denied'],
  },
  reminderTap: {
    group: 'Device',
    label: 'Tap the next reminder',
    values: TOGGLE_VALUES,
  },
  locale: {
    group: 'Device',
    label: 'Locale',
    values: ['browser', ...LANGUAGES],
    requiresRestart: true,
  },
  language: {
    group: 'Device',
    label: 'Change the app’s language',
    values: ['unchanged', ...LANGUAGES],
  },
  insets: {
    group: 'Device',
    label: 'Safe-area insets',
    values: ['auto', 'notch', 'status-bar', 'none'],
  },
} as const satisfies Record<string, SwitchDefinition>;

export type SwitchName = keyof typeof SWITCHES;
export type SwitchValue<Name extends SwitchName> =
  (typeof SWITCHES)[Name]['values'][number];
export type SwitchValues = { [Name in SwitchName]?: SwitchValue<Name> };

declare global {
  interface Window {
    setSwitch: typeof setSwitch;
  }
}

// The top window's URL holds the values, so the frame and the app share them.

export function getSwitch<Name extends SwitchName>(
  name: Name,
): SwitchValue<Name> {
  const value = new URLSearchParams(window.top!.location.search).get(name);
  return (value ?? SWITCHES[name].values[0]) as SwitchValue<Name>;
}

export function isSwitchOn(name: SwitchName): boolean {
  return getSwitch(name) === '1';
}

export function setSwitch(name: SwitchName, value: string): void {
  const topWindow = window.top!;
  const url = new URL(topWindow.location.href);
  url.searchParams.set(name, value);
  url.searchParams.delete(name, SWITCHES[name].values[0]);
  topWindow.history.replaceState(null, '', url);
  topWindow.dispatchEvent(new Event(`switch:${name}`));
}

export function subscribeToSwitch(
  name: SwitchName,
  listener: () => void,
): Unsubscribe {
  return subscribeToEvent(window.top!, `switch:${name}`, listener);
}
