import Supercluster from 'supercluster';

import {
  type Coordinates,
  type Point,
  projectCoordinates,
  TILE_SIZE,
  toCoordinates,
  unprojectPoint,
} from './projection';
import {MAX_ZOOM} from './tileSet';
import type {Viewport} from './viewport';

export type MapItem = Coordinates & {id: string};

/** One marker: a single item, or several that are too close to tap apart. */
export type Cluster<Item> = {
  key: string;
  point: Point;
  items: Item[];
  /** Zoom at which the items separate; absent when they share one spot. */
  expansionZoom?: number;
};

type ClusterIndex<Item> = Supercluster<{item: Item}>;

const CLUSTER_RADIUS = 50;

/** In tiles. A marker just outside the tile range can reach into the view. */
const VIEWPORT_MARGIN = 0.25;

export function createClusterIndex<Item extends MapItem>(
  items: Item[],
): ClusterIndex<Item> {
  return new Supercluster<{item: Item}>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    items.map(item => ({
      type: 'Feature',
      properties: {item},
      geometry: {type: 'Point', coordinates: [item.lng, item.lat]},
    })),
  );
}

export function listClusters<Item extends MapItem>(
  index: ClusterIndex<Item>,
  {zoom, level, minX, maxX, minY, maxY}: Viewport,
): Cluster<Item>[] {
  const getCorner = (x: number, y: number) =>
    unprojectPoint({x: x / 2 ** level, y: y / 2 ** level});
  const min = getCorner(minX - VIEWPORT_MARGIN, maxY + 1 + VIEWPORT_MARGIN);
  const max = getCorner(maxX + 1 + VIEWPORT_MARGIN, minY - VIEWPORT_MARGIN);

  return index
    .getClusters([min.lng, min.lat, max.lng, max.lat], Math.floor(zoom))
    .map(({geometry, properties}) => {
      const point = projectCoordinates(toCoordinates(geometry.coordinates));
      if (!('cluster_id' in properties)) {
        return {key: properties.item.id, point, items: [properties.item]};
      }
      const id = properties.cluster_id;
      const expansionZoom = index.getClusterExpansionZoom(id);
      return {
        key: `cluster/${id}`,
        point,
        items: index.getLeaves(id, Infinity).map(leaf => leaf.properties.item),
        expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : undefined,
      };
    });
}
