import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileService } from '../files';

const DIRECTORY = `${DocumentDirectoryPath}/underway`;

function getPath(fileName: string): string {
  return `${DIRECTORY}/${fileName}`;
}

/** The files can be downloaded again, so they stay out of iCloud backups. */
function createDirectory(): Promise<void> {
  return mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

/** Deletes a file, or a directory with its content. The library rejects a path that does not exist. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const nativeFiles: FileService = {
  async listFileNames() {
    await createDirectory();
    return readdir(DIRECTORY);
  },
  readText: fileName => readFile(getPath(fileName), 'utf8'),
  async writeText(fileName, text) {
    await createDirectory();
    await writeFile(getPath(fileName), text, 'utf8');
  },
  deleteFile: fileName => deletePath(getPath(fileName)),
  getChecksum: fileName => hash(getPath(fileName), 'sha256'),
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
};
