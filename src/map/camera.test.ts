import {
  fitCamera,
  panCamera,
  toScreenPoint,
  toWorldPoint,
  zoomCamera,
} from './camera';
import {projectCoordinates, unprojectPoint} from './projection';
import {getScaleMeters} from './scale';
import {MAX_ZOOM, tileSet} from './tileSet';

const SIZE = {width: 400, height: 600};
const PRISHTINA = {lat: 42.6633, lng: 21.1622};
const PEJA = {lat: 42.65913, lng: 20.28828};
const camera = {...projectCoordinates(PRISHTINA), zoom: 10};

test('Prishtina projects into its slippy-map tile', () => {
  const {x, y} = projectCoordinates(PRISHTINA);

  expect([x, y].map(value => Math.floor(value * 2 ** 14))).toEqual([
    9155, 6041,
  ]);
});

test('unprojectPoint inverts projectCoordinates', () => {
  expect(unprojectPoint(projectCoordinates(PEJA))).toEqual({
    lat: expect.closeTo(PEJA.lat, 9),
    lng: expect.closeTo(PEJA.lng, 9),
  });
});

test('a pan moves the content with the finger', () => {
  const pannedCamera = panCamera(camera, {x: 30, y: -20});

  expect(toScreenPoint(camera, pannedCamera, SIZE)).toEqual({
    x: expect.closeTo(230),
    y: expect.closeTo(280),
  });
});

test('a pan stops at the edge of Kosovo', () => {
  const {lng} = unprojectPoint(panCamera(camera, {x: 100_000, y: 0}));

  expect(lng).toBeCloseTo(tileSet.bounds.west);
});

test('a zoom keeps the content under the focal point', () => {
  const focalPoint = {x: 50, y: 120};
  const content = toWorldPoint(focalPoint, camera, SIZE);

  const zoomedCamera = zoomCamera(camera, 1.5, focalPoint, SIZE);

  expect(toScreenPoint(content, zoomedCamera, SIZE)).toEqual({
    x: expect.closeTo(50),
    y: expect.closeTo(120),
  });
});

test('a zoom stops at MAX_ZOOM', () => {
  expect(zoomCamera(camera, 20, {x: 200, y: 300}, SIZE).zoom).toBe(MAX_ZOOM);
});

test('a fit puts the outermost positions at the padding', () => {
  const padding = {top: 0, bottom: 0, horizontal: 40};
  const positions = [PEJA, PRISHTINA];

  const fittedCamera = fitCamera({positions, padding}, SIZE);

  expect(
    positions.map(
      position =>
        toScreenPoint(projectCoordinates(position), fittedCamera, SIZE).x,
    ),
  ).toEqual([expect.closeTo(40), expect.closeTo(360)]);
});

test('a fit of one position stops at maxZoom', () => {
  expect(fitCamera({positions: [PEJA], maxZoom: 11}, SIZE).zoom).toBe(11);
});

test.each([
  [8, 20_000],
  [11, 2000],
  [15, 200],
])('the scale bar at zoom %d shows %d m', (zoom, expectedMeters) => {
  expect(getScaleMeters(zoom)).toBe(expectedMeters);
});
