export type Coordinates = {lat: number; lng: number};

export type Point = {x: number; y: number};

export type Size = {width: number; height: number};

/** Side of a tile at its own zoom level, in density-independent pixels. */
export const TILE_SIZE = 256;

const EQUATOR_LENGTH_METERS = 40_075_017;

/** `position` is a GeoJSON position, whose type does not state its length. */
export function toCoordinates([lng = NaN, lat = NaN]: number[]): Coordinates {
  return {lat, lng};
}

/** Returns the Web Mercator position, in world units from 0 to 1. */
export function projectCoordinates({lat, lng}: Coordinates): Point {
  const latRadians = (lat * Math.PI) / 180;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI),
  };
}

export function unprojectPoint({x, y}: Point): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return {lat: (latRadians * 180) / Math.PI, lng: (x - 0.5) * 360};
}

/** Returns the number of pixels in one world unit. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function getMetersPerPixel(lat: number, zoom: number): number {
  'worklet';
  const parallelLength =
    EQUATOR_LENGTH_METERS * Math.cos((lat * Math.PI) / 180);
  return parallelLength / getWorldSize(zoom);
}
