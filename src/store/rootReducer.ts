import {combineSlices} from '@reduxjs/toolkit';
import {api} from '../api';
import {catalogSlice} from './catalogSlice';
import {connectivitySlice} from './connectivitySlice';
import {historySlice} from './historySlice';
import {preferencesSlice} from './preferencesSlice';
import {savedProvidersSlice} from './savedProvidersSlice';
import {scheduleDraftsSlice} from './scheduleDraftsSlice';
import {searchSlice} from './searchSlice';
import {sessionSlice} from './sessionSlice';
import {uiStateSlice} from './uiStateSlice';

export const rootReducer = combineSlices(
  api,
  catalogSlice,
  connectivitySlice,
  historySlice,
  preferencesSlice,
  savedProvidersSlice,
  scheduleDraftsSlice,
  searchSlice,
  sessionSlice,
  uiStateSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
