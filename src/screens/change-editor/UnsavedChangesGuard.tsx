import { useContext, useImperativeHandle, type Ref } from 'react';
import { useLeaveGuard } from '../../commands/useLeaveGuard';
import { confirmDiscard } from '../../ui/FormDialog';
import { useDialogs } from '../../ui/useDialogs';
import { FormStatusContext } from './formContext';

export type EditorGuard = { changeId: string; hasUnsavedEdits: boolean };

type Props = { changeId: string; isClosing: () => boolean; ref?: Ref<EditorGuard> };

/** Asks before navigation removes unsaved edits. A host that removes the editor by other means must check `ref`. */
export function UnsavedChangesGuard({ changeId, isClosing, ref }: Props): null {
  const dialogs = useDialogs();
  const { hasUnsavedEdits } = useContext(FormStatusContext);
  useLeaveGuard(hasUnsavedEdits, () => isClosing() || confirmDiscard(dialogs));
  useImperativeHandle(ref, () => ({ changeId, hasUnsavedEdits }));
  return null;
}
