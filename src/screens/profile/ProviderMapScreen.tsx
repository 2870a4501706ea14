import {useTranslation} from 'react-i18next';

import type {Provider} from '../../api';
import {
  Button,
  Header,
  IconText,
  ProviderRow,
  QueryContent,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
  useDirections,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useProvider} from '../../hooks/useProvider';
import {SinglePinMap} from '../../map/SinglePinMap';
import type {ScreenProps} from '../../navigation/types';
import {radii} from '../../theme';

export function ProviderMapScreen({route}: ScreenProps<'ProviderMap'>) {
  const {t} = useTranslation();
  const query = useProvider(route.params.providerId);
  const provider = query.currentData;

  return (
    <Screen
      header={<Header title={t('map.title')} />}
      footer={provider && <Destination provider={provider} />}>
      {provider ? (
        <SinglePinMap position={provider} label={provider.name} />
      ) : (
        <ScrollContent>
          <QueryContent query={query} skeleton={<MapSkeleton />}>
            {() => null}
          </QueryContent>
        </ScrollContent>
      )}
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

function MapSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={360} radius={radii.card} />
      <SkeletonRow avatarSize={44} />
    </Skeleton>
  );
}
