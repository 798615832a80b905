import { type UserPreferences, type UserProfile, userProfileSchema } from '@keelway/domain/account';
import { ApiError } from '@keelway/domain/api';
import { FIRESTORE_PATHS } from '@keelway/domain/storage';

import type { Caller } from '../callable/caller';
import type { Dependencies } from '../dependencies';
import { findUser } from './findUser';
import {
  createProfileDocument,
  getSessionsValidSinceSec,
  parseProfileSnapshot,
  requireValidSession,
} from './profileStore';

export async function createUserProfile(
  { auth, getFirestore, getNowMs }: Pick<Dependencies, 'auth' | 'getFirestore' | 'getNowMs'>,
  preferences: UserPreferences,
  caller: Caller,
): Promise<UserProfile> {
  const firestore = await getFirestore();
  const reference = firestore.doc(FIRESTORE_PATHS.user(caller.uid));
  return firestore.runTransaction(async transaction => {
    const existingProfile = parseProfileSnapshot(await transaction.get(reference), caller);
    // Looked up under the document's lock, so a concurrent deleteAccount removes whatever this transaction creates.
    const user = await findUser(auth.getUser(caller.uid));
    if (!user) {
      throw new ApiError('UNAUTHENTICATED', 'The account of the ID token was deleted');
    }
    requireValidSession(caller, getSessionsValidSinceSec(user));
    if (existingProfile) {
      return existingProfile;
    }
    const document = createProfileDocument(user, preferences, getNowMs());
    transaction.create(reference, document);
    return userProfileSchema.parse(document);
  });
}
