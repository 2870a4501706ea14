import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {api, type Provider} from '../api';
import {signedOut} from './actions';

const initialState: Provider[] = [];

/** Whole profiles, so that they open offline. Phones are shared, so a sign-out clears them. */
export const savedProvidersSlice = createSlice({
  name: 'savedProviders',
  initialState,
  reducers: {
    providerSaved: (state, {payload}: PayloadAction<Provider>) => [
      payload,
      ...state.filter(({id}) => id !== payload.id),
    ],
    providerUnsaved: (state, {payload}: PayloadAction<string>) =>
      state.filter(({id}) => id !== payload),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.getProvider.matchFulfilled, (state, action) => {
        const index = state.findIndex(({id}) => id === action.payload.id);
        if (index >= 0) {
          state[index] = action.payload;
        }
      }),
  selectors: {
    selectSavedProviders: state => state,
    selectSavedProvider: (state, providerId: string) =>
      state.find(({id}) => id === providerId),
  },
});

export const {providerSaved, providerUnsaved} = savedProvidersSlice.actions;
export const {selectSavedProvider, selectSavedProviders} =
  savedProvidersSlice.selectors;
