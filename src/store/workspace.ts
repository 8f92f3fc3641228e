import * as v from 'valibot';
import { sheetFilterSchema } from '../paperwork/sheetScope';
import { parseJson } from '../production/document';
import { runThroughSchema } from '../rehearsal/runThrough';

const workspaceSchema = v.object({
  sheetFilter: v.fallback(sheetFilterSchema, null),
  wingsChangeId: v.fallback(v.nullable(v.string()), null),
  runThrough: v.fallback(v.nullable(runThroughSchema), null),
});

/** Per-production state that survives a restart but is outside the document, undo and backups. */
export type Workspace = v.InferOutput<typeof workspaceSchema>;

export const EMPTY_WORKSPACE: Workspace = { sheetFilter: null, wingsChangeId: null, runThrough: null };

export function parseWorkspace(text: string | null): Workspace {
  return v.parse(v.fallback(workspaceSchema, EMPTY_WORKSPACE), parseJson(text ?? ''));
}
