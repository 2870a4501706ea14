import {along} from '@turf/along';
import {bbox} from '@turf/bbox';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {lineString} from '@turf/helpers';
import {length} from '@turf/length';
import type {Polygon, Position} from 'geojson';

import {projectCoordinates, toCoordinates} from '../../src/map/projection';
import type {LabelKind, LineLayer} from '../../src/map/tileFormat';
import {type OsmFeatures, readOsmFile, type Tags} from './osmFile';
import {collectNames, findNearestPlace} from './places';
import type {MapContent, Place, Shape} from './types';

const PLACE_KINDS: Record<string, LabelKind | undefined> = {
  town: 'village',
  village: 'village',
  hamlet: 'village',
  suburb: 'neighbourhood',
  quarter: 'neighbourhood',
  neighbourhood: 'neighbourhood',
};

const URBAN_LAND_USES = ['residential', 'commercial', 'retail', 'industrial'];

const NAME_TAGS = [
  'name:sq',
  'name',
  'name:en',
  'name:sr-Latn',
  'name:sr',
  'alt_name',
  'old_name',
];

/** Reads streets, water, built-up areas and named places from an extract. */
export async function readOsmContent(
  file: string,
  border: Polygon,
  municipalities: Place[],
): Promise<MapContent> {
  const features = await readOsmFile(file);
  const findMunicipality = createMunicipalityFinder(features, municipalities);

  const createPlace = (
    tags: Tags,
    location: Pick<Place, 'kind' | 'position' | 'angle'>,
  ): Place[] => {
    // A bilingual `name` reads "Albanian - Serbian" or "Albanian / Serbian".
    const names = collectNames(
      NAME_TAGS.flatMap(tag => tags[tag]?.split(/;| [-/] /)),
    );
    if (!names[0] || !booleanPointInPolygon(location.position, border)) {
      return [];
    }
    const municipality = findMunicipality(location.position);
    const isSeat =
      location.kind === 'village' && municipality.names.includes(names[0]);
    if (isSeat) {
      return [];
    }
    return [
      {
        ...location,
        nameSq: names[0],
        nameEn: tags['name:en'] ?? names[0],
        names,
        municipality: municipality.nameSq,
      },
    ];
  };

  const settlements = features.points.flatMap(({tags, position}) => {
    const kind = PLACE_KINDS[tags.place ?? ''];
    return kind ? createPlace(tags, {kind, position}) : [];
  });
  const streets = features.lines.flatMap(({tags, positions}) =>
    getRoadLayer(tags)
      ? createPlace(tags, {kind: 'street', ...locateMidpoint(positions)})
      : [],
  );
  return {shapes: createShapes(features), places: [...settlements, ...streets]};
}

function getRoadLayer({highway = ''}: Tags): LineLayer | undefined {
  if (/^(motorway|trunk|primary)(_link)?$/.test(highway)) {
    return 'highway';
  }
  if (/^(secondary|tertiary)(_link)?$/.test(highway)) {
    return 'road';
  }
  if (/^(residential|unclassified|living_street|pedestrian)$/.test(highway)) {
    return 'street';
  }
  return undefined;
}

function getLineLayer(tags: Tags): LineLayer | undefined {
  if (tags.waterway === 'river' || tags.waterway === 'canal') {
    return 'river';
  }
  return tags.railway === 'rail' ? 'railway' : getRoadLayer(tags);
}

function createShapes({lines, areas}: OsmFeatures): Shape[] {
  const lineShapes = lines.flatMap(({tags, positions}): Shape[] => {
    const layer = getLineLayer(tags);
    return layer ? [{layer, geometry: lineString(positions).geometry}] : [];
  });
  const areaShapes = areas.flatMap(({tags, geometry}): Shape[] => {
    if (tags.natural === 'water' || tags.landuse === 'reservoir') {
      return [{layer: 'water', geometry}];
    }
    const isUrban = URBAN_LAND_USES.includes(tags.landuse ?? '');
    return isUrban ? [{layer: 'urban', geometry}] : [];
  });
  return [...lineShapes, ...areaShapes];
}

/** Returns the middle of a line and the angle at which its label is upright. */
function locateMidpoint(
  positions: Position[],
): Pick<Place, 'position' | 'angle'> {
  const line = lineString(positions);
  const lengthKm = length(line);
  const locate = (fraction: number) =>
    toCoordinates(along(line, lengthKm * fraction).geometry.coordinates);
  const {lat, lng} = locate(0.5);
  const start = projectCoordinates(locate(0.4));
  const end = projectCoordinates(locate(0.6));
  const [left, right] = start.x <= end.x ? [start, end] : [end, start];
  const radians = Math.atan2(right.y - left.y, right.x - left.x);
  return {
    position: [lng, lat],
    angle: Math.round((radians * 180) / Math.PI),
  };
}

/**
 * An administrative area that contains exactly one municipal seat lies in that
 * municipality, whatever its `admin_level`. A position outside every such area
 * is assigned to the nearest seat.
 */
function createMunicipalityFinder(
  {areas}: OsmFeatures,
  municipalities: Place[],
): (position: Position) => Place {
  const territories = areas
    .filter(({tags}) => tags.boundary === 'administrative')
    .flatMap(({geometry}) => {
      const area = {...geometry, bbox: bbox(geometry)};
      const seats = municipalities.filter(({position}) =>
        booleanPointInPolygon(position, area),
      );
      return seats.length === 1 ? [{area, seat: seats[0]}] : [];
    });
  return position =>
    territories.find(({area}) => booleanPointInPolygon(position, area))?.seat ??
    findNearestPlace(municipalities, position);
}
