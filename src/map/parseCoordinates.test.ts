import {parseCoordinates} from './parseCoordinates';

test.each([
  '42.6633, 21.1622',
  '42.6633,21.1622',
  ' (42.6633 21.1622) ',
  '42,6633, 21,1622',
  '42,6633; 21,1622',
  '42.6633° N, 21.1622° E',
  'geo:42.6633,21.1622?z=17',
  'geo:0,0?q=42.6633,21.1622(Klinika)',
  'https://www.google.com/maps/@42.6633,21.1622,17z',
  'https://www.google.com/maps/search/?api=1&query=42.6633%2C21.1622',
  'https://www.google.com/maps/search/42.6633,+21.1622',
  'Klinika ime https://maps.google.com/?q=42.6633,21.1622',
  'https://maps.apple.com/?ll=42.6633,21.1622&q=Klinika',
  'https://maps.apple.com/place?coordinate=42.6633,21.1622&name=100%',
  'https://www.openstreetmap.org/#map=18/42.6633/21.1622',
])('reads %s', text => {
  expect(parseCoordinates(text)).toEqual({lat: 42.6633, lng: 21.1622});
});

test.each([
  'https://www.google.com/maps/place/Klinika/@42.7,21.2,13z/data=!3d42.6633!4d21.1622',
  'https://www.openstreetmap.org/?mlat=42.6633&mlon=21.1622#map=12/42.7/21.2',
])('prefers the place to the center of the view in %s', link => {
  expect(parseCoordinates(link)).toEqual({lat: 42.6633, lng: 21.1622});
});

test('reads degrees, minutes and seconds', () => {
  expect(parseCoordinates(`42°39'47.9"N 21°09'43.9"E`)).toEqual({
    lat: expect.closeTo(42.6633, 4),
    lng: expect.closeTo(21.1622, 4),
  });
});

test.each([
  ['empty text', ''],
  ['an address', 'Rr. Agim Ramadani 24, 10000 Prishtinë'],
  ['one number', '42.6633'],
  ['coordinates too coarse for a building', '42.6, 21.1'],
  ['a short link', 'https://maps.app.goo.gl/AbC123'],
])('finds no position in %s', (_description, text) => {
  expect(parseCoordinates(text)).toBeUndefined();
});
