/** `section` is empty for items that belong to none. */
export type SectionGroup<Item> = { section: string; items: Item[] };

/** Splits `items` wherever the section differs from the one before. An item with no section stays in the open one. */
export function groupBySection<Item>(
  items: readonly Item[],
  getSection: (item: Item) => string,
): SectionGroup<Item>[] {
  const groups: SectionGroup<Item>[] = [];
  for (const item of items) {
    const section = getSection(item);
    const current = groups.at(-1);
    if (current && (section === '' || section === current.section)) current.items.push(item);
    else groups.push({ section, items: [item] });
  }
  return groups;
}
