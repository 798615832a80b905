import { ApiError } from '@keelway/domain/api';
import { z } from 'zod';

import { createCallable } from '../createCallable';

jest.mock('firebase-functions/logger');

const echoEndpoint = {
  name: 'echo',
  requestSchema: z.object({ text: z.string().trim() }),
  responseSchema: z.object({ text: z.string() }),
};

const GUEST = { uid: 'guest', token: { firebase: { sign_in_provider: 'anonymous' } } };
const ACCOUNT = { uid: 'account', token: { firebase: { sign_in_provider: 'password' } } };
const EDITOR = { uid: 'editor', token: { ...ACCOUNT.token, editor: true } };

function createEcho(overrides = {}) {
  const callable = createCallable({
    endpoint: echoEndpoint,
    accessLevel: 'guest',
    handleRequest: request => request,
    ...overrides,
  });
  return (auth, data = { text: 'hello' }) =>
    callable.run({ auth, data, rawRequest: { rawBody: Buffer.from(JSON.stringify({ data })) } });
}

test('passes the parsed request to the handler', async () => {
  await expect(createEcho()(GUEST, { text: ' hello ' })).resolves.toEqual({ text: 'hello' });
});

test.each([
  ['guest', undefined, 'UNAUTHENTICATED'],
  ['account', GUEST, 'ACCOUNT_REQUIRED'],
  ['editor', ACCOUNT, 'PERMISSION_DENIED'],
])('access level %s refuses a caller below it', async (accessLevel, auth, code) => {
  await expect(createEcho({ accessLevel })(auth)).rejects.toMatchObject({ details: { code } });
});

test.each([
  ['account', ACCOUNT],
  ['editor', EDITOR],
])('access level %s accepts a caller at that level', async (accessLevel, auth) => {
  await expect(createEcho({ accessLevel })(auth)).resolves.toEqual({ text: 'hello' });
});

test('names the field that fails the schema', async () => {
  await expect(createEcho()(GUEST, { text: 1 })).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(/^text: /),
  });
});

test('refuses a body larger than maxBodyBytes', async () => {
  await expect(createEcho({ maxBodyBytes: 10 })(GUEST)).rejects.toThrow('the limit is 10');
});

test("refuses a user's call past maxCallsPerMinute", async () => {
  const callEcho = createEcho({ maxCallsPerMinute: 1 });
  await callEcho(GUEST);
  await expect(callEcho(GUEST)).rejects.toMatchObject({ details: { code: 'RATE_LIMITED' } });
});

test("sends an ApiError's code and context as details", async () => {
  const handleRequest = () => Promise.reject(new ApiError('NO_ROUTE', 'No route', { legIndex: 2 }));
  await expect(createEcho({ handleRequest })(GUEST)).rejects.toMatchObject({
    details: { code: 'NO_ROUTE', legIndex: 2 },
  });
});

test('withholds the message of an unexpected error', async () => {
  const handleRequest = () => Promise.reject(new Error('The password is wrong'));
  await expect(createEcho({ handleRequest })(GUEST)).rejects.toMatchObject({
    message: 'Internal error',
    details: { code: 'INTERNAL' },
  });
});
