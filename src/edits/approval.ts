import { formatClock } from '../format/showClock';
import { formatList } from '../format/text';
import { indexChangesById } from '../production/records';
import type { ChangeFields, EditContext, Production, QuickChange, Step } from '../production/schema';
import { ValidationError } from '../production/validationError';
import { describeChangeConflicts, getConflicts } from '../schedule/conflicts';
import { describeUntimedSteps, getTiming, hasMissingTime } from '../schedule/timing';
import { describeWarning, indexWarningsByChangeId } from '../schedule/warnings';

function listMissingItems(change: ChangeFields): string[] {
  const missingItems: string[] = [];
  if (change.performerId === null) missingItems.push('a performer');
  if (change.stationId === null) missingItems.push('a station');
  if (change.dresserIds.length === 0) missingItems.push('at least one dresser');
  if (change.steps.length === 0) missingItems.push('at least one step');
  return missingItems;
}

export function isApprovable(change: ChangeFields): boolean {
  return listMissingItems(change).length === 0;
}

export function describeApprovalBlock(change: ChangeFields): string {
  return `${change.cueLabel} needs ${formatList(listMissingItems(change))}.`;
}

export function listApprovableDrafts(changes: readonly QuickChange[]): QuickChange[] {
  return changes.filter((change) => change.status === 'draft' && isApprovable(change));
}

export function describeMissingTimes(change: QuickChange): string[] {
  const { untimedStepCount } = getTiming(change);
  const messages: string[] = [];
  if (change.windowStartSec === null) messages.push('Start not timed: conflicts not checked');
  if (change.windowLengthSec === null) messages.push('Window not timed: no buffer, conflicts not checked');
  if (untimedStepCount > 0) messages.push(describeUntimedSteps(untimedStepCount));
  return messages;
}

/** True when `listApprovalIssues` is not empty. It formats no text, so it is cheap for a whole production. */
export function hasApprovalIssues(production: Production, change: QuickChange): boolean {
  return (
    getTiming(change).isOverrun ||
    getConflicts(production).groupsByChangeId.has(change.id) ||
    indexWarningsByChangeId(production).has(change.id) ||
    hasMissingTime(change)
  );
}

/** Lists what the user must confirm before `change`, a member of `production`, is approved. */
export function listApprovalIssues(production: Production, change: QuickChange): string[] {
  const { bufferSec, isOverrun } = getTiming(change);
  const warnings = indexWarningsByChangeId(production).get(change.id) ?? [];
  return [
    ...(isOverrun && bufferSec !== null ? [`Overrun by ${formatClock(-bufferSec)}`] : []),
    ...describeChangeConflicts(production, change),
    ...warnings.map((warning) => `Warning: ${describeWarning(production, warning)}`),
    ...describeMissingTimes(change),
  ];
}

export function isSameTeam(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id) => second.includes(id));
}

function isSameStepList(first: readonly Step[], second: readonly Step[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (step, index) =>
        step.description === second[index].description && step.durationSec === second[index].durationSec,
    )
  );
}

/** True when the fields that an approval covers are equal. Notes, cue label and cue order are not covered. */
export function isSamePlan(previous: ChangeFields, next: ChangeFields): boolean {
  return (
    previous.windowStartSec === next.windowStartSec &&
    previous.windowLengthSec === next.windowLengthSec &&
    previous.performerId === next.performerId &&
    previous.fromLookId === next.fromLookId &&
    previous.toLookId === next.toLookId &&
    previous.stationId === next.stationId &&
    isSameTeam(previous.dresserIds, next.dresserIds) &&
    isSameStepList(previous.steps, next.steps)
  );
}

/** Throws ValidationError if `status` is "approved" and one of the changes is incomplete. */
export function setStatus(
  production: Production,
  changeIds: readonly string[],
  status: QuickChange['status'],
  context: EditContext,
): Production {
  const selectedIds = new Set(changeIds);
  const isAffected = (change: QuickChange): boolean => selectedIds.has(change.id) && change.status !== status;
  if (!production.changes.some(isAffected)) return production;
  const changes = production.changes.map((change) => {
    if (!isAffected(change)) return change;
    if (status === 'approved' && !isApprovable(change))
      throw new ValidationError(describeApprovalBlock(change));
    return { ...change, status, updatedAt: context.now };
  });
  return { ...production, changes };
}

export function approveChanges(
  production: Production,
  changes: readonly ChangeFields[],
  context: EditContext,
): Production {
  return setStatus(
    production,
    changes.map((change) => change.id),
    'approved',
    context,
  );
}

/** Lists the changes that are approved in `previous` and drafts in `next`. */
export function listRevertedChanges(previous: Production, next: Production): QuickChange[] {
  const previousChanges = indexChangesById(previous);
  return next.changes.filter(
    (change) => change.status === 'draft' && previousChanges.get(change.id)?.status === 'approved',
  );
}
