import { ApiError } from '@keelway/domain/api';
import type { CallableRequest } from 'firebase-functions/https';

/** Who may call: any ID token (guests sign in anonymously), an account, or an account with the editor claim. */
export type AccessLevel = 'guest' | 'account' | 'editor';

export interface Caller {
  uid: string;
  /** True for an anonymous user, who is not an account. */
  isGuest: boolean;
  email: string | null;
  ipAddress: string | null;
  /** The epoch second at which the token's session signed in. */
  authTimeSec: number;
}

/** Returns the verified caller, or throws when the ID token is missing or below `accessLevel`. */
export function authorizeCaller(request: CallableRequest<unknown>, accessLevel: AccessLevel): Caller {
  if (!request.auth) {
    throw new ApiError('UNAUTHENTICATED', 'The request has no valid ID token');
  }
  const { uid, token } = request.auth;
  const isGuest = token.firebase.sign_in_provider === 'anonymous';
  if (accessLevel !== 'guest' && isGuest) {
    throw new ApiError('ACCOUNT_REQUIRED', 'The ID token belongs to an anonymous user');
  }
  if (accessLevel === 'editor' && token.editor !== true) {
    throw new ApiError('PERMISSION_DENIED', 'The ID token lacks the editor claim');
  }
  return {
    uid,
    isGuest,
    email: token.email ?? null,
    ipAddress: request.rawRequest.ip ?? null,
    authTimeSec: token.auth_time,
  };
}
