import { isEqual } from 'es-toolkit/predicate';
import { parseDocument } from '../../production/document';
import type { Production } from '../../production/schema';
import { getDocumentFingerprint, serializeDocument } from '../../production/serialization';
import type { KeyValueStorage } from '../../services';
import { parseWorkspace, type Workspace } from '../workspace';
import { parseIndex, summarizeProduction, type IndexEntry, type ProductionSummary } from './productionIndex';
import { DOCUMENT_KEY_PREFIX, INDEX_KEY, listIds, WORKSPACE_KEY_PREFIX } from './storageKeys';
import { WriteQueue } from './writeQueue';

export type LoadFailure = 'unreadable' | 'damaged' | 'newerVersion';
type LoadResult = { ok: true; production: Production } | { ok: false; reason: LoadFailure };

/** Reads and writes productions, their workspaces and the index. */
export class Repository {
  private readonly storage: KeyValueStorage;
  private readonly queue: WriteQueue;
  private readonly indexEntries = new Map<string, IndexEntry>();
  /** Values that are queued or failed to write. Reads prefer them, so that reopening loses nothing. */
  private readonly unsavedProductions = new Map<string, Production>();
  private readonly workspaces = new Map<string, Workspace>();
  private readonly deletedIds = new Set<string>();

  constructor(storage: KeyValueStorage, onFlushed: (isSaved: boolean) => void) {
    this.storage = storage;
    this.queue = new WriteQueue(storage, onFlushed);
  }

  /** Lists the stored productions without reading them. `summary` is null where the index has none. */
  async listProductions(): Promise<{ id: string; summary: ProductionSummary | null }[]> {
    const [keys, indexText] = await Promise.all([
      this.storage.getAllKeys(),
      this.storage.getItem(INDEX_KEY).catch(() => null),
    ]);
    const ids = listIds(keys, DOCUMENT_KEY_PREFIX);
    const entries = parseIndex(indexText);
    for (const entry of entries) {
      if (ids.includes(entry.summary.id)) this.indexEntries.set(entry.summary.id, entry);
    }
    if (this.indexEntries.size !== entries.length) this.enqueueIndex();
    for (const id of listIds(keys, WORKSPACE_KEY_PREFIX)) {
      if (!ids.includes(id)) this.enqueueWorkspaceRemoval(id);
    }
    return ids.map((id) => ({ id, summary: this.indexEntries.get(id)?.summary ?? null }));
  }

  readDocumentText(id: string): Promise<string | null> {
    return this.storage.getItem(DOCUMENT_KEY_PREFIX + id);
  }

  async isIndexEntryCurrent(id: string): Promise<boolean> {
    const text = await this.readDocumentText(id).catch(() => null);
    return text !== null && getDocumentFingerprint(text) === this.indexEntries.get(id)?.fingerprint;
  }

  async loadProduction(id: string): Promise<LoadResult> {
    const unsaved = this.unsavedProductions.get(id);
    if (unsaved) return { ok: true, production: unsaved };
    const text = await this.readDocumentText(id).catch(() => null);
    if (text === null || this.deletedIds.has(id)) return { ok: false, reason: 'unreadable' };
    const result = parseDocument(text);
    if (!result.ok) return result;
    // Saving a document whose id differs from its key would overwrite another production.
    if (result.production.id !== id) return { ok: false, reason: 'damaged' };
    this.updateIndex(result.production, text);
    return result;
  }

  async loadWorkspace(id: string): Promise<Workspace> {
    return this.workspaces.get(id) ?? parseWorkspace(await this.storage.getItem(WORKSPACE_KEY_PREFIX + id));
  }

  saveProduction(production: Production): void {
    const { id } = production;
    if (this.deletedIds.has(id)) return;
    this.unsavedProductions.set(id, production);
    this.queue.enqueue(DOCUMENT_KEY_PREFIX + id, {
      serialize: () => serializeDocument(production),
      onWritten: (text) => {
        if (this.unsavedProductions.get(id) === production) this.unsavedProductions.delete(id);
        this.updateIndex(production, text);
      },
    });
  }

  saveWorkspace(id: string, workspace: Workspace): void {
    if (this.deletedIds.has(id)) return;
    this.workspaces.set(id, workspace);
    this.queue.enqueue(WORKSPACE_KEY_PREFIX + id, { serialize: () => JSON.stringify(workspace) });
  }

  deleteProduction(id: string): void {
    this.deletedIds.add(id);
    this.unsavedProductions.delete(id);
    this.workspaces.delete(id);
    this.queue.enqueue(DOCUMENT_KEY_PREFIX + id, {
      serialize: null,
      onWritten: () => {
        this.indexEntries.delete(id);
        this.enqueueWorkspaceRemoval(id);
        this.enqueueIndex();
      },
    });
  }

  flush(): Promise<boolean> {
    return this.queue.flush();
  }

  private updateIndex(production: Production, documentText: string): void {
    const entry = {
      summary: summarizeProduction(production),
      fingerprint: getDocumentFingerprint(documentText),
    };
    if (isEqual(entry, this.indexEntries.get(production.id))) return;
    this.indexEntries.set(production.id, entry);
    this.enqueueIndex();
  }

  /** Optional, like `enqueueWorkspaceRemoval`: the next launch repairs a failure, so no work is at risk. */
  private enqueueIndex(): void {
    this.queue.enqueue(INDEX_KEY, {
      serialize: () => JSON.stringify([...this.indexEntries.values()]),
      isOptional: true,
    });
  }

  private enqueueWorkspaceRemoval(id: string): void {
    this.queue.enqueue(WORKSPACE_KEY_PREFIX + id, { serialize: null, isOptional: true });
  }
}
