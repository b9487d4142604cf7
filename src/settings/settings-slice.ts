import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { LANGUAGES } from '../i18n/languages';
import { LOOK_IDS } from '../looks/looks';
import { SPEEDS, TIMER_OPTIONS_SECONDS } from '../recording/recording-options';

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  hasFinishedOnboarding: v.boolean(),
  isReminderOn: v.boolean(),
  /** The local time, as `HH:mm`. */
  reminderTime: v.pipe(v.string(), v.isoTime()),
  cameraPosition: v.picklist(['front', 'back']),
  speed: v.picklist(SPEEDS),
  timerSeconds: v.picklist(TIMER_OPTIONS_SECONDS),
  lookId: v.picklist(LOOK_IDS),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  hasFinishedOnboarding: false,
  isReminderOn: false,
  reminderTime: '18:00',
  cameraPosition: 'front',
  speed: 1,
  timerSeconds: 3,
  lookId: 'none',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload,
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectSettings: state => state,
    selectLanguage: state => state.language,
    selectHasFinishedOnboarding: state => state.hasFinishedOnboarding,
  },
});

export const { settingsLoaded, settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectLanguage, selectHasFinishedOnboarding } =
  settingsSlice.selectors;
