import {configureStore} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import {api} from '../api';
import {rootReducer, type RootState} from './rootReducer';
import {sessionMiddleware} from './sessionMiddleware';

export function createStore(
  httpClient: AxiosInstance,
  preloadedState: Partial<RootState>,
) {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {httpClient}},
        // Both development checks walk the whole API cache on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, sessionMiddleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
