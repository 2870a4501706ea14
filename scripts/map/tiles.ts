import {bbox} from '@turf/bbox';
import {feature, featureCollection} from '@turf/helpers';
import type {Polygon} from 'geojson';
import GeoJSONVT, {type LegacyFeature} from 'geojson-vt';

import {projectCoordinates} from '../../src/map/projection';
import {
  AREA_LAYERS,
  getTileKey,
  type LabelKind,
  type Layer,
  LINE_LAYERS,
  TILE_EXTENT,
  type TileAddress,
  type TileData,
  type TileSet,
} from '../../src/map/tileFormat';
import type {MapContent, Place} from './types';

const MIN_LEVEL = 7;
const MAX_LEVEL_WITHOUT_STREETS = 11;
const MAX_LEVEL_WITH_STREETS = 14;

/** In tile units, of which 16 make a pixel. */
const SIMPLIFICATION_TOLERANCE = 5;
const TILE_BUFFER = 128;

const LAYER_MIN_LEVELS: Partial<Record<Layer, number>> = {
  municipalBorder: 8,
  road: 8,
  railway: 10,
  street: 13,
};

const LABEL_MIN_LEVELS: Record<LabelKind, number> = {
  city: 7,
  town: 9,
  village: 11,
  neighbourhood: 13,
  street: 14,
};

const POLYGON_TYPE = 3;

export function buildTileSet(border: Polygon, content: MapContent): TileSet {
  const hasStreets = content.shapes.some(({layer}) => layer === 'street');
  const maxLevel = hasStreets
    ? MAX_LEVEL_WITH_STREETS
    : MAX_LEVEL_WITHOUT_STREETS;
  const [west, south, east, north] = bbox(border);
  const bounds = {west, south, east, north};
  const index = new GeoJSONVT(
    featureCollection(
      content.shapes.map(({layer, geometry}) => feature(geometry, {layer})),
    ),
    {
      maxZoom: maxLevel,
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
      tolerance: SIMPLIFICATION_TOLERANCE,
    },
  );

  const tiles: TileSet['tiles'] = {};
  for (let z = MIN_LEVEL; z <= maxLevel; z++) {
    for (const address of listTileAddresses(bounds, z)) {
      const features = index.getTile(z, address.x, address.y)?.features ?? [];
      const paths = encodeLayers(features, z);
      if (paths.land) {
        tiles[getTileKey(address)] = {paths, labels: {}};
      }
    }
    for (const place of content.places) {
      if (z >= LABEL_MIN_LEVELS[place.kind]) {
        addLabel(tiles, place, z);
      }
    }
  }
  return {minLevel: MIN_LEVEL, maxLevel, hasStreets, bounds, tiles};
}

function listTileAddresses(
  {west, south, east, north}: TileSet['bounds'],
  z: number,
): TileAddress[] {
  const min = projectCoordinates({lat: north, lng: west});
  const max = projectCoordinates({lat: south, lng: east});
  const addresses: TileAddress[] = [];
  for (let x = Math.floor(min.x * 2 ** z); x <= max.x * 2 ** z; x++) {
    for (let y = Math.floor(min.y * 2 ** z); y <= max.y * 2 ** z; y++) {
      addresses.push({z, x, y});
    }
  }
  return addresses;
}

function encodeLayers(features: LegacyFeature[], z: number): TileData['paths'] {
  const paths: TileData['paths'] = {};
  for (const layer of [...AREA_LAYERS, ...LINE_LAYERS]) {
    const path = features
      .filter(({tags}) => tags?.layer === layer)
      .map(encodePath)
      .join('');
    if (path && z >= (LAYER_MIN_LEVELS[layer] ?? MIN_LEVEL)) {
      paths[layer] = path;
    }
  }
  return paths;
}

/** Encodes a feature as an SVG path; relative coordinates keep it short. */
function encodePath(tileFeature: LegacyFeature): string {
  if (tileFeature.type === 1) {
    return '';
  }
  const terminator = tileFeature.type === POLYGON_TYPE ? 'z' : '';
  return tileFeature.geometry
    .filter(points => points.length > 1)
    .map(points => encodeLine(points) + terminator)
    .join('')
    .replaceAll(' -', '-');
}

function encodeLine(points: [number, number][]): string {
  const [start, ...deltas] = points.map(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0];
    return `${x - previousX} ${y - previousY}`;
  });
  return `M${start}l${deltas.join(' ')}`;
}

function addLabel(tiles: TileSet['tiles'], place: Place, z: number): void {
  const [lng, lat] = place.position;
  const point = projectCoordinates({lat, lng});
  const [x, y] = [point.x * 2 ** z, point.y * 2 ** z];
  const tile = tiles[getTileKey({z, x: Math.floor(x), y: Math.floor(y)})];
  if (!tile) {
    throw new Error(`place "${place.nameSq}" lies outside the border`);
  }
  (tile.labels[place.kind] ??= []).push({
    sq: place.nameSq,
    en: place.nameEn === place.nameSq ? undefined : place.nameEn,
    x: Math.round((x % 1) * TILE_EXTENT),
    y: Math.round((y % 1) * TILE_EXTENT),
    angle: place.angle,
  });
}
