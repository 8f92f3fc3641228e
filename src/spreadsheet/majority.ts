/** True if more than half of `items` satisfy `predicate`. */
export function isMajority<Item>(items: readonly Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter((item) => predicate(item)).length * 2 > items.length;
}
