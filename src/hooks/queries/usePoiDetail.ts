import { type PoiDetail, poiDetailEndpoint } from '@keelway/domain/places';
import type { UseQueryResult } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '../../services/QueryProvider';
import { useEndpointQuery } from './useEndpointQuery';

export function usePoiDetail(id: string | null): UseQueryResult<PoiDetail> {
  return useEndpointQuery(poiDetailEndpoint, id === null ? null : { kind: 'detail', id }, PERSISTED_QUERY_OPTIONS);
}
