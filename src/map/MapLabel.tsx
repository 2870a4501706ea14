import {Platform, View} from 'react-native';
import Svg, {Text} from 'react-native-svg';

import {useMapColors} from '../theme/mapColors';
import {LABEL_FONTS, type PlacedLabel} from './labels';
import {MapAnchor} from './MapAnchor';
import type {MapFrame} from './useMap';

const SYSTEM_FONT = Platform.select({ios: 'System', default: 'sans-serif'});
const HALO_WIDTH = 3;

/** Distance from the middle of a line of text to its baseline, per font size. */
const BASELINE_RATIO = 0.35;

type Props = {label: PlacedLabel; frame: MapFrame};

export function MapLabel({label, frame}: Props) {
  const colors = useMapColors();
  const {kind, text, point, angle, box} = label;
  const {fontSize, fontWeight} = LABEL_FONTS[kind];
  const textProps = {
    x: box.width / 2,
    y: box.height / 2 + fontSize * BASELINE_RATIO,
    fontFamily: SYSTEM_FONT,
    fontSize,
    fontWeight,
    textAnchor: 'middle',
  } as const;

  return (
    <MapAnchor frame={frame} point={point} box={box}>
      <View style={{transform: [{rotate: `${angle}deg`}]}}>
        <Svg width={box.width} height={box.height}>
          <Text
            {...textProps}
            stroke={colors.land}
            strokeWidth={HALO_WIDTH}
            strokeLinejoin="round">
            {text}
          </Text>
          <Text
            {...textProps}
            fill={kind === 'city' ? colors.label : colors.minorLabel}>
            {text}
          </Text>
        </Svg>
      </View>
    </MapAnchor>
  );
}
