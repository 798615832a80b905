import { isPoiType, type Place, type PoiDetail, poiDetailEndpoint } from '@keelway/domain/places';
import type { UseQueryResult } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '../../services/queryPersistence';
import { useEndpointQuery } from './useEndpointQuery';

export function usePoiDetail({ poiId, kind, position }: Place): UseQueryResult<PoiDetail> {
  const request =
    poiId !== null && isPoiType(kind) ? ({ kind: 'detail', id: poiId, type: kind, position } as const) : null;
  return useEndpointQuery(poiDetailEndpoint, request, PERSISTED_QUERY_OPTIONS);
}
