import tileSetJson from '../assets/map/tiles.json';
import type {Coordinates} from './projection';
import type {TileSet} from './tileFormat';

export const tileSet: TileSet = tileSetJson;

export const MIN_ZOOM = tileSet.minLevel;

/** Without streets, a closer zoom shows nothing but separates nearby pins. */
export const MAX_ZOOM = tileSet.hasStreets ? 18 : 15;

/** The closest zoom at which the bundled data gives a pin its context. */
export const DETAIL_ZOOM = tileSet.hasStreets ? 15 : 11;

const {west, south, east, north} = tileSet.bounds;

export const KOSOVO_CORNERS: [Coordinates, Coordinates] = [
  {lat: north, lng: west},
  {lat: south, lng: east},
];

/** A first check only: the server also compares a pin with the border. */
export function isInMapBounds({lat, lng}: Coordinates): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
