/** Items whose value is null come last. */
export function sortAscending<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): Item[] {
  const getRank = (item: Item): number => getValue(item) ?? Number.MAX_SAFE_INTEGER;
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns items with item at the end, or without it. */
export function setIncluded<Item>(items: Item[], item: Item, isIncluded: boolean): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return isIncluded ? [...otherItems, item] : otherItems;
}

export function splitIntoChunks<Item>(items: Item[], size: number): Item[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, index) => items.slice(index * size, (index + 1) * size));
}
