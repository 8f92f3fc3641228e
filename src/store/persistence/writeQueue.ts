import type { KeyValueStorage } from '../../services';

const DEBOUNCE_MS = 500;

/** `serialize` runs when the write starts. A write whose `serialize` is null removes the key. */
type PendingWrite = {
  serialize: (() => string) | null;
  onWritten?: (text: string) => void;
  isOptional?: boolean;
};

/** Performs storage writes one at a time. A later write to a key replaces a pending one. */
export class WriteQueue {
  private readonly pendingWrites = new Map<string, PendingWrite>();
  private readonly storage: KeyValueStorage;
  private readonly onFlushed: (isSaved: boolean) => void;
  private lastFlush = Promise.resolve(true);
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(storage: KeyValueStorage, onFlushed: (isSaved: boolean) => void) {
    this.storage = storage;
    this.onFlushed = onFlushed;
  }

  /** Schedules `write` for DEBOUNCE_MS after the last call, or for the next `flush`. */
  enqueue(key: string, write: PendingWrite): void {
    this.pendingWrites.delete(key);
    this.pendingWrites.set(key, write);
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => void this.flush(), DEBOUNCE_MS);
  }

  /** Attempts every pending write. Resolves to false if a required one failed; it stays pending. */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.drain());
    return this.lastFlush;
  }

  private async drain(): Promise<boolean> {
    // Map iteration also visits the entries that are enqueued while a write is in progress.
    for (const [key, write] of this.pendingWrites) {
      const isWritten = await this.attemptWrite(key, write);
      if (isWritten && this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
    }
    clearTimeout(this.debounceTimer);
    const isSaved = [...this.pendingWrites.values()].every((write) => write.isOptional);
    this.onFlushed(isSaved);
    return isSaved;
  }

  private async attemptWrite(key: string, write: PendingWrite): Promise<boolean> {
    try {
      const text = write.serialize?.();
      await (text === undefined ? this.storage.removeItem(key) : this.storage.setItem(key, text));
      write.onWritten?.(text ?? '');
      return true;
    } catch {
      return false;
    }
  }
}
