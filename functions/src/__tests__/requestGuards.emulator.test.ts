import { createEditor, postCallable, testDependencies } from '../../../tests/support';
import { createFunctions } from '../createFunctions';

const KIB = 1024;
const MIB = 1024 * KIB;

/** Every callable, with the size of the largest request body that it accepts. */
const MAX_BODY_BYTES_BY_NAME = {
  ais: 32 * KIB,
  createOfflinePack: 32 * KIB,
  createTileToken: 32 * KIB,
  createUserProfile: 32 * KIB,
  deleteAccount: 32 * KIB,
  feedback: 32 * KIB,
  fuelPrices: 32 * KIB,
  news: 32 * KIB,
  pois: 2_000_000,
  publishFuelPrices: 256 * KIB,
  publishNotice: 4 * MIB,
  requestCode: 32 * KIB,
  reverseGeocode: 32 * KIB,
  route: 32 * KIB,
  saveRoute: 16 * MIB,
  searchPlaces: 32 * KIB,
  tides: 32 * KIB,
  verifyCode: 32 * KIB,
  verifyPurchase: 32 * KIB,
  waterLevels: 32 * KIB,
  weather: 32 * KIB,
};

const DEFAULT_MAX_CALLS_PER_MINUTE = 300;
const MAX_CALLS_PER_MINUTE_BY_NAME = {
  ais: 120,
  createOfflinePack: 20,
  news: 60,
  pois: 600,
  route: 60,
  saveRoute: 30,
  verifyCode: 30,
  verifyPurchase: 30,
  waterLevels: 60,
  weather: 60,
};

// An editor passes every access level, so only the guard under test can refuse the request.
let editor;

beforeAll(async () => {
  editor = await createEditor();
});

async function getRefusal(name, data, user) {
  const response = await postCallable(name, data, user);
  const { error } = await response.json();
  return { status: response.status, code: error?.details?.code, message: error?.message };
}

test('the table lists every callable', () => {
  const callableNames = Object.entries(createFunctions(testDependencies))
    .filter(([, deployedFunction]) => deployedFunction.__endpoint.callableTrigger)
    .map(([name]) => name);
  expect(Object.keys(MAX_BODY_BYTES_BY_NAME).sort()).toEqual(callableNames.sort());
});

describe.each(Object.entries(MAX_BODY_BYTES_BY_NAME))('%s', (name, maxBodyBytes) => {
  test('refuses a request without an ID token', async () => {
    expect(await getRefusal(name, {}, null)).toMatchObject({ status: 401, code: 'UNAUTHENTICATED' });
  });

  test.each([['text'], [null], [[1]]])('refuses the malformed request %j', async data => {
    expect(await getRefusal(name, data, editor)).toMatchObject({ status: 400, code: 'INVALID_REQUEST' });
  });

  // In this process, because the emulator can spread calls over several instances, which count separately.
  test("refuses a user's first call past the rate limit", async () => {
    const callable = createFunctions(testDependencies)[name];
    const auth = { uid: 'editor', token: { firebase: { sign_in_provider: 'password' }, editor: true } };
    const malformedRequest = { auth, data: null, rawRequest: { rawBody: Buffer.alloc(0) } };
    const maxCallCount = MAX_CALLS_PER_MINUTE_BY_NAME[name] ?? DEFAULT_MAX_CALLS_PER_MINUTE;

    const errors = await Promise.all(
      Array.from({ length: maxCallCount + 1 }, () => callable.run(malformedRequest).catch(error => error)),
    );

    expect(errors.findIndex(error => error.details.code === 'RATE_LIMITED')).toBe(maxCallCount);
  });

  test('refuses an oversized request', async () => {
    expect(await getRefusal(name, { padding: 'x'.repeat(maxBodyBytes) }, editor)).toEqual({
      status: 400,
      code: 'INVALID_REQUEST',
      message: expect.stringContaining(`the limit is ${maxBodyBytes}`),
    });
  });
});
