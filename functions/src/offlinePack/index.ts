import { createOfflinePackEndpoint, OFFLINE_PACK_TIMEOUT_SEC } from '@keelway/domain/offlinePack';
import { FIRESTORE_PATHS } from '@keelway/domain/storage';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import { ROUTE_INSTANCE } from '../callable/instanceSizes';
import type { Dependencies } from '../dependencies';
import { requirePremium } from '../entitlement/entitlementStore';
import { createLazyLoader } from '../lazyLoader';
import { readSavedRoute } from '../savedRoutes/readSavedRoute';

export function createOfflinePackFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const loadPackBuilder = createLazyLoader(async () => (await import('./packBuilder')).createPackBuilder(dependencies));

  return {
    [createOfflinePackEndpoint.name]: createCallable({
      endpoint: createOfflinePackEndpoint,
      accessLevel: 'account',
      maxCallsPerMinute: 20,
      runtimeOptions: { ...ROUTE_INSTANCE, concurrency: 4, timeoutSeconds: OFFLINE_PACK_TIMEOUT_SEC },
      handleRequest: async ({ routeId }, caller) => {
        const firestore = await dependencies.getFirestore();
        await requirePremium(firestore, caller.uid, dependencies.getNowMs());
        const { content } = await readSavedRoute(firestore, caller, routeId);
        const buildPack = await loadPackBuilder();
        const pack = await buildPack(routeId, content);
        await firestore.collection(FIRESTORE_PATHS.routes(caller.uid)).doc(routeId).update({ offline: true });
        return { pack };
      },
    }),
  };
}
