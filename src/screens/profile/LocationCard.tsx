import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Provider} from '../../api';
import {Card, Divider, ListRow} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useLinks} from '../../hooks/useLinks';
import {MapSnippet} from '../../map/MapSnippet';
import {radii, spacing} from '../../theme';
import {formatPhone, joinDetails} from '../../utils/text';

export function LocationCard({
  provider,
  onOpenMap,
}: {
  provider: Provider;
  onOpenMap(): void;
}) {
  const {t} = useTranslation();
  const {findCity} = useCatalog();
  const {dial} = useLinks();

  return (
    <Card style={styles.card}>
      <View style={styles.snippet}>
        <MapSnippet position={provider} onPress={onOpenMap} />
      </View>
      <View style={styles.rows}>
        <ListRow
          icon="map-marker-outline"
          title={provider.address}
          description={joinDetails(
            findCity(provider.cityId)?.name,
            provider.pinApproximate && t('common.links.approximateTitle'),
          )}
          onPress={onOpenMap}
        />
        <Divider />
        <ListRow
          icon="phone-outline"
          title={formatPhone(provider.phone)}
          description={t('profile.tapToCall')}
          onPress={() => dial(provider.phone)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  snippet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
  },
  rows: {paddingHorizontal: spacing.margin, paddingVertical: spacing.tiny},
});
