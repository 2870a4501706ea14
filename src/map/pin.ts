import type {GeocodeResult, PinSource} from '../api';
import type {Coordinates} from './projection';
import {tileSet} from './tileSet';

export type Pin = Coordinates & {pinSource: PinSource};

/** Six decimals resolve about 10 cm. */
const COORDINATE_DECIMALS = 6;

/** The source of a pin that was tapped or dragged into position. */
export const MANUAL_PIN_SOURCE: PinSource = tileSet.hasStreets
  ? 'streetMap'
  : 'map';

export function createPin({lat, lng}: Coordinates, pinSource: PinSource): Pin {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
    pinSource,
  };
}

export function toGeocodedPin(result: GeocodeResult): Pin {
  return createPin(
    result,
    result.matchPrecision === 'street' ? 'street' : 'town',
  );
}

export function isApproximatePin({pinSource}: Pin): boolean {
  return pinSource === 'town' || pinSource === 'map';
}
