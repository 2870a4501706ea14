import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {bbox} from '@turf/bbox';
import type {Feature, Polygon} from 'geojson';
import {read as readShapefile} from 'shapefile';

import type {Layer} from '../../src/map/tileFormat';
import type {Shape} from './types';

const SHAPEFILE_DIRECTORY = 'share/cartopy/shapefiles/natural_earth';

/** Reads the Natural Earth 1:10m layers from the cartopy_offlinedata package. */
export async function readNaturalEarth(
  packageDirectory: string,
  border: Polygon,
): Promise<Shape[]> {
  const [west, south, east, north] = bbox(border);
  const isNearKosovo = (feature: Feature) => {
    const [minX, minY, maxX, maxY] = bbox(feature);
    return minX <= east && maxX >= west && minY <= north && maxY >= south;
  };

  const readLayer = async (
    name: string,
    getLayer: (feature: Feature) => Layer,
  ): Promise<Shape[]> => {
    const file = path.join(packageDirectory, SHAPEFILE_DIRECTORY, name);
    const {features} = await readShapefile(
      await readFile(`${file}.shp`),
      await readFile(`${file}.dbf`),
    );
    return features.filter(isNearKosovo).map(feature => ({
      layer: getLayer(feature),
      geometry: feature.geometry,
    }));
  };

  return [
    ...(await readLayer('cultural/ne_10m_urban_areas', () => 'urban')),
    ...(await readLayer('cultural/ne_10m_railroads', () => 'railway')),
    ...(await readLayer('cultural/ne_10m_roads', road =>
      /Highway/.test(road.properties?.type) ? 'highway' : 'road',
    )),
    ...(await readLayer(
      'physical/ne_10m_rivers_lake_centerlines',
      () => 'river',
    )),
  ];
}
