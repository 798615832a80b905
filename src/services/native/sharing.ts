import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { SharingService } from '../sharing';
import { deletePath } from './files';

/** react-native-share's file provider on Android exposes the cache directory. */
const DIRECTORY = `${CachesDirectoryPath}/shared`;

export const nativeSharing: SharingService = {
  async shareFile({ fileName, mimeType, text }) {
    await mkdir(DIRECTORY);
    await writeFile(`${DIRECTORY}/${fileName}`, text, 'utf8');
    await Share.open({
      url: `file://${DIRECTORY}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  deleteSharedFiles: () => deletePath(DIRECTORY),
};
