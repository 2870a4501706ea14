import {screen} from '@testing-library/react-native';

import {buildProvider} from '../../../dev/fakeApi';
import type {Provider} from '../../api';
import {layOutMap} from '../../map/testing/layOutMap';
import {renderApp} from '../../testing/renderApp';

function openMap(provider: Provider) {
  return renderApp({route: {name: 'ProviderMap', params: {provider}}});
}

test('shows the pin of the provider', async () => {
  await openMap(buildProvider({name: 'Dr. Arta Krasniqi'}));

  await layOutMap();

  expect(
    screen.getByRole('img', {name: 'Dr. Arta Krasniqi'}),
  ).toBeOnTheScreen();
});

test('Directions opens the maps app at the pin', async () => {
  const {user, controls} = await openMap(
    buildProvider({lat: 42.6471, lng: 21.1494, pinApproximate: false}),
  );

  await user.press(await screen.findByRole('button', {name: 'Directions'}));

  expect(controls.getState().openedUrls).toEqual([
    expect.stringContaining('42.6471,21.1494'),
  ]);
});

test('Directions to an approximate pin asks first', async () => {
  const {user, controls} = await openMap(buildProvider({pinApproximate: true}));

  await user.press(await screen.findByRole('button', {name: 'Directions'}));

  expect(
    await screen.findByRole('button', {name: 'Open maps'}),
  ).toBeOnTheScreen();
  expect(controls.getState().openedUrls).toEqual([]);
});
