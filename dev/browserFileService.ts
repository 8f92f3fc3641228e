import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '../src/services';

const PRINT_FRAME_ID = 'print-frame';
const OBJECT_URL_LIFETIME_MS = 60_000;

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Replaces the share sheet with a download, and expo-print with the browser's print dialog. */
export const browserFileService: FileService = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },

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
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  clearCache: removePrintFrame,
};
