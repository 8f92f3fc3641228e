import { File } from 'expo-file-system';

/** Creates a file in the in-memory file system with which jest-expo backs expo-file-system. */
export function writeMockFile(uri, text) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(text);
  return file;
}
