import { randomUUID } from 'node:crypto';

import { createUserProfileEndpoint } from '@keelway/domain/account';
import { PRESET_BOATS } from '@keelway/domain/boat';
import { verifyPurchaseEndpoint } from '@keelway/domain/entitlement';

import { createSyntheticRoute } from '../../dev/simulation/syntheticRoute';
import { addresses } from './backend';
import { callFunction } from './callFunction';
import { createAccount, type TestAccount, type TestUser } from './users';

export const TEST_PREFERENCES = { units: 'metric', prefersNauticalUnits: false, safetyAckVersion: '1' };

/** Returns a receipt of the fake store for an active subscription that no account has presented yet. */
export function createReceipt(overrides = {}): string {
  const purchase = { purchaseId: randomUUID(), productTerm: '1m', state: 'active', expiresAt: '2100-01-01T00:00:00Z' };
  return JSON.stringify({ ...purchase, ...overrides });
}

export async function createFreeAccount(): Promise<TestAccount> {
  const account = await createAccount();
  await callFunction(createUserProfileEndpoint, TEST_PREFERENCES, account);
  return account;
}

export async function createPremiumAccount(): Promise<TestAccount> {
  const account = await createFreeAccount();
  await callFunction(verifyPurchaseEndpoint, { receipt: createReceipt() }, account);
  return account;
}

const SHORT_LINE = [
  { lat: 54.3, lon: 10.1 },
  { lat: 54.4, lon: 10.2 },
];

export function createSaveRouteRequest(response = createSyntheticRoute(SHORT_LINE)) {
  return {
    id: randomUUID(),
    name: 'Kiel Fjord',
    boatId: null,
    boatName: null,
    boatProfile: PRESET_BOATS.motor,
    content: { stops: response.stops.map(stop => ({ name: null, position: stop.requested })), response },
  };
}

/** Requests the user's own document, or the one at `subpath` below it, through the deployed rules. */
export function requestUserDocument(user: TestUser, subpath = '', init: RequestInit = {}): Promise<Response> {
  const { firestoreHost, firestorePort, projectId } = addresses;
  const documentsUrl = `http://${firestoreHost}:${firestorePort}/v1/projects/${projectId}/databases/(default)/documents`;
  return fetch(`${documentsUrl}/users/${user.uid}${subpath}`, {
    ...init,
    headers: { Authorization: `Bearer ${user.idToken}` },
  });
}
