import { format } from 'date-fns/format';
import { weakMapMemoize } from 'reselect';
import { formatCount, joinParts } from '../format/text';
import { describeRecord, getRecords } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { appendToGroup } from '../schedule/grouping';
import { getResourceIds, type ResourceType } from '../schedule/schedule';
import { buildSheetEntry, NO_DRESSER, type SheetEntry } from './sheetEntry';
import { describeCounts, type SheetScope } from './sheetScope';
import { buildTransition, type Transition } from './transition';

export const SHEET_TITLES = {
  run: 'Run Sheet',
  tracks: 'Dresser Tracks',
  performers: 'Performer Tracks',
  stations: 'Station Sheets',
  cards: 'Pocket Cards',
};
export type SheetType = keyof typeof SHEET_TITLES;
export const SHEET_TYPES = Object.keys(SHEET_TITLES) as SheetType[];

/** Each section starts a new page. `heading` is empty when the sheet has only one. */
export type SheetSection = { heading: string; subheading: string; changes: QuickChange[]; isTrack: boolean };
export type SheetItem = { entry: SheetEntry; transition: Transition | null };

export type Sheet = {
  type: SheetType;
  productionTitle: string;
  /** The sheet's title, the venue and the scope. */
  description: string;
  countsText: string;
  printedText: string;
  sections: SheetSection[];
  /** Entries are built on demand, so a preview costs only the rows that it shows. */
  getItem: (section: SheetSection, index: number) => SheetItem;
};

function groupByResource(production: Production, scope: SheetScope, type: ResourceType): SheetSection[] {
  const changesByResourceId = new Map<string, QuickChange[]>();
  for (const change of scope.approved) {
    for (const id of getResourceIds(change, type)) appendToGroup(changesByResourceId, id, change);
  }
  const { filter } = scope;
  // A filter of another type omits part of each track, so the gaps between its changes would be wrong.
  const isTrack = type !== 'station' && (filter === null || filter.type === type);
  const sections: SheetSection[] = [];
  for (const record of getRecords(production, type)) {
    const changes = changesByResourceId.get(record.id);
    if (!changes || (filter?.type === type && filter.id !== record.id)) continue;
    const subheading = joinParts([describeRecord(production, record), formatCount(changes.length, 'change')]);
    sections.push({ heading: record.name, subheading, changes, isTrack });
  }
  if (scope.unstaffed.length > 0) {
    const subheading = `${formatCount(scope.unstaffed.length, 'change')} with nobody assigned, not approved`;
    sections.push({ heading: NO_DRESSER, subheading, changes: scope.unstaffed, isTrack: false });
  }
  return sections;
}

function buildSections(production: Production, scope: SheetScope, type: SheetType): SheetSection[] {
  switch (type) {
    case 'run':
    case 'cards':
      return [{ heading: '', subheading: '', changes: scope.approved, isTrack: false }];
    case 'tracks':
      return groupByResource(production, scope, 'dresser');
    case 'performers':
      return groupByResource(production, scope, 'performer');
    case 'stations':
      return groupByResource(production, scope, 'station');
  }
}

export function buildSheet(
  production: Production,
  scope: SheetScope,
  type: SheetType,
  printedAt: Date,
): Sheet {
  const getEntry = weakMapMemoize((change: QuickChange) => buildSheetEntry(production, change));
  return {
    type,
    productionTitle: production.title,
    description: joinParts([SHEET_TITLES[type], production.venue, scope.label]),
    countsText: describeCounts(scope),
    printedText: `Printed ${format(printedAt, 'yyyy-MM-dd HH:mm')}`,
    sections: buildSections(production, scope, type),
    getItem: ({ changes, isTrack }, index) => ({
      entry: getEntry(changes[index]),
      transition: isTrack ? buildTransition(production, changes[index], changes.at(index + 1)) : null,
    }),
  };
}
