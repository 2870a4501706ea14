import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {
  providerKindSchema,
  spokenLanguageSchema,
} from '../api/schemas.generated';
import {historyCleared, signedOut} from './actions';

/** The query parameters of a search, without `page`. */
export const searchFiltersSchema = z.object({
  q: z.string().optional(),
  specialtyId: z.string().optional(),
  cityId: z.string().optional(),
  lat: z.number().optional(),
  lng: z.number().optional(),
  kind: providerKindSchema.optional(),
  language: spokenLanguageSchema.optional(),
  availability: z.enum(['today', 'threeDays']).optional(),
  sort: z.literal('soonest').optional(),
});

export type SearchFilters = z.infer<typeof searchFiltersSchema>;

const initialState: SearchFilters = {};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    /** Merges `payload`; an undefined value removes that filter. */
    filtersChanged: (state, {payload}: PayloadAction<SearchFilters>) => ({
      ...state,
      ...payload,
    }),
    filtersCleared: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(historyCleared, signedOut), () => initialState),
  selectors: {selectSearchFilters: state => state},
});

export const {filtersChanged, filtersCleared} = searchSlice.actions;
export const {selectSearchFilters} = searchSlice.selectors;
