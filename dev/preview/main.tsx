import {AxiosError, getAdapter, type AxiosAdapter} from 'axios';
import {createRoot} from 'react-dom/client';
import App from '../../App';
import type {DeviceServices} from '../../src/device';
import {createStandInDevice} from '../standIns';
import {standInStateKey} from './bridge';
import {pickImageFile} from './pickImageFile';

const {device: standInDevice, controls} = createStandInDevice({
  languages: navigator.languages.map(tag => new Intl.Locale(tag).language),
  ...JSON.parse(localStorage.getItem(standInStateKey) ?? '{}'),
  isSplashVisible: true,
});
controls.subscribe(() =>
  localStorage.setItem(standInStateKey, JSON.stringify(controls.getState())),
);
window.standIns = controls;

const device: DeviceServices = {
  ...standInDevice,
  imagePicker: {
    pickImage: source =>
      controls.getState().imagePickerStatus === 'picked'
        ? pickImageFile()
        : standInDevice.imagePicker.pickImage(source),
  },
};

/** Fails requests while the simulated phone is offline. */
const apiAdapter: AxiosAdapter = config =>
  controls.getState().isOnline
    ? getAdapter('xhr')(config)
    : Promise.reject(
        new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
      );

const container = document.getElementById('root');
if (!container) {
  throw new Error('app.html has no element with the id "root".');
}
createRoot(container).render(
  <App
    device={device}
    apiUrl={`${location.origin}/api`}
    apiAdapter={apiAdapter}
  />,
);
