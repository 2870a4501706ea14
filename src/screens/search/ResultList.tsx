import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef, type ReactNode} from 'react';
import type {FlatList, ListRenderItem} from 'react-native';
import type {ProviderCard} from '../../api';
import {PagedList} from '../../components';
import {ResultCard} from './ResultCard';
import {ResultSummary} from './ResultSummary';
import {NoMatches, NoSavedResults, SavedResultNotice} from './SearchStates';
import {SpecialtyChips} from './SpecialtyChips';
import type {SearchResults} from './useSearchResults';

interface ResultListProps {
  results: SearchResults;
  onOpen(provider: ProviderCard): void;
  /** Shows above the specialty chips. */
  children: ReactNode;
}

export function ResultList({results, onOpen, children}: ResultListProps) {
  const {query, providers, isOffline, isStored, savedResult, resultKey} =
    results;
  const listRef = useRef<FlatList<ProviderCard>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [resultKey]);

  const renderCard = useCallback<ListRenderItem<ProviderCard>>(
    ({item}) => (
      <ResultCard provider={item} isStored={isStored} onPress={onOpen} />
    ),
    [isStored, onOpen],
  );

  return (
    <PagedList
      ref={listRef}
      testID="result-list"
      query={query}
      items={providers}
      renderItem={renderCard}
      empty={<NoMatches />}
      offlineState={<NoSavedResults onRetry={query.refetch} />}
      notice={
        isOffline && savedResult ? (
          <SavedResultNotice result={savedResult} onRetry={query.refetch} />
        ) : undefined
      }
      header={
        <>
          {children}
          <SpecialtyChips />
          {(!isOffline || savedResult) && (
            <ResultSummary
              totalCount={results.totalCount}
              correctedQuery={results.correctedQuery}
            />
          )}
        </>
      }
    />
  );
}
