/**
 * Returns the index of the first item that satisfies `isAtOrAfter`, or `items.length`. It is a binary search, so every
 * later item must satisfy it too.
 */
export function findFirstIndex<Item>(items: readonly Item[], isAtOrAfter: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isAtOrAfter(items[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns the items from `startKm` up to, and without, `endKm`. `items` must ascend by `distanceKm`. */
export function sliceByDistance<Item extends { distanceKm: number }>(
  items: readonly Item[],
  startKm: number,
  endKm: number,
): Item[] {
  return items.slice(
    findFirstIndex(items, item => item.distanceKm >= startKm),
    findFirstIndex(items, item => item.distanceKm >= endKm),
  );
}
