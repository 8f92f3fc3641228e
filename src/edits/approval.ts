import { describeApprovalBlock, isApprovable } from '../production/completeness';
import { indexChangesById } from '../production/records';
import type { ChangeFields, Production, QuickChange } from '../production/schema';
import { ValidationError } from '../production/validationError';
import type { Edit, EditContext } from './edit';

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
      throw new ValidationError(describeApprovalBlock(production, change));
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

/** Returns one edit that runs `edit` and then approves `changes`, so that both are one undo step. */
export function appendApproval(edit: Edit, changes: readonly QuickChange[]): Edit {
  return (production, context) => approveChanges(edit(production, context), changes, context);
}
