import * as v from 'valibot';
import { parseJson } from '../../production/document';
import { productionHeaderSchema, type Production } from '../../production/schema';

const summarySchema = v.object({
  ...v.pick(productionHeaderSchema, ['id', 'title', 'venue', 'updatedAt', 'lastBackupAt']).entries,
  changeCount: v.number(),
});

/** `fingerprint` identifies the revision of the document that `summary` describes. */
const indexEntrySchema = v.object({ summary: summarySchema, fingerprint: v.string() });

export type ProductionSummary = v.InferOutput<typeof summarySchema>;
export type IndexEntry = v.InferOutput<typeof indexEntrySchema>;

export function summarizeProduction({
  id,
  title,
  venue,
  updatedAt,
  lastBackupAt,
  changes,
}: Production): ProductionSummary {
  return { id, title, venue, updatedAt, lastBackupAt, changeCount: changes.length };
}

/** A missing or damaged index reads as empty, since it can be rebuilt from the documents. */
export function parseIndex(text: string | null): IndexEntry[] {
  return v.parse(v.fallback(v.array(indexEntrySchema), []), parseJson(text ?? ''));
}
