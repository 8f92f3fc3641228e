import { listApprovalDetails } from '../../commands/approvalDetails';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { setStatus } from '../../edits/approval';
import { saveChange } from '../../edits/changes';
import { findCueOrderDuplicate } from '../../edits/cueOrder';
import { previewEdit, type Edit } from '../../edits/edit';
import { diffChange, isApprovalReverted } from '../../production/changeFields';
import { describeApprovalBlock, isApprovable } from '../../production/completeness';
import { findChange } from '../../production/records';
import type { ChangeFields, Production, QuickChange } from '../../production/schema';
import { useDialogs } from '../../ui/useDialogs';

export type OnSaved = (change: QuickChange, saved: Production) => unknown;

/**
 * Saves `fields`, and sets `status` if given, as one edit. `onSaved` runs in the same tick as the edit,
 * so an editor that it closes is not rendered again first.
 */
type SaveChange = (
  fields: ChangeFields,
  onSaved: OnSaved | null,
  status?: QuickChange['status'],
) => Promise<void>;

function describeSave(production: Production, fields: ChangeFields, status?: QuickChange['status']): string {
  if (status)
    return status === 'approved' ? `Approved ${fields.cueLabel}` : `Returned ${fields.cueLabel} to draft`;
  const stored = findChange(production, fields.id);
  if (!stored) return `Added ${fields.cueLabel}`;
  return stored.status === 'approved' && isApprovalReverted(diffChange(stored, fields))
    ? `Edited ${fields.cueLabel}, now a draft`
    : `Edited ${fields.cueLabel}`;
}

export function useSaveChange(production: Production): SaveChange {
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();

  async function confirmCueOrder(fields: ChangeFields): Promise<boolean> {
    const duplicate = findCueOrderDuplicate(production.changes, fields);
    if (!duplicate) return true;
    return dialogs.confirm({
      title: `Cue order ${fields.cueOrder} is taken`,
      message: `${duplicate.cueLabel} already has that number.`,
      confirmLabel: 'Insert and shift later cues by 1',
    });
  }

  async function confirmIssues(fields: ChangeFields, edit: Edit): Promise<boolean> {
    const preview = previewEdit(production, edit);
    // Committing a rejected edit shows its error.
    if (!preview.ok) return true;
    const details = listApprovalDetails(
      preview.value,
      preview.value.changes.filter((change) => change.id === fields.id),
    );
    return (
      details.length === 0 ||
      dialogs.confirm({ title: 'Approve with these issues?', details, confirmLabel: 'Approve anyway' })
    );
  }

  return async (fields, onSaved, status) => {
    const edit: Edit = (current, context) => {
      const saved = saveChange(current, fields, context);
      return status ? setStatus(saved, [fields.id], status, context) : saved;
    };
    if (status === 'approved' && !isApprovable(fields)) {
      await dialogs.alert('Can’t approve yet', describeApprovalBlock(production, fields));
      return;
    }
    if (!(await confirmCueOrder(fields))) return;
    if (status === 'approved' && !(await confirmIssues(fields, edit))) return;
    const saved = commitEdit(describeSave(production, fields, status), edit, { hasToast: true });
    const change = saved && findChange(saved, fields.id);
    if (saved && change) await onSaved?.(change, saved);
  };
}
