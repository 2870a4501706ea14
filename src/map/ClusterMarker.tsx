import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';

import {Touchable} from '../components';
import {useMapColors} from '../theme/mapColors';
import type {Cluster} from './clusters';
import type {Box} from './labels';
import {MapAnchor} from './MapAnchor';
import {PIN_BOX, PinIcon} from './PinIcon';
import type {MapFrame} from './useMap';

const HALO_SIZE = 44;
const BUBBLE_SIZE = 34;
const BUBBLE_BOX: Box = {width: HALO_SIZE, height: HALO_SIZE, offsetY: 0};

/** The count must fit the bubble; the accessibility label carries it too. */
const MAX_FONT_SCALE = 1.2;

type Props = {
  cluster: Cluster<{name: string}>;
  frame: MapFrame;
  isSelected: boolean;
  onPress(): void;
};

export function getClusterBox({items}: Cluster<unknown>): Box {
  return items.length === 1 ? PIN_BOX : BUBBLE_BOX;
}

/** A pin for one provider, or a bubble with the count of several. */
export function ClusterMarker({cluster, frame, isSelected, onPress}: Props) {
  const {t} = useTranslation();
  const count = cluster.items.length;
  const groupLabel = cluster.expansionZoom
    ? t('map.cluster', {count})
    : t('map.providersHere', {count});

  return (
    <MapAnchor frame={frame} point={cluster.point} box={getClusterBox(cluster)}>
      <Touchable
        role="button"
        aria-label={count === 1 ? cluster.items[0]?.name : groupLabel}
        aria-expanded={cluster.expansionZoom ? undefined : isSelected}
        onPress={onPress}>
        {count === 1 ? (
          <PinIcon isSelected={isSelected} />
        ) : (
          <CountBubble count={count} isSelected={isSelected} />
        )}
      </Touchable>
    </MapAnchor>
  );
}

function CountBubble({
  count,
  isSelected,
}: {
  count: number;
  isSelected: boolean;
}) {
  const colors = useMapColors();
  const backgroundColor = isSelected ? colors.selectedPin : colors.pin;
  const color = isSelected ? colors.onSelectedPin : colors.onPin;
  return (
    <View style={[styles.halo, {backgroundColor: colors.pinHalo}]}>
      <View
        style={[styles.bubble, {backgroundColor, borderColor: colors.onPin}]}>
        <Text
          selectable={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.count, {color}]}>
          {count}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: {
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: BUBBLE_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {fontSize: 14, fontWeight: '700'},
});
