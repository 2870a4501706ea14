import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {createContext, useContext, type ReactNode, type Ref} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../theme';
import {useRefreshControl} from './useRefreshControl';

const ContentInsetContext = createContext(0);

/** The bottom padding that lets scrolling content pass under the home bar and still end clear of it. */
export const useContentInset = () => useContext(ContentInsetContext);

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
      <ContentInsetContext value={footer ? 0 : bottomInset}>
        <View style={styles.body}>{children}</View>
      </ContentInsetContext>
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
  const paddingBottom = useContentInset() + spacing.margin;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...props}
      contentContainerStyle={[
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ]}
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
