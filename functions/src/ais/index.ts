import { aisEndpoint } from '@keelway/domain/ais';
import { ApiError } from '@keelway/domain/api';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { requirePremium } from '../entitlement/entitlementStore';
import { readCellTargets } from './aisStore';
import { createIngestFunction } from './ingestFunction';
import { createTargetGetter } from './targetGetter';

export function createAisFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const { getFirestore, getNowMs, getSetting } = dependencies;
  const getTargets = createTargetGetter(async cellId => readCellTargets(await getFirestore(), cellId));

  return {
    [aisEndpoint.name]: createCallable({
      endpoint: aisEndpoint,
      accessLevel: 'account',
      maxCallsPerMinute: 120,
      handleRequest: async ({ bounds }, caller) => {
        await requirePremium(await getFirestore(), caller.uid, getNowMs());
        // Without a receiver, an empty list would claim that the water is clear.
        if (getSetting('AIS_INGEST_SECRET') === undefined) {
          throw new ApiError('FEED_UNAVAILABLE', 'The AIS feed has no receiver: AIS_INGEST_SECRET is missing');
        }
        return getTargets(bounds, getNowMs());
      },
    }),
    ingestAis: createIngestFunction(dependencies),
  };
}
