import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {historyCleared, signedOut} from './actions';

/** What the app restores after the system ends its process, as it may during a call. */
export const uiStateSchema = z.object({
  lastScreen: z
    .object({
      tab: z.enum(['Search', 'Appointments', 'Inbox', 'Schedule', 'Account']),
      providerId: z.string().optional(),
    })
    .nullable(),
  /** Scroll offset of the profile in `lastScreen`. */
  scrollOffset: z.number(),
  savedAt: z.number(),
});

type UiState = z.infer<typeof uiStateSchema>;
export type LastScreen = NonNullable<UiState['lastScreen']>;

const initialState: UiState = {lastScreen: null, scrollOffset: 0, savedAt: 0};

export const uiStateSlice = createSlice({
  name: 'uiState',
  initialState,
  reducers: {
    screenChanged(
      state,
      {payload}: PayloadAction<{lastScreen: LastScreen; savedAt: number}>,
    ) {
      const isSameProfile =
        state.lastScreen?.providerId === payload.lastScreen.providerId;
      return {...payload, scrollOffset: isSameProfile ? state.scrollOffset : 0};
    },
    profileScrolled: (
      state,
      {payload}: PayloadAction<{scrollOffset: number; savedAt: number}>,
    ) => ({...state, ...payload}),
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(historyCleared, signedOut), () => initialState),
  selectors: {selectUiState: state => state},
});

export const {profileScrolled, screenChanged} = uiStateSlice.actions;
export const {selectUiState} = uiStateSlice.selectors;
