import { ApiError, hasErrorCode } from '@keelway/domain/api';
import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';
import type { ParseKeys, TFunction } from 'i18next';

const SECONDS_PER_MINUTE = 60;

const TEXT_KEY_BY_AUTH_CODE: Record<string, ParseKeys | undefined> = {
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: 'authErrors.wrongCredentials',
  [AuthErrorCodes.INVALID_PASSWORD]: 'authErrors.wrongCredentials',
  [AuthErrorCodes.USER_DELETED]: 'authErrors.wrongCredentials',
  [AuthErrorCodes.EMAIL_EXISTS]: 'authErrors.emailInUse',
  [AuthErrorCodes.INVALID_EMAIL]: 'signIn.invalidEmail',
  [AuthErrorCodes.WEAK_PASSWORD]: 'authErrors.weakPassword',
  'auth/password-does-not-meet-requirements': 'authErrors.weakPassword',
  [AuthErrorCodes.USER_DISABLED]: 'authErrors.disabled',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'errors.RATE_LIMITED',
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'errors.NETWORK',
};

/** Returns the text that tells a user why a request failed. An error's own message is never shown. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof FirebaseError) {
    return t(TEXT_KEY_BY_AUTH_CODE[error.code] ?? 'errors.INTERNAL');
  }
  const retryAfterSec = hasErrorCode(error, 'RATE_LIMITED') ? (error.context.retryAfterSec ?? 0) : 0;
  if (retryAfterSec > SECONDS_PER_MINUTE) {
    return t('form.retryAfter', { minutes: Math.ceil(retryAfterSec / SECONDS_PER_MINUTE) });
  }
  return t(`errors.${error instanceof ApiError ? error.code : 'INTERNAL'}`);
}
