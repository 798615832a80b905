import type { Endpoint, RequestInput, ResponseOf } from '@keelway/domain/api';
import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';

type EndpointQueryOptions<T extends Endpoint> = Omit<UseQueryOptions<ResponseOf<T>>, 'queryKey' | 'queryFn'>;

/** Reads from a function. A null `request` disables the query. */
export function useEndpointQuery<T extends Endpoint>(
  endpoint: T,
  request: RequestInput<T> | null,
  options: EndpointQueryOptions<T> = {},
): UseQueryResult<ResponseOf<T>> {
  const { api } = useServices().backend;
  return useQuery({
    ...options,
    queryKey: [endpoint.name, request],
    queryFn: request === null ? skipToken : ({ signal }) => api.call(endpoint, request, { signal }),
  });
}
