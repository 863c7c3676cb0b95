/** Items whose value is null come last. */
export function sortAscending<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): Item[] {
  const getRank = (item: Item): number => getValue(item) ?? Number.MAX_SAFE_INTEGER;
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}
