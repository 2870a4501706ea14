import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../theme';

const ScreenLayoutContext = createContext({
  /** The bottom padding that lets content scroll under the home bar and still end clear of it. */
  contentInset: 0,
  /** The height that the footer covers above an open keyboard. */
  footerOverlap: 0,
});

export const useScreenLayout = () => useContext(ScreenLayoutContext);

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content, above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Text fields belong in a ScrollContent, which keeps them above the keyboard. */
export function Screen({header, footer, children}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const hasFooter = Boolean(footer);
  const layout = useMemo(
    () =>
      hasFooter
        ? {contentInset: 0, footerOverlap: footerHeight}
        : {contentInset: bottomInset, footerOverlap: 0},
    [bottomInset, footerHeight, hasFooter],
  );

  return (
    <View style={styles.screen}>
      {header}
      <ScreenLayoutContext value={layout}>
        <View style={styles.body}>{children}</View>
      </ScreenLayoutContext>
      {hasFooter && (
        // The keyboard covers the tab bar, and with it the footer of a tab.
        <KeyboardStickyView
          enabled={!isAboveTabBar}
          offset={{opened: bottomInset}}
          style={[styles.footerPanel, {paddingBottom: bottomInset}]}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  footerPanel: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.gap,
  },
}));
