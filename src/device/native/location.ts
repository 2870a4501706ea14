import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type {LocationResult, LocationService} from '../types';

const timeoutMs = 10_000;
const maximumAgeMs = 60_000;
const permissionDeniedCode = 1;

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // From Android 12 the user may grant the coarse permission alone.
  const results = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes(PermissionsAndroid.RESULTS.GRANTED);
}

function readPosition(precise: boolean): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'granted',
          position: {lat: coords.latitude, lng: coords.longitude},
          accuracyMeters: coords.accuracy,
        }),
      ({code}) =>
        resolve({status: code === permissionDeniedCode ? 'denied' : 'timeout'}),
      {
        timeout: timeoutMs,
        maximumAge: precise ? 0 : maximumAgeMs,
        enableHighAccuracy: precise,
        // The fused provider needs Google Play services.
        forceLocationManager: true,
      },
    );
  });
}

export const location: LocationService = {
  async getCurrentPosition({precise = false} = {}) {
    const isGranted = await requestPermission();
    return isGranted ? readPosition(precise) : {status: 'denied'};
  },
};
