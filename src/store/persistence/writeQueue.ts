const DEBOUNCE_MS = 500;
/** Bounds what a kill can lose while edits keep restarting the debounce. */
const MAX_WAIT_MS = 1000;

/** An optional write is one that the next launch would redo, so its failure puts no work at risk. */
type PendingWrite = { run: () => Promise<void>; isOptional?: boolean };
export type WriteFailure = { key: string; error: unknown };
type Timer = ReturnType<typeof setTimeout>;

/** Performs storage writes one at a time. A later write to a key replaces a pending one. */
export class WriteQueue {
  private readonly pendingWrites = new Map<string, PendingWrite>();
  private readonly onFlushed: (failures: WriteFailure[]) => void;
  private lastFlush = Promise.resolve(true);
  private debounceTimer: Timer | undefined;
  private maxWaitTimer: Timer | undefined;

  constructor(onFlushed: (failures: WriteFailure[]) => void) {
    this.onFlushed = onFlushed;
  }

  /** Schedules `write` for DEBOUNCE_MS after the last call, MAX_WAIT_MS after the first, or the next `flush`. */
  enqueue(key: string, write: PendingWrite): void {
    this.pendingWrites.delete(key);
    this.pendingWrites.set(key, write);
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => void this.flush(), DEBOUNCE_MS);
    this.maxWaitTimer ??= setTimeout(() => void this.flush(), MAX_WAIT_MS);
  }

  /** Attempts every pending write. Resolves to false if a required one failed; it stays pending. */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.drain());
    return this.lastFlush;
  }

  private async drain(): Promise<boolean> {
    const failuresByKey = new Map<string, WriteFailure>();
    // Map iteration also visits the entries that are enqueued while a write is in progress.
    for (const [key, write] of this.pendingWrites) {
      failuresByKey.delete(key);
      try {
        await write.run();
        if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
      } catch (error) {
        if (!write.isOptional) failuresByKey.set(key, { key, error });
      }
    }
    clearTimeout(this.debounceTimer);
    clearTimeout(this.maxWaitTimer);
    this.maxWaitTimer = undefined;
    this.onFlushed([...failuresByKey.values()]);
    return failuresByKey.size === 0;
  }
}
