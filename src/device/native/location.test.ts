import {
  PermissionsAndroid,
  Platform,
  type PermissionStatus,
} from 'react-native';
import {location} from './location';

const mockGetCurrentPosition = jest.fn();
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: (...args: unknown[]) => mockGetCurrentPosition(...args),
}));

function answerPermissionPrompt(
  fine: PermissionStatus,
  coarse: PermissionStatus,
) {
  jest.replaceProperty(Platform, 'OS', 'android');
  PermissionsAndroid.requestMultiple = jest.fn().mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

test('returns a position with the coarse permission alone', async () => {
  answerPermissionPrompt('denied', 'granted');
  mockGetCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 42.66, longitude: 21.16, accuracy: 2000}}),
  );

  expect(await location.getCurrentPosition()).toEqual({
    status: 'granted',
    position: {lat: 42.66, lng: 21.16},
    accuracyMeters: 2000,
  });
});

test('returns denied when both permissions are refused', async () => {
  answerPermissionPrompt('never_ask_again', 'denied');

  expect(await location.getCurrentPosition()).toEqual({status: 'denied'});
});

test('returns timeout when no position arrives', async () => {
  answerPermissionPrompt('granted', 'granted');
  mockGetCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code: 3}),
  );

  expect(await location.getCurrentPosition()).toEqual({status: 'timeout'});
});
