import {screen} from '@testing-library/react-native';
import {
  buildProvider,
  buildSession,
  createFakeApi,
  toProviderSummary,
} from '../../../dev/fakeApi';
import type {Provider} from '../../api';
import {renderApp} from '../../testing/renderApp';

async function renderProfile(
  fields: Partial<Provider> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const provider = buildProvider(fields);
  const context = await renderApp({
    fakeApi: createFakeApi({providers: [provider]}),
    route: {name: 'Profile', params: {providerId: provider.id}},
    ...options,
  });
  await screen.findByText('Services');
  return {...context, provider};
}

const getButton = (name: string | RegExp) => screen.getByRole('button', {name});

test('shows services with prices, the phone number and the disclaimer', async () => {
  await renderProfile();

  expect(getButton(/Check-up/)).toHaveTextContent(/30 min.*€15/);
  expect(screen.getByText('044 123 456')).toBeOnTheScreen();
  expect(screen.getByText(/Vizita does not diagnose/)).toBeOnTheScreen();
});

test('shows the linked clinic', async () => {
  await renderProfile({
    clinic: toProviderSummary(
      buildProvider({kind: 'clinic', name: 'Klinika Ulpiana'}),
    ),
  });

  expect(getButton(/Klinika Ulpiana/)).toBeOnTheScreen();
});

test('offers a call when requests and bookings are both off', async () => {
  const {user, controls} = await renderProfile({
    requestsEnabled: false,
    bookingsEnabled: false,
  });

  await user.press(getButton('Call for an appointment'));

  expect(controls.getState().openedUrls).toEqual(['tel:+38344123456']);
});

test('shows the number on a device that cannot dial', async () => {
  const {user} = await renderProfile({}, {device: {isOpenUrlFailing: true}});

  await user.press(getButton('Call'));

  expect(
    await screen.findByText(/The number is 044 123 456/),
  ).toBeOnTheScreen();
});

test('Directions opens the maps app at the coordinates', async () => {
  const {user, controls} = await renderProfile({lat: 42.6601, lng: 21.1602});

  await user.press(getButton('Directions'));

  expect(controls.getState().openedUrls).toEqual([
    expect.stringContaining('42.6601,21.1602'),
  ]);
});

test('Directions to an approximate pin first shows the address', async () => {
  const {user, controls} = await renderProfile({pinApproximate: true});

  await user.press(getButton('Directions'));

  expect(screen.getByText('Rr. Agim Ramadani 24, Pristina')).toBeOnTheScreen();
  expect(controls.getState().openedUrls).toEqual([]);
});

test('Share hands the contact details to the share sheet', async () => {
  const {user, controls} = await renderProfile();

  await user.press(getButton('Share'));

  expect(controls.getState().shares[0]?.message).toContain(
    'Rr. Agim Ramadani 24, Pristina\n044 123 456',
  );
});

test('opens from its card before the server answers', async () => {
  const fakeApi = createFakeApi({
    providers: [buildProvider({name: 'Dr. Mira Hoti'})],
  });
  fakeApi.hold('GET /providers/:id');
  const {user} = await renderApp({fakeApi});

  await user.press(await screen.findByTestId('result-card'));

  expect(
    screen.getByRole('heading', {name: 'Dr. Mira Hoti'}),
  ).toBeOnTheScreen();
  expect(getButton('Call')).toBeEnabled();
});

test('a saved profile opens offline, with booking disabled', async () => {
  const {user, controls} = await renderProfile();
  await user.press(getButton('Save'));
  screen.unmount();

  await renderApp({
    device: {...controls.getState(), isOnline: false},
    route: {name: 'SavedProviders'},
  });
  await user.press(screen.getByTestId('result-card'));

  expect(getButton('Directions')).toBeEnabled();
  expect(getButton('Book a time')).toBeDisabled();
  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
});

test('a stored profile that was hidden since is not shown', async () => {
  const {controls, provider} = await renderProfile();
  screen.unmount();

  await renderApp({
    device: controls.getState(),
    route: {name: 'Profile', params: {providerId: provider.id}},
  });

  expect(
    await screen.findByText('This profile is no longer listed'),
  ).toBeOnTheScreen();
});

describe('reporting a listing', () => {
  async function fillReport() {
    const context = await renderProfile({}, {session: buildSession()});
    await context.user.press(getButton('Report this listing'));
    await context.user.press(
      screen.getByRole('radio', {name: 'It has closed'}),
    );
    await context.user.type(
      screen.getByLabelText('Details (optional)'),
      'Since May',
    );
    return context;
  }

  test('sends the reason and details', async () => {
    const {user, fakeApi} = await fillReport();
    fakeApi.on('POST /providers/:id/reports', () => undefined);

    await user.press(getButton('Send report'));

    expect(await screen.findByText(/We’ll look into it/)).toBeOnTheScreen();
    expect(
      fakeApi.listRequests('POST /providers/:id/reports')[0]?.body,
    ).toEqual({reason: 'closed', details: 'Since May'});
  });

  test('keeps the details after a failure', async () => {
    const {user, fakeApi} = await fillReport();
    fakeApi.fail('POST /providers/:id/reports', 422, 'report_limit_reached');

    await user.press(getButton('Send report'));

    expect(await screen.findByText(/many reports today/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Since May')).toBeOnTheScreen();
  });

  test('asks before discarding the details', async () => {
    const {user} = await fillReport();

    await user.press(getButton('Back'));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
