import type { Entitlement } from '@keelway/domain/entitlement';
import { FIRESTORE_PATHS, toDocument } from '@keelway/domain/storage';
import { formatInstant, MS_PER_DAY } from '@keelway/domain/time';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getUserByEmail, getVerifiedUser } from './userLookup';

/** Replaces the account's entitlement with one that lasts through `lastDate`, a UTC date as YYYY-MM-DD. */
export async function grantPremium(auth: Auth, firestore: Firestore, email: string, lastDate: string): Promise<void> {
  const expiresAtMs = Date.parse(lastDate) + MS_PER_DAY;
  if (!z.iso.date().safeParse(lastDate).success || expiresAtMs <= Date.now()) {
    throw new Error(`last-date must be today or later, as YYYY-MM-DD, not "${lastDate}"`);
  }
  const { uid } = await getVerifiedUser(auth, email);
  const entitlement: Entitlement = {
    userId: uid,
    tier: 'premium',
    productTerm: null,
    expiresAt: formatInstant(expiresAtMs),
    state: 'active',
    purchaseId: null,
  };
  await firestore.doc(FIRESTORE_PATHS.entitlement(uid)).set(toDocument(entitlement));
}

export async function revokePremium(auth: Auth, firestore: Firestore, email: string): Promise<void> {
  const { uid } = await getUserByEmail(auth, email);
  await firestore.doc(FIRESTORE_PATHS.entitlement(uid)).delete();
}
