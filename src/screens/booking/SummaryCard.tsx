import {useTranslation} from 'react-i18next';
import type {ProviderSummary} from '../../api';
import {
  Card,
  Divider,
  Icon,
  ListRow,
  ProviderRow,
  useDirections,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useAppNavigation} from '../../navigation/stack';
import {joinDetails} from '../../utils/text';

interface SummaryCardProps {
  /** When the appointment is. */
  title: string;
  description?: string;
  provider: ProviderSummary;
  clinicName?: string;
  /** Makes the rows lead to the profile and to directions. */
  withLinks?: boolean;
}

/** When, with whom and where an appointment is. */
export function SummaryCard({
  title,
  description,
  provider,
  clinicName,
  withLinks,
}: SummaryCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {findCity, formatAddress, formatSpecialties} = useCatalog();
  const {openDirections, directionsDialog} = useDirections();
  const cityName = findCity(provider.cityId)?.name;
  const openProfile = () =>
    navigation.navigate('Profile', {providerId: provider.id});
  const directionsProps = {
    'aria-label': `${t('common.actions.directions')}: ${formatAddress(provider)}`,
    trailing: <Icon name="directions" size={24} />,
    onPress: () => openDirections(provider),
  };

  return (
    <Card list>
      <ListRow
        icon="calendar-check-outline"
        title={title}
        description={description}
      />
      <Divider />
      <ProviderRow
        provider={provider}
        description={joinDetails(
          formatSpecialties(provider.specialtyIds),
          provider.kind !== 'clinic' && clinicName,
        )}
        onPress={
          withLinks && provider.status === 'published' ? openProfile : undefined
        }
      />
      <Divider />
      {/* Deleting the owner's account erases the address. */}
      {provider.address ? (
        <ListRow
          icon="map-marker-outline"
          title={provider.address}
          description={cityName}
          {...(withLinks && directionsProps)}
        />
      ) : (
        <ListRow icon="map-marker-outline" title={cityName ?? ''} />
      )}
      {directionsDialog}
    </Card>
  );
}
