import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createDeviceServices } from '../../src/device/deviceServices';
import { triggerWarningHaptic } from '../../src/device/haptics';
import { buildFileName } from '../../src/paperwork/fileName';
import { writeMockFile } from './mockFiles';

// expo-file-system is not mocked here: jest-expo backs its real classes with the library's in-memory file system.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

const csvFile = { fileName: 'Act 1.csv', mimeType: 'text/csv', text: '\uFEFF"Zoë"\r\n' };
const pdfFile = {
  fileName: 'Act 1.pdf',
  paper: 'A4',
  renderHtml: ({ hasCssMargins }) => `hasCssMargins: ${hasCssMargins}`,
};
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
const createPendingPromise = () => new Promise(() => {});
let files;

/** On Android, expo-print and the picker write to the cache of Expo Go itself, which the app may not read. */
function writeLibraryFile(name, text) {
  if (Platform.OS === 'android') return `file:///data/user/0/host.exp.exponent/cache/${name}`;
  return writeMockFile(`file:///mock/cache/${name}`, text).uri;
}

async function printToFile({ base64 }) {
  return { uri: writeLibraryFile('Print/1.pdf', '%PDF'), base64: base64 ? btoa('%PDF') : undefined };
}

async function pickPlot({ copyToCacheDirectory }) {
  const originalUri = Platform.select({
    android: 'content://downloads/document/7',
    ios: 'file:///mock/tmp/Plot.csv',
  });
  const uri = copyToCacheDirectory
    ? writeLibraryFile('DocumentPicker/1.csv', 'Cue')
    : writeMockFile(originalUri, 'Cue').uri;
  return { canceled: false, assets: [{ name: 'Plot.csv', uri }] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  shareAsync.mockResolvedValue(undefined);
  printToFileAsync.mockImplementation(printToFile);
  ({ files } = createDeviceServices());
});

test('a dismissed share sheet resolves and leaves the file for the receiving app', async () => {
  await files.shareTextFile(csvFile);
  expect(Buffer.from(await getSharedFile().bytes()).toString()).toBe(csvFile.text);
});

test('a binary file is shared byte for byte', async () => {
  const bytes = new Uint8Array([0x50, 0x4b, 0x00, 0xff]);
  await files.shareBinaryFile({ fileName: 'Plot.xlsx', mimeType: 'application/zip', bytes });
  expect(await getSharedFile().bytes()).toEqual(bytes);
});

test('a write that rejects opens no share sheet', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(files.shareTextFile(csvFile)).rejects.toThrow('ENOSPC');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('the share sheet gets a MIME type and an iPad anchor', async () => {
  await files.shareTextFile(csvFile);
  expect(shareAsync.mock.lastCall[1]).toMatchObject({
    mimeType: 'text/csv',
    anchor: { x: expect.any(Number), y: expect.any(Number) },
  });
});

test('a rejected share rejects, and a retry works', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Simulated share failure'));
  await expect(files.shareTextFile(csvFile)).rejects.toThrow('Simulated share failure');
  await files.shareTextFile(csvFile);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('a double tap opens one share sheet and is not an error', async () => {
  await Promise.all([files.sharePdf(pdfFile), files.sharePdf(pdfFile)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a share that never settles releases the guard after a timeout', async () => {
  shareAsync.mockImplementationOnce(createPendingPromise);
  await Promise.all([files.shareTextFile(csvFile), jest.runAllTimersAsync()]);
  await files.shareTextFile(csvFile);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('a print that never settles rejects after a timeout', async () => {
  printToFileAsync.mockImplementationOnce(createPendingPromise);
  await Promise.all([expect(files.sharePdf(pdfFile)).rejects.toThrow('timed out'), jest.runAllTimersAsync()]);
});

test.each(['Act 1', '100% #2', '50%20off', 'Act [1]', '{a} ^ `b`', '../up', '衣装 🎭'])(
  'the name %p reaches the share sheet in a valid URI',
  async (typedName) => {
    const fileName = buildFileName(typedName, 'Show', 'pdf');
    await files.sharePdf({ ...pdfFile, fileName });
    const [uri] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/^([\w/:.~()!$&'*+,;=@-]|%[\dA-F]{2})+$/);
    expect(decodeURIComponent(uri.split('/').at(-1))).toBe(fileName);
    expect(await getSharedFile().text()).toBe('%PDF');
  },
);

test('each export gets a new directory', async () => {
  await files.shareTextFile(csvFile);
  await files.shareTextFile(csvFile);
  expect(shareAsync.mock.calls[0][0]).not.toBe(shareAsync.mock.calls[1][0]);
});

test('clearCache deletes exported files', async () => {
  await files.shareTextFile(csvFile);
  files.clearCache();
  expect(getSharedFile().exists).toBe(false);
});

test('page margins are applied once, in the way that the platform supports', async () => {
  await files.sharePdf(pdfFile);
  const expected = Platform.select({
    ios: { html: 'hasCssMargins: false', margins: { top: 36, right: 36, bottom: 36, left: 36 } },
    android: { html: 'hasCssMargins: true', textZoom: 100 },
  });
  expect(printToFileAsync).toHaveBeenCalledWith({ width: 595, height: 842, base64: true, ...expected });
});

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

test('a picked file gives its name, size and bytes', async () => {
  getDocumentAsync.mockImplementation(pickPlot);
  const file = await files.pickFile();
  expect([file.name, file.byteCount, Buffer.from(await file.readBytes()).toString()]).toEqual([
    'Plot.csv',
    3,
    'Cue',
  ]);
});

test('a wake lock is released under the tag that acquired it, even if both calls reject', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('Simulated refusal'));
  deactivateKeepAwake.mockRejectedValue(new Error('Simulated refusal'));
  createDeviceServices().acquireWakeLock()();
  await jest.runAllTimersAsync();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

test('the warning haptic plays in silent mode', () => {
  const playedPatterns = [];
  // In silent mode, the library's Android module returns early unless this option is set.
  trigger.mockImplementation(
    (pattern, options) => options?.ignoreAndroidSystemSettings && playedPatterns.push(pattern),
  );
  triggerWarningHaptic();
  expect(playedPatterns).toEqual(['notificationWarning']);
});
