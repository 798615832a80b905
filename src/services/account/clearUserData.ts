import type { QueryClient } from '@tanstack/react-query';

import { endSession } from '../../stores/accountStore';
import { clearMapCamera } from '../../stores/mapCameraStore';
import { resetMemoryStores } from '../../stores/memoryStore';
import { clearRecentPlaces } from '../../stores/recentPlaceStore';
import type { AppServices } from '../AppServices';
import { checkPacks } from '../offlinePacks';
import { ACCOUNT_QUERY_KEY } from './AccountClient';

/** Removes from the device whatever belongs to the account that has signed out, or reveals where its user has been. */
export async function clearUserData(
  { files, sharing }: Pick<AppServices, 'files' | 'sharing'>,
  queryClient: QueryClient,
): Promise<void> {
  endSession();
  clearMapCamera();
  clearRecentPlaces();
  resetMemoryStores();
  queryClient.removeQueries({ queryKey: ACCOUNT_QUERY_KEY });
  await Promise.all([queryClient.resetQueries(), checkPacks(files, []), sharing.deleteSharedFiles()]);
}
