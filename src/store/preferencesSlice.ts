import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../api';

interface PreferencesState {
  /** Null until the user picks one; the app then follows the device. */
  language: Language | null;
}

const initialState: PreferencesState = {language: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, {payload}: PayloadAction<Language>) {
      state.language = payload;
    },
  },
  selectors: {selectPreferredLanguage: state => state.language},
});

export const {languageSelected} = preferencesSlice.actions;
export const {selectPreferredLanguage} = preferencesSlice.selectors;
