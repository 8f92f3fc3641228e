import * as v from 'valibot';
import { EVERYONE_KEY } from '../../paperwork/paperworkState';
import { parseJson } from '../../production/document';
import { parseWorkspaceFields, type Workspace, type WorkspaceField } from '../workspace';
import type { LoadResult } from './replicatedStorage';

export const WORKSPACE_V1_FIELDS: WorkspaceField[] = ['runThrough', 'sheetFilter', 'wingsPositions'];

const workspaceV1Schema = v.object({
  sheetFilter: v.nullable(v.looseObject({ id: v.string() })),
  wingsChangeId: v.nullable(v.string()),
  runThrough: v.unknown(),
});

/** Reads the workspace of format 1. Its one Wings position belonged to the track of the stored filter. */
export function parseWorkspaceV1(text: string): LoadResult<Partial<Workspace>> {
  const json = parseJson(text);
  if (!v.is(workspaceV1Schema, json)) return { ok: false, reason: 'damaged' };
  const { sheetFilter, wingsChangeId, runThrough } = json;
  const wingsPositions = wingsChangeId === null ? {} : { [sheetFilter?.id ?? EVERYONE_KEY]: wingsChangeId };
  return { ok: true, value: parseWorkspaceFields({ sheetFilter, wingsPositions, runThrough }).workspace };
}
