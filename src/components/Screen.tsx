import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode, type Ref} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../theme';
import {useRefreshControl} from './useRefreshControl';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content, above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. It shrinks for the keyboard, which keeps the focused field and the footer visible. */
export function Screen({header, footer, children}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      {header}
      <View style={[styles.body, !footer && {paddingBottom: bottomInset}]}>
        {children}
      </View>
      {footer ? (
        <View
          style={[styles.footer, {paddingBottom: bottomInset + spacing.gap}]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps extends ScrollViewProps {
  /** Enables pull to refresh; pass a query's `refetch`. */
  onRefresh?(): unknown;
  ref?: Ref<ScrollView>;
}

/** A scrolling stack of cards with the screen margin. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...props
}: ScrollContentProps) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.gap,
    paddingBottom: spacing.margin,
  },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
