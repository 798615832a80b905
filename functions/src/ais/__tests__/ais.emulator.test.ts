import { aisEndpoint } from '@keelway/domain/ais';
import { FIRESTORE_PATHS, toDocument } from '@keelway/domain/storage';
import { formatInstant, MS_PER_DAY } from '@keelway/domain/time';

import { DEV_AIS_INGEST_SECRET } from '../../../../dev/feeds/feedServer';
import { addresses, adminFirestore, callFunction, createAccount, createGuest } from '../../../../tests/support';
import { encodeName, encodePosition } from '../../feeds/__tests__/sentences';

function postBatch(body: string, headers = {}) {
  return fetch(`${addresses.functionsUrl}/ingestAis`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${DEV_AIS_INGEST_SECRET}`, 'Content-Type': 'text/plain', ...headers },
    body,
  });
}

async function createSubscriber(state: string, remainingMs: number) {
  const account = await createAccount();
  const expiresAt = formatInstant(Date.now() + remainingMs);
  await adminFirestore
    .doc(FIRESTORE_PATHS.entitlement(account.uid))
    .set(toDocument({ userId: account.uid, tier: 'premium', productTerm: '1m', state, expiresAt, purchaseId: null }));
  return account;
}

/** Each test uses its own latitude, and so its own cells. */
function getRequest(lat: number) {
  return { bounds: { west: 10, south: lat - 0.1, east: 10.4, north: lat + 0.1 } };
}

async function listTargets(lat: number) {
  return (await callFunction(aisEndpoint, getRequest(lat), await createSubscriber('active', MS_PER_DAY))).targets;
}

test('a posted vessel reaches a premium user with its name', async () => {
  await postBatch(`${encodeName('NORDLICHT')}\r\n${encodePosition({ lat: 10.25 })}\r\n`);

  expect(await listTargets(10.25)).toMatchObject([{ mmsi: '211000001', name: 'NORDLICHT', lat: 10.25, sogKn: 6.5 }]);
});

test('a JSON envelope is read too', async () => {
  await postBatch(JSON.stringify({ msgs: [{ nmea: [encodePosition({ lat: 12.25 })] }] }), {
    'Content-Type': 'application/json',
  });

  expect(await listTargets(12.25)).toHaveLength(1);
});

test('concurrent batches for one cell are all kept', async () => {
  await Promise.all([1, 2, 3].map(index => postBatch(encodePosition({ mmsi: 211000010 + index, lat: 14.25 }))));

  expect(await listTargets(14.25)).toHaveLength(3);
});

test('an empty batch is a heartbeat', async () => {
  expect(await (await postBatch('')).json()).toEqual({ targetCount: 0 });
});

test('a batch with a wrong secret is refused and not stored', async () => {
  const response = await postBatch(encodePosition({ lat: 16.25 }), { Authorization: 'Bearer wrong' });

  expect(response.status).toBe(401);
  expect(await listTargets(16.25)).toEqual([]);
});

test('a batch above 2 MiB is refused', async () => {
  expect((await postBatch('x'.repeat(2 * 1024 * 1024 + 1))).status).toBe(413);
});

test.each([
  ['a guest', createGuest, 'ACCOUNT_REQUIRED'],
  ['a free account', createAccount, 'PREMIUM_REQUIRED'],
  ['an expired subscriber', () => createSubscriber('expired', -MS_PER_DAY), 'PREMIUM_REQUIRED'],
])('%s gets no targets', async (_label, createUser, code) => {
  await expect(callFunction(aisEndpoint, getRequest(10.25), await createUser())).rejects.toMatchObject({ code });
});
