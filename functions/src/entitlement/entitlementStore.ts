import { ApiError } from '@keelway/domain/api';
import { type Entitlement, entitlementSchema, getAccess } from '@keelway/domain/entitlement';
import { FIRESTORE_PATHS, parseDocument } from '@keelway/domain/storage';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

export function parseEntitlementSnapshot(snapshot: DocumentSnapshot): Entitlement | null {
  return snapshot.exists ? parseDocument(entitlementSchema, snapshot.data()) : null;
}

/** Throws PREMIUM_REQUIRED unless the stored entitlement of `uid` allows premium features at `nowMs`. */
export async function requirePremium(firestore: Firestore, uid: string, nowMs: number): Promise<void> {
  const snapshot = await firestore.doc(FIRESTORE_PATHS.entitlement(uid)).get();
  const access = getAccess(parseEntitlementSnapshot(snapshot), nowMs);
  if (!access.isPremium) {
    throw new ApiError('PREMIUM_REQUIRED', `The entitlement's state is ${access.state}; active or grace is required`);
  }
}
