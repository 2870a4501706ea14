import {setupListeners} from '@reduxjs/toolkit/query';
import type {AxiosAdapter} from 'axios';
import type {i18n as I18n} from 'i18next';
import {createHttpClient} from './api/httpClient';
import type {DeviceServices} from './device';
import {chooseLanguage, createI18n} from './i18n/createI18n';
import {loadStoredState, persistState} from './store/persistence';
import {selectPreferredLanguage} from './store/preferencesSlice';
import type {OpenSocket} from './live';
import {selectIsOnline} from './store/connectivitySlice';
import {createStore, type AppStore} from './store/store';

export interface AppDependencies {
  device: DeviceServices;
  /** Without a trailing slash. */
  apiUrl: string;
  apiAdapter?: AxiosAdapter;
  openSocket?: OpenSocket;
}

export interface AppRuntime extends AppDependencies {
  store: AppStore;
  i18n: I18n;
}

/** Restores the stored state and connects the store to the device. */
export async function startApp(
  dependencies: AppDependencies,
): Promise<AppRuntime> {
  const {device, apiUrl, apiAdapter} = dependencies;
  const store = createStore(
    createHttpClient(apiUrl, apiAdapter),
    await loadStoredState(device),
  );
  persistState(store, device);

  const deviceLanguage = chooseLanguage(device.getLanguages());
  const getLanguage = () =>
    selectPreferredLanguage(store.getState()) ?? deviceLanguage;
  const i18n = createI18n(getLanguage());
  store.subscribe(() => {
    if (i18n.language !== getLanguage()) {
      void i18n.changeLanguage(getLanguage());
    }
  });

  // RTK Query refetches on a reconnect.
  setupListeners(store.dispatch, (dispatch, {onOnline, onOffline}) =>
    device.connectivity.addListener(isOnline => {
      if (isOnline !== selectIsOnline(store.getState())) {
        dispatch(isOnline ? onOnline() : onOffline());
      }
    }),
  );

  return {...dependencies, store, i18n};
}
