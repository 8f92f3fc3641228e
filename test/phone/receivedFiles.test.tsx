import { act, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { App } from '../../src/app/App';
import { createFileService } from '../../src/device/fileService';
import { serializeDocument } from '../../src/production/serialization';
import { buildProduction } from '../support/builders';
import { createMemoryServices } from '../support/memoryServices';
import { writeMockFile } from './mockFiles';
import './phoneDriver';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const INBOX_URI = 'file:///private/var/mobile/Application/1/Documents/Inbox/Backup.json';
const CONTENT_URI = 'content://mail.attachments/item/42';
const receivedUri = Platform.select({ ios: INBOX_URI, android: CONTENT_URI });
const backupText = serializeDocument(buildProduction([{}], 'Hamlet'));
let files;

const renderWithFileService = () => render(<App services={{ ...createMemoryServices(), files }} />);
const emitUrl = (url) => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url }));

beforeEach(() => {
  files = createFileService();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});

test('a backup that launches the app is opened', async () => {
  Linking.getInitialURL.mockResolvedValue(writeMockFile(receivedUri, backupText).uri);
  renderWithFileService();
  expect(await screen.findByRole('heading', { name: 'Hamlet' })).toBeOnTheScreen();
});

test('a backup that arrives while the app runs is opened', async () => {
  renderWithFileService();
  await screen.findByText('No productions yet');
  await act(async () => emitUrl(writeMockFile(receivedUri, backupText).uri));
  expect(await screen.findByRole('heading', { name: 'Hamlet' })).toBeOnTheScreen();
});

test('a file that can no longer be read is reported', async () => {
  Linking.getInitialURL.mockResolvedValue('content://mail.attachments/item/expired');
  renderWithFileService();
  expect(await screen.findByText('Could not read the file')).toBeOnTheScreen();
});

test('the file that launched the app goes only to the first subscriber', async () => {
  Linking.getInitialURL.mockResolvedValue(CONTENT_URI);
  const listener = jest.fn();
  files.subscribeToReceivedFiles(listener);
  files.subscribeToReceivedFiles(listener);
  await jest.advanceTimersByTimeAsync(0);
  expect(listener.mock.calls).toEqual([[CONTENT_URI]]);
});

describe('a subscriber', () => {
  const listener = jest.fn();
  beforeEach(() => void files.subscribeToReceivedFiles(listener));

  test('is not called for the URL by which Expo Go opens the project', () => {
    emitUrl('exp://localhost:8081');
    expect(listener).not.toHaveBeenCalled();
  });

  test('is called once for an iOS file that is delivered twice', () => {
    writeMockFile(INBOX_URI, backupText);
    emitUrl(INBOX_URI);
    emitUrl(INBOX_URI);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('leaves no file in the iOS inbox, which iCloud backs up', () => {
    emitUrl(writeMockFile(INBOX_URI, backupText).uri);
    expect(new File(INBOX_URI).exists).toBe(false);
  });
});

test.each([
  ['content://storage.documents/document/primary%3ADownload%2FAct%201.csv', 'Act 1.csv'],
  [CONTENT_URI, ''],
])('the file at %s is named %p', async (uri, expectedName) => {
  expect((await files.getReceivedFile(uri)).name).toBe(expectedName);
});
