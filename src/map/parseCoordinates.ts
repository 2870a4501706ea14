import type {Coordinates} from './projection';

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = String.raw`${DECIMAL}(?:,|%2C)(?:\+|%20)*${DECIMAL}`;

/**
 * In order of precedence: a link can hold both a place and the center of the
 * view in which it was shared.
 */
const LINK_PATTERNS = [
  String.raw`.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  String.raw`(?:geo:|/place/|/search/)${PAIR}`,
  String.raw`(?:[?&]ll=|/@)${PAIR}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));

const LINK_PATTERN = /https?:\/\/|geo:/i;

/** Albanian devices write a decimal comma. Three decimals resolve about 100 m. */
const DEGREES = String.raw`(-?\d{1,3}[.,]\d{3,})`;
const DEGREES_PATTERN = new RegExp(
  String.raw`${DEGREES}°?\s*N?[,;\s]\s*${DEGREES}`,
  'i',
);

const SEXAGESIMAL = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:[.,]\d+)?)["″”]\s*`;
const SEXAGESIMAL_PATTERN = new RegExp(
  String.raw`${SEXAGESIMAL}N[,\s]*${SEXAGESIMAL}E`,
  'i',
);

export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

/**
 * Reads a position from pasted coordinates or a maps link. It sends no
 * request, so a short link, which holds no coordinates, gives undefined.
 */
export function parseCoordinates(text: string): Coordinates | undefined {
  const patterns = containsLink(text) ? LINK_PATTERNS : [DEGREES_PATTERN];
  for (const pattern of patterns) {
    const [lat, lng] = matchNumbers(text, pattern);
    if (lat !== undefined && lng !== undefined) {
      return {lat, lng};
    }
  }
  const parts = matchNumbers(text, SEXAGESIMAL_PATTERN);
  if (parts.length === 0) {
    return undefined;
  }
  return {lat: toDegrees(parts.slice(0, 3)), lng: toDegrees(parts.slice(3))};
}

function matchNumbers(text: string, pattern: RegExp): number[] {
  const groups = pattern.exec(text)?.slice(1) ?? [];
  return groups.map(group => Number(group.replace(',', '.')));
}

/** `parts` are degrees, minutes and seconds. */
function toDegrees(parts: number[]): number {
  return parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
}
