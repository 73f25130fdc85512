interface Identified {
  id: string;
}

export function findById<Item extends Identified>(items: Item[], id: string | null | undefined): Item | undefined {
  return items.find((item) => item.id === id);
}

/** For a reference that validation guarantees. Throws when `id` is missing from `items`. */
export function getById<Item extends Identified>(items: Item[], id: string): Item {
  const item = findById(items, id);
  if (!item) throw new Error(`Unknown id: ${id}`);
  return item;
}

export function indexById<Item extends Identified>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Replaces the item that has `nextItem.id`, keeping its index, or appends `nextItem`. */
export function upsertById<Item extends Identified>(items: Item[], nextItem: Item): Item[] {
  if (!findById(items, nextItem.id)) return [...items, nextItem];
  return items.map((item) => (item.id === nextItem.id ? nextItem : item));
}

export function groupByKey<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The distinct `values`, most frequent first; ties are in ascending order. */
export function sortByFrequency(values: number[]): number[] {
  return [...groupByKey(values, (value) => value)]
    .map(([value, group]) => ({ value, count: group.length }))
    .sort((first, second) => second.count - first.count || first.value - second.value)
    .map(({ value }) => value);
}
