import {screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';

import {renderComponent} from '../testing/renderApp';
import type {Coordinates} from './projection';
import {ResultsMap} from './ResultsMap';
import {tapMap} from './testing/gestures';
import {layOutMap} from './testing/layOutMap';

const arta = {id: '1', name: 'Dr. Arta', lat: 42.6633, lng: 21.1622};
const artaColleague = {...arta, id: '2', name: 'Dr. Blerim'};
const artaNeighbour = {id: '3', name: 'Dr. Drita', lat: 42.64, lng: 21.14};
const valon = {id: '4', name: 'Dr. Valon', lat: 42.38028, lng: 20.43083};

type Provider = typeof arta;

function createMap(
  providers: Provider[],
  fitKey = 'dentist',
  userPosition?: Coordinates,
) {
  return (
    <ResultsMap
      providers={providers}
      fitKey={fitKey}
      userPosition={userPosition}
      renderProvider={({name}) => <Text>Card of {name}</Text>}
    />
  );
}

async function renderMap(providers: Provider[], userPosition?: Coordinates) {
  const context = await renderComponent(
    createMap(providers, 'dentist', userPosition),
  );
  await layOutMap();
  return context;
}

const findMarker = (name: string) => screen.findByRole('button', {name});

test('opens with a labelled pin for each provider', async () => {
  await renderMap([arta, valon]);

  expect(await findMarker('Dr. Arta')).toBeOnTheScreen();
  expect(await findMarker('Dr. Valon')).toBeOnTheScreen();
});

test('a pin shows its card', async () => {
  const {user} = await renderMap([arta, valon]);

  await user.press(await findMarker('Dr. Valon'));

  expect(screen.getByText(/Card of/)).toHaveTextContent('Card of Dr. Valon');
});

test('a tap on the map closes the card', async () => {
  const {user} = await renderMap([arta, valon]);
  await user.press(await findMarker('Dr. Valon'));

  await tapMap({x: 10, y: 10});

  await waitFor(() => expect(screen.queryByText(/Card of/)).toBeNull());
});

test('a cluster zooms in until its pins separate', async () => {
  const {user} = await renderMap([arta, artaNeighbour, valon]);

  await user.press(await findMarker('2 providers, zoom in'));

  expect(await findMarker('Dr. Drita')).toBeOnTheScreen();
});

test('providers at one spot are listed', async () => {
  const {user} = await renderMap([arta, artaColleague, valon]);

  await user.press(await findMarker('2 providers at this location'));

  expect(screen.getByText('Card of Dr. Arta')).toBeOnTheScreen();
  expect(screen.getByText('Card of Dr. Blerim')).toBeOnTheScreen();
});

test('a further page keeps the open card', async () => {
  const {user} = await renderMap([arta]);
  await user.press(await findMarker('Dr. Arta'));

  screen.rerender(createMap([arta, valon]));

  expect(screen.getByText('Card of Dr. Arta')).toBeOnTheScreen();
});

test('a new search moves the map to its results', async () => {
  await renderMap([arta]);

  screen.rerender(createMap([valon], 'cardiologist'));

  expect(await findMarker('Dr. Valon')).toBeOnTheScreen();
});

test('results that arrive after the map opens are fitted', async () => {
  await renderMap([]);

  screen.rerender(createMap([valon]));

  expect(await screen.findByLabelText('Map scale: 2 km')).toBeOnTheScreen();
});

test('shows the position of the user', async () => {
  await renderMap([arta], {lat: 42.65, lng: 21.15});

  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
});
