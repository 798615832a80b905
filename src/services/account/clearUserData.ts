import type { QueryClient } from '@tanstack/react-query';

import { clearAccountStores } from '../../stores/accountStore';
import { resetMemoryStores } from '../../stores/createStore';
import { clearRecentPlaces } from '../../stores/recentPlaceStore';
import { ACCOUNT_QUERY_KEY } from './AccountClient';

/** Removes from the device whatever belongs to the account that has signed out or was deleted. */
export function clearUserData(queryClient: QueryClient): void {
  clearAccountStores();
  clearRecentPlaces();
  resetMemoryStores();
  queryClient.removeQueries({ queryKey: ACCOUNT_QUERY_KEY });
  // The other queries tell where the user has been.
  void queryClient.resetQueries();
}
