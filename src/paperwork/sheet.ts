import { joinParts } from '../format/text';
import type { Production } from '../production/schema';
import { listParts } from './parts/listParts';
import type { PartContent, SheetRow } from './parts/sheetRows';
import { hashKey } from './revisions/hashText';
import { FIRST_REVISION, type RevisionLog } from './revisions/revisionLog';
import { comparePart, type PartComparison, type RevisionMark } from './revisions/revisionMarks';
import type { SheetScope } from './sheetScope';
import { BLOCK_SHEET_TYPES, TRACK_SHEET_TYPES, type SheetType } from './sheetTypes';

export const SHEET_TITLES: Record<SheetType, string> = {
  run: 'Run Sheet',
  plot: 'Quick-Change Plot',
  tracks: 'Dresser Tracks',
  performers: 'Performer Tracks',
  stations: 'Station Sheets',
  cards: 'Pocket Cards',
  presets: 'Presets and Check-in',
};
export const SHEET_TYPES = Object.keys(SHEET_TITLES) as SheetType[];

/** A row as it is laid out. `heading` is set on the first row of a group. */
export type SheetLine = { row: SheetRow; heading: string; number: string; mark: RevisionMark | null };

export type SheetPart = Pick<PartContent, 'heading' | 'subheading' | 'readerId'> & {
  /** Identifies this part of this sheet in the revision log. */
  copyKey: string;
  lines: SheetLine[];
  /** The revision that the marks and `removedNames` compare with. */
  baseline: number;
  removedNames: string[];
  /** True when the title or venue differs. That alone is no reason to hand a part out again. */
  isHeaderChanged: boolean;
};

/** Everything that the PDF and its preview say. They only lay it out. */
export type Sheet = {
  production: Production;
  scope: SheetScope;
  type: SheetType;
  revision: number;
  printedAt: Date;
  hasFullSteps: boolean;
  parts: SheetPart[];
};

type SheetOptions = {
  /** The result of `advanceLog` for this production. Without it the sheet is the first revision. */
  log?: RevisionLog | null;
  /** Applies to TRACK_SHEET_TYPES. */
  hasFullSteps?: boolean;
  /** Applies to TRACK_SHEET_TYPES. Leaves out the parts that have no revision marks, unless none has any. */
  isChangedOnly?: boolean;
};

/** Changes count 1, 2, 3, as in the Wings view. The tasks among them count T1, T2, T3. */
function listLines({ groups }: PartContent, type: SheetType, comparison: PartComparison | null): SheetLine[] {
  const counts = { change: 0, task: 0, checkIn: 0 };
  return groups.flatMap(({ heading, rows }) =>
    rows.map((row, index) => {
      counts[row.kind] += 1;
      const prefix = row.kind === 'task' && type !== 'presets' ? 'T' : '';
      return {
        row,
        heading: index === 0 ? heading : '',
        number: prefix + counts[row.kind],
        mark: comparison?.getMark(row) ?? null,
      };
    }),
  );
}

export function hasRevisionMarks({ lines, removedNames }: SheetPart): boolean {
  return removedNames.length > 0 || lines.some((line) => line.mark !== null);
}

/** Somebody who has lost all their changes still gets a page that says so. */
function hasContent({ lines, removedNames }: SheetPart): boolean {
  return lines.length > 0 || removedNames.length > 0;
}

export function buildSheet(
  production: Production,
  scope: SheetScope,
  type: SheetType,
  printedAt: Date,
  { log = null, hasFullSteps = false, isChangedOnly = false }: SheetOptions = {},
): Sheet {
  const parts = listParts(production, scope, type).map((content): SheetPart => {
    const { listKey, heading, subheading, readerId, isTrack } = content;
    const copyKey = hashKey(joinParts([type, listKey, !isTrack && scope.filter?.id]));
    const comparison = log && comparePart(log, { production, scope, type, listKey, copyKey });
    return {
      heading,
      subheading,
      readerId,
      copyKey,
      lines: listLines(content, type, comparison),
      baseline: comparison?.baseline ?? FIRST_REVISION,
      removedNames: comparison?.removedNames ?? [],
      isHeaderChanged: comparison?.isHeaderChanged ?? false,
    };
  });
  const isTrackSheet = TRACK_SHEET_TYPES.includes(type);
  const isPrinted =
    isTrackSheet && isChangedOnly && parts.some(hasRevisionMarks) ? hasRevisionMarks : hasContent;
  return {
    production,
    scope,
    type,
    revision: log?.revision ?? FIRST_REVISION,
    printedAt,
    hasFullSteps: isTrackSheet ? hasFullSteps : BLOCK_SHEET_TYPES.includes(type),
    parts: parts.filter(isPrinted),
  };
}
