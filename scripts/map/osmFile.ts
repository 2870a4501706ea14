import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';

import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {MultiPolygon} from 'geojson';
import {OSMTransform} from 'osm-pbf-parser-node';

import type {LngLat} from './types';

export type Tags = Record<string, string | undefined>;

type Member = {type: string; ref: number; role: string};

type Element = {id: number; tags?: Tags} & (
  | {type: 'node'; lat: number; lon: number}
  | {type: 'way'; refs: number[]}
  | {type: 'relation'; members: Member[]}
);

/** The tagged elements of an extract, with their geometry resolved. */
export type OsmFeatures = {
  points: {tags: Tags; position: LngLat}[];
  lines: {tags: Tags; positions: LngLat[]}[];
  areas: {tags: Tags; geometry: MultiPolygon}[];
};

/** `file` must be sorted by type (nodes, ways, relations), as extracts are. */
export async function readOsmFile(file: string): Promise<OsmFeatures> {
  const positionsByNode = new Map<number, LngLat>();
  const positionsByWay = new Map<number, LngLat[]>();
  const features: OsmFeatures = {points: [], lines: [], areas: []};

  const addArea = (tags: Tags, outer: LngLat[][], inner: LngLat[][]) => {
    const rings = joinRings(outer);
    const holes = joinRings(inner);
    if (rings.length > 0) {
      const coordinates = rings.map(ring => [
        ring,
        ...holes.filter(
          ([vertex]) =>
            vertex &&
            booleanPointInPolygon(vertex, {
              type: 'Polygon',
              coordinates: [ring],
            }),
        ),
      ]);
      features.areas.push({
        tags,
        geometry: {type: 'MultiPolygon', coordinates},
      });
    }
  };

  const addElement = (element: Element) => {
    const {id, tags} = element;
    switch (element.type) {
      case 'node': {
        const position: LngLat = [element.lon, element.lat];
        positionsByNode.set(id, position);
        if (tags) {
          features.points.push({tags, position});
        }
        break;
      }
      case 'way': {
        const positions = lookUpAll(positionsByNode, element.refs);
        if (positions.length < 2) {
          break;
        }
        positionsByWay.set(id, positions);
        if (tags && !tags.building) {
          features.lines.push({tags, positions});
          addArea(tags, [positions], []);
        }
        break;
      }
      case 'relation':
        if (tags?.type === 'multipolygon' || tags?.type === 'boundary') {
          const getWays = (role: string) =>
            lookUpAll(
              positionsByWay,
              element.members
                .filter(member => member.type === 'way' && member.role === role)
                .map(member => member.ref),
            );
          addArea(tags, getWays('outer'), getWays('inner'));
        }
        break;
    }
  };

  await pipeline(
    createReadStream(file),
    new OSMTransform(),
    async (blocks: AsyncIterable<Element[]>) => {
      for await (const elements of blocks) {
        elements.forEach(addElement);
      }
    },
  );
  return features;
}

/** Skips the ids that lie outside the extract. */
function lookUpAll<Value>(values: Map<number, Value>, ids: number[]): Value[] {
  return ids.map(id => values.get(id)).filter(value => value !== undefined);
}

/**
 * Joins ways end to end and returns the closed rings. Ways that share a node
 * share its LngLat object, so ends are compared by identity.
 */
function joinRings(ways: LngLat[][]): LngLat[][] {
  const remainingWays = [...ways];
  const rings: LngLat[][] = [];
  let ring = remainingWays.pop();
  while (ring) {
    const end = ring.at(-1);
    if (ring[0] === end) {
      rings.push(ring);
      ring = remainingWays.pop();
      continue;
    }
    const index = remainingWays.findIndex(
      way => way[0] === end || way.at(-1) === end,
    );
    const way = remainingWays[index];
    if (!way) {
      ring = remainingWays.pop();
      continue;
    }
    remainingWays.splice(index, 1);
    const continuation = way[0] === end ? way : [...way].reverse();
    ring = [...ring, ...continuation.slice(1)];
  }
  return rings;
}
