import type {KeyValueStorage, TokenStore} from '../../src/device/types';
import type {StandInControls} from './controls';

export function createStandInKeychain(controls: StandInControls): TokenStore {
  function assertAvailable() {
    if (controls.getState().isKeychainFailing) {
      throw new Error('Simulated keychain error.');
    }
  }

  return {
    async getToken() {
      assertAvailable();
      return controls.getState().token;
    },
    async setToken(token) {
      assertAvailable();
      controls.setState({token});
    },
    async clearToken() {
      assertAvailable();
      controls.setState({token: null});
    },
  };
}

export function createStandInStorage(
  controls: StandInControls,
): KeyValueStorage {
  function getEntries() {
    const {isStorageFailing, storage} = controls.getState();
    if (isStorageFailing) {
      throw new Error('Simulated storage error.');
    }
    return storage;
  }

  return {
    async getItem(key) {
      return getEntries()[key] ?? null;
    },
    async setItem(key, value) {
      controls.setState({storage: {...getEntries(), [key]: value}});
    },
    async removeItem(key) {
      const {[key]: removed, ...storage} = getEntries();
      controls.setState({storage});
    },
  };
}
