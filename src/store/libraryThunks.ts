import type { EditContext } from '../edits/edit';
import { buildDefaultName, buildFileName } from '../paperwork/fileName';
import { assertStorable } from '../production/integrity';
import type { Production } from '../production/schema';
import { serializeDocument } from '../production/serialization';
import { catchValidationError, type Result } from '../production/validationError';
import type { Services } from '../services';
import { createEditContext } from './editThunks';
import { libraryLoaded, libraryLoadFailed, productionLoadFailed, summaryUpdated } from './librarySlice';
import { backupCreated, productionDeleted, productionOpened } from './openProductionSlice';
import { summarizeProduction } from './persistence/productionIndex';
import { selectProduction } from './selectors';
import type { AppThunk } from './store';
import { EMPTY_WORKSPACE } from './workspace';

/** Reads a production and updates its library entry. Resolves to null if it cannot be loaded. */
function loadProduction(id: string): AppThunk<Promise<Production | null>> {
  return async (dispatch, _getState, { repository }) => {
    const result = await repository.loadProduction(id);
    dispatch(
      result.ok
        ? summaryUpdated(summarizeProduction(result.production))
        : productionLoadFailed({ id, failure: result.reason }),
    );
    return result.ok ? result.production : null;
  };
}

/** Lists productions from the index alone. `verifyLibrary` then checks it against the documents. */
export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, repository }) => {
    services.files.clearCache();
    dispatch(await repository.listProductions().then(libraryLoaded, () => libraryLoadFailed()));
  };
}

/** Rebuilds each missing or stale index entry and flags the documents that cannot be loaded. */
export function verifyLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    for (const id of Object.keys(getState().library.entries)) {
      if (!(await repository.isIndexEntryCurrent(id))) await dispatch(loadProduction(id));
    }
    await repository.flush();
  };
}

/** Resolves to null, and flags the library entry, if the production cannot be opened. */
export function openProduction(id: string): AppThunk<Promise<Production | null>> {
  return async (dispatch, getState, { repository }) => {
    const { present } = getState().openProduction;
    if (present?.id === id) return present;
    const production = await dispatch(loadProduction(id));
    if (!production) return null;
    // Opening with an empty workspace after a failed read would overwrite a stored run-through.
    const workspace = await repository.loadWorkspace(id).catch(() => null);
    dispatch(
      workspace
        ? productionOpened({ production, workspace })
        : productionLoadFailed({ id, failure: 'unreadable' }),
    );
    return workspace && production;
  };
}

/** Stores and opens the new production that `build` returns. */
export function addProduction(build: (context: EditContext) => Production): AppThunk<Result<Production>> {
  return (dispatch, _getState, { services, repository }) =>
    catchValidationError(() => {
      const production = build(createEditContext(services));
      assertStorable(production);
      repository.saveProduction(production);
      void repository.flush();
      dispatch(summaryUpdated(summarizeProduction(production)));
      dispatch(productionOpened({ production, workspace: EMPTY_WORKSPACE }));
      return production;
    });
}

export function deleteProduction(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, repository }) => {
    dispatch(productionDeleted(id));
    repository.deleteProduction(id);
    services.files.clearCache();
    // The removal may have freed the space that an earlier write lacked.
    if (!(await repository.flush())) await repository.flush();
  };
}

function shareJson(services: Services, title: string, label: string, text: string): Promise<void> {
  const fileName = buildFileName(
    buildDefaultName(title, label, new Date(services.getNowMs())),
    title,
    'json',
  );
  return services.files.shareTextFile({ fileName, mimeType: 'application/json', text });
}

/** Shares the open production as a backup file. Rejects if the file cannot be created. */
export function shareBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, repository }) => {
    const production = selectProduction(getState());
    const createdAt = createEditContext(services).now;
    await repository.flush();
    await shareJson(
      services,
      production.title,
      'Backup',
      serializeDocument({ ...production, lastBackupAt: createdAt }),
    );
    dispatch(backupCreated({ id: production.id, createdAt }));
    await repository.flush();
  };
}

/** Shares a stored document as it is, without parsing it. Rejects if it cannot be read or shared. */
export function shareRawData(id: string, title: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, repository }) => {
    const text = await repository.readDocumentText(id);
    if (text === null) throw new Error(`Storage has no document for production id ${id}`);
    await shareJson(services, title, 'Raw Data', text);
  };
}
