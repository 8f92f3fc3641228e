import { pick } from 'es-toolkit/object';
import type { EditContext } from '../edits/edit';
import { describeFailure } from '../format/failureText';
import { assertStorable } from '../production/integrity';
import type { Production } from '../production/schema';
import { catchValidationError, ValidationError, type Result } from '../production/validationError';
import { createJsonFile, serializeBackup } from './backupFile';
import { createEditContext } from './editThunks';
import { libraryLoaded, libraryLoadFailed, productionLoadFailed, summaryUpdated } from './librarySlice';
import { productionDeleted, productionOpened, workspaceUpdated } from './openProductionSlice';
import type { LoadedWorkspace } from './persistence/workspaceStorage';
import { summarizeProduction } from './productionSummary';
import { selectLibraryEntries, selectProduction, selectTitle } from './selectors';
import { fieldFailuresAcknowledged } from './storageStatusSlice';
import type { AppThunk } from './store';
import { EMPTY_WORKSPACE, type Workspace } from './workspace';

/** Reads a production without opening it. Resolves to null, and flags its library entry, if that fails. */
export function loadProduction(id: string): AppThunk<Promise<Production | null>> {
  return async (dispatch, _getState, { repository }) => {
    const result = await repository.loadProduction(id);
    if (!result.ok) {
      dispatch(productionLoadFailed({ id, failure: result.reason }));
      return null;
    }
    dispatch(summaryUpdated(summarizeProduction(result.value)));
    return result.value;
  };
}

/** Lists productions from the index alone. `verifyLibrary` then checks it against the documents. */
export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, repository }) => {
    services.files.clearCache();
    dispatch(
      await repository
        .listProductions()
        .then(libraryLoaded, (error) => libraryLoadFailed(describeFailure(error))),
    );
  };
}

/**
 * Loads each production whose copies or index entry disagree, which repairs them or flags the production.
 * Also loads the most recently edited one, so that it is already parsed when the user taps it.
 */
export function verifyLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    for (const [index, { id }] of selectLibraryEntries(getState()).entries()) {
      if (index > 0 && (await repository.isConsistent(id))) continue;
      if (await dispatch(loadProduction(id))) await repository.loadWorkspace(id);
    }
    await repository.flush();
  };
}

function switchProduction(production: Production, loaded: LoadedWorkspace): AppThunk {
  return (dispatch, getState) => {
    // The entry of the open production is not updated on each edit. See `selectLibraryEntries`.
    const { present } = getState().openProduction;
    if (present) dispatch(summaryUpdated(summarizeProduction(present)));
    dispatch(productionOpened({ production, ...loaded }));
  };
}

/** Resolves to null, and flags the library entry, if the production cannot be opened. */
export function openProduction(id: string): AppThunk<Promise<Production | null>> {
  return async (dispatch, _getState, { repository }) => {
    const loaded = await repository.loadWorkspace(id);
    const production = await dispatch(loadProduction(id));
    if (production) dispatch(switchProduction(production, loaded));
    return production;
  };
}

/** Stores and opens the new production that `build` returns. `fields` are the start of its workspace. */
export function addProduction(
  build: (context: EditContext) => Production,
  fields: Partial<Workspace> = {},
): AppThunk<Result<Production>> {
  return (dispatch, _getState, { services, repository }) =>
    catchValidationError(() => {
      const production = build(createEditContext(services));
      assertStorable(production);
      repository.saveProduction(production);
      repository.saveWorkspaceFields(production.id, fields);
      void repository.flush();
      dispatch(summaryUpdated(summarizeProduction(production)));
      dispatch(switchProduction(production, { workspace: { ...EMPTY_WORKSPACE, ...fields }, failures: [] }));
      return production;
    });
}

export function deleteProduction(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, repository }) => {
    dispatch(productionDeleted({ id, title: selectTitle(getState(), id) }));
    repository.deleteProduction(id);
    services.files.clearCache();
    // The removal may have freed the space that an earlier write lacked.
    if (!(await repository.flush())) await repository.flush();
  };
}

/** Resets the damaged workspace fields, so that they are reported once. An unreadable one may yet be read. */
export function acknowledgeFieldFailures(): AppThunk {
  return (dispatch, getState) => {
    const {
      storageStatus,
      openProduction: { workspace },
    } = getState();
    const damagedFields = storageStatus.fieldFailures
      .filter(({ reason }) => reason === 'damaged')
      .map(({ field }) => field);
    dispatch(workspaceUpdated(pick(workspace, damagedFields)));
    dispatch(fieldFailuresAcknowledged());
  };
}

/**
 * Shares the open production as a backup file, and resolves to the payload of `backupSaved`.
 * It is built from memory, so it includes work that could not be stored. Rejects if it cannot be created.
 */
export function shareBackup(): AppThunk<Promise<{ id: string; createdAt: string }>> {
  return async (_dispatch, getState, { services, repository }) => {
    const createdAt = createEditContext(services).now;
    const production = { ...selectProduction(getState()), lastBackupAt: createdAt };
    const text = serializeBackup(production, getState().openProduction.workspace);
    void repository.flush();
    await services.files.shareTextFile(createJsonFile(production.title, 'Backup', new Date(createdAt), text));
    return { id: production.id, createdAt };
  };
}

/** Shares a stored document as it is, without parsing it. Rejects if it cannot be read or shared. */
export function shareRawData(id: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, repository }) => {
    const text = await repository.readDocumentText(id);
    if (text === null) throw new ValidationError('The production’s data could not be read.');
    const date = new Date(services.getNowMs());
    await services.files.shareTextFile(createJsonFile(selectTitle(getState(), id), 'Raw Data', date, text));
  };
}
