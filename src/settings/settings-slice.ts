import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { LANGUAGES } from '../i18n/languages';

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  hasFinishedOnboarding: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  hasFinishedOnboarding: false,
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
