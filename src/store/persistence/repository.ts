import { difference } from 'es-toolkit/array';
import { parseDocument } from '../../production/document';
import type { Production } from '../../production/schema';
import { serializeDocument } from '../../production/serialization';
import type { Services } from '../../services';
import type { ProductionSummary } from '../productionSummary';
import type { Workspace } from '../workspace';
import { ProductionIndex } from './productionIndex';
import { ReplicatedStorage, type LoadResult } from './replicatedStorage';
import { getDocumentKey, getProductionId, isDocumentKey, isWorkspaceKey } from './storageKeys';
import { loadWorkspace, saveWorkspaceFields, type LoadedWorkspace } from './workspaceStorage';
import { WriteQueue } from './writeQueue';

type Listeners = {
  /** `failures` has an item for each write that is still pending, so an `id` may repeat. */
  onFlushed: (failures: { id: string; error: unknown }[]) => void;
  /** Called when any part of production `id` had to be read from the replica. */
  onRecovered: (id: string) => void;
};

/** Reads and writes productions, their workspaces and the index. */
export class Repository {
  private readonly queue: WriteQueue;
  private readonly storage: ReplicatedStorage;
  private readonly index: ProductionIndex;

  constructor(services: Services, { onFlushed, onRecovered }: Listeners) {
    this.queue = new WriteQueue((failures) =>
      onFlushed(failures.map(({ key, error }) => ({ id: getProductionId(key), error }))),
    );
    this.storage = new ReplicatedStorage({
      primary: services.storage,
      replica: services.replicaStorage,
      queue: this.queue,
      onRecovered: (key) => onRecovered(getProductionId(key)),
    });
    this.index = new ProductionIndex(services.storage, this.queue);
  }

  /** Lists the stored productions without reading them. `summary` is null where the index has none. */
  async listProductions(): Promise<{ id: string; summary: ProductionSummary | null }[]> {
    await Promise.all([this.storage.loadKeys(), this.index.loadEntries()]);
    const keys = this.storage.listKeys();
    const ids = keys.filter(isDocumentKey).map(getProductionId);
    const referencedIds = [...this.index.listIds(), ...keys.filter(isWorkspaceKey).map(getProductionId)];
    // An interrupted deletion leaves these behind.
    for (const id of difference(referencedIds, ids)) this.removeDependentData(id);
    return ids.map((id) => ({ id, summary: this.index.getSummary(id) }));
  }

  /** True if both copies of every key of the production agree, and so does its index entry. Parses nothing. */
  async isConsistent(id: string): Promise<boolean> {
    const keys = [getDocumentKey(id), ...this.listWorkspaceKeys(id)];
    const [documentText, ...workspaceTexts] = await Promise.all(
      keys.map((key) => this.storage.readReplicatedText(key)),
    );
    return (
      documentText !== null && !workspaceTexts.includes(null) && this.index.isEntryCurrent(id, documentText)
    );
  }

  readDocumentText(id: string): Promise<string | null> {
    return this.storage.readRawText(getDocumentKey(id));
  }

  loadProduction(id: string): Promise<LoadResult<Production>> {
    return this.storage.readValue(getDocumentKey(id), (text) => {
      const result = parseDocument(text);
      if (!result.ok) return result;
      // Saving a document whose id differs from its key would overwrite another production.
      if (result.production.id !== id) return { ok: false, reason: 'damaged' };
      this.index.updateEntry(result.production, text);
      return { ok: true, value: result.production };
    });
  }

  loadWorkspace(id: string): Promise<LoadedWorkspace> {
    return loadWorkspace(this.storage, id);
  }

  saveProduction(production: Production): void {
    this.storage.writeValue(getDocumentKey(production.id), production, serializeDocument, (text) =>
      this.index.updateEntry(production, text),
    );
  }

  saveWorkspaceFields(id: string, fields: Partial<Workspace>): void {
    saveWorkspaceFields(this.storage, id, fields);
  }

  deleteProduction(id: string): void {
    this.storage.removeValue(getDocumentKey(id), () => this.removeDependentData(id));
  }

  flush(): Promise<boolean> {
    return this.queue.flush();
  }

  private listWorkspaceKeys(id: string): string[] {
    return this.storage.listKeys().filter((key) => isWorkspaceKey(key) && getProductionId(key) === id);
  }

  private removeDependentData(id: string): void {
    for (const key of this.listWorkspaceKeys(id)) this.storage.removeValue(key);
    this.index.removeEntry(id);
  }
}
