import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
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
    /** An edit that was made while `draft` was being saved stays unsaved. */
    scheduleDraftSaved(
      state,
      {payload}: PayloadAction<{providerId: string; draft: Schedule}>,
    ) {
      if (original(state)?.[payload.providerId] === payload.draft) {
        state[payload.providerId] = undefined;
      }
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => noDrafts),
  selectors: {
    selectScheduleDraft: (state, providerId: string) => state[providerId],
  },
});

export const {scheduleDraftChanged, scheduleDraftSaved} =
  scheduleDraftsSlice.actions;
export const {selectScheduleDraft} = scheduleDraftsSlice.selectors;
