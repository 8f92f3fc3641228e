import { pick } from 'es-toolkit/object';
import { assertStorable } from '../production/integrity';
import type { Production } from '../production/schema';
import { catchValidationError, type Result } from '../production/validationError';
import { loadProduction } from './libraryThunks';
import { productionEdited, workspaceUpdated } from './openProductionSlice';
import { selectLibraryEntries } from './selectors';
import type { AppThunk } from './store';
import { listDifferingFields, type Workspace } from './workspace';

/**
 * Loads the productions that are the same show as `backup`, most recently edited first.
 * `createdAt` identifies a show: restoring keeps it, in every format, and duplicating does not.
 */
export function loadLocalCopies(backup: Production): AppThunk<Promise<Production[]>> {
  return async (dispatch, getState) => {
    const copies: Production[] = [];
    for (const { id, summary } of selectLibraryEntries(getState())) {
      if (summary?.createdAt && summary.createdAt !== backup.createdAt) continue;
      const production = await dispatch(loadProduction(id));
      if (production?.createdAt === backup.createdAt) copies.push(production);
    }
    return copies;
  };
}

/** Replaces the open production as one undo step. Unlike an edit, it keeps the `updatedAt` of `production`. */
export function replaceOpenProduction(production: Production, workspace: Workspace): AppThunk<Result<void>> {
  return (dispatch, getState) =>
    catchValidationError(() => {
      assertStorable(production);
      const fields = listDifferingFields(getState().openProduction.workspace, workspace);
      dispatch(productionEdited({ production, description: 'Replaced with a backup' }));
      dispatch(workspaceUpdated(pick(workspace, fields)));
    });
}
