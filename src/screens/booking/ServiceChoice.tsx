import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Provider, Service} from '../../api';
import {Button, Card, OptionRow, ProviderRow, Sheet} from '../../components';
import {spacing} from '../../theme';
import {useServiceSummary} from './useServiceSummary';

interface ServiceChoiceProps {
  provider: Provider;
  /** Undefined for a visit of one slot length, without a service. */
  service: Service | undefined;
  onChange(service: Service | undefined): void;
}

/** The provider with the chosen service, and the sheet that changes it. */
export function ServiceChoice({
  provider,
  service,
  onChange,
}: ServiceChoiceProps) {
  const {t} = useTranslation();
  const {formatService, formatTerms} = useServiceSummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectService(selected: Service | undefined) {
    setIsSheetOpen(false);
    onChange(selected);
  }

  return (
    <Card list>
      <ProviderRow
        provider={provider}
        description={formatService(
          service ?? {durationMin: provider.slotMinutes},
        )}
        badge={
          provider.services.length > 0 && (
            <Button
              compact
              variant="text"
              label={t('booking.service.change')}
              accessibilityLabel={t('booking.service.changeLabel')}
              onPress={() => setIsSheetOpen(true)}
              style={styles.change}
            />
          )
        }
      />
      <Sheet
        title={t('booking.service.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" style={styles.options}>
          {provider.services.map(option => (
            <OptionRow
              key={option.id}
              title={option.name}
              description={formatTerms(option)}
              selected={option.id === service?.id}
              onPress={() => selectService(option)}
            />
          ))}
          <OptionRow
            title={t('booking.service.none')}
            description={t('booking.service.noneHint')}
            selected={!service}
            onPress={() => selectService(undefined)}
          />
        </View>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  change: {marginHorizontal: -spacing.gap},
  options: {gap: spacing.tiny},
});
