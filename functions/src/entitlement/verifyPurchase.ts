import { createHash } from 'node:crypto';

import { ApiError } from '@keelway/domain/api';
import { type Entitlement, isPremiumState, selectEntitlement } from '@keelway/domain/entitlement';
import { FIRESTORE_PATHS, toDocument } from '@keelway/domain/storage';

import { requireProfile } from '../account/profileStore';
import type { Caller } from '../callable/caller';
import type { Dependencies } from '../dependencies';
import { parseEntitlementSnapshot } from './entitlementStore';

/** Binds each store purchase to the first account that presented it. */
export const PURCHASE_COLLECTION = 'purchases';

/** Writes the entitlement that `receipt` proves, and returns the entitlement that the caller then has. */
export async function verifyPurchase(
  { getFirestore, getNowMs, receiptVerifier }: Pick<Dependencies, 'getFirestore' | 'getNowMs' | 'receiptVerifier'>,
  receipt: string,
  caller: Caller,
): Promise<Entitlement> {
  const purchase = await receiptVerifier.verifyReceipt(receipt, caller.uid);
  const verified: Entitlement = {
    ...purchase,
    userId: caller.uid,
    tier: isPremiumState(purchase.state) ? 'premium' : 'free',
  };

  const firestore = await getFirestore();
  // A store's id may hold characters that a document id must not.
  const documentId = createHash('sha256').update(purchase.purchaseId).digest('hex');
  return firestore.runTransaction(async transaction => {
    await requireProfile(firestore, transaction, caller);
    const [purchaseSnapshot, entitlementSnapshot] = await transaction.getAll(
      firestore.collection(PURCHASE_COLLECTION).doc(documentId),
      firestore.doc(FIRESTORE_PATHS.entitlement(caller.uid)),
    );
    if (purchaseSnapshot.exists && purchaseSnapshot.get('userId') !== caller.uid) {
      throw new ApiError('RECEIPT_REJECTED', 'The purchase belongs to another account');
    }
    const entitlement = selectEntitlement(parseEntitlementSnapshot(entitlementSnapshot), verified, getNowMs());
    transaction.set(purchaseSnapshot.ref, toDocument({ userId: caller.uid }));
    transaction.set(entitlementSnapshot.ref, toDocument(entitlement));
    return entitlement;
  });
}
