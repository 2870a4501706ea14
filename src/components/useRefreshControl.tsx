import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../theme';

/** Pull to refresh. It spins only for a pull, not for a refresh in the background. */
export function useRefreshControl(refetch: (() => unknown) | undefined) {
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
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
}
