import {View} from 'react-native';

import {MapAnchor} from './MapAnchor';
import {MapView} from './MapView';
import {getPinBox, PinIcon} from './PinIcon';
import type {Coordinates} from './projection';
import {DETAIL_ZOOM} from './tileSet';
import {useMap} from './useMap';

type Props = {position: Coordinates; label: string};

/** An interactive map that opens on one pin. */
export function SinglePinMap({position, label}: Props) {
  const map = useMap({positions: [position], maxZoom: DETAIL_ZOOM});
  const pinBox = getPinBox(position);
  return (
    <MapView
      map={map}
      markerBoxes={[pinBox]}
      renderMarkers={frame => (
        <MapAnchor testID="map-pin" frame={frame} {...pinBox}>
          <View accessible role="img" aria-label={label}>
            <PinIcon isSelected />
          </View>
        </MapAnchor>
      )}
    />
  );
}
