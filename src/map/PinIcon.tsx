import Svg, {Ellipse, Path} from 'react-native-svg';

import {useMapColors} from '../theme/mapColors';
import type {AnchoredBox, Box} from './labels';
import {type Coordinates, projectCoordinates} from './projection';

/** A touch target whose pin has its tip on the anchor point. */
export const PIN_BOX: Box = {width: 44, height: 48, offsetY: -20};

const TIP = {x: 22, y: 44};
const BODY_PATH =
  'M22 44c-6-6.5-13-13.5-13-21a13 13 0 0 1 26 0c0 7.5-7 14.5-13 21z';
const CROSS_PATH = 'M22 17.5v11M16.5 23h11';
const SELECTED_SCALE = 1.2;

export function getPinBox(position: Coordinates): AnchoredBox {
  return {point: projectCoordinates(position), box: PIN_BOX};
}

/** Vizita's mark: a map pin with a cross. */
export function PinIcon({isSelected}: {isSelected: boolean}) {
  const colors = useMapColors();
  const scale = isSelected ? SELECTED_SCALE : 1;
  const transform = `translate(${TIP.x * (1 - scale)} ${TIP.y * (1 - scale)}) scale(${scale})`;
  return (
    <Svg width={PIN_BOX.width} height={PIN_BOX.height}>
      <Ellipse cx={TIP.x} cy={TIP.y} rx={7} ry={3} fill={colors.pinHalo} />
      <Path
        d={BODY_PATH}
        transform={transform}
        fill={isSelected ? colors.selectedPin : colors.pin}
        stroke={colors.onPin}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d={CROSS_PATH}
        transform={transform}
        stroke={isSelected ? colors.onSelectedPin : colors.onPin}
        strokeWidth={3.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
