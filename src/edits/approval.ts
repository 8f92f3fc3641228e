import { describeApprovalBlock, isApprovable, listApprovableDrafts } from '../production/completeness';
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

/** What the user may approve along with an edit. */
export type ReapprovalOffer = {
  /** Approved before the edit and drafts after it. */
  reverted: QuickChange[];
  /** The complete ones among `reverted`. */
  reapprovable: QuickChange[];
  /** The drafts on offer, complete or not. */
  drafts: QuickChange[];
  /** The complete ones among `drafts`. */
  approvable: QuickChange[];
};

/** Returns null when the edit from `previous` to `next` leaves nothing to ask about. */
export function findReapprovalOffer(
  previous: Production,
  next: Production,
  includesOtherDrafts: boolean,
): ReapprovalOffer | null {
  const previousChanges = indexChangesById(previous);
  const allDrafts = next.changes.filter((change) => change.status === 'draft');
  const reverted = allDrafts.filter((change) => previousChanges.get(change.id)?.status === 'approved');
  const drafts = includesOtherDrafts ? allDrafts : reverted;
  const approvable = listApprovableDrafts(drafts);
  if (reverted.length === 0 && approvable.length === 0) return null;
  return { reverted, reapprovable: listApprovableDrafts(reverted), drafts, approvable };
}

/** Returns one edit that runs `edit` and then approves `changes`, so that both are one undo step. */
export function appendApproval(edit: Edit, changes: readonly QuickChange[]): Edit {
  return (production, context) => approveChanges(edit(production, context), changes, context);
}
