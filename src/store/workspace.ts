import * as v from 'valibot';
import { EVERYONE_KEY, paperworkStateEntries } from '../paperwork/paperworkState';
import { parseJson } from '../production/document';
import { runThroughSchema } from '../rehearsal/runThrough';

const workspaceSchema = v.object({
  ...paperworkStateEntries,
  runThrough: v.nullish(runThroughSchema, null),
});

/** Per-production state that survives a restart but is outside the document, undo and backups. */
export type Workspace = v.InferOutput<typeof workspaceSchema>;

export const EMPTY_WORKSPACE: Workspace = v.parse(workspaceSchema, {});

/** Format 1 had one Wings position, which belonged to the track of the stored filter. */
const workspaceV1Schema = v.pipe(
  v.object({ ...workspaceSchema.entries, wingsChangeId: v.string() }),
  v.transform(({ wingsChangeId, ...workspace }) => ({
    ...workspace,
    wingsPositions: { [workspace.sheetFilter?.id ?? EVERYONE_KEY]: wingsChangeId },
  })),
);

export function parseWorkspace(text: string | null): Workspace {
  return v.parse(
    v.fallback(v.union([workspaceV1Schema, workspaceSchema]), EMPTY_WORKSPACE),
    parseJson(text ?? ''),
  );
}
