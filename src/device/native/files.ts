import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import type { Device } from '../types';

import { deleteFile } from './deleteFile';

const DIRECTORY = `${DocumentDirectoryPath}/gatelight`;
const PARTIAL_SUFFIX = '.partial';

// Keys are encoded, so a key that contains `/` cannot address another directory.
function getPath(key: string): string {
  return `${DIRECTORY}/${encodeURIComponent(key)}`;
}

function createDirectory(): Promise<void> {
  // A restored backup would be unreadable: the encryption key never leaves this phone.
  return mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export const files: Device['files'] = {
  async getAllKeys() {
    await createDirectory();
    const fileNames = await readdir(DIRECTORY);
    return fileNames.filter((name) => !name.endsWith(PARTIAL_SUFFIX)).map(decodeURIComponent);
  },

  async getItem(key) {
    const path = getPath(key);
    return (await exists(path)) ? readFile(path, 'utf8') : null;
  },

  async removeItem(key) {
    await deleteFile(getPath(key));
    await deleteFile(getPath(key) + PARTIAL_SUFFIX);
  },

  /** Writes under another name and renames, so the file of `key` is never truncated. */
  async setItem(key, value) {
    const path = getPath(key);
    const partialPath = path + PARTIAL_SUFFIX;
    await createDirectory();
    try {
      await writeFile(partialPath, value, 'utf8');
      // Android's rename replaces the destination; iOS rejects when it exists.
      if (Platform.OS === 'ios') {
        await deleteFile(path);
      }
      await moveFile(partialPath, path);
    } catch (error) {
      await deleteFile(partialPath);
      throw error;
    }
  },
};
