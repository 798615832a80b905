import { type UserPreferences, type UserProfile, userProfileSchema } from '@keelway/domain/account';
import { ApiError } from '@keelway/domain/api';
import { FIRESTORE_PATHS, parseDocument, toDocument } from '@keelway/domain/storage';
import { formatInstant, MS_PER_SECOND } from '@keelway/domain/time';
import type { UserRecord } from 'firebase-admin/auth';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Caller } from '../callable/caller';

const storedProfileSchema = userProfileSchema.extend({
  /** Sessions that signed in before this epoch second have no access; firestore.rules checks the same field. */
  sessionsValidSinceSec: z.number(),
});
type StoredProfile = z.infer<typeof storedProfileSchema>;

/** Returns the epoch second at which Firebase Authentication last revoked the sessions of `user`. */
export function getSessionsValidSinceSec(user: UserRecord): number {
  return user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) / MS_PER_SECOND : 0;
}

export function createProfileDocument(user: UserRecord, preferences: UserPreferences, nowMs: number): StoredProfile {
  return toDocument({
    id: user.uid,
    email: user.email ?? '',
    displayName: null,
    createdAt: formatInstant(nowMs),
    ...preferences,
    sessionsValidSinceSec: getSessionsValidSinceSec(user),
  });
}

export function requireValidSession(caller: Caller, sessionsValidSinceSec: number): void {
  if (caller.authTimeSec < sessionsValidSinceSec) {
    throw new ApiError('UNAUTHENTICATED', 'The session of the ID token was revoked');
  }
}

/** Returns the profile in `snapshot`, or null. Throws UNAUTHENTICATED when the caller's session was revoked. */
export function parseProfileSnapshot(snapshot: DocumentSnapshot, caller: Caller): UserProfile | null {
  if (!snapshot.exists) {
    return null;
  }
  const { sessionsValidSinceSec, ...profile } = parseDocument(storedProfileSchema, snapshot.data());
  requireValidSession(caller, sessionsValidSinceSec);
  return profile;
}

/**
 * Returns the caller's profile, or throws UNAUTHENTICATED for a deleted account or a revoked session. Reading it in
 * `transaction` keeps that transaction's writes from landing after `deleteAccount` has begun.
 */
export async function requireProfile(
  firestore: Firestore,
  transaction: Transaction,
  caller: Caller,
): Promise<UserProfile> {
  const profile = parseProfileSnapshot(await transaction.get(firestore.doc(FIRESTORE_PATHS.user(caller.uid))), caller);
  if (!profile) {
    throw new ApiError('UNAUTHENTICATED', 'The account has no profile');
  }
  return profile;
}
