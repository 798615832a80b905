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

  test('refuses an oversized request', async () => {
    expect(await getRefusal(name, { padding: 'x'.repeat(maxBodyBytes) }, editor)).toEqual({
      status: 400,
      code: 'INVALID_REQUEST',
      message: expect.stringContaining(`the limit is ${maxBodyBytes}`),
    });
  });
});
