import { previewEdit, type Edit } from '../edits/edit';
import { summarizeNewProblems } from '../schedule/problemDiffText';
import { selectProduction } from '../store/selectors';
import { useAppStore } from '../store/storeHooks';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { useShowOverlay } from '../ui/OverlayProvider';
import { ScrollArea } from '../ui/ScrollArea';
import { ProblemDiff } from './ProblemDiff';

/** Resolves to true if the edit may go ahead. `confirmLabel` is the button that accepts its problems. */
type ConfirmNewProblems = (edit: Edit, confirmLabel: string) => Promise<boolean>;

/** Asks before an edit that causes an overrun, conflict or warning in changes that are not on screen. */
export function useConfirmNewProblems(): ConfirmNewProblems {
  const store = useAppStore();
  const showOverlay = useShowOverlay();
  return async (edit, confirmLabel) => {
    const production = selectProduction(store.getState());
    const preview = previewEdit(production, edit);
    // Committing a rejected edit shows the reason.
    if (!preview.ok) return true;
    const summary = summarizeNewProblems(production, preview.value);
    if (summary === '') return true;
    const isConfirmed = await showOverlay<boolean>((close) => (
      <Dialog
        title={`This brings ${summary}`}
        onDismiss={close}
        buttons={
          <>
            <Button grows label="Go back" onPress={() => close()} />
            <Button grows variant="primary" label={confirmLabel} onPress={() => close(true)} />
          </>
        }
      >
        <ScrollArea isInDialog>
          <ProblemDiff previous={production} next={preview.value} />
        </ScrollArea>
      </Dialog>
    ));
    return isConfirmed ?? false;
  };
}
