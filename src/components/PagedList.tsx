import type {ReactElement, ReactNode, Ref} from 'react';
import {FlatList, StyleSheet, View, type ListRenderItem} from 'react-native';
import {getErrorCode} from '../api';
import {spacing} from '../theme';
import {ErrorNotice} from './Notice';
import {QueryPlaceholder, StaleNotice, type QueryState} from './QueryContent';
import {useScreenLayout} from './Screen';
import {CardListSkeleton} from './Skeleton';
import {useRefreshControl} from './useRefreshControl';

/** The part of an RTK Query infinite query result that a list needs. */
export interface PagedQueryState extends QueryState<unknown> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryState;
  /** Usually `flattenPages(query.currentData)`; it may be interleaved with headings. */
  items: Item[];
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
  skeleton?: ReactElement;
  /** Replaces the error state when the first page fails for lack of a connection. */
  offlineState?: ReactElement;
  header?: ReactNode;
  /** Replaces the notice about stale content. */
  notice?: ReactNode;
  /** Shows after the last page. */
  footer?: ReactNode;
  testID?: string;
  ref?: Ref<FlatList<Item>>;
}

const pageSize = 20;

const getItemKey = (item: {id: string}) => item.id;

/** A list with every state: skeleton, empty, error, stale, pull to refresh and the next page. */
export function PagedList<Item extends {id: string}>({
  query,
  items,
  empty,
  skeleton = <CardListSkeleton />,
  offlineState,
  header,
  notice,
  footer,
  ...listProps
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useScreenLayout().contentInset + spacing.gap;
  const hasContent = query.currentData !== undefined;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  function renderPlaceholder() {
    if (hasContent) {
      return empty;
    }
    if (
      offlineState &&
      !query.isFetching &&
      getErrorCode(query.error) === 'offline'
    ) {
      return offlineState;
    }
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }

  function renderFooter() {
    if (query.isFetchNextPageError && !query.isFetching) {
      return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
    }
    return query.hasNextPage ? <CardListSkeleton count={1} /> : footer;
  }

  return (
    <FlatList
      {...listProps}
      data={items}
      keyExtractor={getItemKey}
      refreshControl={refreshControl}
      initialNumToRender={pageSize}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}]}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {notice ??
            (hasContent && !query.isFetchNextPageError && (
              <StaleNotice query={query} />
            ))}
          <View />
        </View>
      }
      ListEmptyComponent={<View>{renderPlaceholder()}</View>}
      ListFooterComponent={
        <View style={styles.footer}>{hasContent && renderFooter()}</View>
      }
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.margin, paddingTop: spacing.gap},
  // The empty last child turns the gap into a margin only when the header has content.
  header: {gap: spacing.gap},
  separator: {height: spacing.gap},
  footer: {gap: spacing.gap, paddingTop: spacing.gap},
});
