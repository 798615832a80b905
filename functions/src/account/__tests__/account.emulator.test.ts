import { randomUUID } from 'node:crypto';

import { createUserProfileEndpoint, deleteAccountEndpoint, requestCodeEndpoint } from '@keelway/domain/account';
import { verifyPurchaseEndpoint } from '@keelway/domain/entitlement';
import { feedbackEndpoint } from '@keelway/domain/feedback';
import { saveRouteEndpoint } from '@keelway/domain/savedRoute';
import { FIRESTORE_PATHS } from '@keelway/domain/storage';

import {
  addresses,
  adminAuth,
  adminFirestore,
  callFunction,
  createAccount,
  createGuest,
  createPremiumAccount,
  createReceipt,
  createSaveRouteRequest,
  requestUserDocument,
  TEST_PREFERENCES,
  testDependencies,
} from '../../../../tests/support';
import { getCodeReference } from '../../signIn/codeStore';
import { deleteAccount } from '../deleteAccount';

const createFeedbackRequest = () => ({ id: randomUUID(), category: 'bug', message: 'Hello' });

async function createAccountWithRecords() {
  const account = await createPremiumAccount();
  await adminFirestore.collection(FIRESTORE_PATHS.boats(account.uid)).add({ name: 'Marlin' });
  await callFunction(saveRouteEndpoint, createSaveRouteRequest(), account);
  await callFunction(feedbackEndpoint, createFeedbackRequest(), account);
  await callFunction(feedbackEndpoint, { ...createFeedbackRequest(), replyEmail: account.email }, await createGuest());
  await callFunction(requestCodeEndpoint, { email: account.email }, account);
  return account;
}

/** Scans every document of every collection, at any depth, and returns the paths of those that name the account. */
async function findRecords({ uid, email }) {
  const { firestoreHost, firestorePort, projectId } = addresses;
  const response = await fetch(
    `http://${firestoreHost}:${firestorePort}/v1/projects/${projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return (await response.json())
    .filter(row => [uid, email].some(text => JSON.stringify(row).includes(text)))
    .map(row => row.document.name.split('/documents/')[1]);
}

describe('createUserProfile', () => {
  it("creates the profile with the token's address and the device's preferences", async () => {
    const account = await createAccount();

    const { profile } = await callFunction(createUserProfileEndpoint, TEST_PREFERENCES, account);

    expect(profile).toMatchObject({ id: account.uid, email: account.email, displayName: null, ...TEST_PREFERENCES });
  });

  it('leaves an existing profile unchanged', async () => {
    const account = await createAccount();
    const first = await callFunction(createUserProfileEndpoint, TEST_PREFERENCES, account);

    const second = await callFunction(createUserProfileEndpoint, { ...TEST_PREFERENCES, units: 'imperial' }, account);

    expect(second).toEqual(first);
  });
});

describe('deleteAccount', () => {
  it('leaves neither the uid nor the address in any collection', async () => {
    const account = await createAccountWithRecords();
    // Profile, boat, route, chunk, entitlement, purchase and two messages.
    expect(await findRecords(account)).toHaveLength(8);

    await callFunction(deleteAccountEndpoint, {}, account);

    expect(await findRecords(account)).toEqual([]);
    expect((await (await getCodeReference(testDependencies, account.email)).get()).exists).toBe(false);
    await expect(adminAuth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it("leaves another account's records", async () => {
    const [account, other] = await Promise.all([createPremiumAccount(), createAccountWithRecords()]);

    await callFunction(deleteAccountEndpoint, {}, account);

    expect(await findRecords(other)).toHaveLength(8);
  });

  it('completes when it is repeated after an interruption', async () => {
    const account = await createAccountWithRecords();
    const interruptedFirestore = Object.create(adminFirestore, {
      recursiveDelete: { value: () => Promise.reject(new Error('Interrupted')) },
    });
    const dependencies = { ...testDependencies, getFirestore: async () => interruptedFirestore };
    await expect(deleteAccount(dependencies, { ...account, authTimeSec: Infinity })).rejects.toThrow('Interrupted');

    await callFunction(deleteAccountEndpoint, {}, account);

    expect(await findRecords(account)).toEqual([]);
  });

  it('succeeds again when its answer was lost', async () => {
    const account = await createPremiumAccount();
    await callFunction(deleteAccountEndpoint, {}, account);

    await expect(callFunction(deleteAccountEndpoint, {}, account)).resolves.toEqual({});
  });

  it('frees the purchase for a new account', async () => {
    const [account, successor] = await Promise.all([createPremiumAccount(), createPremiumAccount()]);
    const receipt = createReceipt();
    await callFunction(verifyPurchaseEndpoint, { receipt }, account);

    await callFunction(deleteAccountEndpoint, {}, account);

    await expect(callFunction(verifyPurchaseEndpoint, { receipt }, successor)).resolves.toHaveProperty('entitlement');
  });
});

describe('an ID token issued before deleteAccount', () => {
  let account;

  beforeAll(async () => {
    account = await createPremiumAccount();
    await callFunction(deleteAccountEndpoint, {}, account);
  });

  it.each([
    ['createUserProfile', createUserProfileEndpoint, TEST_PREFERENCES],
    ['saveRoute', saveRouteEndpoint, createSaveRouteRequest()],
    ['verifyPurchase', verifyPurchaseEndpoint, { receipt: createReceipt() }],
    ['feedback', feedbackEndpoint, createFeedbackRequest()],
  ])('writes nothing through %s', async (_name, endpoint, request) => {
    await expect(callFunction(endpoint, request, account)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
    expect(await findRecords(account)).toEqual([]);
  });

  it('cannot write the user document again', async () => {
    const body = JSON.stringify({ fields: { sessionsValidSinceSec: { integerValue: 0 } } });

    expect((await requestUserDocument(account, '', { method: 'PATCH', body })).status).toBe(403);
  });
});
