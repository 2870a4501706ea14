import {screen, waitFor} from '@testing-library/react-native';
import {buildProvider, buildSession, createFakeApi} from '../../../dev/fakeApi';
import {
  buildNotification,
  serveNotifications,
} from '../../../dev/fakeApi/notificationRoutes';
import type {Notification} from '../../api';
import {selectActiveMembership} from '../../store/sessionSlice';
import {renderApp, renderComponent} from '../../testing/renderApp';
import {NotificationBell} from './NotificationBell';

function renderNotifications(...items: Partial<Notification>[]) {
  const session = buildSession({}, [buildProvider()]);
  const fakeApi = createFakeApi();
  serveNotifications(
    fakeApi,
    items.map(fields => buildNotification(session, fields)),
  );
  return renderApp({fakeApi, session, route: {name: 'Notifications'}});
}

const newBooking: Partial<Notification> = {
  type: 'bookingReceived',
  role: 'professional',
  bookingId: 'b1',
  patientName: 'Faton Shala',
};

test('explains an empty list', async () => {
  await renderNotifications();

  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

test('shows both times of a moved booking in Kosovo time', async () => {
  await renderNotifications({
    type: 'bookingMoved',
    start: '2030-03-15T13:00:00Z',
    previousStart: '2030-03-14T08:00:00Z',
  });

  expect(await screen.findByText('Friday 15 March 2030, 14:00')).toBeVisible();
  expect(screen.getByText('Was Thursday 14 March 2030, 09:00')).toBeVisible();
});

test('shows staff a deleted patient without a name', async () => {
  await renderNotifications({...newBooking, patientName: undefined});

  expect(await screen.findByText('Deleted account')).toBeVisible();
});

test('opens a booking under the profile that it belongs to', async () => {
  const {user, store, fakeApi} = await renderNotifications(newBooking);

  await user.press(await screen.findByRole('button', {name: /Faton Shala/}));

  const membership = selectActiveMembership(store.getState());
  expect(membership?.role).toBe('professional');
  await waitFor(() =>
    expect(
      fakeApi.listRequests('GET /bookings/b1')[0]?.getHeader('X-Membership-Id'),
    ).toBe(membership?.id),
  );
});

test('marks a tapped notification as read', async () => {
  const {user, fakeApi} = await renderNotifications({...newBooking, id: 'n1'});

  await user.press(await screen.findByRole('button', {name: /Faton Shala/}));

  expect(fakeApi.listRequests('PATCH /notifications/n1/read')).toHaveLength(1);
});

test('opens the invitations from an invitation', async () => {
  const {user} = await renderNotifications({
    type: 'invitationReceived',
    providerId: 'c1',
  });

  await user.press(await screen.findByRole('button', {name: /Invitation/}));

  expect(await screen.findByText('No open invitations')).toBeVisible();
});

test('marks all as read', async () => {
  const {user} = await renderNotifications({}, newBooking);
  expect(await screen.findAllByRole('button', {name: /^Unread/})).toHaveLength(
    2,
  );

  await user.press(screen.getByRole('button', {name: 'Mark all as read'}));

  await waitFor(() =>
    expect(screen.queryAllByRole('button', {name: /^Unread/})).toEqual([]),
  );
});

test('shows a guest no bell', async () => {
  await renderComponent(<NotificationBell />);

  expect(screen.queryByRole('button')).toBeNull();
});
