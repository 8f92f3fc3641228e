import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';
import { PAGE_MARGIN_PT, PAPER_SIZES } from '../paperwork/paper';
import type { BinaryFile, FileService, PdfFile, PickedFile } from '../services';
import { createReceivedFileSubscriber, getReceivedFile, RECEIVED_DIRECTORY } from './receivedFiles';

const EXPORT_DIRECTORY = 'exports';
/** expo-print and expo-document-picker write into the last two. */
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, RECEIVED_DIRECTORY, 'Print', 'DocumentPicker'];
/** expo-print has no timeout of its own. */
const PRINT_TIMEOUT_MS = 120_000;
/** The share promise may never settle, so the double-tap guard also expires. */
const SHARE_TIMEOUT_MS = 5000;
const SHARE_ANCHOR_BOTTOM_OFFSET = 90;

/** Resolves to null if `promise` has not settled after `timeoutMs`. */
function raceTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

async function openShareSheet(file: File, mimeType: string): Promise<void> {
  const { width, height } = Dimensions.get('window');
  const anchor = { x: width / 2, y: height - SHARE_ANCHOR_BOTTOM_OFFSET, width: 1, height: 1 };
  await raceTimeout(shareAsync(file.uri, { mimeType, anchor }), SHARE_TIMEOUT_MS);
}

async function printPdf({ fileName, paper, renderHtml }: PdfFile): Promise<File> {
  // iOS takes margins as an option and would add CSS margins to them. Android reads only the CSS.
  const hasCssMargins = Platform.OS !== 'ios';
  const margins = {
    top: PAGE_MARGIN_PT,
    right: PAGE_MARGIN_PT,
    bottom: PAGE_MARGIN_PT,
    left: PAGE_MARGIN_PT,
  };
  const options = {
    html: renderHtml({ paper, hasCssMargins }),
    width: PAPER_SIZES[paper].widthPt,
    height: PAPER_SIZES[paper].heightPt,
    // In Android's Expo Go, the file at the returned URI is outside the directories that the app may read.
    base64: true,
    ...(hasCssMargins ? { textZoom: 100 } : { margins }),
  };
  const result = await raceTimeout(printToFileAsync(options), PRINT_TIMEOUT_MS);
  if (!result) throw new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`);
  if (!result.base64) throw new Error('printToFileAsync returned no base64 data');
  const file = createExportFile(fileName);
  await file.write(result.base64, { encoding: 'base64' });
  return file;
}

async function pickDocument(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Android gives CSV files inconsistent MIME types, so any type is accepted and the content decides.
    type: '*/*',
    // In Android's Expo Go the copy is unreadable, so the picked content:// URI is read directly.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, byteCount: file.size, readBytes: () => file.bytes() };
}

/** Returns a runner that ignores a task while another runs: a second native sheet rejects on Android and can crash iPadOS. */
function createExclusiveRunner(): <Value>(task: () => Promise<Value>) => Promise<Value | undefined> {
  let isBusy = false;
  return async (task) => {
    if (isBusy) return undefined;
    isBusy = true;
    try {
      return await task();
    } finally {
      isBusy = false;
    }
  };
}

export function createFileService(): FileService {
  const runShare = createExclusiveRunner();
  const runPicker = createExclusiveRunner();
  const shareBinaryFile = ({ fileName, mimeType, bytes }: BinaryFile): Promise<void> =>
    runShare(async () => {
      const file = createExportFile(fileName);
      await file.write(bytes);
      await openShareSheet(file, mimeType);
    });
  return {
    // Written as bytes, because converting to a native string may drop a leading byte-order mark.
    shareTextFile: ({ text, ...file }) => shareBinaryFile({ ...file, bytes: new TextEncoder().encode(text) }),
    shareBinaryFile,
    sharePdf: (pdfFile) => runShare(async () => openShareSheet(await printPdf(pdfFile), 'application/pdf')),
    pickFile: async () => (await runPicker(pickDocument)) ?? null,
    subscribeToReceivedFiles: createReceivedFileSubscriber(),
    getReceivedFile,
    clearCache() {
      for (const name of CACHE_DIRECTORIES) {
        try {
          const directory = new Directory(Paths.cache, name);
          if (directory.exists) directory.delete();
        } catch {
          // The next launch tries again, and the OS also evicts cache files.
        }
      }
    },
  };
}
