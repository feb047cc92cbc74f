import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/contract/users';

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  /** Null follows the phone's language. */
  language: Language | null;
  units: UnitSystem;
  theme: ThemePreference;
}

const initialState: Settings = { language: null, units: 'imperial', theme: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
