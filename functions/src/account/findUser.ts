import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

/** Resolves with the user that `lookup` finds, or with null when Firebase Authentication has none. */
export async function findUser(lookup: Promise<UserRecord>): Promise<UserRecord | null> {
  try {
    return await lookup;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
      return null;
    }
    throw error;
  }
}
