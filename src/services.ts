import type { PageSetup, Paper } from './paperwork/paper';

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

export type TextFile = { fileName: string; mimeType: 'text/csv' | 'application/json'; text: string };
export type BinaryFile = { fileName: string; mimeType: string; bytes: Uint8Array };
export type PdfFile = { fileName: string; paper: Paper; renderHtml: (pageSetup: PageSetup) => string };
/** `readBytes` is separate so that an oversized file is rejected without being read. */
export type PickedFile = { name: string; byteCount: number; readBytes: () => Promise<Uint8Array> };

export type FileService = {
  /** Resolves whether the user shares or dismisses. Rejects if the file cannot be created. */
  shareTextFile(file: TextFile): Promise<void>;
  shareBinaryFile(file: BinaryFile): Promise<void>;
  sharePdf(file: PdfFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Calls `listener` for each file that another app opens in this one, including the file that launched it. */
  subscribeToReceivedFiles(listener: (fileUri: string) => void): () => void;
  getReceivedFile(fileUri: string): Promise<PickedFile>;
  /** Deletes exported and picked files from the cache. Never throws. */
  clearCache(): void;
};

/** Everything that the app needs from its host. Each entry point supplies one. */
export type Services = {
  storage: KeyValueStorage;
  /** Holds a second copy of every production. It must not share a failure mode with `storage`. */
  replicaStorage: KeyValueStorage;
  files: FileService;
  triggerWarningHaptic: () => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  getNowMs: () => number;
  createId: () => string;
  getRegionCode: () => string | null;
};
