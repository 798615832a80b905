import type { SharedFile, SharingService } from '../../src/services/sharing';

export interface FakeSharing extends SharingService {
  sharedFiles: SharedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    shareFile: async file => void sharedFiles.push(file),
    deleteSharedFiles: async () => void sharedFiles.splice(0),
  };
}
