import { formatClock } from '../format/showClock';
import { CHANGE_FIELDS } from '../production/changeFields';
import type { Production, QuickChange } from '../production/schema';
import { getConflicts } from './conflicts';
import { describeChangeConflicts } from './conflictText';
import { getSchedule, getTiming } from './schedule';
import { describeShortage, getStaffingProblem, STAFFING_LABELS } from './staffing';
import { describeUntimedParts } from './timingText';
import { indexWarningsByChangeId } from './warnings';
import { describeWarning } from './warningText';

function describeMissingWindow({ windowStartSec, windowLengthSec }: QuickChange): string {
  if (windowLengthSec === null) return 'Window not timed: no buffer, conflicts not checked';
  return windowStartSec === null ? 'Start not timed: conflicts not checked' : '';
}

export function describeMissingTimes(production: Production, change: QuickChange): string[] {
  return [describeMissingWindow(change), describeUntimedParts(getTiming(production, change))].filter(Boolean);
}

/** True when `listApprovalIssues` is not empty. It formats no text, so it is cheap for a whole production. */
export function hasApprovalIssues(production: Production, change: QuickChange): boolean {
  const { isOverrun, band } = getTiming(production, change);
  return (
    isOverrun ||
    band === 'untimed' ||
    change.windowStartSec === null ||
    getStaffingProblem(change) === 'shortHanded' ||
    getConflicts(production).groupsByChangeId.has(change.id) ||
    indexWarningsByChangeId(production).has(change.id)
  );
}

/** Lists what the user must confirm before `change`, a member of `production`, is approved. */
export function listApprovalIssues(production: Production, change: QuickChange): string[] {
  const { bufferSec, isOverrun } = getTiming(production, change);
  const warnings = indexWarningsByChangeId(production).get(change.id) ?? [];
  return [
    ...(isOverrun && bufferSec !== null ? [`Overrun by ${formatClock(-bufferSec)}`] : []),
    ...(getStaffingProblem(change) === 'shortHanded' ? [describeShortage(change)] : []),
    ...describeChangeConflicts(production, change),
    ...warnings.map((warning) => `Warning: ${describeWarning(production, warning)}`),
    ...describeMissingTimes(production, change),
  ];
}

/** A short label that accompanies a change wherever it is shown. */
export type ChangeMark = { text: string; severity: 'danger' | 'warning' };

/** Lists what the buffer does not say about `change`. */
export function listChangeMarks(production: Production, change: QuickChange): ChangeMark[] {
  const staffingProblem = getStaffingProblem(change);
  const marks: ChangeMark[] = [];
  if (getConflicts(production).groupsByChangeId.has(change.id))
    marks.push({ text: 'Conflict', severity: 'danger' });
  if (staffingProblem) marks.push({ text: STAFFING_LABELS[staffingProblem], severity: 'danger' });
  if (change.isBackToBack) marks.push({ text: CHANGE_FIELDS.isBackToBack.label, severity: 'warning' });
  if (change.isUnrehearsed) marks.push({ text: CHANGE_FIELDS.isUnrehearsed.label, severity: 'warning' });
  return marks;
}

/** The number in the badge of the Conflicts tab. */
export function countProblems(production: Production): number {
  const { overruns, understaffed } = getSchedule(production);
  return getConflicts(production).pairCount + overruns.length + understaffed.length;
}
