// The contract between scripts/map, which writes the tile set, and the app.

/** Side of a tile in the units of its paths and labels. */
export const TILE_EXTENT = 4096;

export const AREA_LAYERS = ['land', 'urban', 'water', 'abroad'] as const;

export const LINE_LAYERS = [
  'river',
  'municipalBorder',
  'railway',
  'street',
  'road',
  'highway',
  'nationalBorder',
] as const;

/** Ordered by priority: of two labels that collide, the earlier kind stays. */
export const LABEL_KINDS = [
  'city',
  'town',
  'village',
  'neighbourhood',
  'street',
] as const;

export type AreaLayer = (typeof AREA_LAYERS)[number];
export type LineLayer = (typeof LINE_LAYERS)[number];
export type Layer = AreaLayer | LineLayer;
export type LabelKind = (typeof LABEL_KINDS)[number];

type TileLabel = {
  sq: string;
  /** Absent when it equals `sq`. */
  en?: string;
  x: number;
  y: number;
  /** Clockwise rotation in degrees, for a label that follows a street. */
  angle?: number;
};

export type TileData = {
  /** One SVG path per layer. */
  paths: Partial<Record<Layer, string>>;
  labels: Partial<Record<LabelKind, TileLabel[]>>;
};

export type TileAddress = {z: number; x: number; y: number};

export type TileSet = {
  minLevel: number;
  maxLevel: number;
  hasStreets: boolean;
  bounds: {west: number; south: number; east: number; north: number};
  /** Keyed by `getTileKey`. A tile that shows no part of Kosovo is absent. */
  tiles: Record<string, TileData | undefined>;
};

export function getTileKey({z, x, y}: TileAddress): string {
  return `${z}/${x}/${y}`;
}
