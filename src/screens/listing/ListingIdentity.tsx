import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Provider} from '../../api';
import {ProviderAvatar, Text} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';

interface ListingIdentityProps {
  provider: Pick<
    Provider,
    'kind' | 'name' | 'title' | 'specialtyIds' | 'photoUrl'
  >;
  children?: ReactNode;
}

/** A large avatar beside the name, title and specialties. */
export function ListingIdentity({provider, children}: ListingIdentityProps) {
  const {formatSpecialties} = useCatalog();
  return (
    <View style={styles.row}>
      <ProviderAvatar provider={provider} size={72} />
      <View style={styles.texts}>
        <Text variant="title">{provider.name}</Text>
        <Text variant="small" weight="medium" color="link">
          {joinDetails(
            provider.title,
            formatSpecialties(provider.specialtyIds),
          )}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  texts: {flex: 1, gap: spacing.tiny},
});
