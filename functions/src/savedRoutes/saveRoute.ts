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

import { requireProfile } from '../account/profileStore';
import type { Caller } from '../callable/caller';
import type { Dependencies } from '../dependencies';
import { parseEntitlementSnapshot } from '../entitlement/entitlementStore';

/** Keeps one save within Firestore's 10 MiB for a transaction, and the chunk ids to one digit, which sorts in order. */
const MAX_CHUNK_COUNT = 10;

/** Saves a route within the caller's limit. A request whose `id` is already saved returns that route. */
export async function saveRoute(
  { getFirestore, getNowMs }: Pick<Dependencies, 'getFirestore' | 'getNowMs'>,
  { content, ...fields }: ParsedRequest<typeof saveRouteEndpoint>,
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
  const chunkCollection = firestore.collection(FIRESTORE_PATHS.routeChunks(caller.uid, route.id));
  return firestore.runTransaction(async transaction => {
    await requireProfile(firestore, transaction, caller);
    const [routeSnapshot, entitlementSnapshot] = await transaction.getAll(
      routes.doc(route.id),
      firestore.doc(FIRESTORE_PATHS.entitlement(caller.uid)),
    );
    if (routeSnapshot.exists) {
      return parseDocument(savedRouteSchema, routeSnapshot.data());
    }

    const { maxSavedRouteCount } = getAccess(parseEntitlementSnapshot(entitlementSnapshot), getNowMs());
    if (Number.isFinite(maxSavedRouteCount)) {
      const savedRoutes = await transaction.get(routes.select().limit(maxSavedRouteCount));
      if (savedRoutes.size >= maxSavedRouteCount) {
        throw new ApiError('ROUTE_LIMIT_REACHED', `The entitlement allows ${maxSavedRouteCount} saved routes`);
      }
    }

    transaction.create(routeSnapshot.ref, toDocument(route));
    chunks.forEach((bytes, index) => transaction.set(chunkCollection.doc(String(index)), toDocument({ bytes })));
    return route;
  });
}
