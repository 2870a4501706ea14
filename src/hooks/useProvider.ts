import {api, getErrorCode} from '../api';
import {selectCachedProfile} from '../store/historySlice';
import {useAppSelector} from '../store/hooks';
import {selectSavedProvider} from '../store/savedProvidersSlice';

/** Queries a public profile. Until the server answers, `currentData` is the copy on the device, if any. */
export function useProvider(providerId: string) {
  const query = api.useGetProviderQuery({id: providerId});
  const storedProvider = useAppSelector(
    state =>
      selectCachedProfile(state, providerId) ??
      selectSavedProvider(state, providerId),
  );
  const isGone = getErrorCode(query.error) === 'not_found';
  return {
    ...query,
    currentData: isGone ? undefined : (query.currentData ?? storedProvider),
  };
}
