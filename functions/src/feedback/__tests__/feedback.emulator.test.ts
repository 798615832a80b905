import { randomUUID } from 'node:crypto';

import { feedbackEndpoint } from '@keelway/domain/feedback';

import {
  adminFirestore,
  callFunction,
  createFreeAccount,
  createGuest,
  testDependencies,
} from '../../../../tests/support';
import { storeFeedback } from '../storeFeedback';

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

it('limits an IP address to 200 messages an hour, across users', async () => {
  const ipAddress = randomUUID();
  const sendAsNewGuest = () =>
    storeFeedback(
      testDependencies,
      { id: randomUUID(), category: 'idea', message: 'Hello', replyEmail: null },
      { uid: randomUUID(), isGuest: true, ipAddress },
    );
  for (let count = 0; count < 200; count += 1) {
    await sendAsNewGuest();
  }

  await expect(sendAsNewGuest()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});
