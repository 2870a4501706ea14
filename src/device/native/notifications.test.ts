import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createStandInDevice} from '../../../dev/standIns';
import {createNotificationService} from './notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const createService = () =>
  createNotificationService(createStandInDevice().device.storage);

function tapNotification(data: Record<string, string>) {
  const handleEvent = jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0];
  handleEvent?.({type: EventType.PRESS, detail: {notification: {data}}});
}

async function denyOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  const settings = {
    ...(await notifee.getNotificationSettings()),
    authorizationStatus: AuthorizationStatus.DENIED,
  };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
}

test('delivers the tap that launched the app to the first listener only', () => {
  const service = createService();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  tapNotification({bookingId: 'b1'});

  service.addTapListener(firstListener);
  service.addTapListener(secondListener);

  expect(firstListener).toHaveBeenCalledWith({bookingId: 'b1'});
  expect(secondListener).not.toHaveBeenCalled();
});

test('reports undetermined on Android before the first request', async () => {
  await denyOnAndroid();

  expect(await createService().getPermission()).toBe('undetermined');
});

test('reports denied on Android after a refused request', async () => {
  await denyOnAndroid();
  const service = createService();

  await service.requestPermission();

  expect(await service.getPermission()).toBe('denied');
});
