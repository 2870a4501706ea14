import {Platform} from 'react-native';

// The Android emulator reaches the development machine at 10.0.2.2.
const developmentHost = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

/** Address of the server, with no trailing slash. Babel inlines VIZITA_API_URL and requires it in a release bundle. */
export const apiUrl = (
  process.env.VIZITA_API_URL || `http://${developmentHost}:8080`
).replace(/\/$/, '');
