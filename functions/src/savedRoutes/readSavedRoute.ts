import { ApiError } from '@keelway/domain/api';
import { decodeRouteContent, type RouteContent, type SavedRoute, savedRouteSchema } from '@keelway/domain/savedRoute';
import { FIRESTORE_PATHS, parseDocument } from '@keelway/domain/storage';
import type { Firestore } from 'firebase-admin/firestore';

import { requireProfile } from '../account/profileStore';
import type { Caller } from '../callable/caller';

/** Returns one of the caller's saved routes with its content, or throws NOT_FOUND. */
export function readSavedRoute(
  firestore: Firestore,
  caller: Caller,
  routeId: string,
): Promise<{ route: SavedRoute; content: RouteContent }> {
  return firestore.runTransaction(
    async transaction => {
      await requireProfile(firestore, transaction, caller);
      const snapshot = await transaction.get(firestore.collection(FIRESTORE_PATHS.routes(caller.uid)).doc(routeId));
      if (!snapshot.exists) {
        throw new ApiError('NOT_FOUND', `The caller has no saved route with id ${routeId}`);
      }
      const chunks = await transaction.get(firestore.collection(FIRESTORE_PATHS.routeChunks(caller.uid, routeId)));
      return {
        route: parseDocument(savedRouteSchema, snapshot.data()),
        content: decodeRouteContent(chunks.docs.map(chunk => chunk.get('bytes'))),
      };
    },
    { readOnly: true },
  );
}
