import { ApiError } from '@keelway/domain/api';
import { FirebaseError } from 'firebase/app';
import { type Auth, AuthErrorCodes, signInAnonymously, type User } from 'firebase/auth';

export type IdTokenSource = (options: { forceRefresh: boolean }) => Promise<string>;

/** Returns the current user's ID token, and signs a guest in anonymously when there is no user. */
export function createIdTokenSource(auth: Auth): IdTokenSource {
  // Concurrent first requests share one anonymous sign-in.
  let pendingGuest: Promise<User> | null = null;

  function signInGuest(): Promise<User> {
    pendingGuest ??= signInAnonymously(auth)
      .then(credential => credential.user)
      .finally(() => {
        pendingGuest = null;
      });
    return pendingGuest;
  }

  return async ({ forceRefresh }) => {
    try {
      await auth.authStateReady();
      const user = auth.currentUser ?? (await signInGuest());
      return await user.getIdToken(forceRefresh);
    } catch (error) {
      const isNetworkFailure = error instanceof FirebaseError && error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
      throw new ApiError(isNetworkFailure ? 'NETWORK' : 'UNAUTHENTICATED', `No ID token: ${String(error)}`);
    }
  };
}
