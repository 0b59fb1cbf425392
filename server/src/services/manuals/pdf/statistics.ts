export const sumOf = <Item>(items: readonly Item[], value: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const characterCount = (items: readonly { text: string }[]): number => sumOf(items, ({ text }) => text.length);

/** The font, size or other key that most of the characters have. */
export function dominant<Item extends { text: string }, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  let best: { key: Key; count: number } | undefined;
  for (const [key, group] of groupBy(items, keyOf)) {
    const count = characterCount(group);
    if (!best || count > best.count) best = { key, count };
  }
  return best?.key;
}
