import { getDocumentAsync } from 'expo-document-picker';
import type { FileService, PickedFile } from '../src/services';

const PRINT_FRAME_ID = 'print-frame';
const OBJECT_URL_LIFETIME_MS = 60_000;

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

async function downloadBlob(fileName: string, blob: Blob): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

const droppedFilesByUri = new Map<string, File>();

/**
 * Replaces the share sheet with a download, expo-print with the browser's print dialog,
 * and a file opened from another app with a file dropped on the page.
 */
export const browserFileService: FileService = {
  shareTextFile: ({ fileName, mimeType, text }) =>
    downloadBlob(fileName, new Blob([text], { type: mimeType })),

  shareBinaryFile: ({ fileName, mimeType, bytes }) =>
    downloadBlob(fileName, new Blob([bytes.slice()], { type: mimeType })),

  async sharePdf({ fileName, paper, renderHtml }) {
    removePrintFrame();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.title = fileName;
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = renderHtml({ paper, hasCssMargins: true });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    // The print dialog takes its default file name from the title of the top-level document.
    const appTitle = document.title;
    document.title = fileName.replace(/\.pdf$/, '');
    frame.contentWindow?.print();
    document.title = appTitle;
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file ? createPickedFile(file) : null;
  },

  subscribeToReceivedFiles(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    const handleDrop = (event: DragEvent): void => {
      const file = event.dataTransfer?.files[0];
      if (!file) return;
      event.preventDefault();
      const fileUri = `dropped:${droppedFilesByUri.size}`;
      droppedFilesByUri.set(fileUri, file);
      listener(fileUri);
    };
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },

  async getReceivedFile(fileUri) {
    const file = droppedFilesByUri.get(fileUri);
    if (!file) throw new Error(`No dropped file has the URI ${fileUri}`);
    return createPickedFile(file);
  },

  clearCache: removePrintFrame,
};
