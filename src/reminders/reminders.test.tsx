import {act, screen, waitFor} from '@testing-library/react-native';
import {buildProvider, buildSession, createFakeApi} from '../../dev/fakeApi';
import {
  buildBooking,
  buildRequest,
} from '../../dev/fakeApi/appointmentBuilders';
import type {StandInState} from '../../dev/standIns';
import type {Role} from '../api';
import {setAppState} from '../live/testing/setAppState';
import {signedOut} from '../store/actions';
import {renderApp, renderComponent} from '../testing/renderApp';
import {ReminderPermissionCard} from './ReminderPermissionCard';

const provider = buildProvider();
const ownPractice = buildProvider({name: 'Dr. Liridona Morina'});

/** Starts the app for a patient who is booked for 15 March 2040 at 14:00 in Kosovo. */
async function renderWithBooking(role?: Role) {
  const session = buildSession({}, [ownPractice]);
  const start = '2040-03-15T13:00:00Z';
  const booking = buildBooking(provider, session, {start});
  const context = await renderApp({
    fakeApi: createFakeApi({
      providers: [provider, ownPractice],
      bookings: [booking],
    }),
    device: {notificationPermission: 'granted'},
    session,
    role,
    tab: 'Account',
  });
  const expectReminderTimes = (expected: string[]) =>
    waitFor(() =>
      expect(
        context.controls
          .getState()
          .scheduledNotifications.map(({timestamp}) => timestamp),
      ).toEqual(expected.map(Date.parse)),
    );
  await expectReminderTimes(['2040-03-14T13:00Z', '2040-03-15T10:00Z']);
  return {...context, session, booking, expectReminderTimes};
}

const renderCard = (device: Partial<StandInState> = {}) =>
  renderComponent(<ReminderPermissionCard />, {
    session: buildSession(),
    device,
  });

test('a reminder gives the Kosovo time, names no provider and asks to check', async () => {
  const {controls} = await renderWithBooking();

  expect(controls.getState().scheduledNotifications[0]).toMatchObject({
    title: 'Appointment tomorrow at 14:00',
    body: 'Open Vizita to check that nothing has changed.',
  });
});

test('reminders follow a move', async () => {
  const {fakeApi, booking, expectReminderTimes} = await renderWithBooking();
  booking.start = '2040-03-20T08:00:00Z';

  act(() => fakeApi.live.publish('appointments'));

  await expectReminderTimes(['2040-03-19T08:00Z', '2040-03-20T05:00Z']);
});

test('a reminder whose time has passed is left out', async () => {
  const {fakeApi, booking, expectReminderTimes} = await renderWithBooking();
  const msPerHour = 3_600_000;
  const inOneHour = Date.now() + msPerHour;
  booking.start = new Date(inOneHour + 3 * msPerHour).toISOString();

  act(() => fakeApi.live.publish('appointments'));

  await expectReminderTimes([new Date(inOneHour).toISOString()]);
});

test('a cancellation removes the reminders while a staff profile is active', async () => {
  const {fakeApi, booking, expectReminderTimes} =
    await renderWithBooking('professional');
  booking.status = 'cancelledByProvider';

  act(() => fakeApi.live.publish('appointments'));

  await expectReminderTimes([]);
});

test('an accepted request gets reminders and a pending one gets none', async () => {
  const {fakeApi, session, expectReminderTimes} = await renderWithBooking();
  fakeApi.state.bookings = [];
  fakeApi.state.requests = [
    buildRequest(provider, session),
    buildRequest(provider, session, {proposedStart: '2040-04-02T09:00:00Z'}),
  ];

  act(() => fakeApi.live.publish('appointments'));

  await expectReminderTimes(['2040-04-01T09:00Z', '2040-04-02T06:00Z']);
});

test('signing out removes the reminders', async () => {
  const {store, expectReminderTimes} = await renderWithBooking();

  await act(async () => store.dispatch(signedOut()));

  await expectReminderTimes([]);
});

test('turning the toggle off removes the reminders', async () => {
  const {fakeApi, session, expectReminderTimes} = await renderWithBooking();
  session.user.remindersEnabled = false;

  act(() => fakeApi.live.publish('account'));

  await expectReminderTimes([]);
});

test('an offline start keeps the reminders', async () => {
  const first = await renderWithBooking();
  screen.unmount();

  const {controls} = await renderApp({
    device: {...first.controls.getState(), isOnline: false},
  });

  expect(controls.getState().scheduledNotifications).toHaveLength(2);
});

test('tapping a reminder opens its booking', async () => {
  const {controls, booking} = await renderWithBooking('professional');

  act(() => controls.tapNotification({kind: 'booking', id: booking.id}));

  expect(await screen.findByText('Dr. Arta Krasniqi')).toBeVisible();
});

test('the card asks for permission and then disappears', async () => {
  const {user, controls} = await renderCard();

  await user.press(
    await screen.findByRole('button', {name: 'Allow notifications'}),
  );

  expect(controls.getState().notificationPermission).toBe('granted');
  expect(screen.queryByRole('button')).toBeNull();
});

test('the card leads to the system settings after a refusal', async () => {
  const {user, controls} = await renderCard({notificationPermission: 'denied'});

  await user.press(await screen.findByRole('button', {name: 'Open settings'}));

  expect(controls.getState().openedUrls).toEqual(['app-settings:']);
});

test('the card disappears once the permission is granted in the system settings', async () => {
  const {controls} = await renderCard({notificationPermission: 'denied'});
  await screen.findByRole('button', {name: 'Open settings'});

  await setAppState('background');
  controls.setState({notificationPermission: 'granted'});
  await setAppState('active');

  expect(screen.queryByRole('button')).toBeNull();
});
