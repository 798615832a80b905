import { ROUTE_TIMEOUT_SEC, routeEndpoint } from '@keelway/domain/route';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import { ROUTE_INSTANCE } from '../callable/instanceSizes';
import type { Dependencies } from '../dependencies';
import { createLazyLoader } from '../lazyLoader';

export function createRouteFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const loadCalculator = createLazyLoader(async () =>
    (await import('./routeCalculator')).createRouteCalculator(dependencies),
  );
  return {
    [routeEndpoint.name]: createCallable({
      endpoint: routeEndpoint,
      accessLevel: 'guest',
      maxCallsPerMinute: 60,
      runtimeOptions: { ...ROUTE_INSTANCE, timeoutSeconds: ROUTE_TIMEOUT_SEC },
      handleRequest: async request => (await loadCalculator())(request),
    }),
  };
}
