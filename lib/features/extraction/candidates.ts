/** Returns the first of `items` if `getKey` is the same for all of them, or else null. */
export function getUnanimousItem<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Item | null {
  return new Set(items.map(getKey)).size === 1 ? (items[0] ?? null) : null;
}

/** Lists the `items` for which `getScore` is highest, in their original order. */
export function listHighestScoring<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  const scores = items.map(getScore);
  const maxScore = Math.max(...scores);
  return items.filter((_item, index) => scores[index] === maxScore);
}

export function getMostFrequentValue<Value>(values: readonly Value[]): Value | null {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return listHighestScoring([...counts], ([, count]) => count)[0]?.[0] ?? null;
}
