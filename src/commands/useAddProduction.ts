import type { EditContext } from '../edits/edit';
import type { Production } from '../production/schema';
import { addProduction } from '../store/libraryThunks';
import { useAppDispatch } from '../store/storeHooks';
import type { Workspace } from '../store/workspace';
import { useDialogs } from '../ui/useDialogs';
import { REJECTED_EDIT_TITLE } from './useCommitEdit';

type AddProduction = (
  build: (context: EditContext) => Production,
  fields?: Partial<Workspace>,
) => Production | null;

/** Stores and opens a new production. Returns null after showing why it was rejected. */
export function useAddProduction(): AddProduction {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  return (build, fields) => {
    const result = dispatch(addProduction(build, fields));
    if (result.ok) return result.value;
    void dialogs.alert(REJECTED_EDIT_TITLE, result.message);
    return null;
  };
}
