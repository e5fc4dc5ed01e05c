export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Like `Map.groupBy`, except that an item belongs to one group for each of its keys. */
export function groupByKeys<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => string[],
): Map<string, NonEmptyArray<Item>> {
  const groups = new Map<string, NonEmptyArray<Item>>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
