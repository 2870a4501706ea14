import {createLinkService} from '../../src/device/createLinkService';
import type {DeviceServices, PickedImage} from '../../src/device/types';
import {StandInControls} from './controls';
import {createStandInNotifications} from './notifications';
import {createStandInKeychain, createStandInStorage} from './persistence';
import {StandInDateTimePicker} from './StandInDateTimePicker';
import type {StandInState} from './state';

export type {StandInControls, StandInState};
export {centralPrishtina} from './state';

const sampleImage: PickedImage = {
  uri: 'file:///photo.jpg',
  toFormData(fieldName) {
    const formData = new FormData();
    formData.append(fieldName, 'photo.jpg');
    return formData;
  },
};

/** Creates a simulated phone: `device` goes to the app and `controls` to the test. */
export function createStandInDevice(initialState: Partial<StandInState> = {}): {
  device: DeviceServices;
  controls: StandInControls;
} {
  const controls = new StandInControls(initialState);
  const {getState, setState} = controls;

  async function openURL(url: string) {
    if (getState().isOpenUrlFailing) {
      throw new Error(`No installed app handles ${url}.`);
    }
    setState({openedUrls: [...getState().openedUrls, url]});
  }
  const openSettings = () => openURL('app-settings:');

  const device: DeviceServices = {
    keychain: createStandInKeychain(controls),
    storage: createStandInStorage(controls),
    notifications: createStandInNotifications(controls, openSettings),
    links: createLinkService('android', {openURL, openSettings}),
    location: {getCurrentPosition: async () => getState().location},
    imagePicker: {
      async pickImage() {
        const status = getState().imagePickerStatus;
        return status === 'picked' ? {status, image: sampleImage} : {status};
      },
    },
    connectivity: {
      addListener(listener) {
        let {isOnline} = getState();
        listener(isOnline);
        return controls.subscribe(() => {
          if (getState().isOnline !== isOnline) {
            isOnline = !isOnline;
            listener(isOnline);
          }
        });
      },
    },
    DateTimePicker: StandInDateTimePicker,
    share: async content => setState({shares: [...getState().shares, content]}),
    getLanguages: () => getState().languages,
    hideSplash: async () => setState({isSplashVisible: false}),
  };

  return {device, controls};
}
