import {buildProvider, buildSession, createFakeApi} from '../../dev/fakeApi';
import {api} from '../api';
import {createHttpClient} from '../api/httpClient';
import {signedIn} from './actions';
import {searchRecorded} from './historySlice';
import {membershipSelected, selectActiveMembership} from './sessionSlice';
import {createStore} from './store';

// The API cache's expiry timers would keep Jest running.
jest.useFakeTimers();

function createSignedInStore() {
  const session = buildSession({}, [buildProvider()]);
  const fakeApi = createFakeApi({sessions: [session]});
  const store = createStore(createHttpClient('', fakeApi.adapter), {});
  store.dispatch(signedIn(session));
  return {
    store,
    fakeApi,
    session,
    professionalId: session.memberships[1]?.id ?? '',
  };
}

const listBookings = () => api.endpoints.listBookings.initiate({});

test('a call carries the token and the active membership', async () => {
  const {store, fakeApi, session, professionalId} = createSignedInStore();
  store.dispatch(membershipSelected(professionalId));

  await store.dispatch(listBookings());

  expect(fakeApi.requests[0]?.getHeader('Authorization')).toBe(
    `Bearer ${session.token}`,
  );
  expect(fakeApi.requests[0]?.getHeader('X-Membership-Id')).toBe(
    professionalId,
  );
});

test('a profile switch clears the API cache', async () => {
  const {store, professionalId} = createSignedInStore();
  await store.dispatch(listBookings());

  store.dispatch(membershipSelected(professionalId));

  expect(store.getState().api.queries).toEqual({});
});

test('a 401 marks the session as expired', async () => {
  const {store, fakeApi} = createSignedInStore();
  fakeApi.state.sessions = [];

  await store.dispatch(listBookings());

  expect(store.getState().session.isExpired).toBe(true);
});

test('another user who signs in does not inherit the history', () => {
  const {store} = createSignedInStore();
  store.dispatch(searchRecorded('psikiatër'));

  store.dispatch(signedIn(buildSession()));

  expect(store.getState().history.recentSearches).toEqual([]);
});

test('a revoked membership gives way to the patient', async () => {
  const {store, fakeApi, session, professionalId} = createSignedInStore();
  store.dispatch(membershipSelected(professionalId));
  fakeApi.state.sessions = [
    {...session, memberships: session.memberships.slice(0, 1)},
  ];

  await store.dispatch(api.endpoints.getAccount.initiate());

  expect(selectActiveMembership(store.getState())?.role).toBe('patient');
});
