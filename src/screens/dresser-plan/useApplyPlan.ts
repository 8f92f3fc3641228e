import { useRootNavigation } from '../../commands/routes';
import { useAddProduction } from '../../commands/useAddProduction';
import { useCommitEdit } from '../../commands/useCommitEdit';
import type { Edit } from '../../edits/edit';
import { createTonightsCopy } from '../../planning/tonightsCopy';
import type { Production } from '../../production/schema';
import { selectTitles } from '../../store/selectors';
import { useAppSelector } from '../../store/storeHooks';

type PlanCommands = {
  applyHere: (description: string, edit: Edit) => void;
  /** `absentName` is the dresser or performer who is out, or empty. */
  makeTonightsCopy: (absentName: string, edit: Edit) => void;
};

/** Both commands end on the board, which shows what is still wrong. */
export function useApplyPlan(production: Production): PlanCommands {
  const navigation = useRootNavigation();
  const existingTitles = useAppSelector(selectTitles);
  const revisionLog = useAppSelector((state) => state.openProduction.workspace.revisionLog);
  const addProduction = useAddProduction();
  const commitEdit = useCommitEdit();

  function commitAndLeave(commit: () => Production | null): void {
    // A screen that is sliding out can still be tapped.
    if (navigation.isFocused() && commit()) navigation.popTo('Home', { screen: 'Conflicts' });
  }

  return {
    applyHere: (description, edit) => commitAndLeave(() => commitEdit(description, edit, { hasToast: true })),
    makeTonightsCopy: (absentName, edit) =>
      commitAndLeave(() =>
        addProduction(
          (context) => createTonightsCopy(production, { edit, absentName, existingTitles }, context),
          { revisionLog },
        ),
      ),
  };
}
