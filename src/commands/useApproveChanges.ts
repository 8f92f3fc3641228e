import { approveChanges } from '../edits/approval';
import { formatCount } from '../format/text';
import { listApprovableDrafts } from '../production/completeness';
import type { Production, QuickChange } from '../production/schema';
import { useDialogs } from '../ui/useDialogs';
import { listApprovalDetails } from './approvalDetails';
import { useCommitEdit } from './useCommitEdit';

/** Approves the complete drafts among `changes` after one confirmation. Resolves to true if it did. */
export function useApproveChanges(
  production: Production,
): (changes: readonly QuickChange[]) => Promise<boolean> {
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();
  return async (changes) => {
    const drafts = changes.filter((change) => change.status === 'draft');
    const approvable = listApprovableDrafts(drafts);
    const details = listApprovalDetails(production, drafts);
    if (approvable.length === 0) {
      await dialogs.alert(drafts.length === 0 ? 'Already approved' : 'Can’t approve yet', '', details);
      return false;
    }
    const countText = formatCount(approvable.length, 'change');
    const message =
      details.length > 0 ? 'Check these first.' : 'No overruns, conflicts or warnings were found.';
    if (
      !(await dialogs.confirm({ title: `Approve ${countText}?`, message, details, confirmLabel: 'Approve' }))
    )
      return false;
    return (
      commitEdit(
        `Approved ${countText}`,
        (current, context) => approveChanges(current, approvable, context),
        { hasToast: true },
      ) !== null
    );
  };
}
