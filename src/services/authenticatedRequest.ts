import { ApiError, hasErrorCode } from '@keelway/domain/api';

import type { ConnectivityService } from './connectivity';
import type { IdTokenSource } from './idToken';
import { withTimeout } from './withTimeout';

export interface RequestDependencies {
  connectivity: ConnectivityService;
  getIdToken: IdTokenSource;
}

/** Calls `sendRequest` with the ID token, and once more with a refreshed one if it rejects with UNAUTHENTICATED. */
export async function runAuthenticatedRequest<Result>(
  { connectivity, getIdToken }: RequestDependencies,
  sendRequest: (idToken: string) => Promise<Result>,
  timeoutMs?: number,
): Promise<Result> {
  if (!connectivity.isOnline()) {
    throw new ApiError('NETWORK', 'The device is offline');
  }
  const attempts = getIdToken({ forceRefresh: false })
    .then(sendRequest)
    .catch((error: unknown) =>
      hasErrorCode(error, 'UNAUTHENTICATED')
        ? getIdToken({ forceRefresh: true }).then(sendRequest)
        : Promise.reject(error),
    );
  return withTimeout(attempts, timeoutMs);
}
