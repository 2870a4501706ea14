import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStore} from '../types';

const service = 'app.vizita.session';

export const keychain: TokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item ${service}.`);
    }
  },

  async clearToken() {
    await resetGenericPassword({service});
  },
};
