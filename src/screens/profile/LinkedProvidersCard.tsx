import {StyleSheet} from 'react-native';
import type {ProviderSummary} from '../../api';
import {Card, ProviderRow, SectionTitle} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {spacing} from '../../theme';

export function LinkedProvidersCard({
  title,
  providers,
}: {
  title: string;
  providers: ProviderSummary[];
}) {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <SectionTitle>{title}</SectionTitle>
      {providers.map(provider => (
        <ProviderRow
          key={provider.id}
          provider={provider}
          onPress={() => navigation.push('Profile', {providerId: provider.id})}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: spacing.small},
});
