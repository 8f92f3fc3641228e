import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import * as v from 'valibot';
import { paperworkStateEntries } from '../paperwork/paperworkState';
import { runThroughSchema } from '../rehearsal/runThrough';

const workspaceSchema = v.object({
  runThrough: v.nullish(runThroughSchema, null),
  ...paperworkStateEntries,
});

/** Per-production state that survives a restart but is outside the document and its undo history. */
export type Workspace = v.InferOutput<typeof workspaceSchema>;
export type WorkspaceField = keyof Workspace;

export const EMPTY_WORKSPACE: Workspace = v.parse(workspaceSchema, {});
export const WORKSPACE_FIELD_NAMES = Object.keys(workspaceSchema.entries) as WorkspaceField[];

/** `label` is what the user reads. A field that is not in backups belongs to one device. */
const WORKSPACE_FIELDS: Record<WorkspaceField, { label: string; isInBackup: boolean }> = {
  runThrough: { label: 'run-through', isInBackup: true },
  revisionLog: { label: 'record of printed revisions', isInBackup: true },
  sheetFilter: { label: 'Run Sheet filter', isInBackup: false },
  wingsPositions: { label: 'place in the Wings view', isInBackup: false },
};

export function getWorkspaceLabel(field: WorkspaceField): string {
  return WORKSPACE_FIELDS[field].label;
}

export function listDifferingFields(first: Workspace, second: Workspace): WorkspaceField[] {
  return WORKSPACE_FIELD_NAMES.filter((field) => !isEqual(first[field], second[field]));
}

/** Returns the fields that a backup carries, except the empty ones. */
export function pickBackupFields(workspace: Partial<Workspace>): Partial<Workspace> {
  return pickBy(
    workspace,
    (value, field) => WORKSPACE_FIELDS[field].isInBackup && !isEqual(value, EMPTY_WORKSPACE[field]),
  );
}

export type ParsedWorkspace = { workspace: Partial<Workspace>; damagedFields: WorkspaceField[] };

/** Validates each field of `json` separately. A field that is present but undefined counts as damaged. */
export function parseWorkspaceFields(json: Record<string, unknown>): ParsedWorkspace {
  const parsed: ParsedWorkspace = { workspace: {}, damagedFields: [] };
  for (const field of WORKSPACE_FIELD_NAMES.filter((name) => name in json)) {
    const result = v.safeParse(workspaceSchema.entries[field], json[field], { abortEarly: true });
    if (result.success && json[field] !== undefined)
      Object.assign(parsed.workspace, { [field]: result.output });
    else parsed.damagedFields.push(field);
  }
  return parsed;
}
