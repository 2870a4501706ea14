import {distance} from '@turf/distance';

import type {LabelKind} from '../../src/map/tileFormat';
import {collectNames, findNearestPlace} from './places';
import type {Place} from './types';

/** The record that server/internal/geocoding reads. */
export type GazetteerEntry = {
  kind: Exclude<LabelKind, 'city'>;
  names: string[];
  municipality: string;
  lat: number;
  lng: number;
};

/** Ways of one name whose midpoints are this close belong to one street. */
const SAME_STREET_DISTANCE_KM = 1.5;

export function buildGazetteer(places: Place[]): GazetteerEntry[] {
  const waysByName = new Map<string, Place[]>();
  for (const way of places.filter(({kind}) => kind === 'street')) {
    const key = `${way.municipality}/${way.nameSq}`;
    waysByName.set(key, [...(waysByName.get(key) ?? []), way]);
  }
  const streets = [...waysByName.values()].flatMap(groupWays).map(mergeWays);

  return [...places.filter(({kind}) => kind !== 'street'), ...streets].map(
    ({kind, names, municipality, position: [lng, lat]}) => ({
      kind: kind === 'city' ? 'town' : kind,
      names,
      municipality,
      lat: Number(lat.toFixed(5)),
      lng: Number(lng.toFixed(5)),
    }),
  );
}

/** Separates the streets of one name: villages reuse the names of the town. */
function groupWays(ways: Place[]): Place[][] {
  let groups: Place[][] = [];
  for (const way of ways) {
    const adjacentGroups = groups.filter(group =>
      group.some(
        ({position}) =>
          distance(position, way.position) <= SAME_STREET_DISTANCE_KM,
      ),
    );
    groups = [
      ...groups.filter(group => !adjacentGroups.includes(group)),
      [...adjacentGroups.flat(), way],
    ];
  }
  return groups;
}

/** Uses the most central way's midpoint, since the centroid can be off the street. */
function mergeWays(ways: Place[]): Place {
  const centroid = ([0, 1] as const).map(
    axis =>
      ways.reduce((sum, {position}) => sum + position[axis], 0) / ways.length,
  );
  return {
    ...findNearestPlace(ways, centroid),
    names: collectNames(ways.flatMap(({names}) => names)),
  };
}
