import { fuelPricesEndpoint, publishFuelPricesEndpoint } from '@keelway/domain/fuel';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { findFuelPrices, publishFuelPrices } from './fuelPriceStore';

const MAX_PUBLISH_BODY_BYTES = 256 * 1024;

export function createFuelPriceFunctions({ getFirestore }: Dependencies): Record<string, HttpsFunction> {
  return {
    [fuelPricesEndpoint.name]: createCallable({
      endpoint: fuelPricesEndpoint,
      accessLevel: 'guest',
      handleRequest: async ({ position }) => ({ prices: await findFuelPrices(await getFirestore(), position) }),
    }),
    [publishFuelPricesEndpoint.name]: createCallable({
      endpoint: publishFuelPricesEndpoint,
      accessLevel: 'editor',
      maxBodyBytes: MAX_PUBLISH_BODY_BYTES,
      handleRequest: async ({ stations }) => {
        await publishFuelPrices(await getFirestore(), stations);
        return { publishedCount: stations.length };
      },
    }),
  };
}
