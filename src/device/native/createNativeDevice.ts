import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking, Platform, Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getLocales} from 'react-native-localize';
import {createLinkService} from '../createLinkService';
import type {DeviceServices} from '../types';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {createConnectivityService} from './connectivity';
import {imagePicker} from './imagePicker';
import {IosDateTimePicker} from './IosDateTimePicker';
import {keychain} from './keychain';
import {location} from './location';
import {createNotificationService} from './notifications';

export function createNativeDevice(apiUrl: string): DeviceServices {
  const isIos = Platform.OS === 'ios';
  const storage = createAsyncStorage('vizita');

  return {
    keychain,
    storage,
    location,
    imagePicker,
    notifications: createNotificationService(storage),
    connectivity: createConnectivityService(apiUrl),
    links: createLinkService(isIos ? 'ios' : 'android', Linking),
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
    async share(content) {
      await Share.share(content, {dialogTitle: content.title});
    },
    getLanguages: () => getLocales().map(locale => locale.languageCode),
    hideSplash: () => BootSplash.hide({fade: true}),
  };
}
