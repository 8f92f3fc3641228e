import { chunk } from 'es-toolkit/array';
import { patchChanges } from '../edits/changes';
import type { EditContext } from '../edits/edit';
import type { Production } from '../production/schema';
import { getConflicts } from '../schedule/conflicts';
import { getSchedule, getTiming } from '../schedule/schedule';
import { getWarnings } from '../schedule/warnings';
import { applyPlan, searchPlan, type PlanOptions } from './plan';

const BATCH_SIZE = 100;

/**
 * Searches for a plan and returns the production that it would give, which must not be stored.
 * It also yields while it applies the plan and resolves the result, so that reading that is quick.
 */
export function* tryPlan(production: Production, options: PlanOptions): Generator<number, Production> {
  const { patches, ...plan } = yield* searchPlan(production, options);
  // A plan creates no record.
  const context: EditContext = { now: production.updatedAt, createId: () => '' };
  let planned = production;
  for (const batch of chunk(patches, BATCH_SIZE)) {
    planned = patchChanges(planned, batch, context);
    yield 1;
  }
  planned = applyPlan(planned, { ...plan, patches: [] }, context);
  for (const batch of chunk(planned.changes, BATCH_SIZE)) {
    for (const change of batch) getTiming(planned, change);
    yield 1;
  }
  for (const resolve of [getSchedule, getConflicts, getWarnings]) {
    resolve(planned);
    yield 1;
  }
  return planned;
}
