import {distance} from '@turf/distance';
import type {Position} from 'geojson';

import type {Place} from './types';

/** Returns the distinct, non-empty names in their original order. */
export function collectNames(names: (string | undefined)[]): string[] {
  return [...new Set(names.flatMap(name => name?.trim() || []))];
}

/** `places` must not be empty. */
export function findNearestPlace(places: Place[], position: Position): Place {
  return places.reduce((nearest, place) =>
    distance(place.position, position) < distance(nearest.position, position)
      ? place
      : nearest,
  );
}
