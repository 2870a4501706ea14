import {flattenPages} from '../../api/pages';
import type {PagedQueryState} from '../../components';

interface ListQuery<Item> extends PagedQueryState {
  currentData?: {pages: {items: Item[]}[]};
}

/** Presents two paged lists as one: the items of `second` follow the last page of `first`. */
export function chainQueries<Item extends {id: string}>(
  first: ListQuery<Item>,
  second: ListQuery<Item>,
): {query: PagedQueryState; items: Item[]} {
  const paged = first.hasNextPage ? first : second;
  const firstItems = flattenPages(first.currentData);
  // Between the two refreshes, an item that moved to the other list is in both.
  const secondItems = flattenPages(second.currentData).filter(
    item => !firstItems.some(({id}) => id === item.id),
  );
  const hasContent =
    first.currentData && (second.currentData || firstItems.length > 0);

  return {
    items:
      first.currentData && !first.hasNextPage
        ? [...firstItems, ...secondItems]
        : firstItems,
    query: {
      ...paged,
      currentData: hasContent ? first.currentData : undefined,
      error: first.error ?? second.error,
      isFetching: first.isFetching || second.isFetching,
      refetch: () => Promise.all([first.refetch(), second.refetch()]),
    },
  };
}
