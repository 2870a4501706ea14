/** Joins pages and drops an item that moved onto a later page between two requests. */
export function flattenPages<Item extends {id: string}>(
  data: {pages: {items: Item[]}[]} | undefined,
): Item[] {
  const items = data?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(items.map(item => [item.id, item])).values()];
}
