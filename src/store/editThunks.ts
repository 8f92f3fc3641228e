import { runEdit, type Edit, type EditContext } from '../edits/edit';
import type { Production } from '../production/schema';
import type { Result } from '../production/validationError';
import { findNewConflicts, findNewOverruns } from '../schedule/problemDiff';
import type { Services } from '../services';
import { productionEdited } from './openProductionSlice';
import { selectProduction } from './selectors';
import type { AppThunk } from './store';

export function createEditContext(services: Services): EditContext {
  return { now: new Date(services.getNowMs()).toISOString(), createId: services.createId };
}

/** Resolves to true once every pending write is stored. */
export function flushWrites(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { repository }) => repository.flush();
}

/** Set `isDebounced` for edits that come in quick succession. Other edits are written at once. */
export type EditOptions = { isDebounced?: boolean };

/** Applies `edit` to the open production as one undo step named `description`, or rejects it whole. */
export function applyEdit(
  description: string,
  edit: Edit,
  options: EditOptions = {},
): AppThunk<Result<Production>> {
  return (dispatch, getState, { services }) => {
    const previous = selectProduction(getState());
    const result = runEdit(previous, edit, createEditContext(services));
    if (!result.ok || result.value === previous) return result;
    const isWorse =
      findNewOverruns(previous, result.value).length > 0 ||
      findNewConflicts(previous, result.value).pairCount > 0;
    dispatch(productionEdited({ production: result.value, description }));
    if (!options.isDebounced) void dispatch(flushWrites());
    if (isWorse) services.triggerWarningHaptic();
    return result;
  };
}
