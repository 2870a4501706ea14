import type {Store} from '@reduxjs/toolkit';
import type {z} from 'zod';
import type {DeviceServices} from '../device';
import {reportError} from '../utils/reportError';
import type {RootState} from './rootReducer';
import {guestSession, type SessionState} from './sessionSlice';
import {
  getStorageKey,
  storedSchemas,
  type StoredSliceName,
} from './storedRecords';

/** After this long, a launch starts on an empty search instead of the last screen. */
const maxUiStateAgeMs = 60 * 60 * 1000;

type Persistence = Pick<DeviceServices, 'keychain' | 'storage'>;

/** Returns undefined for a missing, unreadable or invalid record. */
async function readRecord<Name extends StoredSliceName>(
  {storage}: Persistence,
  sliceName: Name,
) {
  try {
    const json = await storage.getItem(getStorageKey(sliceName));
    if (json === null) {
      return undefined;
    }
    return storedSchemas[sliceName].parse(JSON.parse(json)) as z.infer<
      (typeof storedSchemas)[Name]
    >;
  } catch (error) {
    reportError(`read ${sliceName} from storage`, error);
    return undefined;
  }
}

async function readSession(device: Persistence): Promise<SessionState> {
  const stored = await readRecord(device, 'session');
  try {
    if (!stored?.account) {
      // The iOS keychain outlives an uninstall; its token belongs to the earlier install.
      await device.keychain.clearToken();
      return guestSession;
    }
    const token = await device.keychain.getToken();
    return token ? {...stored, token, isExpired: false} : guestSession;
  } catch (error) {
    reportError('read the keychain', error);
    return guestSession;
  }
}

/** Never rejects: a slice that cannot be read starts from its initial state. */
export async function loadStoredState(
  device: Persistence,
): Promise<Partial<RootState>> {
  const [
    session,
    preferences,
    catalog,
    history,
    savedProviders,
    search,
    uiState,
  ] = await Promise.all([
    readSession(device),
    readRecord(device, 'preferences'),
    readRecord(device, 'catalog'),
    readRecord(device, 'history'),
    readRecord(device, 'savedProviders'),
    readRecord(device, 'search'),
    readRecord(device, 'uiState'),
  ]);
  const isUiStateRecent =
    uiState !== undefined && Date.now() - uiState.savedAt < maxUiStateAgeMs;

  return {
    session,
    preferences,
    catalog,
    history,
    savedProviders,
    ...(isUiStateRecent && {search, uiState}),
  };
}

/** Writes each stored slice when it changes. A failed write leaves the app working from memory. */
export function persistState(store: Store<RootState>, device: Persistence) {
  const sliceNames = Object.keys(storedSchemas) as StoredSliceName[];
  let previous = store.getState();

  store.subscribe(() => {
    const state = store.getState();
    const {token, account, activeMembershipId} = state.session;
    const records = {...state, session: {account, activeMembershipId}};

    for (const name of sliceNames) {
      if (state[name] !== previous[name]) {
        device.storage
          .setItem(getStorageKey(name), JSON.stringify(records[name]))
          .catch(error => reportError(`write ${name} to storage`, error));
      }
    }
    if (token !== previous.session.token) {
      const write = token
        ? device.keychain.setToken(token)
        : device.keychain.clearToken();
      write.catch(error => reportError('write the keychain', error));
    }
    previous = state;
  });
}
