import * as v from 'valibot';
import { memoizeByIdentity } from '../production/memoize';
import { productionHeaderSchema, type Production } from '../production/schema';
import { measureReadiness, readinessSchema } from '../schedule/readiness';

/** The index of format 1 has no `createdAt` or `readiness`, so they are null until it is rebuilt. */
export const summarySchema = v.object({
  ...v.pick(productionHeaderSchema, ['id', 'title', 'venue', 'updatedAt', 'lastBackupAt']).entries,
  changeCount: v.number(),
  createdAt: v.nullish(v.string(), null),
  readiness: v.nullish(readinessSchema, null),
});

/** What the Productions list shows without reading a document. */
export type ProductionSummary = v.InferOutput<typeof summarySchema>;

export const summarizeProduction = memoizeByIdentity((production: Production): ProductionSummary => {
  const { id, title, venue, createdAt, updatedAt, lastBackupAt, changes } = production;
  const readiness = measureReadiness(production);
  return { id, title, venue, createdAt, updatedAt, lastBackupAt, changeCount: changes.length, readiness };
});
