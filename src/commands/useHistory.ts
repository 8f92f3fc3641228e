import { editRedone, editUndone } from '../store/openProductionSlice';
import { selectRedoDescription, selectUndoDescription } from '../store/selectors';
import { useAppStore } from '../store/storeHooks';
import { useSetToast } from '../ui/Toast';

/** Undo and redo, each followed by a toast that names the edit. */
export function useHistory(): { undoEdit: () => void; redoEdit: () => void } {
  const store = useAppStore();
  const setToast = useSetToast();
  return {
    undoEdit() {
      const description = selectUndoDescription(store.getState());
      store.dispatch(editUndone());
      if (description) setToast({ text: `Undone: ${description}` });
    },
    redoEdit() {
      const description = selectRedoDescription(store.getState());
      store.dispatch(editRedone());
      if (description) setToast({ text: `Redone: ${description}` });
    },
  };
}
