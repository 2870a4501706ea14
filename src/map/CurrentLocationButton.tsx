import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Notice} from '../components';
import {useDevice} from '../device';
import {useLinks} from '../hooks/useLinks';
import type {Coordinates} from './projection';

type Status = 'idle' | 'locating' | 'denied' | 'timeout' | 'imprecise';

/** A coarse location permission gives about 2 km, and must not set an exact pin. */
const MAX_ACCURACY_METERS = 100;

export function CurrentLocationButton({
  onLocate,
}: {
  onLocate(position: Coordinates): void;
}) {
  const {t} = useTranslation();
  const {location} = useDevice();
  const links = useLinks();
  const [status, setStatus] = useState<Status>('idle');

  const locateDevice = async () => {
    setStatus('locating');
    const result = await location.getCurrentPosition({precise: true});
    if (result.status !== 'granted') {
      setStatus(result.status);
    } else if ((result.accuracyMeters ?? 0) > MAX_ACCURACY_METERS) {
      setStatus('imprecise');
    } else {
      setStatus('idle');
      onLocate(result.position);
    }
  };

  return (
    <>
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={t('map.editor.useLocation')}
        loading={status === 'locating'}
        onPress={locateDevice}
      />
      {(status === 'denied' || status === 'imprecise') && (
        <Notice
          tone="error"
          message={t(`map.editor.location.${status}`)}
          action={{
            label: t('common.actions.openSettings'),
            onPress: links.openSettings,
          }}
        />
      )}
      {status === 'timeout' && (
        <Notice tone="error" message={t('map.editor.location.timeout')} />
      )}
    </>
  );
}
