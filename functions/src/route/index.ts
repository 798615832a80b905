import { ROUTE_TIMEOUT_SEC, routeEndpoint } from '@keelway/domain/route';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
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
      runtimeOptions: { timeoutSeconds: ROUTE_TIMEOUT_SEC, memory: '1GiB', concurrency: 8 },
      handleRequest: async request => (await loadCalculator())(request),
    }),
  };
}
