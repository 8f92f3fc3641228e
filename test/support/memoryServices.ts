import { context } from './builders';

/** `beforeWrite(key, value)` may throw or delay, to simulate a failing or slow store. */
export function createMemoryStorage(entries = []) {
  const storage = {
    values: new Map(entries),
    beforeWrite: async (_key, _value) => {},
    getItem: async (key) => storage.values.get(key) ?? null,
    getAllKeys: async () => [...storage.values.keys()],
    async setItem(key, value) {
      await storage.beforeWrite(key, value);
      storage.values.set(key, value);
    },
    async removeItem(key) {
      await storage.beforeWrite(key, null);
      storage.values.delete(key);
    },
  };
  return storage;
}

export function createMemoryServices(
  storage = createMemoryStorage(),
  replicaStorage = createMemoryStorage(),
) {
  let nowMs = Date.parse(context.now);
  return {
    storage,
    replicaStorage,
    files: {
      shareTextFile: jest.fn(async () => {}),
      shareBinaryFile: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      subscribeToReceivedFiles: jest.fn(() => () => {}),
      getReceivedFile: jest.fn(),
      clearCache: jest.fn(),
    },
    triggerWarningHaptic: jest.fn(),
    acquireWakeLock: jest.fn(() => jest.fn()),
    getNowMs: () => (nowMs += 1),
    createId: context.createId,
    getRegionCode: () => 'GB',
  };
}
