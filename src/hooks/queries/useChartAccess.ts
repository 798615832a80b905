import type { ResponseOf } from '@keelway/domain/api';
import { createTileTokenEndpoint } from '@keelway/domain/places';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import type { UseQueryResult } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '../../services/queryPersistence';
import { useEndpointQuery } from './useEndpointQuery';

/** A token lasts at least an hour. Refreshing by interval does not depend on the device's clock being right. */
const REFRESH_INTERVAL_MS = 25 * MS_PER_MINUTE;
const RETRY_INTERVAL_MS = MS_PER_MINUTE;

/** The token for the nautical tiles, and the credits of the data. */
export function useChartAccess(): UseQueryResult<ResponseOf<typeof createTileTokenEndpoint>> {
  return useEndpointQuery(
    createTileTokenEndpoint,
    {},
    {
      ...PERSISTED_QUERY_OPTIONS,
      staleTime: REFRESH_INTERVAL_MS,
      refetchInterval: query => (query.state.status === 'error' ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
    },
  );
}
