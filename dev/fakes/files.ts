import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileService } from '../../src/services/files';

const KEY_PREFIX = 'fakeFiles.';

export interface FakeFiles extends FileService {
  /** A longer write is cut off at this size and rejects, as on a full disk. */
  setFreeBytes(freeBytes: number): void;
}

/** Keeps the files in AsyncStorage, so that they last as long as the rest of the app's device storage. */
export function createFakeFiles(): FakeFiles {
  let freeBytes = Number.MAX_SAFE_INTEGER;

  async function readText(fileName: string): Promise<string> {
    const text = await AsyncStorage.getItem(KEY_PREFIX + fileName);
    if (text === null) {
      throw new Error(`ENOENT: no such file: ${fileName}`);
    }
    return text;
  }

  return {
    async listFileNames() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter(key => key.startsWith(KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length));
    },
    readText,
    async writeText(fileName, text) {
      await AsyncStorage.setItem(KEY_PREFIX + fileName, text.slice(0, freeBytes));
      if (text.length > freeBytes) {
        throw new Error(`ENOSPC: no space left for ${fileName}`);
      }
    },
    deleteFile: fileName => AsyncStorage.removeItem(KEY_PREFIX + fileName),
    async getChecksum(fileName) {
      const characters = [...(await readText(fileName))];
      return String(characters.reduce((hash, character) => (Math.imul(hash, 31) + character.charCodeAt(0)) | 0, 0));
    },
    getFreeBytes: async () => freeBytes,
    setFreeBytes(value) {
      freeBytes = value;
    },
  };
}
