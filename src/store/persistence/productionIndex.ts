import { isEqual } from 'es-toolkit/predicate';
import * as v from 'valibot';
import { parseJson } from '../../production/document';
import type { Production } from '../../production/schema';
import { getDocumentFingerprint } from '../../production/serialization';
import type { KeyValueStorage } from '../../services';
import { summarizeProduction, summarySchema, type ProductionSummary } from '../productionSummary';
import { INDEX_KEY } from './storageKeys';
import type { WriteQueue } from './writeQueue';

/** `fingerprint` identifies the revision of the document that `summary` describes. */
const entrySchema = v.object({ summary: summarySchema, fingerprint: v.string() });
const indexSchema = v.fallback(v.array(entrySchema), []);

/** A stored summary of each production. It can be rebuilt from the documents, so it has no replica. */
export class ProductionIndex {
  private readonly storage: KeyValueStorage;
  private readonly queue: WriteQueue;
  private readonly entries = new Map<string, v.InferOutput<typeof entrySchema>>();

  constructor(storage: KeyValueStorage, queue: WriteQueue) {
    this.storage = storage;
    this.queue = queue;
  }

  /** A missing, unreadable or damaged index loads as empty. */
  async loadEntries(): Promise<void> {
    const text = await this.storage.getItem(INDEX_KEY).catch(() => null);
    for (const entry of v.parse(indexSchema, parseJson(text ?? '')))
      this.entries.set(entry.summary.id, entry);
  }

  listIds(): string[] {
    return [...this.entries.keys()];
  }

  getSummary(id: string): ProductionSummary | null {
    return this.entries.get(id)?.summary ?? null;
  }

  isEntryCurrent(id: string, documentText: string): boolean {
    const entry = this.entries.get(id);
    return entry?.fingerprint === getDocumentFingerprint(documentText) && entry.summary.readiness !== null;
  }

  updateEntry(production: Production, documentText: string): void {
    const entry = {
      summary: summarizeProduction(production),
      fingerprint: getDocumentFingerprint(documentText),
    };
    if (isEqual(entry, this.entries.get(production.id))) return;
    this.entries.set(production.id, entry);
    this.enqueueWrite();
  }

  removeEntry(id: string): void {
    if (this.entries.delete(id)) this.enqueueWrite();
  }

  private enqueueWrite(): void {
    this.queue.enqueue(INDEX_KEY, {
      run: () => this.storage.setItem(INDEX_KEY, JSON.stringify([...this.entries.values()])),
      isOptional: true,
    });
  }
}
