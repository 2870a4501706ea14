import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {IconButton, Text} from '../components';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {createStyles, radii, shadows, spacing} from '../theme';

type Props<Provider> = {
  providers: Provider[];
  renderProvider(provider: Provider): ReactNode;
  onClose(): void;
};

/** The card of the selected pin, or the list of the providers at one spot. */
export function SelectionPanel<Provider extends {id: string; name: string}>({
  providers,
  renderProvider,
  onClose,
}: Props<Provider>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isList = providers.length > 1;
  const title = t('map.providersHere', {count: providers.length});
  useAnnouncement(isList ? title : providers[0]?.name);

  return (
    <View style={[styles.panel, isList && styles.listPanel]}>
      {isList && (
        <View style={styles.heading}>
          <Text
            role="heading"
            aria-level={2}
            weight="bold"
            style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.actions.close')}
            color="secondary"
            onPress={onClose}
          />
        </View>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={isList && styles.list}>
        {providers.map(provider => (
          <Fragment key={provider.id}>{renderProvider(provider)}</Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  panel: {
    flexShrink: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  listPanel: {borderWidth: 1, borderColor: colors.cardBorder},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.margin,
  },
  title: {flex: 1},
  list: {gap: spacing.small, padding: spacing.small, paddingTop: 2},
}));
