import type { UserPreferences, UserProfile } from '@keelway/domain/account';
import { type Entitlement, entitlementSchema } from '@keelway/domain/entitlement';
import { FIRESTORE_PATHS, parseDocument } from '@keelway/domain/storage';
import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';

import type { AccountDatabase } from './firestoreRequest';

export type ProfileChanges = Partial<UserPreferences & Pick<UserProfile, 'displayName'>>;

export function updateUserProfile({ firestore, uid }: AccountDatabase, changes: ProfileChanges): Promise<void> {
  return updateDoc(doc(firestore, FIRESTORE_PATHS.user(uid)), changes);
}

export async function readEntitlement({ firestore, uid }: AccountDatabase): Promise<Entitlement | null> {
  const snapshot = await getDoc(doc(firestore, FIRESTORE_PATHS.entitlement(uid)));
  return snapshot.exists() ? parseDocument(entitlementSchema, snapshot.data()) : null;
}
