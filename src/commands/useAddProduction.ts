import type { EditContext } from '../edits/edit';
import type { Production } from '../production/schema';
import { addProduction } from '../store/libraryThunks';
import { useAppDispatch } from '../store/storeHooks';
import { useDialogs } from '../ui/useDialogs';
import { REJECTED_EDIT_TITLE } from './useCommitEdit';

/** Stores and opens a new production. Returns null after showing why it was rejected. */
export function useAddProduction(): (build: (context: EditContext) => Production) => Production | null {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  return (build) => {
    const result = dispatch(addProduction(build));
    if (result.ok) return result.value;
    void dialogs.alert(REJECTED_EDIT_TITLE, result.message);
    return null;
  };
}
