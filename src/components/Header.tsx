import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

/** The primary-coloured panel that extends under the status bar. */
export function HeaderPanel({style, ...props}: ViewProps) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return <View {...props} style={[styles.panel, {paddingTop: top}, style]} />;
}

interface HeaderProps {
  title?: string;
  /** A tab's screen uses `none`. */
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onBack?(): void;
  /** IconButtons with the colour `onPrimary`. */
  actions?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  onBack,
  actions,
}: HeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <HeaderPanel>
      <View style={styles.bar}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-left' : 'close'}
            label={t(`common.actions.${leading}`)}
            color="onPrimary"
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <View style={[styles.title, leading === 'none' && styles.firstTitle]}>
          {title ? (
            <Text
              role="heading"
              variant="title"
              color="onPrimary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </HeaderPanel>
  );
}

const useStyles = createStyles(({colors}) => ({
  panel: {backgroundColor: colors.primary},
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  title: {flex: 1, paddingHorizontal: spacing.tiny},
  firstTitle: {paddingLeft: 10},
}));
