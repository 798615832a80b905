import { tidesEndpoint } from '@keelway/domain/tide';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import { LOOKUP_INSTANCE } from '../callable/instanceSizes';
import type { Dependencies } from '../dependencies';

export function createTideFunctions({ getNowMs }: Dependencies): Record<string, HttpsFunction> {
  return {
    [tidesEndpoint.name]: createCallable({
      endpoint: tidesEndpoint,
      accessLevel: 'guest',
      runtimeOptions: LOOKUP_INSTANCE,
      handleRequest: async ({ position }) => {
        const { predictTides } = await import('./predictTides');
        return { prediction: predictTides(position, getNowMs()) };
      },
    }),
  };
}
