import { corridorPoisEndpoint, type CorridorPois } from '@keelway/domain/places';
import type { RouteResponse } from '@keelway/domain/route';
import { createTripTimer, MOORING_RADIUS_M, MOORING_TYPES, type Trip } from '@keelway/domain/trip';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useEndpointQuery } from '../../hooks/queries/useEndpointQuery';

export interface TripPlanning {
  /** The route timed for its departure, in day stages when they are on and the moorings have loaded. */
  trip: Trip;
  /** Times another departure with the same stage settings. */
  timeDeparture(departureMs: number): Trip;
  /** Null while the trip is not split into days. */
  hoursPerDay: number | null;
  setHoursPerDay(hoursPerDay: number | null): void;
  mooringQuery: UseQueryResult<CorridorPois>;
}

export function useTrip(response: RouteResponse): TripPlanning {
  const [hoursPerDay, setHoursPerDay] = useState<number | null>(null);
  const { encodedGeometry } = response;
  const mooringQuery = useEndpointQuery(
    corridorPoisEndpoint,
    hoursPerDay === null
      ? null
      : { kind: 'corridor', encodedGeometry, radiusM: MOORING_RADIUS_M, types: [...MOORING_TYPES] },
    { staleTime: Infinity },
  );
  const moorings = mooringQuery.data?.pois;
  const timeTrip = useMemo(() => createTripTimer(response), [response]);
  const timeDeparture = useCallback(
    (departureMs: number) => timeTrip(departureMs, hoursPerDay !== null && moorings ? { hoursPerDay, moorings } : null),
    [timeTrip, hoursPerDay, moorings],
  );
  const trip = useMemo(() => timeDeparture(Date.parse(response.departureAt)), [timeDeparture, response.departureAt]);
  return { trip, timeDeparture, hoursPerDay, setHoursPerDay, mooringQuery };
}
