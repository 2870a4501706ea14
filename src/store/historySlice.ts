import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {api, getErrorCode} from '../api';
import {providerCardListSchema, providerSchema} from '../api/schemas.generated';
import {historyCleared, signedOut} from './actions';
import {searchFiltersSchema, type SearchFilters} from './searchSlice';

const maxCachedResults = 10;
const maxCachedProfiles = 20;
const maxRecentSearches = 6;

const cachedResultSchema = z.object({
  queryKey: z.string(),
  filters: searchFiltersSchema,
  pages: z.array(providerCardListSchema),
  savedAt: z.number(),
});

/** Each list has its newest entry first. */
export const historySchema = z.object({
  results: z.array(cachedResultSchema),
  profiles: z.array(providerSchema),
  recentSearches: z.array(z.string()),
});

export type CachedResult = z.infer<typeof cachedResultSchema>;

const initialState: z.infer<typeof historySchema> = {
  results: [],
  profiles: [],
  recentSearches: [],
};

export function getQueryKey(filters: SearchFilters): string {
  return JSON.stringify(filters, Object.keys(filters).sort());
}

function prependUnique<Item>(
  items: Item[],
  item: Item,
  getKey: (item: Item) => string,
  maxLength: number,
): Item[] {
  const others = items.filter(other => getKey(other) !== getKey(item));
  return [item, ...others].slice(0, maxLength);
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    resultCached(state, {payload}: PayloadAction<CachedResult>) {
      state.results = prependUnique(
        state.results,
        payload,
        result => result.queryKey,
        maxCachedResults,
      );
    },
    searchRecorded(state, {payload}: PayloadAction<string>) {
      state.recentSearches = prependUnique(
        state.recentSearches,
        payload,
        query => query.toLowerCase(),
        maxRecentSearches,
      );
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(api.endpoints.getProvider.matchFulfilled, (state, action) => {
        state.profiles = prependUnique(
          state.profiles,
          action.payload,
          provider => provider.id,
          maxCachedProfiles,
        );
      })
      .addMatcher(api.endpoints.getProvider.matchRejected, (state, action) => {
        if (getErrorCode(action.payload) === 'not_found') {
          const providerId = action.meta.arg.originalArgs.id;
          state.profiles = state.profiles.filter(({id}) => id !== providerId);
        }
      })
      .addMatcher(isAnyOf(historyCleared, signedOut), () => initialState),
  selectors: {
    selectCachedResult: (state, queryKey: string) =>
      state.results.find(result => result.queryKey === queryKey),
    selectLastCachedResult: state =>
      state.results.find(result => result.pages[0]?.items.length),
    selectCachedProfile: (state, providerId: string) =>
      state.profiles.find(({id}) => id === providerId),
    selectRecentSearches: state => state.recentSearches,
  },
});

export const {recentSearchesCleared, resultCached, searchRecorded} =
  historySlice.actions;
export const {
  selectCachedProfile,
  selectCachedResult,
  selectLastCachedResult,
  selectRecentSearches,
} = historySlice.selectors;
