import { format } from 'date-fns/format';
import { countBy } from 'es-toolkit/array';
import { formatCount, joinParts } from '../format/text';
import { memoizeByIdentity } from '../production/memoize';
import { findRecord } from '../production/records';
import { SHEET_TITLES, type Sheet, type SheetPart } from './sheet';

/** Cached because every block of a sheet is stamped with it. */
const describePrintTime = memoizeByIdentity(
  (printedAt: Date) => `Printed ${format(printedAt, 'yyyy-MM-dd HH:mm')}`,
);

/** Formats "Dream · Dresser Tracks · The Globe · Everyone · Revision 4 · Printed 2027-01-09 19:02". */
export function describePart(sheet: Sheet, part: SheetPart): string {
  const { production, scope, type, revision, printedAt } = sheet;
  return joinParts([
    part.heading && production.title,
    SHEET_TITLES[type],
    production.venue,
    (scope.filter !== null || part.heading === '') && scope.label,
    `Revision ${revision}`,
    describePrintTime(printedAt),
  ]);
}

/** Identifies a loose page or card. */
export function formatStamp(sheet: Sheet, part: SheetPart): string {
  return joinParts([
    part.heading,
    sheet.production.title,
    `Revision ${sheet.revision}`,
    describePrintTime(sheet.printedAt),
  ]);
}

/** Says where the stations of a part are, for a reader who is new to the building. */
export function describeStationLocations({ production }: Sheet, { lines }: SheetPart): string {
  const stationIds = new Set(lines.map(({ row }) => (row.kind === 'change' ? row.change.stationId : null)));
  const stations = [...stationIds].map((id) => findRecord(production, 'station', id));
  return joinParts(
    stations.map((station) => station?.locationNote && `${station.name}: ${station.locationNote}`),
  );
}

/** Formats "End of sheet · Kim · 43 changes · 9 tasks". Page numbers count through the file, so they cannot say this. */
export function formatEndMark({ heading, lines }: SheetPart): string {
  const counts = countBy(lines, ({ row }) => row.kind);
  return joinParts([
    'End of sheet',
    heading,
    counts.change > 0 && formatCount(counts.change, 'change'),
    counts.task > 0 && formatCount(counts.task, 'task'),
    counts.checkIn > 0 && formatCount(counts.checkIn, 'look'),
  ]);
}
