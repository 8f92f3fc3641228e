import { uniq } from 'es-toolkit/array';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../services';

/** iCloud backs up Documents but not Caches. On Android, `allowBackup` is false for the whole app. */
function getDirectory(): Directory {
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'replica');
}

/** The colons of `key` become dots, which no key contains. */
function getFile(key: string, extension: 'json' | 'tmp'): File {
  return new File(getDirectory(), [...key.split(':'), extension].join('.'));
}

function getKey(fileName: string): string {
  return fileName.split('.').slice(0, -1).join(':');
}

/** `move` deletes its destination before it renames, so a kill between the two leaves only the temporary file. */
function listExistingFiles(key: string): File[] {
  return [getFile(key, 'json'), getFile(key, 'tmp')].filter((file) => file.exists);
}

/** Stores each key in a file of its own, outside any cloud backup. */
export const fileStorage: KeyValueStorage = {
  async getItem(key) {
    return listExistingFiles(key).at(0)?.text() ?? null;
  },
  async setItem(key, value) {
    getDirectory().create({ idempotent: true, intermediates: true });
    // `write` is not atomic, so a failure must not reach the file that holds the previous value.
    const temporaryFile = getFile(key, 'tmp');
    await temporaryFile.write(value);
    await temporaryFile.move(getFile(key, 'json'), { overwrite: true });
  },
  async removeItem(key) {
    for (const file of listExistingFiles(key)) file.delete();
  },
  async getAllKeys() {
    const directory = getDirectory();
    return directory.exists ? uniq(directory.list().map(({ name }) => getKey(name))) : [];
  },
};
