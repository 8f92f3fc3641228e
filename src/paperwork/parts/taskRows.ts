import { formatClock } from '../../format/showClock';
import { formatList, joinParts } from '../../format/text';
import { findRecord, getRecordName } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { listPieces, type Carry, type Preset } from '../../schedule/costumes';
import { appendToGroup } from '../../schedule/grouping';
import type { AssignedCarry } from '../tracks/carryAssignment';
import type { TaskRow } from './sheetRows';

export const UNASSIGNED_CARRIES_HEADING = 'Carries with nobody';

/** Formats "Tom’s Flute". */
export function getLookName(production: Production, lookId: string): string {
  const look = findRecord(production, 'look', lookId);
  return look ? `${getRecordName(production, 'performer', look.performerId)}’s ${look.name}` : '';
}

/** Formats " (Gown, zip open; Wig)". Returns an empty string for a look with no pieces. */
function formatPieces(production: Production, lookId: string | null): string {
  const pieces = listPieces(findRecord(production, 'look', lookId));
  return pieces.length === 0 ? '' : ` (${pieces.join('; ')})`;
}

function getStationName(production: Production, change: QuickChange): string {
  return getRecordName(production, 'station', change.stationId);
}

function createTaskRow(fields: Omit<TaskRow, 'kind' | 'moveText'>): TaskRow {
  return { kind: 'task', moveText: '', ...fields };
}

export function createPresetRow(production: Production, { lookId, use }: Preset): TaskRow {
  const look = getLookName(production, lookId);
  const station = getStationName(production, use);
  return createTaskRow({
    key: `preset ${lookId}`,
    name: `Preset of ${look}`,
    label: 'Preset',
    text: joinParts([station && `at ${station}`, look + formatPieces(production, lookId)], ': '),
  });
}

export function createTopOfShowRow(
  production: Production,
  { performerId, fromLookId }: QuickChange,
): TaskRow {
  const performer = getRecordName(production, 'performer', performerId);
  const look = getRecordName(production, 'look', fromLookId);
  return createTaskRow({
    key: `top ${performerId}`,
    name: `${performer} at the top of the show`,
    label: performer,
    text: look ? `wears ${look}${formatPieces(production, fromLookId)}` : 'has no first look entered',
  });
}

function describeCarrier(
  production: Production,
  { trip, isTimed }: AssignedCarry,
  readerId: string | null,
): string {
  if (!trip) return isTimed ? 'Nobody has time to carry it' : 'Nobody carries it yet: not timed';
  const pickupTime = formatClock(trip.startSec);
  if (trip.dresserId === readerId) return `Pick it up at ${pickupTime}`;
  return `${getRecordName(production, 'dresser', trip.dresserId)} picks it up at ${pickupTime}`;
}

/** Formats "Tom’s Flute and Kit’s Puck to SL booth". */
export function summarizeCarries(production: Production, carries: readonly Carry[]): string {
  const looksByStation = new Map<string, string[]>();
  for (const { lookId, use } of carries)
    appendToGroup(looksByStation, getStationName(production, use), getLookName(production, lookId));
  return [...looksByStation].map(([station, looks]) => `${formatList(looks)} to ${station}`).join('; ');
}

export function createCarryRow(
  production: Production,
  carry: AssignedCarry,
  readerId: string | null,
): TaskRow {
  const { lookId, removal, use } = carry;
  const look = getLookName(production, lookId);
  const route = `from ${getStationName(production, removal)} to ${getStationName(production, use)}`;
  const period = joinParts([!carry.trip && `after ${removal.cueLabel}`, `before ${use.cueLabel}`], ', ');
  return createTaskRow({
    key: `carry ${use.id}`,
    name: `Carry of ${look} for ${use.cueLabel}`,
    label: 'Carry',
    text: `${look}${formatPieces(production, lookId)} ${route} ${period}. ${describeCarrier(production, carry, readerId)}.`,
  });
}

/** The receiving end of a carry. */
export function createDeliveryRow(production: Production, carry: AssignedCarry): TaskRow {
  const look = getLookName(production, carry.lookId);
  return createTaskRow({
    key: `delivery ${carry.use.id}`,
    name: `Check of ${look} for ${carry.use.cueLabel}`,
    label: 'Check',
    text: `that ${look} has come from ${getStationName(production, carry.removal)}. ${describeCarrier(production, carry, null)}.`,
  });
}
