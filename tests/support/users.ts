import { randomUUID } from 'node:crypto';

import { addresses, adminAuth } from './backend';

export interface TestUser {
  uid: string;
  idToken: string;
}

export interface TestAccount extends TestUser {
  email: string;
  password: string;
}

export async function requestIdToken(
  method: 'signUp' | 'signInWithPassword' | 'signInWithCustomToken',
  credentials = {},
): Promise<TestUser> {
  const url = `${addresses.authUrl}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${addresses.apiKey}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...credentials, returnSecureToken: true }),
  });
  if (!response.ok) {
    throw new Error(`The Auth emulator responded to ${method} with ${response.status}: ${await response.text()}`);
  }
  const { localId, idToken } = (await response.json()) as { localId: string; idToken: string };
  return { uid: localId, idToken };
}

export function createGuest(): Promise<TestUser> {
  return requestIdToken('signUp');
}

/** Creates an Auth account with a unique e-mail address, and no Firestore documents. */
export async function createAccount(customClaims = {}): Promise<TestAccount> {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { uid } = await adminAuth.createUser(credentials);
  await adminAuth.setCustomUserClaims(uid, customClaims);
  return { ...(await requestIdToken('signInWithPassword', credentials)), ...credentials };
}

export function createEditor(): Promise<TestAccount> {
  return createAccount({ editor: true });
}
