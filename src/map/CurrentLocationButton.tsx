import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Notice} from '../components';
import {useDevice} from '../device';
import {useLinks} from '../hooks/useLinks';
import type {Coordinates} from './projection';

type Status = 'idle' | 'locating' | 'denied' | 'timeout';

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
    if (result.status === 'granted') {
      setStatus('idle');
      onLocate(result.position);
    } else {
      setStatus(result.status);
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
      {status === 'denied' && (
        <Notice
          tone="error"
          message={t('map.editor.locationDenied')}
          action={{
            label: t('common.actions.openSettings'),
            onPress: links.openSettings,
          }}
        />
      )}
      {status === 'timeout' && (
        <Notice tone="error" message={t('map.editor.locationTimeout')} />
      )}
    </>
  );
}
