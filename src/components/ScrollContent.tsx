import type {Ref} from 'react';
import {View, type ScrollViewProps} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {createStyles, spacing} from '../theme';
import {useScreenLayout} from './Screen';
import {useRefreshControl} from './useRefreshControl';

/** Room below the caret for the rest of its field and a line of hint or error. */
const caretClearance = 56;

/** More than iOS reveals above the content while it bounces. */
const overscrollHeight = 600;

interface ScrollContentProps extends ScrollViewProps {
  /** Enables pull to refresh; pass a query's `refetch`. */
  onRefresh?(): unknown;
  /** Continues the header's colour this far behind the content. */
  headerExtension?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling stack of cards with the screen margin. It keeps the focused field above the keyboard and the footer. */
export function ScrollContent({
  onRefresh,
  headerExtension,
  contentContainerStyle,
  children,
  ...props
}: ScrollContentProps) {
  const styles = useStyles();
  const {contentInset, footerOverlap} = useScreenLayout();
  const refreshControl = useRefreshControl(
    onRefresh,
    headerExtension ? 'onPrimary' : 'link',
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerOverlap + caretClearance}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...props}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: contentInset + spacing.margin},
        contentContainerStyle,
      ]}>
      {headerExtension ? (
        <View
          style={[
            styles.headerExtension,
            {height: overscrollHeight + headerExtension},
          ]}
        />
      ) : null}
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.gap,
  },
  headerExtension: {
    position: 'absolute',
    top: -overscrollHeight,
    right: 0,
    left: 0,
    backgroundColor: colors.primary,
  },
}));
