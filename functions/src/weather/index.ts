import { weatherEndpoint } from '@keelway/domain/weather';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { createLazyLoader } from '../lazyLoader';

export function createWeatherFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const loadForecastGetter = createLazyLoader(async () =>
    (await import('./forecastGetter')).createForecastGetter(dependencies),
  );

  return {
    [weatherEndpoint.name]: createCallable({
      endpoint: weatherEndpoint,
      accessLevel: 'guest',
      maxCallsPerMinute: 60,
      handleRequest: async ({ positions, forecastHours }) => {
        const getForecasts = await loadForecastGetter();
        return { forecasts: await getForecasts(positions, forecastHours) };
      },
    }),
  };
}
