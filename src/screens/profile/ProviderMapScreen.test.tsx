import {screen} from '@testing-library/react-native';

import {buildProvider, createFakeApi} from '../../../dev/fakeApi';
import type {Provider} from '../../api';
import {layOutMap} from '../../map/testing/layOutMap';
import {renderApp} from '../../testing/renderApp';

function openMap(
  provider: Provider,
  fakeApi = createFakeApi({providers: [provider]}),
) {
  return renderApp({
    fakeApi,
    route: {name: 'ProviderMap', params: {providerId: provider.id}},
  });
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

test('a provider that is no longer listed has no map', async () => {
  await openMap(buildProvider(), createFakeApi());

  expect(
    await screen.findByText('This is no longer available.'),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});
