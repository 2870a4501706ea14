import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PinSource} from '../api';
import {Notice} from '../components';
import {createStyles, radii, spacing} from '../theme';
import type {Focus} from './camera';
import {CoordinatesField} from './CoordinatesField';
import {CurrentLocationButton} from './CurrentLocationButton';
import {DraggablePin} from './DraggablePin';
import {MapView} from './MapView';
import {createPin, isApproximatePin, MANUAL_PIN_SOURCE, type Pin} from './pin';
import {getPinBox} from './PinIcon';
import {PinStatus} from './PinStatus';
import {type Coordinates, type Point, unprojectPoint} from './projection';
import {DETAIL_ZOOM, isInMapBounds} from './tileSet';
import {useMap} from './useMap';

type Props = {
  value: Pin | null;
  onChange(pin: Pin): void;
  /** Where the map opens without a pin, such as the chosen city. */
  fallbackCenter?: Coordinates;
  error?: string;
};

/** Sets a provider's pin by hand, from the device's location or from pasted text. */
export function PinEditor({value, onChange, fallbackCenter, error}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isRefused, setIsRefused] = useState(false);
  // A stray tap must not silently cost the user an exact pin.
  const [lastExactPin, setLastExactPin] = useState<Pin>();

  const center = value ?? fallbackCenter;
  const focus: Focus = {
    positions: center ? [center] : [],
    maxZoom: DETAIL_ZOOM,
  };
  const map = useMap(focus);
  const followCenter = useEffectEvent(() => {
    setIsRefused(false);
    if (value?.pinSource !== MANUAL_PIN_SOURCE) {
      map.showFocus(focus);
    }
  });
  useEffect(() => followCenter(), [center?.lat, center?.lng]);

  const placePin = (position: Coordinates, pinSource: PinSource): boolean => {
    const isAccepted = isInMapBounds(position);
    setIsRefused(!isAccepted);
    if (isAccepted) {
      if (value && !isApproximatePin(value)) {
        setLastExactPin(value);
      }
      onChange(createPin(position, pinSource));
    }
    return isAccepted;
  };
  const placePinManually = (point: Point) =>
    placePin(unprojectPoint(point), MANUAL_PIN_SOURCE);

  const pinBox = value && getPinBox(value);
  const errorMessage = isRefused ? t('map.editor.outsideKosovo') : error;
  const undo =
    value?.pinSource === 'map' && lastExactPin
      ? () => onChange(lastExactPin)
      : undefined;

  return (
    <View style={styles.editor}>
      <View style={styles.map}>
        <MapView
          map={map}
          onTap={placePinManually}
          markerBoxes={pinBox ? [pinBox] : []}
          renderMarkers={frame =>
            pinBox && (
              <DraggablePin
                point={pinBox.point}
                frame={frame}
                onDrop={placePinManually}
              />
            )
          }
        />
      </View>
      {errorMessage ? (
        <Notice tone="error" message={errorMessage} />
      ) : (
        <PinStatus pin={value} onUndo={undo} />
      )}
      <CurrentLocationButton
        onLocate={position => placePin(position, 'device')}
      />
      <CoordinatesField
        onParse={position => placePin(position, 'coordinates')}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  editor: {gap: spacing.gap},
  map: {
    height: 240,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
