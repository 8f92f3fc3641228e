import { formatOptionalClock } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { getChangeName } from '../../production/changeNames';
import { memoizeByLists } from '../../production/memoize';
import type { Production, QuickChange } from '../../production/schema';
import { groupBySection, type SectionGroup } from '../../schedule/sections';

/** `nextText` and `moveText` say what follows on a person's track, and are empty elsewhere. */
export type ChangeRow = { kind: 'change'; change: QuickChange; nextText: string; moveText: string };
/** Something to tick off. `label` and `text` form one sentence. */
export type TaskRow = {
  kind: 'task';
  key: string;
  name: string;
  label: string;
  text: string;
  moveText: string;
};
/** A look whose pieces are checked in after each show. */
export type CheckInRow = { kind: 'checkIn'; key: string; name: string; pieces: string[] };
export type SheetRow = ChangeRow | TaskRow | CheckInRow;

/** `heading` may be empty. */
export type RowGroup = { heading: string; rows: SheetRow[] };

/** What one reader is handed. It starts a new page. */
export type PartContent = {
  /** Identifies the list of rows whose history marks this part. */
  listKey: string;
  /** True for a track, which is the same under every filter. */
  isTrack?: boolean;
  /** Empty when the part is the whole sheet. */
  heading: string;
  subheading: string;
  /** The `ownerId` of the reader's own steps. */
  readerId: string | null;
  groups: RowGroup[];
};

/** A change also gets its exit time, since a performer may have two under one cue. */
export function getRowName(production: Production, row: SheetRow): string {
  if (row.kind !== 'change') return row.name;
  return joinParts(
    [getChangeName(production, row.change), formatOptionalClock(row.change.windowStartSec, '')],
    ' at ',
  );
}

/** Returns what a row says, apart from the details of its change. */
export function getRowText(row: SheetRow): string {
  switch (row.kind) {
    case 'change':
      return joinParts([row.nextText, row.moveText], '. ');
    case 'task':
      return joinParts([row.label, row.text, row.moveText], ' ');
    case 'checkIn':
      return `${row.name}: ${row.pieces.join(', ')}`;
  }
}

export function createChangeRow(change: QuickChange): ChangeRow {
  return { kind: 'change', change, nextText: '', moveText: '' };
}

/** Resolved over the whole show, because one person's changes may skip the one that opens a section. */
const indexSections = memoizeByLists(['changes'], ({ changes }) => {
  const groups = groupBySection(changes, (change) => change.section);
  return new Map(groups.flatMap(({ section, items }) => items.map((change) => [change, section] as const)));
});

export function groupChangesBySection<Item>(
  production: Production,
  items: readonly Item[],
  getChange: (item: Item) => QuickChange,
): SectionGroup<Item>[] {
  const sectionsByChange = indexSections(production);
  return groupBySection(items, (item) => sectionsByChange.get(getChange(item)) ?? '');
}

export function groupChangeRows(production: Production, changes: readonly QuickChange[]): RowGroup[] {
  return groupChangesBySection(production, changes, (change) => change).map(({ section, items }) => ({
    heading: section,
    rows: items.map(createChangeRow),
  }));
}
