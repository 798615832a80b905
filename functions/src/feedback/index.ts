import { feedbackEndpoint } from '@keelway/domain/feedback';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { storeFeedback } from './storeFeedback';

export function createFeedbackFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    [feedbackEndpoint.name]: createCallable({
      endpoint: feedbackEndpoint,
      accessLevel: 'guest',
      handleRequest: async (request, caller) => {
        await storeFeedback(dependencies, request, caller);
        return {};
      },
    }),
  };
}
