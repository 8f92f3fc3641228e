import { joinParts } from '../../format/text';
import type { Production } from '../../production/schema';
import { getRowName } from '../parts/sheetRows';
import { buildSheet, hasRevisionMarks, type Sheet, type SheetPart } from '../sheet';
import { getSheetScope } from '../sheetScope';
import { TRACK_SHEET_TYPES, type SheetType } from '../sheetTypes';
import { isIssued } from './issues';
import type { RevisionLog } from './revisionLog';
import { describeRevisionMark } from './revisionMarks';

/** Formats "Since revision 2: 1 new, 3 changed, 1 removed". Returns an empty string on a first issue. */
export function summarizeRevision(
  sheet: Sheet,
  { baseline, lines, removedNames, isHeaderChanged }: SheetPart,
): string {
  if (baseline === sheet.revision) return '';
  const counts = {
    new: lines.filter(({ mark }) => mark?.status === 'New').length,
    changed: lines.filter(({ mark }) => mark?.status === 'Changed').length,
    removed: removedNames.length,
  };
  const summary = joinParts(
    [
      ...Object.entries(counts).map(([label, count]) => count > 0 && `${count} ${label}`),
      isHeaderChanged && 'title or venue changed',
    ],
    ', ',
  );
  return summary ? `Since revision ${baseline}: ${summary}` : `Same as revision ${baseline}`;
}

/** Lists each new, changed and removed row of `sheet`, and then a changed header. */
export function listDifferences({ production, parts }: Sheet): string[] {
  const rowDifferences = parts.flatMap(({ heading, lines, removedNames }) => {
    const differences = [
      ...lines.flatMap(({ row, mark }) =>
        mark ? joinParts([getRowName(production, row), describeRevisionMark(mark)]) : [],
      ),
      ...removedNames.map((name) => joinParts([name, 'Removed'])),
    ];
    return differences.map((difference) => joinParts([parts.length > 1 && heading, difference], ': '));
  });
  return parts.some((part) => part.isHeaderChanged)
    ? [...rowDifferences, 'Title or venue · Changed']
    : rowDifferences;
}

/** Lists the parts of `sheet` whose marks have not gone out yet. */
export function listUnissuedParts({ parts }: Sheet, log: RevisionLog): SheetPart[] {
  return parts.filter((part) => hasRevisionMarks(part) && !isIssued(log, part.copyKey));
}

/** `headings` names the people or stations. */
type AffectedSheet = { type: SheetType; headings: string[] };

/** Lists whose tracks and station sheets have marks that have not gone out yet. */
export function listAffectedSheets(production: Production, log: RevisionLog): AffectedSheet[] {
  const scope = getSheetScope(production, null);
  return TRACK_SHEET_TYPES.flatMap((type) => {
    const sheet = buildSheet(production, scope, type, new Date(production.updatedAt), { log });
    const parts = listUnissuedParts(sheet, log);
    return parts.length === 0 ? [] : { type, headings: parts.map((part) => part.heading) };
  });
}
