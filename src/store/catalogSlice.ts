import {createSlice} from '@reduxjs/toolkit';
import {api, type City, type Specialty} from '../api';

interface CatalogState {
  cities: City[];
  specialties: Specialty[];
}

const initialState: CatalogState = {cities: [], specialties: []};

/** The last cities and specialties that the server sent, kept for offline use. */
export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(api.endpoints.listCities.matchFulfilled, (state, action) => {
        state.cities = action.payload.items;
      })
      .addMatcher(
        api.endpoints.listSpecialties.matchFulfilled,
        (state, action) => {
          state.specialties = action.payload.items;
        },
      ),
  selectors: {selectCatalog: state => state},
});

export const {selectCatalog} = catalogSlice.selectors;
