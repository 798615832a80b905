import { randomBytes, randomUUID } from 'node:crypto';

import { verifyPurchaseEndpoint } from '@keelway/domain/entitlement';
import { saveRouteEndpoint } from '@keelway/domain/savedRoute';
import { FIRESTORE_PATHS } from '@keelway/domain/storage';

import { createLongRoute } from '../../../../dev/simulation/longRoute';
import {
  adminFirestore,
  callFunction,
  createFreeAccount,
  createPremiumAccount,
  createReceipt,
  createSaveRouteRequest,
} from '../../../../tests/support';
import { readSavedRoute } from '../readSavedRoute';

const saveRoute = (account, request = createSaveRouteRequest()) => callFunction(saveRouteEndpoint, request, account);
const readRoute = ({ uid }, routeId) => readSavedRoute(adminFirestore, { uid, authTimeSec: Infinity }, routeId);

async function saveRoutes(account, routeCount) {
  for (let count = 0; count < routeCount; count += 1) {
    await saveRoute(account);
  }
}

async function countRoutes({ uid }) {
  return (await adminFirestore.collection(FIRESTORE_PATHS.routes(uid)).get()).size;
}

it('takes userId and offline from the server, not from the request', async () => {
  const account = await createFreeAccount();

  const { route } = await saveRoute(account, { ...createSaveRouteRequest(), userId: 'other', offline: true });

  expect(route).toMatchObject({ userId: account.uid, offline: false });
});

it("refuses a free user's fourth route", async () => {
  const account = await createFreeAccount();
  await saveRoutes(account, 3);

  await expect(saveRoute(account)).rejects.toMatchObject({ code: 'ROUTE_LIMIT_REACHED' });
});

it('leaves 3 routes after ten parallel saves by a free user', async () => {
  const account = await createFreeAccount();

  const results = await Promise.allSettled(Array.from({ length: 10 }, () => saveRoute(account)));

  const errorCodes = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
  expect(await countRoutes(account)).toBe(3);
  expect(errorCodes).toEqual(Array(7).fill('ROUTE_LIMIT_REACHED'));
});

it('answers a retried save with the same route, also at the limit', async () => {
  const account = await createFreeAccount();
  await saveRoutes(account, 2);
  const request = createSaveRouteRequest();

  const firstAnswer = await saveRoute(account, request);

  expect(await saveRoute(account, request)).toEqual(firstAnswer);
  expect(await countRoutes(account)).toBe(3);
});

it('saves more than 3 routes for a premium user', async () => {
  const account = await createPremiumAccount();

  await saveRoutes(account, 4);

  expect(await countRoutes(account)).toBe(4);
});

it('applies the free limit once the entitlement has expired by the clock', async () => {
  const account = await createFreeAccount();
  const receipt = createReceipt({ state: 'active', expiresAt: '2020-01-01T00:00:00Z' });
  await callFunction(verifyPurchaseEndpoint, { receipt }, account);
  await saveRoutes(account, 3);

  await expect(saveRoute(account)).rejects.toMatchObject({ code: 'ROUTE_LIMIT_REACHED' });
});

describe('replacedRouteId', () => {
  const replaceRoute = (account, replacedRouteId) =>
    saveRoute(account, { ...createSaveRouteRequest(), replacedRouteId });

  it("takes the replaced route's slot at the free limit", async () => {
    const account = await createFreeAccount();
    await saveRoutes(account, 2);
    const { route } = await saveRoute(account);

    await replaceRoute(account, route.id);

    expect(await countRoutes(account)).toBe(3);
  });

  it('deletes the replaced route with its chunks', async () => {
    const account = await createFreeAccount();
    const { route } = await saveRoute(account);

    await replaceRoute(account, route.id);

    await expect(readRoute(account, route.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
    expect(await adminFirestore.collection(FIRESTORE_PATHS.routeChunks(account.uid, route.id)).listDocuments()).toEqual(
      [],
    );
  });

  it('frees no slot when that route does not exist', async () => {
    const account = await createFreeAccount();
    await saveRoutes(account, 3);

    await expect(replaceRoute(account, randomUUID())).rejects.toMatchObject({ code: 'ROUTE_LIMIT_REACHED' });
  });

  it('leaves the route of another account', async () => {
    const owner = await createFreeAccount();
    const { route } = await saveRoute(owner);

    await replaceRoute(await createFreeAccount(), route.id);

    expect(await countRoutes(owner)).toBe(1);
  });
});

it('saves a 5,000 km route with 5,000 structures and reads it back whole', async () => {
  const account = await createFreeAccount();
  const request = createSaveRouteRequest(createLongRoute());

  await saveRoute(account, request);

  const { route, content } = await readRoute(account, request.id);
  expect(route.distanceKm).toBeGreaterThan(5000);
  expect(content).toEqual(request.content);
});

it('splits a route that exceeds one document when compressed', async () => {
  const account = await createFreeAccount();
  const request = createSaveRouteRequest();
  request.content.response.segments[0].name = randomBytes(1_500_000).toString('hex');

  await saveRoute(account, request);

  const { route, content } = await readRoute(account, request.id);
  expect(route.chunkCount).toBe(2);
  expect(content).toEqual(request.content);
});

it('refuses a route without geometry', async () => {
  const request = createSaveRouteRequest();
  request.content.response.encodedGeometry = '';

  await expect(saveRoute(await createFreeAccount(), request)).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
});

it('answers NOT_FOUND for an unknown route id', async () => {
  await expect(readRoute(await createFreeAccount(), randomUUID())).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
