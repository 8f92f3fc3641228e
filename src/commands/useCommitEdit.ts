import type { Edit } from '../edits/edit';
import type { Production } from '../production/schema';
import { applyEdit, type EditOptions } from '../store/editThunks';
import { selectProduction } from '../store/selectors';
import { useAppStore } from '../store/storeHooks';
import { useSetToast } from '../ui/Toast';
import { useDialogs } from '../ui/useDialogs';
import { useHistory } from './useHistory';

export const REJECTED_EDIT_TITLE = 'Nothing was changed';

/** Returns the edited production, or null after showing why the edit was rejected. */
type CommitEdit = (
  description: string,
  edit: Edit,
  options?: EditOptions & { hasToast?: boolean },
) => Production | null;

export function useCommitEdit(): CommitEdit {
  const store = useAppStore();
  const dialogs = useDialogs();
  const setToast = useSetToast();
  const { undoEdit } = useHistory();
  return (description, edit, options = {}) => {
    const previous = selectProduction(store.getState());
    const result = store.dispatch(applyEdit(description, edit, options));
    if (!result.ok) {
      void dialogs.alert(REJECTED_EDIT_TITLE, result.message);
      return null;
    }
    // An earlier toast is always replaced: its Undo action would now revert this edit instead.
    const hasToast = options.hasToast && result.value !== previous;
    setToast(hasToast ? { text: description, action: { label: 'Undo', onPress: undoEdit } } : null);
    return result.value;
  };
}
