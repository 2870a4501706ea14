export type ListEntry<Item> = {id: string} & ({heading: string} | {item: Item});

/** Puts a heading before each run of `items` for which `getHeading` gives the same text. */
export function insertHeadings<Item extends {id: string}>(
  items: Item[],
  getHeading: (item: Item) => string,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  let previousHeading: string | undefined;
  for (const item of items) {
    const heading = getHeading(item);
    if (heading !== previousHeading) {
      entries.push({id: `heading-${item.id}`, heading});
    }
    entries.push({id: item.id, item});
    previousHeading = heading;
  }
  return entries;
}
