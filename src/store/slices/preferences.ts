import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

/** Settings of the phone. They hold no site data and persist after a sign-out. */
export interface Preferences {
  appearance: 'dark' | 'light' | 'system';
  isBiometricUnlockEnabled: boolean;
  language: 'en' | 'es' | 'system';
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'dark',
  isBiometricUnlockEnabled: true,
  language: 'system',
};

export const preferencesSlice = createSlice({
  initialState: DEFAULT_PREFERENCES,
  name: 'preferences',
  reducers: {
    updatePreferences(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updatePreferences } = preferencesSlice.actions;
