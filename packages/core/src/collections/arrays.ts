export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

/** Groups keep the order of `items`, and keys the order of their first occurrence. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Binary search: the index of the first item whose key is at least `minKey`, or the length if there is none. */
export function findLowerBound<Item>(
  sortedItems: readonly Item[],
  minKey: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getKey(sortedItems[middle]!) < minKey) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Code unit order. Unlike `localeCompare`, it is identical on every device. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Compares by identity. The common prefix and suffix are skipped, so a single change builds no large set. */
export function diffArrays<Item>(previous: readonly Item[], next: readonly Item[]): { removed: Item[]; added: Item[] } {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < previousEnd && start < nextEnd && previous[start] === next[start]) start++;
  while (start < previousEnd && start < nextEnd && previous[previousEnd - 1] === next[nextEnd - 1]) {
    previousEnd--;
    nextEnd--;
  }
  const removed = new Set(previous.slice(start, previousEnd));
  const added: Item[] = [];
  for (const item of next.slice(start, nextEnd)) {
    if (!removed.delete(item)) added.push(item);
  }
  return { removed: [...removed], added };
}
