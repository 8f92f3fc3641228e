import { memoizeByIdentity } from '../../production/memoize';
import type { QuickChange } from '../../production/schema';
import { groupBySection } from '../../schedule/sections';

export type ChangeListItem =
  { type: 'heading'; key: string; section: string } | { type: 'change'; key: string };

/** The list skips a cell whose item keeps its identity. */
const getChangeItem = memoizeByIdentity((change: QuickChange): ChangeListItem => ({
  type: 'change',
  key: change.id,
}));

/** A change's key is its id. Changes before the first section get a heading only in a table, for its column titles. */
export function buildListItems(changes: readonly QuickChange[], isTable: boolean): ChangeListItem[] {
  return groupBySection(changes, (change) => change.section).flatMap(({ section, items }) => {
    const heading: ChangeListItem = { type: 'heading', key: `heading ${items[0].id}`, section };
    const rows = items.map(getChangeItem);
    return isTable || section !== '' ? [heading, ...rows] : rows;
  });
}
