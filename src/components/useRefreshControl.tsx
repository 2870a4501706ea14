import {useState} from 'react';
import {RefreshControl, StyleSheet} from 'react-native';
import {useTheme} from '../theme';

/** Pull to refresh. It spins only for a pull, not for a refresh in the background. */
export function useRefreshControl(
  refetch: (() => unknown) | undefined,
  iosColor: 'link' | 'onPrimary' = 'link',
) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) {
    return undefined;
  }

  const refresh = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors[iosColor]}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
      style={styles.aboveContent}
    />
  );
}

// iOS draws the spinner behind the content, where a header extension would cover it.
const styles = StyleSheet.create({aboveContent: {zIndex: 1}});
