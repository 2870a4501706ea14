import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProviderCard} from '../../api';
import {Chip, ErrorNotice, Notice} from '../../components';
import {ResultsMap} from '../../map/ResultsMap';
import {useAppSelector} from '../../store/hooks';
import {selectSearchFilters} from '../../store/searchSlice';
import {ResultCard} from './ResultCard';
import {SavedResultNotice} from './SearchStates';
import type {SearchResults} from './useSearchResults';

/** Says why the map has no pins or not all of them. */
function MapStatus({results}: {results: SearchResults}) {
  const {t} = useTranslation();
  const {query, providers, isOffline, savedResult, totalCount} = results;

  if (isOffline) {
    return savedResult ? (
      <SavedResultNotice result={savedResult} onRetry={query.refetch} />
    ) : (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t('search.offline.emptyTitle')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  if (totalCount === 0) {
    return (
      <Notice
        title={t('search.empty.title')}
        message={t('search.empty.hint')}
      />
    );
  }
  if (totalCount === undefined) {
    return (
      <Notice message={t('common.states.loading')} icon="map-search-outline" />
    );
  }
  return query.hasNextPage ? (
    <View style={styles.loadMore}>
      <Chip
        icon="plus"
        label={t('search.loadMore', {
          shown: providers.length,
          total: totalCount,
        })}
        loading={query.isFetching}
        onPress={query.fetchNextPage}
      />
    </View>
  ) : null;
}

interface ResultMapProps {
  results: SearchResults;
  onOpen(provider: ProviderCard): void;
  /** Shows over the top of the map. */
  children: ReactNode;
}

export function ResultMap({results, onOpen, children}: ResultMapProps) {
  const {lat, lng} = useAppSelector(selectSearchFilters);
  const userPosition = useMemo(
    () => (lat === undefined || lng === undefined ? undefined : {lat, lng}),
    [lat, lng],
  );

  return (
    <ResultsMap
      providers={results.providers}
      fitKey={results.resultKey ?? ''}
      userPosition={userPosition}
      renderProvider={provider => (
        <ResultCard
          provider={provider}
          isStored={results.isStored}
          onPress={onOpen}
        />
      )}>
      {children}
      <MapStatus results={results} />
    </ResultsMap>
  );
}

const styles = StyleSheet.create({
  loadMore: {alignSelf: 'flex-start', maxWidth: '100%'},
});
