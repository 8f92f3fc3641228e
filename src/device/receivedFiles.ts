import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import type { PickedFile } from '../services';

const FILE_URI_PATTERN = /^(file|content):/;

export function subscribeToReceivedFiles(listener: (fileUri: string) => void): () => void {
  const handleUrl = (url: string | null | undefined): void => {
    if (url && FILE_URI_PATTERN.test(url)) listener(url);
  };
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}

export async function getReceivedFile(fileUri: string): Promise<PickedFile> {
  const file = new File(fileUri);
  return { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
}
