import { useEffect } from 'react';
import { listApprovalDetails } from '../../commands/approvalDetails';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { setStatus } from '../../edits/approval';
import { saveChange } from '../../edits/changes';
import { findCueOrderDuplicate } from '../../edits/cueOrder';
import { previewEdit, type Edit } from '../../edits/edit';
import { diffChange, isApprovalReverted } from '../../production/changeFields';
import { getChangeName } from '../../production/changeNames';
import { describeApprovalBlock, isApprovable } from '../../production/completeness';
import { findChange } from '../../production/records';
import type { ChangeFields, Production, QuickChange } from '../../production/schema';
import { countDocumentBytes } from '../../production/serialization';
import { useDialogs } from '../../ui/useDialogs';
import { runAfterPaint } from '../../ui/waitForPaint';

export type OnSaved = (change: QuickChange, saved: Production) => unknown;

export type SaveOptions = { approves: boolean };

/**
 * Saves `fields`, and with `approves` also approves them, as one edit. `onSaved` runs in the same tick as
 * the edit, so an editor that it closes is not rendered again first.
 */
type SaveChange = (fields: ChangeFields, onSaved: OnSaved, options?: SaveOptions) => Promise<void>;

function describeSave(production: Production, fields: ChangeFields, approves: boolean): string {
  const name = getChangeName(production, fields);
  const stored = findChange(production, fields.id);
  if (approves) return `Approved ${name}`;
  if (!stored) return `Added ${name}`;
  return stored.status === 'approved' && isApprovalReverted(diffChange(stored, fields))
    ? `Edited ${name}, now a draft`
    : `Edited ${name}`;
}

export function useSaveChange(production: Production): SaveChange {
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();

  // Serializes and caches the other changes while the user edits, so that the first Save does not have to.
  useEffect(() => runAfterPaint(() => countDocumentBytes(production)), [production]);

  async function confirmCueOrder(fields: ChangeFields): Promise<boolean> {
    const duplicate = findCueOrderDuplicate(production.changes, fields);
    if (!duplicate) return true;
    return dialogs.confirm({
      title: `Insert as no. ${fields.cueOrder}?`,
      message: `It goes before ${getChangeName(production, duplicate)}, which has that cue order now.`,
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

  return async (fields, onSaved, options) => {
    const approves = options?.approves ?? false;
    const edit: Edit = (current, context) => {
      const saved = saveChange(current, fields, context);
      return approves ? setStatus(saved, [fields.id], 'approved', context) : saved;
    };
    if (approves && !isApprovable(fields)) {
      await dialogs.alert('Can’t approve yet', describeApprovalBlock(production, fields));
      return;
    }
    if (!(await confirmCueOrder(fields))) return;
    if (approves && !(await confirmIssues(fields, edit))) return;
    const saved = commitEdit(describeSave(production, fields, approves), edit, { hasToast: true });
    const change = saved && findChange(saved, fields.id);
    if (saved && change) await onSaved(change, saved);
  };
}
