import {screen, waitFor} from '@testing-library/react-native';

import {renderComponent} from '../testing/renderApp';
import type {Point} from './projection';
import {SinglePinMap} from './SinglePinMap';
import {doubleTapMap, MAP_CENTER, panMap, pinchMap} from './testing/gestures';
import {layOutMap} from './testing/layOutMap';
import * as tilePathsModule from './TilePaths';

const PRISHTINA = {lat: 42.6633, lng: 21.1622};

const renderTile = jest.spyOn(tilePathsModule, 'TilePaths');

async function renderMap() {
  renderTile.mockClear();
  const context = await renderComponent(
    <SinglePinMap position={PRISHTINA} label="Klinika" />,
  );
  await layOutMap();
  return context;
}

/** Returns the address of the tile in each render so far. */
function listTileRenders(): string[] {
  return renderTile.mock.calls.map(
    ([{source}]) =>
      `${source.address.z}/${source.address.x}/${source.address.y}`,
  );
}

function waitForPinAt({x, y}: Point) {
  return waitFor(() =>
    expect(screen.getByTestId('map-pin')).toHaveAnimatedStyle({
      transform: [{translateX: x}, {translateY: y}],
    }),
  );
}

test('only the tiles in view render', async () => {
  await renderMap();

  expect(listTileRenders()).toEqual(
    [754, 755, 756].flatMap(y => [1143, 1144, 1145].map(x => `11/${x}/${y}`)),
  );
});

test('a pan moves the pin with the finger', async () => {
  await renderMap();

  await panMap(30, -20);

  await waitForPinAt({x: MAP_CENTER.x + 30, y: MAP_CENTER.y - 20});
});

test('a pan renders only the tiles that enter the view', async () => {
  await renderMap();
  renderTile.mockClear();

  await panMap(256, 0);

  await waitFor(() =>
    expect(listTileRenders()).toEqual([
      '11/1142/754',
      '11/1142/755',
      '11/1142/756',
    ]),
  );
});

test('a pinch within one zoom level renders no tile', async () => {
  await renderMap();
  await pinchMap(2 ** 0.6);
  await waitFor(() => expect(renderTile.mock.lastCall?.[0].level).toBe(12));
  renderTile.mockClear();

  await pinchMap(2 ** 0.7);

  await screen.findByLabelText('Map scale: 1 km');
  expect(listTileRenders()).toEqual([]);
});

test('a pinch zooms in', async () => {
  await renderMap();

  await pinchMap(4);

  expect(await screen.findByLabelText('Map scale: 1 km')).toBeOnTheScreen();
});

test('a double tap zooms in around the finger', async () => {
  await renderMap();

  await doubleTapMap({x: MAP_CENTER.x + 50, y: MAP_CENTER.y});

  await waitForPinAt({x: MAP_CENTER.x - 50, y: MAP_CENTER.y});
});

test('the zoom button zooms out', async () => {
  const {user} = await renderMap();

  await user.press(screen.getByRole('button', {name: 'Zoom out'}));

  expect(await screen.findByLabelText('Map scale: 5 km')).toBeOnTheScreen();
});

test('the zoom button is disabled at the closest zoom', async () => {
  await renderMap();

  await pinchMap(1000);

  await waitFor(() =>
    expect(screen.getByRole('button', {name: 'Zoom in'})).toBeDisabled(),
  );
});
