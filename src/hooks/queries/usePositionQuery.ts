import type { Endpoint, RequestInput, ResponseOf } from '@keelway/domain/api';
import { getDistanceM, type LatLng } from '@keelway/domain/geo';
import {
  type QueryClient,
  type QueryState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '../../services/queryPersistence';
import { useServices } from '../../services/ServicesContext';

/** A cached copy for a position this close is the fallback when a read fails. */
const MAX_FALLBACK_DISTANCE_M = 10_000;

export type PositionQuery<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'dataUpdatedAt' | 'error' | 'isError' | 'isFetching' | 'refetch'
>;

function findNearestCopy<Data>(
  queryClient: QueryClient,
  keyPrefix: string[],
  position: LatLng,
): QueryState<Data> | undefined {
  const [nearest] = queryClient
    .getQueriesData<Data>({ queryKey: keyPrefix })
    .filter(([, data]) => data !== undefined)
    .map(([queryKey]) => ({ queryKey, distanceM: getDistanceM(position, queryKey[keyPrefix.length] as LatLng) }))
    .filter(({ distanceM }) => distanceM <= MAX_FALLBACK_DISTANCE_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest && queryClient.getQueryState<Data>(nearest.queryKey);
}

/**
 * Reads data that describes the area around `position`, and keeps it on the device. The map's centre rarely returns to
 * the same point, so a failed read falls back to the nearest cached copy. `request` must depend on `position` alone.
 */
export function usePositionQuery<T extends Endpoint>(
  endpoint: T,
  position: LatLng,
  request: RequestInput<T>,
  refetchIntervalMs: number | false,
): PositionQuery<ResponseOf<T>> {
  const { api } = useServices().backend;
  const queryClient = useQueryClient();
  const keyPrefix = [endpoint.name, 'byPosition'];
  const { data, dataUpdatedAt, error, isError, isFetching, refetch } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...keyPrefix, position],
    queryFn: ({ signal }) => api.call(endpoint, request, { signal }),
    refetchInterval: refetchIntervalMs,
  });
  const copy =
    isError && data === undefined ? findNearestCopy<ResponseOf<T>>(queryClient, keyPrefix, position) : undefined;
  return {
    data: copy?.data ?? data,
    dataUpdatedAt: copy?.dataUpdatedAt ?? dataUpdatedAt,
    error,
    isError,
    isFetching,
    refetch,
  };
}
