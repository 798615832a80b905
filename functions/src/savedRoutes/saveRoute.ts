import { ApiError, type ParsedRequest } from '@keelway/domain/api';
import { getAccess } from '@keelway/domain/entitlement';
import {
  encodeRouteContent,
  type SavedRoute,
  savedRouteSchema,
  type saveRouteEndpoint,
  summarizeRoute,
} from '@keelway/domain/savedRoute';
import { FIRESTORE_PATHS, parseDocument, toDocument } from '@keelway/domain/storage';
import { formatInstant } from '@keelway/domain/time';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { requireProfile } from '../account/profileStore';
import type { Caller } from '../callable/caller';
import type { Dependencies } from '../dependencies';
import { parseEntitlementSnapshot } from '../entitlement/entitlementStore';

/** Keeps one save within Firestore's 10 MiB for a transaction, and the chunk ids to one digit, which sorts in order. */
const MAX_CHUNK_COUNT = 10;

async function requireFreeSlot(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  nowMs: number,
): Promise<void> {
  const entitlement = parseEntitlementSnapshot(await transaction.get(firestore.doc(FIRESTORE_PATHS.entitlement(uid))));
  const { maxSavedRouteCount } = getAccess(entitlement, nowMs);
  if (maxSavedRouteCount === Infinity) {
    return;
  }
  const routes = firestore.collection(FIRESTORE_PATHS.routes(uid));
  const savedRoutes = await transaction.get(routes.select().limit(maxSavedRouteCount));
  if (savedRoutes.size >= maxSavedRouteCount) {
    throw new ApiError('ROUTE_LIMIT_REACHED', `The entitlement allows ${maxSavedRouteCount} saved routes`);
  }
}

/** Saves a route within the caller's limit. A request whose `id` is already saved returns that route. */
export async function saveRoute(
  { getFirestore, getNowMs }: Pick<Dependencies, 'getFirestore' | 'getNowMs'>,
  { content, replacedRouteId, ...fields }: ParsedRequest<typeof saveRouteEndpoint>,
  caller: Caller,
): Promise<SavedRoute> {
  const chunks = encodeRouteContent(content);
  if (chunks.length > MAX_CHUNK_COUNT) {
    throw new ApiError('INVALID_REQUEST', `content needs ${chunks.length} chunks; the limit is ${MAX_CHUNK_COUNT}`);
  }
  const route: SavedRoute = {
    ...fields,
    ...summarizeRoute(content),
    userId: caller.uid,
    offline: false,
    createdAt: formatInstant(getNowMs()),
    chunkCount: chunks.length,
  };

  const firestore = await getFirestore();
  const routes = firestore.collection(FIRESTORE_PATHS.routes(caller.uid));
  const getChunkReference = (routeId: string, chunkIndex: number): DocumentReference =>
    firestore.collection(FIRESTORE_PATHS.routeChunks(caller.uid, routeId)).doc(String(chunkIndex));
  return firestore.runTransaction(async transaction => {
    await requireProfile(firestore, transaction, caller);
    const routeSnapshot = await transaction.get(routes.doc(route.id));
    if (routeSnapshot.exists) {
      return parseDocument(savedRouteSchema, routeSnapshot.data());
    }

    const replacedSnapshot = replacedRouteId === undefined ? null : await transaction.get(routes.doc(replacedRouteId));
    if (replacedSnapshot?.exists) {
      transaction.delete(replacedSnapshot.ref);
      for (let chunkIndex = 0; chunkIndex < replacedSnapshot.get('chunkCount'); chunkIndex += 1) {
        transaction.delete(getChunkReference(replacedSnapshot.id, chunkIndex));
      }
    } else {
      await requireFreeSlot(firestore, transaction, caller.uid, getNowMs());
    }

    transaction.create(routeSnapshot.ref, toDocument(route));
    chunks.forEach((bytes, chunkIndex) =>
      transaction.set(getChunkReference(route.id, chunkIndex), toDocument({ bytes })),
    );
    return route;
  });
}
