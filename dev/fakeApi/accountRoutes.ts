import type {Account} from '../../src/api/generated';
import type {FakeApi} from './FakeApi';
import {authenticate, type FakeState} from './state';

export function addAccountRoutes(api: FakeApi, state: FakeState) {
  api.on<Account>('GET /me', request => {
    const {user, memberships} = authenticate(state, request).session;
    return {user, memberships};
  });
}
