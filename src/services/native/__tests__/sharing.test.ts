import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { nativeSharing } from '../sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

it('shares the file that it has written, by its encoded URL', async () => {
  await nativeSharing.shareFile({ fileName: 'Mölln.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' });
  expect(writeFile).toHaveBeenCalledWith('/caches/shared/Mölln.gpx', '<gpx/>', 'utf8');
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: 'file:///caches/shared/M%C3%B6lln.gpx' }));
});

it('deletes the directory of the shared files', async () => {
  await nativeSharing.deleteSharedFiles();
  expect(unlink).toHaveBeenCalledWith('/caches/shared');
});
