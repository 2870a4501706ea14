import React from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {apiUrl} from './src/device/native/apiUrl';
import {createNativeDevice} from './src/device/native/createNativeDevice';

const device = createNativeDevice(apiUrl);

function Root() {
  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
