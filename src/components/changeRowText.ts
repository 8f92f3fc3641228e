import { isEqual } from 'es-toolkit/predicate';
import { formatClock, formatOptionalClock } from '../format/showClock';
import { joinParts } from '../format/text';
import {
  describePerformer,
  describeStationName,
  getPerformerLabel,
  resolveNames,
} from '../production/changeNames';
import { describeLooks } from '../production/looks';
import { getRecordName } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { getMeasuredOverrunSec } from '../rehearsal/attempts';
import { listChangeMarks, type ChangeMark } from '../schedule/changeIssues';
import { getTiming } from '../schedule/schedule';
import { describeTeam, getStaffingProblem } from '../schedule/staffing';
import type { Timing } from '../schedule/timing';
import { describeBuffer, describeTotals, describeUntimedParts, formatTotal } from '../schedule/timingText';
import { findAwaitedChange } from '../schedule/turns';
import { STATUS_LABELS } from './changeParts';

/** Any one mark fits, and no two do. */
const MAX_INLINE_MARK_LENGTH = 14;

/** What a row says about a change. */
export type ChangeRowText = {
  start: string;
  performer: string;
  looks: string;
  station: string;
  /** The dressers and the turn. */
  team: string;
  totals: string;
  dangerMarks: string;
  warningMarks: string;
  /** True when the marks are too long to follow the performer's name. */
  hasLongMarks: boolean;
  /** Starts with the cue label and ends with the status. */
  accessibleName: string;
};

/** Formats "after Kit" or "waits 0:30". Returns an empty string for a change with no turn. */
function describeTurnBriefly(production: Production, change: QuickChange): string {
  if (change.waitSec === null) return '';
  if (change.waitSec === 0) return 'no wait';
  const awaited = findAwaitedChange(production, change);
  return awaited && awaited.id !== change.id
    ? `after ${getPerformerLabel(production, awaited)}`
    : `waits ${formatClock(change.waitSec)}`;
}

/** Formats "Ana, Ben, after Kit". It leaves out "No dresser", which is shown as a problem. */
export function describeTeamAndTurn(production: Production, change: QuickChange): string {
  const hasTeam = getStaffingProblem(change) !== 'noDresser';
  const names = change.dresserIds.map((id) => getRecordName(production, 'dresser', id));
  return joinParts(
    [hasTeam && describeTeam(names, change.isSelfChange), describeTurnBriefly(production, change)],
    ', ',
  );
}

function describeMeasuredOverrun(change: QuickChange, timing: Timing): string {
  const overrunSec = getMeasuredOverrunSec(change, timing);
  return overrunSec === null ? '' : `Latest try overran by ${formatClock(overrunSec)}`;
}

/** Formats "0:30 of 0:35", or whichever of the two is known. */
function formatTotalOfWindow(timing: Timing): string {
  const total = formatTotal(timing, '');
  const length = formatOptionalClock(timing.windowLengthSec, '');
  if (total && length) return `${total} of ${length}`;
  if (total) return `Total ${total}`;
  return length ? `Window ${length}` : describeUntimedParts(timing);
}

function buildRowText(production: Production, change: QuickChange): ChangeRowText {
  const names = resolveNames(production, change);
  const timing = getTiming(production, change);
  const marks = listChangeMarks(production, change);
  const listMarks = (severity: ChangeMark['severity']): string[] =>
    marks.filter((mark) => mark.severity === severity).map((mark) => mark.text);
  const text = {
    start: formatOptionalClock(change.windowStartSec),
    performer: describePerformer(names),
    looks: describeLooks(names),
    station: describeStationName(names),
    team: describeTeamAndTurn(production, change),
    totals: formatTotalOfWindow(timing),
    dangerMarks: joinParts(listMarks('danger')),
    warningMarks: joinParts([...listMarks('warning'), describeMeasuredOverrun(change, timing)]),
  };
  const accessibleName = joinParts(
    [
      change.cueLabel,
      text.start,
      text.performer,
      text.looks,
      text.station,
      text.team,
      describeTotals(timing),
      describeBuffer(timing),
      text.dangerMarks,
      text.warningMarks,
      STATUS_LABELS[change.status],
    ],
    ', ',
  );
  const hasLongMarks = text.dangerMarks.length + text.warningMarks.length > MAX_INLINE_MARK_LENGTH;
  return { ...text, hasLongMarks, accessibleName };
}

const lastTexts = new WeakMap<QuickChange, ChangeRowText>();

/** Returns the same object while the text is the same, so that an edit re-renders only the rows that it affects. */
export function describeChangeRow(production: Production, change: QuickChange): ChangeRowText {
  const text = buildRowText(production, change);
  const lastText = lastTexts.get(change);
  if (lastText && isEqual(lastText, text)) return lastText;
  lastTexts.set(change, text);
  return text;
}
