import { groupBy } from '@warranty-garage/domain/common/group-by';

export const sumOf = <Item>(items: readonly Item[], value: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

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
