import {useEffect, useMemo} from 'react';
import {api, getErrorCode} from '../../api';
import {flattenPages} from '../../api/pages';
import {
  getQueryKey,
  resultCached,
  selectCachedResult,
  selectLastCachedResult,
} from '../../store/historySlice';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../store/hooks';
import type {SearchFilters} from '../../store/searchSlice';

const maxCachedPages = 3;

/**
 * Pages through the results of `filters`. Until the server answers, it shows the result saved for
 * them; while the server is unreachable, it falls back to the last saved result of any search.
 */
export function useSearchResults(filters: SearchFilters) {
  const dispatch = useAppDispatch();
  const query = api.useProviderPagesInfiniteQuery(filters);
  const {currentData: liveData, fulfilledTimeStamp} = query;
  const queryKey = getQueryKey(filters);
  const isOffline = !useIsOnline() || getErrorCode(query.error) === 'offline';

  const savedResult = useAppSelector(
    state =>
      selectCachedResult(state, queryKey) ??
      (isOffline && !liveData ? selectLastCachedResult(state) : undefined),
  );

  useEffect(() => {
    if (liveData && fulfilledTimeStamp) {
      dispatch(
        resultCached({
          queryKey,
          filters,
          pages: liveData.pages.slice(0, maxCachedPages),
          savedAt: fulfilledTimeStamp,
        }),
      );
    }
  }, [dispatch, filters, fulfilledTimeStamp, liveData, queryKey]);

  const data = liveData ?? savedResult;
  const providers = useMemo(() => flattenPages(data), [data]);

  return {
    query: {...query, currentData: data},
    providers,
    isOffline,
    isStored: liveData === undefined,
    savedResult,
    /** Identifies the search whose results are in `providers`. */
    resultKey: data && (savedResult?.queryKey ?? queryKey),
    totalCount: data?.pages[0]?.totalCount,
    correctedQuery: data?.pages[0]?.correctedQuery,
  };
}

export type SearchResults = ReturnType<typeof useSearchResults>;
