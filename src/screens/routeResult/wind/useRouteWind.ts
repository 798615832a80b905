import type { BoatType } from '@keelway/domain/boat';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import { createPositionLookup } from '@keelway/domain/timing';
import {
  assessRouteWind,
  listForecastDistancesKm,
  type RouteForecast,
  type Trip,
  type WindAssessment,
} from '@keelway/domain/trip';
import { MAX_FORECAST_HOURS, weatherEndpoint } from '@keelway/domain/weather';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useEndpointQuery } from '../../../hooks/queries/useEndpointQuery';

const FORECAST_STALE_TIME_MS = 15 * MS_PER_MINUTE;

export interface RouteWind {
  query: UseQueryResult;
  /** Both are null until the forecasts have loaded. */
  forecasts: RouteForecast[] | null;
  assessment: WindAssessment | null;
}

/** Loads the forecasts along the route once, and assesses them for the trip's current timing. */
export function useRouteWind(trip: Trip, boatType: BoatType): RouteWind {
  const { encodedGeometry, distanceKm } = trip.route;
  const samples = useMemo(() => {
    const getPosition = createPositionLookup(encodedGeometry);
    return listForecastDistancesKm(distanceKm).map(sampleKm => ({
      distanceKm: sampleKm,
      position: getPosition(sampleKm),
    }));
  }, [encodedGeometry, distanceKm]);
  const query = useEndpointQuery(
    weatherEndpoint,
    { positions: samples.map(sample => sample.position), forecastHours: MAX_FORECAST_HOURS },
    // The Wind tab can mount after the request has failed, and tracking covers only the fields that were read before.
    { staleTime: FORECAST_STALE_TIME_MS, notifyOnChangeProps: ['data', 'error', 'isFetching'] },
  );
  const forecasts = useMemo(
    () => query.data?.forecasts.map((forecast, index) => ({ distanceKm: samples[index].distanceKm, forecast })) ?? null,
    [query.data, samples],
  );
  const assessment = useMemo(
    () => forecasts && assessRouteWind(forecasts, trip, boatType),
    [forecasts, trip, boatType],
  );
  return { query, forecasts, assessment };
}
