import {
  type Coordinates,
  getWorldSize,
  type Point,
  projectCoordinates,
  type Size,
} from './projection';
import {KOSOVO_CORNERS, MAX_ZOOM, MIN_ZOOM} from './tileSet';

/** `x` and `y` are the center of the view, in world units. */
export type Camera = Point & {zoom: number};

export type Padding = {top: number; bottom: number; horizontal: number};

/** What a camera should show. An empty `positions` stands for all of Kosovo. */
export type Focus = {
  positions: Coordinates[];
  minZoom?: number;
  maxZoom?: number;
  padding?: Padding;
};

const DEFAULT_PADDING: Padding = {top: 16, bottom: 16, horizontal: 16};

const NORTH_WEST = projectCoordinates(KOSOVO_CORNERS[0]);
const SOUTH_EAST = projectCoordinates(KOSOVO_CORNERS[1]);

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Keeps the center over Kosovo, so that the map cannot be lost off screen. */
export function clampCamera({x, y, zoom}: Camera): Camera {
  'worklet';
  return {
    x: clampValue(x, NORTH_WEST.x, SOUTH_EAST.x),
    y: clampValue(y, NORTH_WEST.y, SOUTH_EAST.y),
    zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

export function toScreenPoint(point: Point, camera: Camera, size: Size): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + size.width / 2,
    y: (point.y - camera.y) * worldSize + size.height / 2,
  };
}

export function toWorldPoint(point: Point, camera: Camera, size: Size): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (point.x - size.width / 2) / worldSize,
    y: camera.y + (point.y - size.height / 2) / worldSize,
  };
}

/** Moves the map's content by `offset` pixels. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return clampCamera({
    x: camera.x - offset.x / worldSize,
    y: camera.y - offset.y / worldSize,
    zoom: camera.zoom,
  });
}

/** Changes the zoom while the content under `focalPoint` stays in position. */
export function zoomCamera(
  camera: Camera,
  zoomDelta: number,
  focalPoint: Point,
  size: Size,
): Camera {
  'worklet';
  const zoom = clampValue(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  const anchor = toWorldPoint(focalPoint, camera, size);
  const distanceFactor = 2 ** (camera.zoom - zoom);
  return clampCamera({
    x: anchor.x + (camera.x - anchor.x) * distanceFactor,
    y: anchor.y + (camera.y - anchor.y) * distanceFactor,
    zoom,
  });
}

/** Returns the closest camera that shows all of `focus` inside its padding. */
export function fitCamera(focus: Focus, size: Size): Camera {
  const {minZoom = MIN_ZOOM, maxZoom = MAX_ZOOM} = focus;
  const {top, bottom, horizontal} = focus.padding ?? DEFAULT_PADDING;
  const positions = focus.positions.length ? focus.positions : KOSOVO_CORNERS;
  const points = positions.map(projectCoordinates);
  const xs = points.map(({x}) => x);
  const ys = points.map(({y}) => y);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];

  const worldSize = Math.min(
    Math.max(size.width - 2 * horizontal, 1) / (maxX - minX),
    Math.max(size.height - top - bottom, 1) / (maxY - minY),
  );
  const fittedZoom = Math.log2(worldSize / getWorldSize(0));
  const centeredCamera = {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
    zoom: clampValue(fittedZoom, minZoom, maxZoom),
  };
  return panCamera(centeredCamera, {x: 0, y: (top - bottom) / 2});
}
