import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../services';

const TEMPORARY_FILE_NAME = '.pending';

function getDirectory(): Directory {
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'replica');
}

function getFile(key: string): File {
  return new File(getDirectory(), key);
}

/** Stores each key in a file of its own. */
export const fileStorage: KeyValueStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    getDirectory().create({ idempotent: true });
    const temporaryFile = getFile(TEMPORARY_FILE_NAME);
    await temporaryFile.write(value);
    await temporaryFile.move(getFile(key), { overwrite: true });
  },
  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
  async getAllKeys() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
};
