import { addBreadcrumb, close, flush, getIsolationScope, setExtra, setUser } from '@sentry/react-native';

import { startSentryCrashReporter } from '../crashReporter';

const EMAIL = 'skipper+keelway@example.com';
const ID_TOKEN = 'eyJhbGciOiJSUzI1NiJ9.eyJ1c2VyX2lkIjoiYWJjIn0.c2lnbmF0dXJl';
const REFRESH_TOKEN = 'AMf-vBw3kZq9_Lr7TnYx2PcVb8HsJd4Ge6Ua';
const LATITUDE = '54.32331';
const POLYLINE = '_p~iF~ps|U_ulLnnqC_mqNvxq`@_p~iF';
const TILE_PATH = '14/8653/5235';

let envelopes;
let crashReporter;

beforeEach(() => {
  envelopes = [];
  // The real SDK, with a transport that records instead of sending.
  const transport = () => ({ send: async envelope => envelopes.push(envelope) && {}, flush: async () => true });
  crashReporter = startSentryCrashReporter({ dsn: 'https://key@sentry.invalid/1', transport });
});

afterEach(async () => {
  getIsolationScope().clear();
  await close();
});

async function getSentText(error) {
  crashReporter.captureError(error);
  await flush();
  const sentText = JSON.stringify(envelopes);
  expect(sentText).toContain('"exception"');
  return sentText;
}

test('sends the message of an error that holds no personal data', async () => {
  const message = "Cannot read property 'findNearestNavigableWaterway' of undefined";
  expect(await getSentText(new TypeError(message))).toContain(message);
});

test("sends a request's method, status and host", async () => {
  addBreadcrumb({ type: 'http', data: { method: 'POST', status_code: 503, url: 'https://api.example.com/route' } });
  expect(await getSentText(new Error('Failed'))).toContain(
    '{"method":"POST","status_code":503,"url":"https://api.example.com"}',
  );
});

describe.each([
  ['an e-mail address', EMAIL, `No account for ${EMAIL}.`],
  ['an ID token', ID_TOKEN, `Authorization: Bearer ${ID_TOKEN}`],
  ['a refresh token', REFRESH_TOKEN, `{"refresh_token":"${REFRESH_TOKEN}"}`],
  ['a coordinate', LATITUDE, `Invalid position {"lat":${LATITUDE},"lon":10.1}`],
  ['an encoded route', POLYLINE, `Cannot decode ${POLYLINE}`],
  ['a tile position', TILE_PATH, `GET https://api.example.com/getTile/light/${TILE_PATH}.png?token=abc failed`],
])('%s is removed', (_description, secret, text) => {
  test("from an error's message", async () => {
    expect(await getSentText(new Error(text))).not.toContain(secret);
  });

  test("from an error's cause", async () => {
    expect(await getSentText(new Error('Failed', { cause: new Error(text) }))).not.toContain(secret);
  });

  test('from a thrown object', async () => {
    expect(await getSentText({ detail: text })).not.toContain(secret);
  });

  test('from breadcrumbs', async () => {
    addBreadcrumb({ category: 'console', message: text, data: { arguments: [text] } });
    addBreadcrumb({ type: 'http', data: { url: text, body: text } });
    expect(await getSentText(new Error('Failed'))).not.toContain(secret);
  });

  test('from the user and the extra data', async () => {
    setUser({ email: text });
    setExtra('detail', text);
    expect(await getSentText(new Error('Failed'))).not.toContain(secret);
  });
});
