import { appendApproval, listRevertedChanges } from '../edits/approval';
import { previewEdit, type Edit } from '../edits/edit';
import { formatCount } from '../format/text';
import { listApprovableDrafts } from '../production/completeness';
import type { QuickChange } from '../production/schema';
import { selectProduction } from '../store/selectors';
import { useAppStore } from '../store/storeHooks';
import type { Answer } from '../ui/QuestionDialog';
import { useDialogs } from '../ui/useDialogs';
import { listApprovalDetails } from './approvalDetails';

type OfferReapproval = (edit: Edit) => Promise<Edit | null>;

/**
 * If `edit` returns approved changes to draft, asks whether to approve them again. Resolves to one
 * edit that includes the answer, so that both are a single undo step, or to null if the user cancels.
 */
export function useOfferReapproval(): OfferReapproval {
  const store = useAppStore();
  const dialogs = useDialogs();
  return async (edit) => {
    const previous = selectProduction(store.getState());
    const preview = previewEdit(previous, edit);
    // Committing a rejected edit shows its error.
    if (!preview.ok) return edit;
    const next = preview.value;
    const reverted = listRevertedChanges(previous, next);
    if (reverted.length === 0) return edit;
    const reapprovable = listApprovableDrafts(reverted);

    const answers: Answer<QuickChange[]>[] = [{ label: 'Leave in draft', value: [], variant: 'secondary' }];
    if (reapprovable.length > 0)
      answers.push({
        label: `Re-approve ${formatCount(reapprovable.length, 'change')}`,
        value: reapprovable,
      });
    const selected = await dialogs.askQuestion({
      title: `${formatCount(reverted.length, 'approved change')} will return to draft`,
      message: 'Drafts are left off the run sheet until they are approved.',
      details: listApprovalDetails(next, reverted),
      answers,
    });
    return selected ? appendApproval(edit, selected) : null;
  };
}
