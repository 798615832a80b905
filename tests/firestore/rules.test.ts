import { readFileSync } from 'node:fs';

import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { MAX_DISPLAY_NAME_LENGTH } from '@keelway/domain/account';
import { BOAT_LIMITS, PRESET_BOATS } from '@keelway/domain/boat';
import { MAX_ROUTE_NAME_LENGTH } from '@keelway/domain/savedRoute';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';

import { addresses } from '../support';

const PROJECT_ID = 'demo-keelway-rules';
const SIGN_IN_SEC = 1000;
const USER_PATH = 'users/owner';
const BOAT_PATH = `${USER_PATH}/boats/first`;
const ROUTE_PATH = `${USER_PATH}/routes/first`;
const CHUNK_PATH = `${ROUTE_PATH}/chunks/0`;
const ENTITLEMENT_PATH = 'entitlements/owner';
const SERVER_ONLY_COLLECTIONS = [
  'aisCells',
  'feedback',
  'fuelPrices',
  'notices',
  'purchases',
  'rateLimits',
  'signInCodes',
];

const BOAT = {
  ...PRESET_BOATS.motor,
  formatVersion: 1,
  id: 'first',
  userId: 'owner',
  name: 'Marlin',
  isActive: true,
  updatedAt: '2027-06-01T12:00:00.000Z',
};

/** For each document: its stored data, a valid change, and the operations that its owner may perform. */
const DOCUMENTS = [
  {
    path: USER_PATH,
    data: {
      email: 'owner@example.com',
      displayName: null,
      units: 'metric',
      prefersNauticalUnits: false,
      safetyAckVersion: '',
      sessionsValidSinceSec: SIGN_IN_SEC,
    },
    change: { units: 'imperial' },
    ownerOperations: ['get', 'update'],
  },
  {
    path: BOAT_PATH,
    data: BOAT,
    change: { draftM: 1.2 },
    ownerOperations: ['get', 'list', 'create', 'update', 'delete'],
  },
  {
    path: ROUTE_PATH,
    data: { userId: 'owner', name: 'Kiel Fjord', offline: false, navigability: 'blocked' },
    change: { name: 'Elbe' },
    ownerOperations: ['get', 'list', 'update'],
  },
  { path: CHUNK_PATH, data: { bytes: 'a' }, change: { bytes: 'b' }, ownerOperations: ['get', 'list'] },
  { path: ENTITLEMENT_PATH, data: { state: 'none' }, change: { state: 'active' }, ownerOperations: ['get'] },
  ...SERVER_ONLY_COLLECTIONS.map(collection => ({
    path: `${collection}/owner`,
    data: { userId: 'owner' },
    change: { count: 0 },
    ownerOperations: [],
  })),
];

const server = getFirestore(initializeApp({ projectId: PROJECT_ID }));
let environment;
let clients;

function connect(uid, claims = {}) {
  const token = { auth_time: SIGN_IN_SEC, firebase: { sign_in_provider: 'password' }, ...claims };
  return environment.authenticatedContext(uid, token).firestore();
}

function deleteRouteWithChunks(firestore) {
  return firestore.batch().delete(firestore.doc(ROUTE_PATH)).delete(firestore.doc(CHUNK_PATH)).commit();
}

const OPERATIONS = {
  get: (firestore, { path }) => firestore.doc(path).get(),
  list: (firestore, { path }) => firestore.doc(path).parent.get(),
  create: async (firestore, { path, data }) => {
    await server.doc(path).delete();
    return firestore.doc(path).set(data);
  },
  update: (firestore, { path, change }) => firestore.doc(path).update(change),
  delete: (firestore, { path }) => firestore.doc(path).delete(),
};

const OTHER_CLIENT_NAMES = ['stranger', 'editor', 'guest', 'signedOut', 'revokedSession'];

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const { firestoreHost, firestorePort } = addresses;
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: firestoreHost, port: firestorePort, rules: readFileSync('firestore.rules', 'utf8') },
  });
  clients = {
    owner: connect('owner'),
    stranger: connect('stranger'),
    editor: connect('stranger', { editor: true }),
    guest: connect('owner', { firebase: { sign_in_provider: 'anonymous' } }),
    signedOut: environment.unauthenticatedContext().firestore(),
    revokedSession: connect('owner', { auth_time: SIGN_IN_SEC - 1 }),
  };
});

beforeEach(() => {
  const batch = server.batch().set(server.doc('users/stranger'), DOCUMENTS[0].data);
  DOCUMENTS.forEach(({ path, data }) => batch.set(server.doc(path), data));
  return batch.commit();
});

afterAll(() => Promise.all([environment.cleanup(), server.terminate()]));

describe.each(DOCUMENTS)('$path', document => {
  describe.each(Object.entries(OPERATIONS))('%s', (operationName, runOperation) => {
    const isAllowed = document.ownerOperations.includes(operationName);

    it(`is ${isAllowed ? 'allowed' : 'denied'} to the owner`, async () => {
      await (isAllowed ? assertSucceeds : assertFails)(runOperation(clients.owner, document));
    });

    it.each(OTHER_CLIENT_NAMES)('is denied to %s', async clientName => {
      await assertFails(runOperation(clients[clientName], document));
    });
  });
});

describe('the user document', () => {
  it.each([
    { editor: true },
    { role: 'editor' },
    { tier: 'premium' },
    { email: 'other@example.com' },
    { sessionsValidSinceSec: 0 },
    { units: 'furlongs' },
    { prefersNauticalUnits: 'yes' },
    { safetyAckVersion: 1 },
    { displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) },
  ])('refuses %j', async change => {
    await assertFails(clients.owner.doc(USER_PATH).update(change));
  });

  it('accepts the longest display name', async () => {
    const displayName = 'ä'.repeat(MAX_DISPLAY_NAME_LENGTH);

    await assertSucceeds(clients.owner.doc(USER_PATH).update({ displayName }));
  });

  it('is needed for every other write, so the token of a deleted account writes nothing', async () => {
    await server.doc(USER_PATH).delete();

    await assertFails(clients.owner.doc(BOAT_PATH).set(BOAT));
  });
});

describe('a boat', () => {
  const saveBoat = change => clients.owner.doc(BOAT_PATH).set({ ...BOAT, ...change });

  describe.each([
    ['lengthM', BOAT_LIMITS.maxLengthM],
    ['beamM', BOAT_LIMITS.maxBeamM],
    ['draftM', BOAT_LIMITS.maxDraftM],
    ['airDraftM', BOAT_LIMITS.maxAirDraftM],
    ['cruiseKmh', BOAT_LIMITS.maxCruiseKmh],
  ])('%s', (field, maxValue) => {
    it(`accepts ${maxValue}`, async () => {
      await assertSucceeds(saveBoat({ [field]: maxValue }));
    });

    it.each([maxValue + 0.01, 0, -1, NaN, '2', null])('refuses %p', async value => {
      await assertFails(saveBoat({ [field]: value }));
    });
  });

  it.each([{ cruiseKmh: BOAT_LIMITS.minCruiseKmh }, { name: 'ä'.repeat(BOAT_LIMITS.maxNameLength) }])(
    'accepts %j',
    async change => {
      await assertSucceeds(saveBoat(change));
    },
  );

  it.each([
    { cruiseKmh: BOAT_LIMITS.minCruiseKmh - 0.01 },
    { name: 'x'.repeat(BOAT_LIMITS.maxNameLength + 1) },
    { name: ' ' },
    { type: 'ferry' },
    { userId: 'stranger' },
    { id: 'second' },
    { isActive: 'yes' },
    { updatedAt: 'today' },
    { formatVersion: 2 },
    { tier: 'premium' },
  ])('refuses %j', async change => {
    await assertFails(saveBoat(change));
  });

  it('refuses a missing dimension', async () => {
    const { airDraftM, ...incompleteBoat } = BOAT;

    await assertFails(clients.owner.doc(BOAT_PATH).set(incompleteBoat));
  });
});

describe('a route', () => {
  it.each([
    { offline: true },
    { userId: 'stranger' },
    { navigability: 'passable' },
    { name: '' },
    { name: 'x'.repeat(MAX_ROUTE_NAME_LENGTH + 1) },
  ])('refuses %j', async change => {
    await assertFails(clients.owner.doc(ROUTE_PATH).update(change));
  });

  it('accepts the longest name', async () => {
    const name = 'ä'.repeat(MAX_ROUTE_NAME_LENGTH);

    await assertSucceeds(clients.owner.doc(ROUTE_PATH).update({ name }));
  });

  it('is deleted by its owner in one batch with its chunks', async () => {
    await assertSucceeds(deleteRouteWithChunks(clients.owner));
  });

  it.each(OTHER_CLIENT_NAMES)('is not deleted with its chunks by %s', async clientName => {
    await assertFails(deleteRouteWithChunks(clients[clientName]));
  });
});

it.each(['boats', 'routes', 'chunks'])('denies a query over the %s of all users', async collectionId => {
  await assertFails(clients.owner.collectionGroup(collectionId).get());
});
