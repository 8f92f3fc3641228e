import { formatClock } from '../format/showClock';
import { formatList, joinParts, MAX_LISTED_ITEM_COUNT } from '../format/text';
import { describeStationName } from '../production/changeNames';
import { SELF_OWNER_ID } from '../production/schema';
import { describeTeam, getStaffingProblem } from '../schedule/staffing';
import { formatTotal } from '../schedule/timingText';
import type { SheetEntry } from './sheetEntry';

export function describeStation(entry: SheetEntry): string {
  return joinParts([describeStationName(entry), entry.stationLocation && `(${entry.stationLocation})`], ' ');
}

/** Formats "off SL, on Upstage". Returns an empty string for a change that names no side. */
export function describeSides({ exitArea, entranceArea }: SheetEntry): string {
  return joinParts([exitArea && `off ${exitArea}`, entranceArea && `on ${entranceArea}`], ', ');
}

/**
 * Names the team as `readerId` needs it: "with Ana" on a person's own sheet, and nothing for a dresser
 * who works alone. `readerId` is a dresser of the team, SELF_OWNER_ID, or null for any reader.
 */
export function describeCrew({ change, dressers }: SheetEntry, readerId: string | null): string {
  // A missing team is among the entry's marks.
  if (getStaffingProblem(change) === 'noDresser') return '';
  const team = describeTeam(dressers, change.isSelfChange);
  if (readerId === null || dressers.length === 0) return team;
  if (readerId === SELF_OWNER_ID) return `with ${team}`;
  const partners = dressers
    .slice(0, MAX_LISTED_ITEM_COUNT + 1)
    .filter((_, index) => change.dresserIds[index] !== readerId);
  return partners.length === 0 ? '' : `with ${formatList(partners, String, dressers.length - 1)}`;
}

/** Formats "0:30 of 1:33", or whichever of the total and the window is timed. */
export function describeTimeUsed({ timing }: SheetEntry): string {
  const total = formatTotal(timing, '');
  if (timing.windowLengthSec === null) return total && `Takes ${total}`;
  return `${total ? `${total} of` : 'Window'} ${formatClock(timing.windowLengthSec)}`;
}
