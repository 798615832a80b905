import { ApiError } from '@keelway/domain/api';
import { getRouteLine, type LatLng, METERS_PER_KM } from '@keelway/domain/geo';
import { OFFLINE_PACK_FORMAT_VERSION, type OfflinePack } from '@keelway/domain/offlinePack';
import { POI_TYPES } from '@keelway/domain/places';
import type { RouteContent } from '@keelway/domain/savedRoute';
import type { TidePrediction } from '@keelway/domain/tide';
import { formatInstant } from '@keelway/domain/time';
import { createPositionLookup } from '@keelway/domain/timing';
import { listEvenDistancesKm } from '@keelway/domain/trip';
import { MAX_FORECAST_HOURS, MAX_WEATHER_POSITION_COUNT } from '@keelway/domain/weather';
import { readOpenWater } from '@keelway/router/format/mesh';
import { findCorridorPois, Places } from '@keelway/router/places';

import type { Dependencies } from '../dependencies';
import { catchFeedFailure } from '../feeds/feedClient';
import { predictTides } from '../tides/predictTides';
import { createForecastGetter } from '../weather/forecastGetter';
import { createChartTiles } from './chartTiles';

const MAX_ROUTE_LENGTH_KM = 5000;
const POI_RADIUS_M = 2000;
const CHART_SAMPLE_SPACING_KM = 2;
const FORECAST_SPACING_KM = 40;

type BuildPack = (routeId: string, content: RouteContent) => Promise<OfflinePack>;

function predictStationTides(positions: LatLng[], nowMs: number): TidePrediction[] {
  const predictions = positions.flatMap(position => predictTides(position, nowMs) ?? []);
  return [...new Map(predictions.map(prediction => [prediction.station.name, prediction])).values()];
}

/** Loads the network files, so create it once per instance. */
export function createPackBuilder(
  dependencies: Pick<Dependencies, 'getNowMs' | 'getSetting' | 'networkDirectory'>,
): BuildPack {
  const places = new Places(dependencies.networkDirectory);
  const mesh = readOpenWater(dependencies.networkDirectory)?.mesh ?? null;
  const getForecasts = createForecastGetter(dependencies);

  return async (routeId, content) => {
    const { encodedGeometry } = content.response;
    const { points, distancesM } = getRouteLine(encodedGeometry);
    const lengthKm = distancesM[distancesM.length - 1] / METERS_PER_KM;
    if (Math.round(lengthKm) > MAX_ROUTE_LENGTH_KM) {
      throw new ApiError(
        'INVALID_REQUEST',
        `The route is ${Math.round(lengthKm)} km long; the limit is ${MAX_ROUTE_LENGTH_KM} km`,
      );
    }

    const nowMs = dependencies.getNowMs();
    const getPosition = createPositionLookup(encodedGeometry);
    const chartPositions = listEvenDistancesKm(lengthKm, CHART_SAMPLE_SPACING_KM).map(getPosition);
    const forecastDistancesKm = listEvenDistancesKm(lengthKm, FORECAST_SPACING_KM, MAX_WEATHER_POSITION_COUNT);
    const forecastPositions = forecastDistancesKm.map(getPosition);
    // A pack without weather is still worth having.
    const forecasts = (await catchFeedFailure(getForecasts(forecastPositions, MAX_FORECAST_HOURS))) ?? [];
    return {
      formatVersion: OFFLINE_PACK_FORMAT_VERSION,
      routeId,
      createdAt: formatInstant(nowMs),
      content,
      pois: findCorridorPois(places, points, { radiusM: POI_RADIUS_M, types: POI_TYPES }).pois,
      chartTiles: createChartTiles(places.getWaterways(), mesh, chartPositions),
      forecasts: forecasts.map((forecast, index) => ({ ...forecast, distanceKm: forecastDistancesKm[index] })),
      tides: predictStationTides(forecastPositions, nowMs),
    };
  };
}
