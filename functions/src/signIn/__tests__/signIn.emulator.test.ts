import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import {
  createUserProfileEndpoint,
  deleteAccountEndpoint,
  requestCodeEndpoint,
  verifyCodeEndpoint,
} from '@keelway/domain/account';
import { saveRouteEndpoint } from '@keelway/domain/savedRoute';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import { SMTPServer } from 'smtp-server';

import { readMails, readSignInCode } from '../../../../dev/mail/mailbox';
import {
  adminAuth,
  callFunction,
  createAccount,
  createFreeAccount,
  createGuest,
  createSaveRouteRequest,
  requestIdToken,
  requestUserDocument,
  TEST_PREFERENCES,
  testDependencies,
} from '../../../../tests/support';
import { enforceRateLimit } from '../../rateLimit';
import { consumeSignInCode, getCodeReference } from '../codeStore';
import { IP_ADDRESS_LIMIT, requestCode } from '../requestCode';

jest.mock('firebase-functions/logger');

const createAddress = () => `${randomUUID()}@example.com`;
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function receiveCode(email) {
  await callFunction(requestCodeEndpoint, { email }, await createGuest());
  return readSignInCode('test', email);
}

async function submitCode(email, code) {
  return callFunction(verifyCodeEndpoint, { email, code }, await createGuest());
}

async function signInByCode(email) {
  const result = await submitCode(email, await receiveCode(email));
  const { idToken } = await requestIdToken('signInWithCustomToken', { token: result.customToken });
  return { ...result, idToken, uid: (await adminAuth.verifyIdToken(idToken)).uid };
}

describe('requestCode', () => {
  it('mails the code in the requested language', async () => {
    const email = createAddress();

    await callFunction(requestCodeEndpoint, { email, language: 'de' }, await createGuest());

    expect(await readMails('test', email)).toMatchObject([
      { subject: expect.stringMatching(/^\d{6} ist dein/), text: expect.stringContaining('für 10 Minuten') },
    ]);
  });

  it('stores neither the code nor the address', async () => {
    const email = createAddress();
    await receiveCode(email);

    const snapshot = await (await getCodeReference(testDependencies, email)).get();

    expect(snapshot.id).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.keys(snapshot.data()).sort()).toEqual(['codeHash', 'expiresAt', 'failureCount', 'formatVersion']);
    expect(snapshot.get('codeHash')).toHaveLength(32);
  });

  it('answers a known and an unknown address alike', async () => {
    const [account, guest] = await Promise.all([createAccount(), createGuest()]);

    const knownAnswer = await callFunction(requestCodeEndpoint, { email: account.email }, guest);
    const unknownAnswer = await callFunction(requestCodeEndpoint, { email: createAddress() }, guest);

    expect(knownAnswer).toEqual(unknownAnswer);
  });

  it('limits one address to 5 codes an hour, across callers and spellings', async () => {
    const email = createAddress();
    for (let count = 0; count < 5; count += 1) {
      await receiveCode(email);
    }

    await expect(receiveCode(email.toUpperCase())).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('limits one caller to 10 codes an hour, across addresses', async () => {
    const guest = await createGuest();
    const requestForNewAddress = () => callFunction(requestCodeEndpoint, { email: createAddress() }, guest);
    for (let count = 0; count < 10; count += 1) {
      await requestForNewAddress();
    }

    await expect(requestForNewAddress()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('limits one IP address to 200 codes an hour, across callers', async () => {
    const ipAddress = randomUUID();
    for (let count = 0; count < 200; count += 1) {
      await enforceRateLimit(testDependencies, IP_ADDRESS_LIMIT, ipAddress);
    }

    await expect(
      requestCode(testDependencies, { email: createAddress(), language: 'en' }, { uid: randomUUID(), ipAddress }),
    ).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('answers MAIL_UNAVAILABLE when the SMTP server refuses the connection', async () => {
    const server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      onConnect: (_session, callback) => callback(new Error('Out of service')),
    });
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const getSetting = name =>
      name === 'SMTP_URL' ? `smtp://127.0.0.1:${listener.address().port}` : testDependencies.getSetting(name);

    const request = requestCode(
      { ...testDependencies, getSetting },
      { email: createAddress(), language: 'en' },
      { uid: randomUUID() },
    ).finally(() => server.close());

    await expect(request).rejects.toMatchObject({ code: 'MAIL_UNAVAILABLE' });
  });
});

describe('verifyCode', () => {
  it('registers an unknown address as verified', async () => {
    const email = createAddress();

    const { uid } = await signInByCode(email);

    expect(await adminAuth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  it('accepts the address in another case and with spaces', async () => {
    const email = createAddress();
    const code = await receiveCode(email);

    await expect(submitCode(` ${email.toUpperCase()} `, code)).resolves.toHaveProperty('customToken');
  });

  it('accepts a code once', async () => {
    const email = createAddress();
    const code = await receiveCode(email);
    await submitCode(email, code);

    await expect(submitCode(email, code)).rejects.toMatchObject({ code: 'CODE_REJECTED' });
  });

  it.each([
    [9, true],
    [10, false],
  ])('after %i minutes, the code is accepted: %s', async (elapsedMin, expectedIsAccepted) => {
    const email = createAddress();
    const code = await receiveCode(email);
    const getNowMs = () => Date.now() + elapsedMin * MS_PER_MINUTE;

    expect(await consumeSignInCode({ ...testDependencies, getNowMs }, email, code)).toBe(expectedIsAccepted);
  });

  it.each([
    [4, true],
    [5, false],
  ])('after %i failures, the code is accepted: %s', async (failureCount, expectedIsAccepted) => {
    const email = createAddress();
    const code = await receiveCode(email);
    for (let count = 0; count < failureCount; count += 1) {
      await consumeSignInCode(testDependencies, email, getWrongCode(code));
    }

    expect(await consumeSignInCode(testDependencies, email, code)).toBe(expectedIsAccepted);
  });

  it('gives twenty parallel wrong codes 5 attempts', async () => {
    const email = createAddress();
    const code = await receiveCode(email);

    const errors = await Promise.all(
      Array.from({ length: 20 }, () => submitCode(email, getWrongCode(code)).catch(error => error)),
    );

    const snapshot = await (await getCodeReference(testDependencies, email)).get();
    expect(errors.map(error => error.code)).toEqual(Array(20).fill('CODE_REJECTED'));
    expect(snapshot.get('failureCount')).toBe(5);
    await expect(submitCode(email, code)).rejects.toMatchObject({ code: 'CODE_REJECTED' });
  });

  it('keeps the password of a verified account', async () => {
    const { uid, email, password } = await createAccount();
    await adminAuth.updateUser(uid, { emailVerified: true });

    expect(await signInByCode(email)).toMatchObject({ uid, wasPasswordRemoved: false });
    await expect(requestIdToken('signInWithPassword', { email, password })).resolves.toMatchObject({ uid });
  });
});

describe('when the owner of an address that a stranger registered signs in by code', () => {
  let stranger;
  let owner;

  beforeAll(async () => {
    stranger = await createFreeAccount();
    // Firebase revokes sessions by whole seconds.
    await delay(1100);
    owner = await signInByCode(stranger.email);
  });

  it('the owner is told that the password was removed', () => {
    expect(owner.wasPasswordRemoved).toBe(true);
  });

  it("the stranger's password no longer signs in", async () => {
    const { email, password } = stranger;

    await expect(requestIdToken('signInWithPassword', { email, password })).rejects.toThrow('INVALID_PASSWORD');
  });

  it.each([
    ['createUserProfile', createUserProfileEndpoint, TEST_PREFERENCES],
    ['saveRoute', saveRouteEndpoint, createSaveRouteRequest()],
    ['deleteAccount', deleteAccountEndpoint, {}],
  ])("%s refuses the stranger's ID token", async (_name, endpoint, request) => {
    await expect(callFunction(endpoint, request, stranger)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  it('only the owner reads the user document', async () => {
    expect((await requestUserDocument(stranger)).status).toBe(403);
    expect((await requestUserDocument(owner)).status).toBe(200);
  });
});
