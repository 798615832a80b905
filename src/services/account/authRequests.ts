import { MAIL_LANGUAGES, requestCodeEndpoint, verifyCodeEndpoint } from '@keelway/domain/account';
import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import type { ApiClient } from '../apiClient';
import type { Backend } from '../backend';
import { withTimeout } from '../withTimeout';

// On a phone, the SDK's own timeout is a minute, so each request here gets that of a function call.

export interface Credentials {
  email: string;
  password: string;
}

export async function signInWithPassword(auth: Auth, { email, password }: Credentials): Promise<void> {
  await withTimeout(signInWithEmailAndPassword(auth, email, password));
}

/** `language` is that of the mail, which Firebase Authentication sends. */
export async function sendVerificationMail(auth: Auth, language: string): Promise<void> {
  auth.languageCode = language;
  if (auth.currentUser) {
    await withTimeout(sendEmailVerification(auth.currentUser));
  }
}

export async function registerAccount(auth: Auth, { email, password }: Credentials, language: string): Promise<void> {
  await withTimeout(createUserWithEmailAndPassword(auth, email, password));
  // The account works without this mail, and the Account screen offers to send it again.
  await sendVerificationMail(auth, language).catch(() => {});
}

/** Resolves for an unknown address too, so the screen does not tell who has an account. */
export async function sendPasswordMail(auth: Auth, email: string, language: string): Promise<void> {
  auth.languageCode = language;
  try {
    await withTimeout(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === AuthErrorCodes.USER_DELETED)) {
      throw error;
    }
  }
}

export async function requestSignInCode(api: ApiClient, email: string, language: string): Promise<void> {
  await api.call(requestCodeEndpoint, { email, language: MAIL_LANGUAGES.find(candidate => candidate === language) });
}

export async function signInWithCode(
  { api, auth }: Backend,
  email: string,
  code: string,
): Promise<{ wasPasswordRemoved: boolean }> {
  const { customToken, wasPasswordRemoved } = await api.call(verifyCodeEndpoint, { email, code });
  await withTimeout(signInWithCustomToken(auth, customToken));
  return { wasPasswordRemoved };
}
