import { randomUUID } from 'node:crypto';

import { feedbackEndpoint } from '@keelway/domain/feedback';

import { adminFirestore, callFunction, createFreeAccount, createGuest } from '../../../../tests/support';

function sendFeedback(user, overrides = {}) {
  return callFunction(feedbackEndpoint, { id: randomUUID(), category: 'idea', message: 'Hello', ...overrides }, user);
}

async function readFeedback({ uid }) {
  const { docs } = await adminFirestore.collection('feedback').where('userId', '==', uid).get();
  return docs.map(document => document.data());
}

it("stores a guest's message as typed, with the reply address", async () => {
  const guest = await createGuest();
  const message = '<b>Lock</b> "{{name}}"\nsecond line';

  await sendFeedback(guest, { message, replyEmail: 'Guest@Example.com' });

  expect(await readFeedback(guest)).toMatchObject([{ category: 'idea', message, replyEmail: 'guest@example.com' }]);
});

it('answers an account at its own address', async () => {
  const account = await createFreeAccount();

  await sendFeedback(account, { replyEmail: 'other@example.com' });

  expect(await readFeedback(account)).toMatchObject([{ replyEmail: account.email }]);
});

it('stores a retried message once', async () => {
  const guest = await createGuest();
  const id = randomUUID();

  await sendFeedback(guest, { id });
  await sendFeedback(guest, { id });

  expect(await readFeedback(guest)).toHaveLength(1);
});

it('limits a user to 5 messages an hour', async () => {
  const guest = await createGuest();
  for (let count = 0; count < 5; count += 1) {
    await sendFeedback(guest);
  }

  await expect(sendFeedback(guest)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

it('refuses a message of 2,001 characters', async () => {
  await expect(sendFeedback(await createGuest(), { message: 'x'.repeat(2001) })).rejects.toMatchObject({
    code: 'INVALID_REQUEST',
  });
});
