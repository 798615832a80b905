import { exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';

import { nativeFiles } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

it('writes into a directory that is excluded from backups', async () => {
  await nativeFiles.writeText('pack.json', '{}');
  expect(mkdir).toHaveBeenCalledWith('/documents/underway', { NSURLIsExcludedFromBackupKey: true });
  expect(writeFile).toHaveBeenCalledWith('/documents/underway/pack.json', '{}', 'utf8');
});

it('does not unlink a missing file, which the library rejects', async () => {
  jest.mocked(exists).mockResolvedValue(false);
  await nativeFiles.deleteFile('pack.json');
  expect(unlink).not.toHaveBeenCalled();
});
