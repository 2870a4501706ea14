import {useTranslation} from 'react-i18next';

import type {Provider} from '../../api';
import {
  Button,
  Header,
  IconText,
  ProviderRow,
  Screen,
  useDirections,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {SinglePinMap} from '../../map/SinglePinMap';
import type {ScreenProps} from '../../navigation/types';

export function ProviderMapScreen({route}: ScreenProps<'ProviderMap'>) {
  const {t} = useTranslation();
  const {provider} = route.params;
  return (
    <Screen
      header={<Header title={t('map.title')} />}
      footer={<Destination provider={provider} />}>
      <SinglePinMap position={provider} label={provider.name} />
    </Screen>
  );
}

function Destination({provider}: {provider: Provider}) {
  const {t} = useTranslation();
  const {formatAddress} = useCatalog();
  const {openDirections, directionsDialog} = useDirections();
  return (
    <>
      <ProviderRow provider={provider} description={formatAddress(provider)} />
      {provider.pinApproximate && (
        <IconText icon="map-marker-question-outline" color="warning">
          {t('map.approximate')}
        </IconText>
      )}
      <Button
        icon="directions"
        label={t('common.actions.directions')}
        onPress={() => openDirections(provider)}
      />
      {directionsDialog}
    </>
  );
}
