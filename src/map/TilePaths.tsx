import Svg, {Path} from 'react-native-svg';

import {type MapColors, useMapColors} from '../theme/mapColors';
import {TILE_SIZE} from './projection';
import type {AreaLayer, LineLayer} from './tileFormat';
import type {TileSource} from './viewport';

type AreaStyle = {area: AreaLayer};

/** `width` and `dash` are in pixels at BASE_LEVEL. */
type LineStyle = {
  line: LineLayer;
  color: keyof MapColors;
  width: number;
  dash?: number[];
  growsWithZoom?: boolean;
};

/** In drawing order. `abroad` masks the features that cross the border. */
const LAYER_STYLES: (AreaStyle | LineStyle)[] = [
  {area: 'land'},
  {area: 'urban'},
  {area: 'water'},
  {line: 'river', color: 'water', width: 1.5, growsWithZoom: true},
  {line: 'municipalBorder', color: 'municipalBorder', width: 1, dash: [4, 3]},
  {line: 'railway', color: 'railway', width: 1},
  {line: 'street', color: 'streetCasing', width: 1.9, growsWithZoom: true},
  {line: 'road', color: 'roadCasing', width: 2.6, growsWithZoom: true},
  {line: 'highway', color: 'highwayCasing', width: 3.4, growsWithZoom: true},
  {line: 'street', color: 'street', width: 1.3, growsWithZoom: true},
  {line: 'road', color: 'road', width: 1.4, growsWithZoom: true},
  {line: 'highway', color: 'highway', width: 1.8, growsWithZoom: true},
  {area: 'abroad'},
  {line: 'nationalBorder', color: 'nationalBorder', width: 1.4},
];

const BASE_LEVEL = 9;
const GROWTH_PER_LEVEL = 1.18;

/** Pixels drawn beyond each edge, so that no seam shows between scaled tiles. */
const TILE_OVERLAP = 1;

export const TILE_SURFACE_SIZE = TILE_SIZE + 2 * TILE_OVERLAP;

type Props = {source: TileSource; level: number};

export function TilePaths({source: {data, left, top, extent}, level}: Props) {
  const colors = useMapColors();
  const unitsPerPixel = extent / TILE_SIZE;
  const growth = GROWTH_PER_LEVEL ** (level - BASE_LEVEL);
  const viewBox = [
    left - TILE_OVERLAP * unitsPerPixel,
    top - TILE_OVERLAP * unitsPerPixel,
    TILE_SURFACE_SIZE * unitsPerPixel,
    TILE_SURFACE_SIZE * unitsPerPixel,
  ];

  return (
    <Svg
      width={TILE_SURFACE_SIZE}
      height={TILE_SURFACE_SIZE}
      viewBox={viewBox.join(' ')}>
      {LAYER_STYLES.map((style, index) => {
        const path = data.paths['area' in style ? style.area : style.line];
        if (!path) {
          return null;
        }
        if ('area' in style) {
          return <Path key={index} d={path} fill={colors[style.area]} />;
        }
        const scale = unitsPerPixel * (style.growsWithZoom ? growth : 1);
        return (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={colors[style.color]}
            strokeWidth={style.width * scale}
            strokeDasharray={style.dash?.map(length => length * scale)}
            strokeLinecap={style.dash ? 'butt' : 'round'}
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
