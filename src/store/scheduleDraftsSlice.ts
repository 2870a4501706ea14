import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schedule} from '../api';
import {signedOut} from './actions';

type DraftsByProviderId = Partial<Record<string, Schedule>>;

const noDrafts: DraftsByProviderId = {};

/** Unsaved schedules. A profile switch unmounts the Schedule tab, so they cannot be its state. */
export const scheduleDraftsSlice = createSlice({
  name: 'scheduleDrafts',
  initialState: noDrafts,
  reducers: {
    scheduleDraftChanged(
      state,
      {payload}: PayloadAction<{providerId: string; draft?: Schedule}>,
    ) {
      state[payload.providerId] = payload.draft;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => noDrafts),
  selectors: {
    selectScheduleDraft: (state, providerId: string) => state[providerId],
  },
});

export const {scheduleDraftChanged} = scheduleDraftsSlice.actions;
export const {selectScheduleDraft} = scheduleDraftsSlice.selectors;
