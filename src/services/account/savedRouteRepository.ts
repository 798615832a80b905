import { ApiError } from '@keelway/domain/api';
import { decodeRouteContent, type RouteContent, type SavedRoute, savedRouteSchema } from '@keelway/domain/savedRoute';
import { FIRESTORE_PATHS, parseDocument } from '@keelway/domain/storage';
import { collection, doc, getDocs, orderBy, query, updateDoc, writeBatch } from 'firebase/firestore/lite';

import type { AccountDatabase } from './firestoreRequest';

/** Mutations in this scope run in order, so a deletion frees its slot before a later save counts the routes. */
export const SAVED_ROUTES_SCOPE = { id: 'savedRoutes' };

/** Returns the routes, newest first. */
export async function readSavedRoutes({ firestore, uid }: AccountDatabase): Promise<SavedRoute[]> {
  const routes = collection(firestore, FIRESTORE_PATHS.routes(uid));
  const { docs } = await getDocs(query(routes, orderBy('createdAt', 'desc')));
  return docs.map(snapshot => parseDocument(savedRouteSchema, snapshot.data()));
}

export async function readRouteContent({ firestore, uid }: AccountDatabase, routeId: string): Promise<RouteContent> {
  const chunks = await getDocs(collection(firestore, FIRESTORE_PATHS.routeChunks(uid, routeId)));
  if (chunks.empty) {
    throw new ApiError('NOT_FOUND', `The route ${routeId} has no chunks`);
  }
  return decodeRouteContent(chunks.docs.map(chunk => chunk.get('bytes').toUint8Array()));
}

export function renameSavedRoute({ firestore, uid }: AccountDatabase, routeId: string, name: string): Promise<void> {
  return updateDoc(doc(firestore, FIRESTORE_PATHS.routes(uid), routeId), { name });
}

export function deleteSavedRoute({ firestore, uid }: AccountDatabase, route: SavedRoute): Promise<void> {
  const batch = writeBatch(firestore).delete(doc(firestore, FIRESTORE_PATHS.routes(uid), route.id));
  for (let index = 0; index < route.chunkCount; index += 1) {
    batch.delete(doc(firestore, FIRESTORE_PATHS.routeChunks(uid, route.id), String(index)));
  }
  return batch.commit();
}
