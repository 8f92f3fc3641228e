import { format } from 'date-fns/format';
import { useRootNavigation } from '../../commands/routes';
import { useAddProduction } from '../../commands/useAddProduction';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import type { Edit, EditContext } from '../../edits/edit';
import { createDistinctTitle, duplicateProduction } from '../../edits/productions';
import { deleteRecord } from '../../edits/recordEdits';
import { formatCount } from '../../format/text';
import { applyPlan, summarizePlan, type DresserPlan } from '../../planning/dresserPlan';
import { formatChangeNames } from '../../production/changeNames';
import type { Production } from '../../production/schema';
import { selectTitles } from '../../store/selectors';
import { useAppSelector } from '../../store/storeHooks';
import { useDialogs } from '../../ui/useDialogs';

export function useApplyPlan(
  production: Production,
  plan: DresserPlan,
  absentId: string | undefined,
): (target: 'production' | 'copy') => Promise<void> {
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  const titles = useAppSelector(selectTitles);
  const addProduction = useAddProduction();
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();

  /** The absent dresser is removed from the copy, so that no fix or picker offers them. */
  function buildCopy(edit: Edit, context: EditContext): Production {
    const planned = edit(production, context);
    const withoutAbsent =
      absentId === undefined ? planned : deleteRecord(planned, 'dresser', absentId, context);
    return duplicateProduction(
      withoutAbsent,
      createDistinctTitle(production.title, format(new Date(context.now), 'd MMM'), titles),
      context,
    );
  }

  return async (target) => {
    const edit = await offerReapproval((current, context) => applyPlan(current, plan, context), {
      includesOtherDrafts: true,
    });
    if (!edit || !navigation.isFocused()) return;
    const result =
      target === 'copy'
        ? addProduction((context) => buildCopy(edit, context))
        : commitEdit('Applied the dresser plan', edit, { hasToast: true });
    if (!result) return;
    navigation.popTo('Home');
    const { unstaffed } = summarizePlan(production, plan);
    if (unstaffed.length === 0) return;
    const message = `${formatChangeNames(production, unstaffed)}\n\nThey stay in draft. Tracks, station sheets and the Wings view list them under “No dresser”.`;
    await dialogs.alert(`${formatCount(unstaffed.length, 'change')} left with nobody`, message);
  };
}
