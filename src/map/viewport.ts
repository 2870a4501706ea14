import {type Camera, toWorldPoint} from './camera';
import type {Size} from './projection';
import {
  getTileKey,
  TILE_EXTENT,
  type TileAddress,
  type TileData,
} from './tileFormat';
import {tileSet} from './tileSet';

/**
 * The camera, reduced to what React renders from. It changes a few times in a
 * gesture, while the camera changes on every frame.
 */
export type Viewport = {
  /** Rounded down, so that content laid out for it never overlaps on screen. */
  zoom: number;
  /** Zoom level of the tiles; the range below is in tiles of this level. */
  level: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
};

/** The square of a stored tile that a displayed tile shows, in tile units. */
export type TileSource = {
  address: TileAddress;
  data: TileData;
  left: number;
  top: number;
  extent: number;
};

const ZOOM_STEP = 0.25;

export function getViewport(camera: Camera, size: Size): Viewport {
  'worklet';
  const level = Math.round(camera.zoom);
  const min = toWorldPoint({x: 0, y: 0}, camera, size);
  const max = toWorldPoint({x: size.width, y: size.height}, camera, size);
  return {
    zoom: Math.floor(camera.zoom / ZOOM_STEP) * ZOOM_STEP,
    level,
    minX: Math.floor(min.x * 2 ** level),
    maxX: Math.floor(max.x * 2 ** level),
    minY: Math.floor(min.y * 2 ** level),
    maxY: Math.floor(max.y * 2 ** level),
  };
}

export function isSameViewport(left: Viewport, right: Viewport): boolean {
  'worklet';
  return (
    left.zoom === right.zoom &&
    left.minX === right.minX &&
    left.maxX === right.maxX &&
    left.minY === right.minY &&
    left.maxY === right.maxY
  );
}

export function listVisibleTiles(viewport: Viewport): TileAddress[] {
  const addresses: TileAddress[] = [];
  for (let y = viewport.minY; y <= viewport.maxY; y++) {
    for (let x = viewport.minX; x <= viewport.maxX; x++) {
      addresses.push({z: viewport.level, x, y});
    }
  }
  return addresses;
}

/**
 * Beyond the deepest stored level, a tile shows part of its ancestor. Every
 * SVG surface therefore stays one tile in size: Android allocates a bitmap for
 * the whole surface, visible or not.
 */
export function findTileSource({z, x, y}: TileAddress): TileSource | undefined {
  const level = Math.min(z, tileSet.maxLevel);
  const divisions = 2 ** (z - level);
  const address = {
    z: level,
    x: Math.floor(x / divisions),
    y: Math.floor(y / divisions),
  };
  const data = tileSet.tiles[getTileKey(address)];
  const extent = TILE_EXTENT / divisions;
  return (
    data && {
      address,
      data,
      left: (x % divisions) * extent,
      top: (y % divisions) * extent,
      extent,
    }
  );
}
