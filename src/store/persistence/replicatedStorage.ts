import type { KeyValueStorage } from '../../services';
import type { WriteQueue } from './writeQueue';

export type LoadFailure = 'unreadable' | 'damaged' | 'newerVersion';
export type LoadResult<Value> = { ok: true; value: Value } | { ok: false; reason: LoadFailure };
type Parse<Value> = (text: string) => LoadResult<Value>;

const UNREADABLE = { ok: false, reason: 'unreadable' } as const;

/** Resolves to null if `key` is missing or its read rejects. */
function readText(storage: KeyValueStorage, key: string): Promise<string | null> {
  return storage.getItem(key).catch(() => null);
}

type Options = {
  primary: KeyValueStorage;
  replica: KeyValueStorage;
  queue: WriteQueue;
  /** Called when `key` had to be read from the replica. */
  onRecovered: (key: string) => void;
};

/**
 * Keeps each value in two storages. A write goes to the primary first, and a removal to the replica first.
 * The replica is therefore never ahead, and a key that only it has was lost, not deleted.
 */
export class ReplicatedStorage {
  private readonly options: Options;
  private keys = new Set<string>();
  /** Every value read or written since launch, including those whose write is pending or has failed. */
  private readonly cachedValues = new Map<string, unknown>();

  constructor(options: Options) {
    this.options = options;
  }

  /** Must precede every other call. Rejects if the primary cannot be listed. */
  async loadKeys(): Promise<void> {
    const { primary, replica } = this.options;
    const keyLists = await Promise.all([primary.getAllKeys(), replica.getAllKeys().catch(() => [])]);
    this.keys = new Set(keyLists.flat());
  }

  listKeys(): string[] {
    return [...this.keys];
  }

  hasKey(key: string): boolean {
    return this.keys.has(key);
  }

  /** Resolves to the text of `key` if both copies are identical, and otherwise to null. */
  async readReplicatedText(key: string): Promise<string | null> {
    const { primary, replica } = this.options;
    const [primaryText, replicaText] = await Promise.all([readText(primary, key), readText(replica, key)]);
    return primaryText === replicaText ? primaryText : null;
  }

  /** Resolves to the unparsed text of either copy, or to null if neither can be read. */
  async readRawText(key: string): Promise<string | null> {
    return (await readText(this.options.primary, key)) ?? readText(this.options.replica, key);
  }

  /** Reads the first copy that `parse` accepts, and schedules the repair of the other. */
  async readValue<Value>(key: string, parse: Parse<Value>): Promise<LoadResult<Value>> {
    const { primary, replica, onRecovered } = this.options;
    let failure: LoadResult<Value> = UNREADABLE;
    for (const source of [primary, replica]) {
      const text = this.cachedValues.has(key) ? null : await readText(source, key);
      // A write or removal during the read makes `text` stale.
      if (this.cachedValues.has(key)) return { ok: true, value: this.cachedValues.get(key) as Value };
      if (!this.keys.has(key)) return UNREADABLE;
      if (text === null) continue;
      const result = parse(text);
      if (result.ok) {
        this.cachedValues.set(key, result.value);
        this.enqueueRepair(source === primary ? replica : primary, key, text);
        if (source === replica) onRecovered(key);
        return result;
      }
      // Recovering an older replica would overwrite what the newer app wrote.
      if (result.reason === 'newerVersion') return result;
      failure = result;
    }
    return failure;
  }

  /** `serialize` runs when the write starts, so a value that is replaced while pending is never serialized. */
  writeValue<Value>(
    key: string,
    value: Value,
    serialize: (value: Value) => string,
    onWritten?: (text: string) => void,
  ): void {
    const { primary, replica, queue } = this.options;
    this.keys.add(key);
    this.cachedValues.set(key, value);
    queue.enqueue(key, {
      run: async () => {
        const text = serialize(value);
        await primary.setItem(key, text);
        await replica.setItem(key, text);
        onWritten?.(text);
      },
    });
  }

  removeValue(key: string, onRemoved?: () => void): void {
    const { primary, replica, queue } = this.options;
    this.keys.delete(key);
    this.cachedValues.delete(key);
    queue.enqueue(key, {
      run: async () => {
        await replica.removeItem(key);
        await primary.removeItem(key);
        onRemoved?.();
      },
    });
  }

  private enqueueRepair(target: KeyValueStorage, key: string, text: string): void {
    this.options.queue.enqueue(key, {
      run: async () => {
        if ((await readText(target, key)) !== text) await target.setItem(key, text);
      },
      isOptional: true,
    });
  }
}
