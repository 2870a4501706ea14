import {buildProvider, buildSession, createFakeApi} from '../../dev/fakeApi';
import {createStandInDevice, type StandInState} from '../../dev/standIns';
import {startApp} from '../startApp';
import {historyCleared, signedIn, signedOut} from './actions';
import {searchRecorded} from './historySlice';
import {languageSelected} from './preferencesSlice';
import {providerSaved} from './savedProvidersSlice';
import {filtersChanged} from './searchSlice';
import {getStorageKey} from './storedRecords';
import {screenChanged} from './uiStateSlice';

async function launchApp(deviceState: Partial<StandInState> = {}) {
  const {device, controls} = createStandInDevice(deviceState);
  const {store} = await startApp({
    device,
    apiUrl: '',
    apiAdapter: createFakeApi().adapter,
  });
  return {store, controls};
}

const warn = jest.spyOn(console, 'warn').mockImplementation();

test('a session survives a restart', async () => {
  const session = buildSession();
  const {store, controls} = await launchApp();
  store.dispatch(signedIn(session));

  const restarted = await launchApp(controls.getState());

  expect(restarted.store.getState().session).toMatchObject({
    token: session.token,
    activeMembershipId: session.memberships[0]?.id,
  });
});

test('the token is kept in the keychain only', async () => {
  const session = buildSession();
  const {store, controls} = await launchApp();

  store.dispatch(signedIn(session));

  expect(controls.getState().token).toBe(session.token);
  expect(JSON.stringify(controls.getState().storage)).not.toContain(
    session.token,
  );
});

test('a keychain token without app storage is discarded', async () => {
  const {store, controls} = await launchApp({token: 'from-an-earlier-install'});

  expect(store.getState().session.token).toBeNull();
  expect(controls.getState().token).toBeNull();
});

test('signing out removes the user and their history from the device', async () => {
  const {store, controls} = await launchApp();
  store.dispatch(signedIn(buildSession({email: 'ana@example.com'})));
  store.dispatch(searchRecorded('psikiatër'));
  store.dispatch(filtersChanged({q: 'psikiatër'}));
  store.dispatch(providerSaved(buildProvider({name: 'Dr. Mira Hoti'})));

  store.dispatch(signedOut());

  expect(JSON.stringify(controls.getState().storage)).not.toMatch(
    /ana@|psikiatër|Mira Hoti/,
  );
  expect(controls.getState().token).toBeNull();
});

test('clearing the history keeps saved doctors', async () => {
  const {store} = await launchApp();
  store.dispatch(searchRecorded('psikiatër'));
  store.dispatch(providerSaved(buildProvider()));

  store.dispatch(historyCleared());

  expect(store.getState().history.recentSearches).toEqual([]);
  expect(store.getState().savedProviders).toHaveLength(1);
});

test.each([
  [59, 'dentist'],
  [61, undefined],
])(
  'a restart after %i minutes has the query %s',
  async (ageMinutes, expectedQuery) => {
    const {store, controls} = await launchApp();
    store.dispatch(filtersChanged({q: 'dentist'}));
    store.dispatch(
      screenChanged({
        lastScreen: {tab: 'Search'},
        savedAt: Date.now() - ageMinutes * 60_000,
      }),
    );

    const restarted = await launchApp(controls.getState());

    expect(restarted.store.getState().search.q).toBe(expectedQuery);
  },
);

test.each(['{"results":[', '{"results":7}', 'null'])(
  'the corrupt record %s loses no other record',
  async json => {
    const {store} = await launchApp({
      storage: {
        [getStorageKey('history')]: json,
        [getStorageKey('preferences')]: '{"language":"sq"}',
      },
    });

    expect(store.getState().history.results).toEqual([]);
    expect(store.getState().preferences.language).toBe('sq');
  },
);

test('the app works from memory when storage and keychain fail', async () => {
  const session = buildSession();
  const {store} = await launchApp({
    isStorageFailing: true,
    isKeychainFailing: true,
  });

  store.dispatch(signedIn(session));
  store.dispatch(languageSelected('sq'));

  expect(store.getState()).toMatchObject({
    session: {token: session.token},
    preferences: {language: 'sq'},
  });
  expect(warn).toHaveBeenCalledWith('Failed to read the keychain: Error');
});
