import {createSlice} from '@reduxjs/toolkit';
import {api} from '../api';

/** RTK Query has its own flag, but clearing the API cache resets that one to online. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isOnline: true},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(api.internalActions.onOnline, () => ({isOnline: true}))
      .addCase(api.internalActions.onOffline, () => ({isOnline: false})),
  selectors: {selectIsOnline: state => state.isOnline},
});

export const {selectIsOnline} = connectivitySlice.selectors;
