import { randomUUID } from 'node:crypto';

import { adminFirestore, testDependencies } from '../../../../tests/support';
import { enforceRateLimit } from '..';

const LIMIT = { name: 'test', maxCount: 2, windowMs: 60_000 };

function countCallAt(nowMs, key, limit = LIMIT) {
  return enforceRateLimit({ ...testDependencies, getNowMs: () => nowMs }, limit, key);
}

async function createExhaustedKey() {
  const key = randomUUID();
  await countCallAt(0, key);
  await countCallAt(0, key);
  return key;
}

test('refuses a call past maxCount with the seconds left in the window', async () => {
  const key = await createExhaustedKey();
  await expect(countCallAt(15_000, key)).rejects.toMatchObject({
    code: 'RATE_LIMITED',
    context: { retryAfterSec: 45 },
  });
});

test('accepts calls again when the window has ended', async () => {
  const key = await createExhaustedKey();
  await expect(countCallAt(60_000, key)).resolves.toBeUndefined();
});

test('counts each limit separately', async () => {
  const key = await createExhaustedKey();
  await expect(countCallAt(0, key, { ...LIMIT, name: 'other' })).resolves.toBeUndefined();
});

test('accepts only maxCount of concurrent calls', async () => {
  const key = randomUUID();
  const results = await Promise.allSettled([countCallAt(0, key), countCallAt(0, key), countCallAt(0, key)]);
  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(2);
});

test('does not store the key', async () => {
  const key = await createExhaustedKey();
  const { docs } = await adminFirestore.collection('rateLimits').get();
  expect(JSON.stringify(docs.map(document => [document.id, document.data()]))).not.toContain(key);
});
