import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildBooking,
  buildProvider,
  buildRequest,
  buildSession,
  createFakeApi,
  getInstant,
  shiftInstant,
  type FakeState,
} from '../../../dev/fakeApi';
import {pressButton} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {findButton} from '../booking/testSupport';

const provider = buildProvider();
const session = buildSession();

const renderAppointments = (records: Partial<FakeState>) =>
  renderApp({
    fakeApi: createFakeApi({providers: [provider], ...records}),
    session,
    tab: 'Appointments',
  });

const buildPastVisit = (dayOffset: number) =>
  buildBooking(provider, session, {
    status: 'completed',
    start: getInstant(dayOffset, '11:00'),
  });

test('a guest is asked to sign in', async () => {
  await renderApp({tab: 'Appointments'});

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('a patient without bookings is sent to Search', async () => {
  await renderAppointments({});

  await pressButton('Find a doctor');

  expect(screen.getByRole('tab', {name: 'Search'})).toBeSelected();
});

test('a failed load is an error, not an empty list', async () => {
  const fakeApi = createFakeApi();
  fakeApi.fail('GET /bookings', 500, 'internal_error');

  await renderApp({fakeApi, session, tab: 'Appointments'});

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
});

test('upcoming bookings come before past ones', async () => {
  await renderAppointments({
    bookings: [buildPastVisit(-3), buildBooking(provider, session)],
  });

  await screen.findByText('Completed');

  const headings = screen.getAllByRole('heading', {name: /Tomorrow|Past/});
  expect(headings.map(heading => heading.props.children)).toEqual([
    'Tomorrow',
    'Past and cancelled',
  ]);
});

test('the end of the list loads more past bookings', async () => {
  const bookings = Array.from({length: 21}, (_, index) =>
    buildPastVisit(-1 - index),
  );
  const {fakeApi} = await renderAppointments({bookings});
  await screen.findAllByText('Completed');

  fireEvent(screen.getByTestId('bookings-list'), 'endReached');

  await waitFor(() =>
    expect(fakeApi.listRequests('GET /bookings').at(-1)?.query).toEqual({
      period: 'past',
      page: 2,
    }),
  );
});

test('a booking is cancelled after a confirmation', async () => {
  await renderAppointments({
    bookings: [buildBooking(provider, session)],
  });

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Cancelled by you')).toBeOnTheScreen();
});

test('a failed cancellation is shown in the dialog', async () => {
  const {fakeApi} = await renderAppointments({
    bookings: [buildBooking(provider, session)],
  });
  fakeApi.fail('PATCH /bookings/:id/cancel', 500, 'internal_error');

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel');

  expect(await screen.findByText(/having a problem/)).toBeOnTheScreen();
});

test('cancelling 90 minutes ahead offers a call instead', async () => {
  const start = shiftInstant(new Date().toISOString(), 90);
  const {controls} = await renderAppointments({
    bookings: [buildBooking(provider, session, {start})],
  });

  await pressButton('Cancel booking');
  await pressButton('Call');

  expect(controls.getState().openedUrls).toEqual(['tel:+38344123456']);
});

test('changes are disabled offline', async () => {
  const {controls} = await renderAppointments({
    bookings: [buildBooking(provider, session)],
  });
  await findButton('Reschedule');

  act(() => controls.setState({isOnline: false}));

  expect(await findButton('Reschedule')).toBeDisabled();
  expect(await findButton('Cancel booking')).toBeDisabled();
});

test('Book again opens the slot picker with the same service', async () => {
  const service = {
    id: 'root-canal',
    providerId: provider.id,
    name: 'Root canal',
    durationMin: 60,
  };
  await renderAppointments({
    providers: [{...provider, services: [...provider.services, service]}],
    bookings: [{...buildPastVisit(-3), serviceId: service.id}],
  });

  await pressButton('Book again');

  expect(await screen.findByText('Root canal · 60 min')).toBeOnTheScreen();
});

test('the Requests tab shows each status and counts the open requests', async () => {
  const {user} = await renderAppointments({
    requests: [
      buildRequest(provider, session),
      buildRequest(provider, session, {proposedStart: getInstant(2, '14:00')}),
      buildRequest(provider, session, {status: 'declined'}),
    ],
  });

  await user.press(await screen.findByRole('tab', {name: 'Requests (2)'}));

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(await findButton('Accepted')).toHaveTextContent(/14:00.*Accepted/);
});
