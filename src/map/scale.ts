import {getMetersPerPixel} from './projection';

/** Kosovo's middle latitude; the scale varies by 1% across the country. */
export const SCALE_LATITUDE = 42.6;

const MAX_SCALE_WIDTH = 80;
const ROUND_MULTIPLES = [5, 2];

/** Returns the longest round distance (1, 2 or 5 × 10ⁿ) that fits the scale bar. */
export function getScaleMeters(zoom: number): number {
  const maxMeters = getMetersPerPixel(SCALE_LATITUDE, zoom) * MAX_SCALE_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const multiple = ROUND_MULTIPLES.find(
    candidate => candidate * magnitude <= maxMeters,
  );
  return (multiple ?? 1) * magnitude;
}
