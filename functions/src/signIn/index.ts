import { requestCodeEndpoint, verifyCodeEndpoint } from '@keelway/domain/account';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export function createSignInFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    [requestCodeEndpoint.name]: createCallable({
      endpoint: requestCodeEndpoint,
      accessLevel: 'guest',
      handleRequest: async (request, caller) => {
        await requestCode(dependencies, request, caller);
        return {};
      },
    }),
    [verifyCodeEndpoint.name]: createCallable({
      endpoint: verifyCodeEndpoint,
      accessLevel: 'guest',
      maxCallsPerMinute: 30,
      handleRequest: request => verifyCode(dependencies, request),
    }),
  };
}
