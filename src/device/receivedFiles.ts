import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import type { FileService, PickedFile } from '../services';

export const RECEIVED_DIRECTORY = 'received';
const FILE_URI_PATTERN = /^(file|content):/;
const IOS_INBOX_URI_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;

/** iOS copies a received file into Documents, which iCloud backs up. Returns the URI at which to read it. */
function moveToCache(file: File): string {
  try {
    const directory = new Directory(Paths.cache, RECEIVED_DIRECTORY, randomUUID());
    directory.create({ intermediates: true });
    file.moveSync(directory);
  } catch {
    // A file that cannot be moved is read where it is.
  }
  return file.uri;
}

/** Returns the URI of the file that `url` delivers, or null if it delivers none. */
function claimFile(url: string | null | undefined): string | null {
  if (!url || !FILE_URI_PATTERN.test(url)) return null;
  if (!IOS_INBOX_URI_PATTERN.test(url)) return url;
  // The URL that launched the app is also sent as an event, by which time the file may have been moved.
  const file = new File(url);
  return file.exists ? moveToCache(file) : null;
}

export function createReceivedFileSubscriber(): FileService['subscribeToReceivedFiles'] {
  // `getInitialURL` keeps returning the same URL, and the app subscribes again after a render error.
  let isInitialUrlRead = false;
  return (listener) => {
    function handleUrl(url: string | null | undefined): void {
      const fileUri = claimFile(url);
      if (fileUri) listener(fileUri);
    }
    if (!isInitialUrlRead) void Linking.getInitialURL().then(handleUrl);
    isInitialUrlRead = true;
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  };
}

export async function getReceivedFile(fileUri: string): Promise<PickedFile> {
  const file = new File(fileUri);
  // A content:// URI may end in a row id instead of a file name.
  const name = file.extension ? file.name : '';
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}
