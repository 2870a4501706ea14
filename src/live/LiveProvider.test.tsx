import {act, screen} from '@testing-library/react-native';
import {buildSession, createFakeApi} from '../../dev/fakeApi';
import {
  buildNotification,
  serveNotifications,
} from '../../dev/fakeApi/notificationRoutes';
import {NotificationBell} from '../screens/notifications/NotificationBell';
import {signedOut} from '../store/actions';
import {renderComponent} from '../testing/renderApp';
import {useLiveSlots} from './LiveProvider';
import {setAppState} from './testing/setAppState';

function SlotWatcher() {
  useLiveSlots('p1');
  return null;
}

/** Renders a bell with no count, then adds a notification on the server. */
async function renderStaleBell() {
  const session = buildSession();
  const context = await renderComponent(<NotificationBell />, {session});
  await act(async () => {});
  serveNotifications(context.fakeApi, [buildNotification(session)]);
  return context;
}

const findUnreadBell = () =>
  screen.findByRole('button', {name: 'Notifications, 1 unread'});

afterEach(() => setAppState('active'));

test('refetches the data of an event', async () => {
  const {fakeApi} = await renderStaleBell();

  act(() => fakeApi.live.publish('notifications'));

  expect(await findUnreadBell()).toBeVisible();
});

test('refetches on returning to the foreground', async () => {
  await renderStaleBell();

  await setAppState('background');
  await setAppState('active');

  expect(await findUnreadBell()).toBeVisible();
});

test('closes the socket in the background', async () => {
  const {fakeApi} = await renderStaleBell();
  expect(fakeApi.live.socketCount).toBe(1);

  await setAppState('background');

  expect(fakeApi.live.socketCount).toBe(0);
});

test('closes the socket on sign-out', async () => {
  const {fakeApi, store} = await renderStaleBell();

  await act(async () => store.dispatch(signedOut()));

  expect(fakeApi.live.socketCount).toBe(0);
});

test('watches slots for a guest only while a picker is open', async () => {
  const fakeApi = createFakeApi();
  await renderComponent(<SlotWatcher />, {fakeApi});
  fakeApi.live.accept();
  expect(fakeApi.live.commands).toEqual([
    {type: 'watchSlots', providerIds: ['p1']},
  ]);

  screen.rerender(<></>);

  expect(fakeApi.live.socketCount).toBe(0);
});
