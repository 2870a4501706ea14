import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Listing} from '../../../api';
import {Card, Divider, SectionTitle, Text} from '../../../components';
import {useCatalog} from '../../../hooks/useCatalog';
import {spacing} from '../../../theme';

export function PendingChangesCard({listing}: {listing: Listing}) {
  const {t} = useTranslation();
  const {formatSpecialties} = useCatalog();
  const {provider, pendingChanges} = listing;
  if (!pendingChanges) {
    return null;
  }
  const noTitle = t('listing.pending.noTitle');
  const changes = [
    {
      label: t(`listing.fields.name.${provider.kind}`),
      approved: provider.name,
      pending: pendingChanges.name,
    },
    {
      label: t(`listing.fields.title.${provider.kind}`),
      approved: provider.title ?? noTitle,
      pending: pendingChanges.title ?? noTitle,
    },
    {
      label: t('listing.fields.specialties'),
      approved: formatSpecialties(provider.specialtyIds),
      pending: formatSpecialties(pendingChanges.specialtyIds),
    },
  ].filter(({approved, pending}) => approved !== pending);

  return (
    <Card>
      <SectionTitle>{t('listing.pending.title')}</SectionTitle>
      {changes.map(({label, approved, pending}) => (
        <View accessible key={label} style={styles.change}>
          <Divider />
          <Text variant="caption" color="secondary" style={styles.label}>
            {label}
          </Text>
          <Text weight="medium">{pending}</Text>
          <Text variant="small" color="secondary">
            {t('listing.pending.approved', {value: approved})}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: {gap: 2},
  label: {marginTop: spacing.small},
});
