import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildProvider,
  cities,
  createFakeApi,
  specialties,
} from '../../../dev/fakeApi';
import type {ProviderCardList} from '../../api';
import {pickOption, renderApp} from '../../testing/renderApp';

const dentist = buildProvider({name: 'Dr. Arta Krasniqi'});
const urologist = buildProvider({
  name: 'Dr. Blerim Çeku',
  specialtyIds: [specialties.urology.id],
  cityId: cities.prizren.id,
  bookingsEnabled: false,
});

const renderSearch = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({
    fakeApi: createFakeApi({providers: [dentist, urologist]}),
    ...options,
  });

function submitQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

const getLastQuery = (fakeApi: ReturnType<typeof createFakeApi>) =>
  fakeApi.listRequests('GET /providers').at(-1)?.query;

test('a card shows the kind, specialty, city and enabled services', async () => {
  await renderSearch();

  const card = await screen.findByRole('button', {name: /Dr. Blerim Çeku/});

  expect(card).toHaveTextContent(/Professional · Urology.*Prizren.*Request$/);
});

test('typing searches after a pause', async () => {
  const {user, fakeApi} = await renderSearch();

  await user.type(screen.getByRole('searchbox'), 'ceku', {skipBlur: true});

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
  expect(getLastQuery(fakeApi)).toEqual({q: 'ceku', page: 1});
});

test('a slow response does not replace a newer one', async () => {
  const {fakeApi} = await renderSearch();
  let answerSlowQuery = () => {};
  fakeApi.on<ProviderCardList>('GET /providers', async ({query}) => {
    if (query.q === 'de') {
      await new Promise<void>(resolve => (answerSlowQuery = resolve));
    }
    return {
      items: [query.q === 'de' ? urologist : dentist],
      nextPage: null,
      totalCount: 1,
    };
  });
  submitQuery('de');
  await waitFor(() => expect(getLastQuery(fakeApi)?.q).toBe('de'));
  submitQuery('dent');
  await screen.findByText('1 result');

  await act(async () => answerSlowQuery());

  expect(screen.getByText(dentist.name)).toBeOnTheScreen();
  expect(screen.queryByText(urologist.name)).toBeNull();
});

test('repeated end-of-list events send one request', async () => {
  const providers = Array.from({length: 45}, () => buildProvider());
  const {fakeApi} = await renderApp({fakeApi: createFakeApi({providers})});
  await screen.findByText('45 results');
  const release = fakeApi.hold('GET /providers');

  for (let eventCount = 0; eventCount < 3; eventCount++) {
    fireEvent(screen.getByTestId('result-list'), 'endReached');
  }
  await act(async () => release());

  expect(
    fakeApi.listRequests('GET /providers').map(({query}) => query.page),
  ).toEqual([1, 2]);
});

test('a corrected query is shown', async () => {
  const fakeApi = createFakeApi();
  fakeApi.on<ProviderCardList>('GET /providers', () => ({
    items: [dentist],
    nextPage: null,
    totalCount: 1,
    correctedQuery: 'dentist',
  }));

  await renderApp({fakeApi});

  expect(await screen.findByText('1 result for “dentist”')).toBeOnTheScreen();
});

test('the full list finds a specialty by a lay term', async () => {
  const {user, fakeApi} = await renderSearch();

  await user.press(screen.getByRole('button', {name: 'All specialties'}));
  await user.type(screen.getByLabelText('Search the list'), 'prostata');
  await user.press(screen.getByRole('radio'));

  await waitFor(() =>
    expect(getLastQuery(fakeApi)?.specialtyId).toBe(specialties.urology.id),
  );
});

test('the filter sheet sends the sort order and availability', async () => {
  const {user, fakeApi} = await renderSearch();

  await user.press(screen.getByRole('button', {name: 'Filters'}));
  await user.press(screen.getByRole('radio', {name: 'Soonest first'}));
  await user.press(screen.getByRole('radio', {name: 'Within 3 days'}));

  await waitFor(() =>
    expect(getLastQuery(fakeApi)).toEqual({
      sort: 'soonest',
      availability: 'threeDays',
      page: 1,
    }),
  );
});

test('an empty result in a city offers all of Kosovo', async () => {
  const {user} = await renderSearch();
  submitQuery('Arta');
  await pickOption('City', cities.prizren.id);
  expect(
    await screen.findByText('No listed professionals match.'),
  ).toBeOnTheScreen();

  await user.press(screen.getByRole('button', {name: 'Search all of Kosovo'}));

  expect(await screen.findByText(dentist.name)).toBeOnTheScreen();
});

test('a recent search can be repeated', async () => {
  const {user} = await renderSearch();
  submitQuery('ceku');
  await user.press(screen.getByRole('button', {name: 'Clear the search'}));
  fireEvent(screen.getByRole('searchbox'), 'focus');

  await user.press(await screen.findByRole('button', {name: 'ceku'}));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('ceku');
});

test('a server error is not reported as a missing connection', async () => {
  const fakeApi = createFakeApi();
  fakeApi.fail('GET /providers', 500, 'internal_error');

  await renderApp({fakeApi});

  expect(
    await screen.findByText(/Vizita is having a problem/),
  ).toBeOnTheScreen();
});

describe('Near me', () => {
  const toggleNearMe = () =>
    fireEvent.press(screen.getByRole('checkbox', {name: 'Near me'}));

  test('replaces the city with coordinates rounded to three decimals', async () => {
    const position = {lat: 42.662914, lng: 21.165503};
    const {fakeApi} = await renderSearch({
      device: {location: {status: 'granted', position}},
    });
    await pickOption('City', cities.prizren.id);

    toggleNearMe();

    await waitFor(() =>
      expect(getLastQuery(fakeApi)).toEqual({
        lat: 42.663,
        lng: 21.166,
        page: 1,
      }),
    );
  });

  test('falls back to the city picker after a timeout', async () => {
    const {fakeApi} = await renderSearch({
      device: {location: {status: 'timeout'}},
    });

    toggleNearMe();
    await pickOption('Pick a city instead', cities.prizren.id);

    await waitFor(() =>
      expect(getLastQuery(fakeApi)?.cityId).toBe(cities.prizren.id),
    );
  });
});

describe('saved results', () => {
  async function saveResultsOf(query: string) {
    const {controls} = await renderSearch();
    submitQuery(query);
    await screen.findByText('1 result');
    screen.unmount();
    return controls.getState();
  }

  test('show before the network answers', async () => {
    const device = await saveResultsOf('ceku');
    const fakeApi = createFakeApi();
    fakeApi.hold('GET /providers');
    await renderApp({fakeApi, device});

    submitQuery('ceku');

    expect(screen.getByText(urologist.name)).toBeOnTheScreen();
  });

  test('of another search show offline, labelled with that search', async () => {
    await renderApp({
      device: {...(await saveResultsOf('ceku')), isOnline: false},
    });

    submitQuery('kardiolog');

    expect(await screen.findByText(/“ceku”, saved today at/)).toBeOnTheScreen();
    expect(screen.getByText(urologist.name)).toBeOnTheScreen();
  });
});

test('the emergency sheet dials the ambulance', async () => {
  const {user, controls} = await renderSearch();

  await user.press(screen.getByRole('button', {name: 'Emergency numbers'}));
  await user.press(screen.getByRole('button', {name: /Ambulance/}));

  expect(controls.getState().openedUrls).toEqual(['tel:194']);
});
