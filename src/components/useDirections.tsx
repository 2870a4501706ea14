import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProviderSummary} from '../api';
import {useCatalog} from '../hooks/useCatalog';
import {useLinks} from '../hooks/useLinks';
import {Dialog} from './Dialog';
import {Text} from './Text';

type Destination = Pick<
  ProviderSummary,
  'name' | 'lat' | 'lng' | 'address' | 'cityId' | 'pinApproximate'
>;

/** Opens the maps app. For an approximate pin, `directionsDialog` first shows the address, so render it. */
export function useDirections() {
  const {t} = useTranslation();
  const links = useLinks();
  const {formatAddress} = useCatalog();
  const [unconfirmed, setUnconfirmed] = useState<Destination>();

  function openDirections(destination: Destination) {
    if (destination.pinApproximate) {
      setUnconfirmed(destination);
    } else {
      links.openDirections(destination);
    }
  }

  const directionsDialog = unconfirmed && (
    <Dialog
      icon="map-marker-question-outline"
      title={t('common.links.approximateTitle')}
      message={t('common.links.approximateMessage')}
      confirmLabel={t('common.links.openMaps')}
      onCancel={() => setUnconfirmed(undefined)}
      onConfirm={() => {
        setUnconfirmed(undefined);
        links.openDirections(unconfirmed);
      }}>
      <Text centered weight="medium">
        {formatAddress(unconfirmed)}
      </Text>
    </Dialog>
  );

  return {openDirections, directionsDialog};
}
