import { waterLevelsEndpoint } from '@keelway/domain/waterLevel';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { createLazyLoader } from '../lazyLoader';

export function createWaterLevelFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const loadWaterLevelGetter = createLazyLoader(async () =>
    (await import('./waterLevelGetter')).createWaterLevelGetter(dependencies),
  );

  return {
    [waterLevelsEndpoint.name]: createCallable({
      endpoint: waterLevelsEndpoint,
      accessLevel: 'guest',
      maxCallsPerMinute: 60,
      handleRequest: async ({ position, radiusKm }) => {
        const getWaterLevels = await loadWaterLevelGetter();
        return { levels: await getWaterLevels(position, radiusKm) };
      },
    }),
  };
}
