import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList, SectionTitle, type PagedQueryState} from '../../components';
import {spacing} from '../../theme';

type Entry<Item> = {id: string} & ({heading: string} | {item: Item});

interface SectionedListProps<Item> {
  query: PagedQueryState;
  items: Item[];
  /** Neighbours with the same heading form a section. Undefined gives an item no heading. */
  getHeading(item: Item): string | undefined;
  renderCard(item: Item): ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  testID?: string;
}

/** A paged list of cards under headings. */
export function SectionedList<Item extends {id: string}>({
  items,
  getHeading,
  renderCard,
  ...listProps
}: SectionedListProps<Item>) {
  const entries: Entry<Item>[] = [];
  let previousHeading: string | undefined;
  for (const item of items) {
    const heading = getHeading(item);
    if (heading && heading !== previousHeading) {
      entries.push({id: `heading-${item.id}`, heading});
    }
    entries.push({id: item.id, item});
    previousHeading = heading;
  }

  return (
    <PagedList
      {...listProps}
      items={entries}
      renderItem={({item: entry}) =>
        'item' in entry ? (
          renderCard(entry.item)
        ) : (
          <SectionTitle style={styles.heading}>{entry.heading}</SectionTitle>
        )
      }
    />
  );
}

const styles = StyleSheet.create({heading: {marginBottom: -spacing.tiny}});
