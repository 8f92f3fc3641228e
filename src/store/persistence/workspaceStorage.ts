import { parseJson } from '../../production/document';
import {
  EMPTY_WORKSPACE,
  parseWorkspaceFields,
  WORKSPACE_FIELD_NAMES,
  type Workspace,
  type WorkspaceField,
} from '../workspace';
import type { LoadFailure, LoadResult, ReplicatedStorage } from './replicatedStorage';
import { getWorkspaceKey, getWorkspaceV1Key } from './storageKeys';
import { parseWorkspaceV1, WORKSPACE_V1_FIELDS } from './workspaceV1';

export type FieldFailure = { field: WorkspaceField; reason: LoadFailure };
/** Each field in `failures` has its empty value in `workspace`. */
export type LoadedWorkspace = { workspace: Workspace; failures: FieldFailure[] };

function getFieldResult(workspace: Partial<Workspace>, field: WorkspaceField): LoadResult<unknown> {
  return field in workspace ? { ok: true, value: workspace[field] } : { ok: false, reason: 'damaged' };
}

/** A field that has no key of its own falls back to the workspace of format 1, which is never rewritten. */
async function loadField(
  storage: ReplicatedStorage,
  productionId: string,
  field: WorkspaceField,
): Promise<LoadResult<unknown>> {
  const key = getWorkspaceKey(productionId, field);
  if (storage.hasKey(key))
    return storage.readValue(key, (text) =>
      getFieldResult(parseWorkspaceFields({ [field]: parseJson(text) }).workspace, field),
    );
  const v1Key = getWorkspaceV1Key(productionId);
  if (storage.hasKey(v1Key) && WORKSPACE_V1_FIELDS.includes(field)) {
    const result = await storage.readValue(v1Key, parseWorkspaceV1);
    return result.ok ? getFieldResult(result.value, field) : result;
  }
  return { ok: true, value: EMPTY_WORKSPACE[field] };
}

/** Never rejects, so that no fault in a workspace keeps its production from opening. */
export async function loadWorkspace(
  storage: ReplicatedStorage,
  productionId: string,
): Promise<LoadedWorkspace> {
  const results = await Promise.all(
    WORKSPACE_FIELD_NAMES.map(async (field) => ({
      field,
      ...(await loadField(storage, productionId, field)),
    })),
  );
  const loaded: LoadedWorkspace = { workspace: { ...EMPTY_WORKSPACE }, failures: [] };
  for (const result of results) {
    if (result.ok) Object.assign(loaded.workspace, { [result.field]: result.value });
    else loaded.failures.push({ field: result.field, reason: result.reason });
  }
  return loaded;
}

/** Writes each of `fields` under a key of its own, and leaves the other fields as they are stored. */
export function saveWorkspaceFields(
  storage: ReplicatedStorage,
  productionId: string,
  fields: Partial<Workspace>,
): void {
  for (const [field, value] of Object.entries(fields))
    storage.writeValue(getWorkspaceKey(productionId, field), value, JSON.stringify);
}
