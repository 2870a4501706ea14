import {screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';

import type {StandInState} from '../../dev/standIns';
import {renderComponent} from '../testing/renderApp';
import {type Pin, toGeocodedPin} from './pin';
import {PinEditor} from './PinEditor';
import {dragPin, MAP_CENTER, tapMap} from './testing/gestures';
import {layOutMap} from './testing/layOutMap';

const PRISHTINA = {lat: 42.6633, lng: 21.1622};
const townPin: Pin = {...PRISHTINA, pinSource: 'town'};

/** At the editor's zoom, 100 pixels are about this many degrees of longitude. */
const LNG_PER_100_PIXELS = 0.0687;

async function renderEditor(
  initialPin: Pin | null,
  device?: Partial<StandInState>,
) {
  const onChange = jest.fn();
  function Form() {
    const [pin, setPin] = useState(initialPin);
    onChange.mockImplementation(setPin);
    return (
      <PinEditor value={pin} onChange={onChange} fallbackCenter={PRISHTINA} />
    );
  }
  const {user} = await renderComponent(<Form />, {device});
  await layOutMap();
  return {
    user,
    onChange,
    pasteText: (text: string) =>
      user.paste(screen.getByLabelText('Coordinates or maps link'), text),
    pressUseLocation: () =>
      user.press(screen.getByRole('button', {name: 'Use my current location'})),
  };
}

test.each([
  ['street', 'street'],
  ['neighbourhood', 'town'],
  ['village', 'town'],
  ['town', 'town'],
] as const)(
  'a %s geocode has the source %s',
  (matchPrecision, expectedSource) => {
    const result = {...PRISHTINA, cityId: '', matchedName: '', matchPrecision};

    expect(toGeocodedPin(result).pinSource).toBe(expectedSource);
  },
);

test('a town-level pin is called a starting point', async () => {
  await renderEditor(townPin);

  expect(screen.getByText('This is only a starting point')).toBeOnTheScreen();
});

test('a tap places an approximate pin under the finger', async () => {
  const {onChange} = await renderEditor(null);

  await tapMap(MAP_CENTER);

  await screen.findByText('This pin is approximate');
  expect(onChange).toHaveBeenCalledWith({...PRISHTINA, pinSource: 'map'});
});

test('a drag moves the pin', async () => {
  const {onChange} = await renderEditor(townPin);

  await dragPin(100, 0);

  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith({
      lat: PRISHTINA.lat,
      lng: expect.closeTo(PRISHTINA.lng + LNG_PER_100_PIXELS, 3),
      pinSource: 'map',
    }),
  );
});

test('Undo restores an exact pin after a stray tap', async () => {
  const exactPin: Pin = {...PRISHTINA, pinSource: 'device'};
  const {user, onChange} = await renderEditor(exactPin);
  await tapMap({x: 40, y: 40});

  await user.press(await screen.findByRole('button', {name: 'Undo'}));

  expect(onChange).toHaveBeenLastCalledWith(exactPin);
});

test('the current location gives an exact pin', async () => {
  const position = {lat: 42.65, lng: 21.15};
  const {onChange, pressUseLocation} = await renderEditor(townPin, {
    location: {status: 'granted', position},
  });

  await pressUseLocation();

  await screen.findByText('Exact pin');
  expect(onChange).toHaveBeenCalledWith({...position, pinSource: 'device'});
});

test.each([
  [{status: 'denied'}, /isn’t allowed to use your location/],
  [{status: 'granted', position: PRISHTINA, accuracyMeters: 2000}, /too rough/],
  [{status: 'timeout'}, /location wasn’t found/],
  [{status: 'granted', position: {lat: 47.37, lng: 8.54}}, /outside Kosovo/],
] as const)(
  'the location result %j keeps the pin and says why',
  async (location, expectedMessage) => {
    const {onChange, pressUseLocation} = await renderEditor(townPin, {
      location,
    });

    await pressUseLocation();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  },
);

test('a pasted maps link gives an exact pin', async () => {
  const {onChange, pasteText} = await renderEditor(townPin);

  await pasteText('https://maps.google.com/?q=42.6471,21.1494');

  expect(onChange).toHaveBeenCalledWith({
    lat: 42.6471,
    lng: 21.1494,
    pinSource: 'coordinates',
  });
});

test.each([
  ['https://maps.app.goo.gl/AbC123', /link has no coordinates/],
  ['21.1622, 42.6633', /outside Kosovo/],
  ['near the cathedral', /Enter coordinates like/],
])('pasting %s keeps the pin and says why', async (text, expectedMessage) => {
  const {onChange, pasteText} = await renderEditor(townPin);

  await pasteText(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
