import {getWorldSize, type Point, type Size} from './projection';
import {
  getTileKey,
  LABEL_KINDS,
  type LabelKind,
  TILE_EXTENT,
} from './tileFormat';
import {findTileSource, listVisibleTiles, type Viewport} from './viewport';

export type Label = {
  key: string;
  kind: LabelKind;
  text: string;
  point: Point;
  angle: number;
};

/** A rectangle in pixels whose center is `offsetY` below its anchor point. */
export type Box = Size & {offsetY: number};

export type AnchoredBox = {point: Point; box: Box};

export type PlacedLabel = Label & {box: Box};

type Rectangle = Point & Size;

export const LABEL_FONTS = {
  city: {fontSize: 13, fontWeight: '700'},
  town: {fontSize: 12, fontWeight: '500'},
  village: {fontSize: 11, fontWeight: '400'},
  neighbourhood: {fontSize: 11, fontWeight: '500'},
  street: {fontSize: 11, fontWeight: '400'},
} as const;

/** An upper estimate of a character's mean width, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
const LABEL_MARGIN = 4;

/** Tried in order when a marker covers a settlement's own position. */
const DISPLACED_OFFSETS = [14, 24, 34, 44, -24, -34, -44];

/** Minimum distance in pixels between two labels of one street. */
const REPEAT_DISTANCE = 220;

/** Returns the labels in the visible tiles, highest priority first. */
export function listLabels(viewport: Viewport, language: string): Label[] {
  const sources = listVisibleTiles(viewport).flatMap(
    address => findTileSource(address) ?? [],
  );
  return LABEL_KINDS.flatMap(kind =>
    sources.flatMap(({address, data, left, top, extent}) =>
      (data.labels[kind] ?? [])
        .filter(
          ({x, y}) =>
            x >= left && x < left + extent && y >= top && y < top + extent,
        )
        .map(({sq, en = sq, x, y, angle = 0}) => ({
          key: `${getTileKey(address)}/${x}/${y}/${sq}`,
          kind,
          text: language === 'en' ? en : sq,
          point: {
            x: (address.x + x / TILE_EXTENT) / 2 ** address.z,
            y: (address.y + y / TILE_EXTENT) / 2 ** address.z,
          },
          angle,
        })),
    ),
  );
}

/** Returns the labels that fit without covering a marker or an earlier label. */
export function placeLabels(
  labels: Label[],
  markers: AnchoredBox[],
  zoom: number,
): PlacedLabel[] {
  const worldSize = getWorldSize(zoom);
  const markerAreas = markers.map(marker => getArea(marker, 0, worldSize));
  const occupiedAreas = [...markerAreas];
  const placedLabels: PlacedLabel[] = [];

  for (const label of labels) {
    const isRepeated = placedLabels.some(
      ({text, point}) =>
        text === label.text &&
        Math.hypot(point.x - label.point.x, point.y - label.point.y) <
          REPEAT_DISTANCE / worldSize,
    );
    if (isRepeated) {
      continue;
    }
    const getLabelArea = (offsetY: number) =>
      getArea(
        {point: label.point, box: measureLabel(label, offsetY)},
        label.angle,
        worldSize,
      );
    const isDisplaced =
      label.kind !== 'street' && overlapsAny(getLabelArea(0), markerAreas);
    const offsetY = (isDisplaced ? DISPLACED_OFFSETS : [0]).find(
      offset => !overlapsAny(getLabelArea(offset), occupiedAreas),
    );
    if (offsetY !== undefined) {
      occupiedAreas.push(getLabelArea(offsetY));
      placedLabels.push({...label, box: measureLabel(label, offsetY)});
    }
  }
  return placedLabels;
}

function measureLabel({kind, text}: Label, offsetY: number): Box {
  const {fontSize} = LABEL_FONTS[kind];
  const textWidth = Math.ceil(text.length * fontSize * CHARACTER_WIDTH_RATIO);
  return {
    width: textWidth + 2 * LABEL_MARGIN,
    height: fontSize + 2 * LABEL_MARGIN,
    offsetY,
  };
}

/** Returns the bounding rectangle of a rotated box; `x` and `y` are its center. */
function getArea(
  {point, box}: AnchoredBox,
  angle: number,
  worldSize: number,
): Rectangle {
  const cosine = Math.abs(Math.cos((angle * Math.PI) / 180));
  const sine = Math.abs(Math.sin((angle * Math.PI) / 180));
  return {
    x: point.x * worldSize,
    y: point.y * worldSize + box.offsetY,
    width: box.width * cosine + box.height * sine,
    height: box.width * sine + box.height * cosine,
  };
}

function overlapsAny(area: Rectangle, others: Rectangle[]): boolean {
  return others.some(
    other =>
      Math.abs(area.x - other.x) < (area.width + other.width) / 2 &&
      Math.abs(area.y - other.y) < (area.height + other.height) / 2,
  );
}
