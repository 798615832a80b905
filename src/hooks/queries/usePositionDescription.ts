import type { LatLng } from '@keelway/domain/geo';
import { type PositionDescription, reverseGeocodeEndpoint } from '@keelway/domain/places';
import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiClient } from '../../services/apiClient';
import { useServices } from '../../services/ServicesContext';
import { nameStop, usePlannerStore } from '../../stores/plannerStore';

function getDescriptionOptions(api: ApiClient, position: LatLng): UseQueryOptions<PositionDescription> {
  return {
    queryKey: [reverseGeocodeEndpoint.name, { position }],
    queryFn: ({ signal }) => api.call(reverseGeocodeEndpoint, { position }, { signal }),
    staleTime: Infinity,
  };
}

/** What lies at `position`; undefined while it loads, and when it cannot be loaded. */
export function usePositionDescription(position: LatLng, isEnabled = true): PositionDescription | undefined {
  const { api } = useServices().backend;
  const { data } = useQuery({ ...getDescriptionOptions(api, position), enabled: isEnabled });
  return isEnabled ? data : undefined;
}

/** Names the planner's stops that were set by position alone. */
export function useStopNaming(): void {
  const { api } = useServices().backend;
  const stops = usePlannerStore(planner => planner.stops);
  const positions = stops.flatMap(stop => (stop?.name === null ? [stop.position] : []));
  // A round trip has one position twice, and `useQueries` needs distinct keys.
  const distinctPositions = [...new Map(positions.map(position => [JSON.stringify(position), position])).values()];
  const results = useQueries({ queries: distinctPositions.map(position => getDescriptionOptions(api, position)) });
  useEffect(() => {
    results.forEach(({ data }, index) => data?.name && nameStop(distinctPositions[index], data.name));
  });
}
