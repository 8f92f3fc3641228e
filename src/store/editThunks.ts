import { assertStorable } from '../production/integrity';
import type { Edit, EditContext, Production } from '../production/schema';
import { catchValidationError, type Result } from '../production/validationError';
import { findNewProblems } from '../schedule/problemDiff';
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

/** Computes and validates the result of `edit` on the open production without applying it. */
export function previewEdit(edit: Edit): AppThunk<Result<Production>> {
  return (_dispatch, getState, { services }) =>
    catchValidationError(() => {
      const previous = selectProduction(getState());
      const context = createEditContext(services);
      const edited = edit(previous, context);
      if (edited === previous) return previous;
      const next = { ...edited, updatedAt: context.now };
      assertStorable(next);
      return next;
    });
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
    const result = dispatch(previewEdit(edit));
    if (!result.ok || result.value === previous) return result;
    const { overruns, pairCount } = findNewProblems(previous, result.value);
    dispatch(productionEdited({ production: result.value, description }));
    if (!options.isDebounced) void dispatch(flushWrites());
    if (overruns.length > 0 || pairCount > 0) services.triggerWarningHaptic();
    return result;
  };
}
