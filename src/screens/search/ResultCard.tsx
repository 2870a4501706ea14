import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProviderCard} from '../../api';
import {
  Badge,
  Card,
  Divider,
  Icon,
  IconText,
  ProviderAvatar,
  Text,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useFormat} from '../../i18n/format';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {useProviderSubtitle} from '../profile/useProviderSubtitle';

function Availability({provider, isStored}: Omit<ResultCardProps, 'onPress'>) {
  const {t} = useTranslation();
  const {formatShortDateTime} = useFormat();
  const {nextSlotStart, requestsEnabled, bookingsEnabled} = provider;

  if (bookingsEnabled && isStored) {
    return (
      <IconText icon="calendar-check-outline" weight="medium">
        {t('search.card.online')}
      </IconText>
    );
  }
  if (nextSlotStart) {
    return (
      <IconText icon="clock-outline" color="success" weight="medium">
        {formatShortDateTime(nextSlotStart)}
      </IconText>
    );
  }
  return requestsEnabled ? (
    <IconText icon="message-text-outline" weight="medium">
      {t('search.card.byRequest')}
    </IconText>
  ) : (
    <IconText icon="phone-outline" weight="medium">
      {t(bookingsEnabled ? 'search.card.full' : 'search.card.byPhone')}
    </IconText>
  );
}

interface ResultCardProps {
  provider: ProviderCard;
  /** The card comes from the device, so its next free time may be gone and is not shown. */
  isStored?: boolean;
  onPress(provider: ProviderCard): void;
}

export const ResultCard = memo(function ResultCardContent({
  provider,
  isStored,
  onPress,
}: ResultCardProps) {
  const {t} = useTranslation();
  const {findCity} = useCatalog();
  const {formatDistance} = useFormat();
  const subtitle = useProviderSubtitle(provider);
  const {distanceKm} = provider;

  return (
    <Card
      testID="result-card"
      onPress={() => onPress(provider)}
      style={styles.card}>
      <View style={styles.identity}>
        <ProviderAvatar provider={provider} />
        <View style={styles.texts}>
          <Text weight="bold">{provider.name}</Text>
          <Text variant="small" weight="medium" color="link" numberOfLines={2}>
            {subtitle}
          </Text>
          <IconText icon="map-marker-outline">
            {joinDetails(
              findCity(provider.cityId)?.name,
              distanceKm !== undefined && formatDistance(distanceKm),
            )}
          </IconText>
        </View>
        <Icon name="chevron-right" size={24} color="secondary" />
      </View>
      <Divider />
      <View style={styles.footer}>
        <Availability provider={provider} isStored={isStored} />
        <View style={styles.badges}>
          {provider.requestsEnabled && (
            <Badge label={t('search.card.request')} />
          )}
          {provider.bookingsEnabled && <Badge label={t('search.card.book')} />}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 10, paddingVertical: 13},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  texts: {flex: 1},
  footer: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
  },
  badges: {flexDirection: 'row', gap: 6},
});
