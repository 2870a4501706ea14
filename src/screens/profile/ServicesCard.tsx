import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Service} from '../../api';
import {
  Card,
  Divider,
  Icon,
  SectionTitle,
  Text,
  Touchable,
} from '../../components';
import {useFormat} from '../../i18n/format';
import {minTouchSize, spacing} from '../../theme';

interface ServicesCardProps {
  services: Service[];
  /** Makes each service a button. */
  onBook?(serviceId: string): void;
}

function ServiceDetails({service}: {service: Service}) {
  const {formatDuration, formatPrice} = useFormat();
  return (
    <>
      <Text style={styles.name}>
        {service.name}
        <Text
          variant="small"
          color="secondary">{` · ${formatDuration(service.durationMin).replace(' ', '\u00a0')}`}</Text>
      </Text>
      {service.priceEur && (
        <Text weight="medium">{formatPrice(service.priceEur)}</Text>
      )}
    </>
  );
}

export function ServicesCard({services, onBook}: ServicesCardProps) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <SectionTitle>{t('profile.services')}</SectionTitle>
      {services.map((service, index) => (
        <Fragment key={service.id}>
          {index > 0 && <Divider />}
          {onBook ? (
            <Touchable
              role="button"
              onPress={() => onBook(service.id)}
              style={styles.row}>
              <ServiceDetails service={service} />
              <Icon name="chevron-right" color="secondary" />
            </Touchable>
          ) : (
            <View style={styles.row}>
              <ServiceDetails service={service} />
            </View>
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: spacing.tiny},
  row: {
    minHeight: minTouchSize + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
  },
  name: {flex: 1},
});
