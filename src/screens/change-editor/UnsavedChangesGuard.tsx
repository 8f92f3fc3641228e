import { useFormState } from 'react-hook-form';
import { useLeaveGuard } from '../../commands/useLeaveGuard';
import { confirmDiscard } from '../../ui/FormDialog';
import { useDialogs } from '../../ui/useDialogs';

/** A component of its own, so that a change of the dirty state does not re-render the form. */
export function UnsavedChangesGuard({ isClosing }: { isClosing: () => boolean }): null {
  const dialogs = useDialogs();
  useLeaveGuard(useFormState().isDirty, () => isClosing() || confirmDiscard(dialogs));
  return null;
}
