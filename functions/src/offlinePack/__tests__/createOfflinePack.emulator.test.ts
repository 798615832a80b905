import { PRESET_BOATS } from '@keelway/domain/boat';
import { verifyPurchaseEndpoint } from '@keelway/domain/entitlement';
import { decodePolyline, isWithinBounds } from '@keelway/domain/geo';
import { createOfflinePackEndpoint, offlinePackSchema } from '@keelway/domain/offlinePack';
import { routeEndpoint } from '@keelway/domain/route';
import { saveRouteEndpoint } from '@keelway/domain/savedRoute';
import { FIRESTORE_PATHS } from '@keelway/domain/storage';

import { SAMPLE_TRIPS } from '../../../../dev/sampleRegion';
import { createSyntheticRoute } from '../../../../dev/simulation/syntheticRoute';
import {
  adminFirestore,
  callFunction,
  createFreeAccount,
  createPremiumAccount,
  createReceipt,
  createSaveRouteRequest,
} from '../../../../tests/support';

async function saveRoute(account, response?) {
  return (await callFunction(saveRouteEndpoint, createSaveRouteRequest(response), account)).route.id;
}

function createPack(account, routeId) {
  return callFunction(createOfflinePackEndpoint, { routeId }, account);
}

async function readOfflineFlag(account, routeId) {
  return (await adminFirestore.collection(FIRESTORE_PATHS.routes(account.uid)).doc(routeId).get()).get('offline');
}

describe('the pack of a premium account', () => {
  let account, routeId, response, pack;

  beforeAll(async () => {
    account = await createPremiumAccount();
    const request = { ...SAMPLE_TRIPS.rendsburgToFriedrichstadt, boat: PRESET_BOATS.motor };
    response = await callFunction(routeEndpoint, request, account);
    routeId = await saveRoute(account, response);
    ({ pack } = await createPack(account, routeId));
  });

  it('has the current format', () => {
    expect(offlinePackSchema.safeParse(pack).error).toBeUndefined();
  });

  it('holds the saved route', () => {
    expect(pack.content.response).toEqual(response);
  });

  it('holds the locks of the route among its POIs', () => {
    const lockIds = response.structures.filter(({ kind }) => kind === 'lock').map(({ id }) => id);
    expect(pack.pois.map(({ id }) => id)).toEqual(expect.arrayContaining(lockIds));
  });

  it('has a chart tile for every point of the route', () => {
    const isCovered = point => pack.chartTiles.some(({ bounds }) => isWithinBounds(point, bounds));
    expect(decodePolyline(response.encodedGeometry).every(isCovered)).toBe(true);
  });

  it('holds waterways', () => {
    expect(pack.chartTiles.flatMap(tile => tile.waterways)).not.toHaveLength(0);
  });

  it('has forecasts from the start to the destination', () => {
    const distancesKm = pack.forecasts.map(forecast => forecast.distanceKm);
    expect([distancesKm[0], distancesKm.at(-1)]).toEqual([0, expect.closeTo(response.distanceKm, 0)]);
  });

  it('holds the tides of the coast', () => {
    expect(pack.tides[0].extremes).not.toHaveLength(0);
  });

  it('marks the route as offline', async () => {
    expect(await readOfflineFlag(account, routeId)).toBe(true);
  });
});

describe('createOfflinePack', () => {
  it('refuses a free account and leaves the route unmarked', async () => {
    const account = await createFreeAccount();
    const routeId = await saveRoute(account);
    await expect(createPack(account, routeId)).rejects.toMatchObject({ code: 'PREMIUM_REQUIRED' });
    expect(await readOfflineFlag(account, routeId)).toBe(false);
  });

  it('refuses an expired subscription', async () => {
    const account = await createFreeAccount();
    await callFunction(
      verifyPurchaseEndpoint,
      { receipt: createReceipt({ expiresAt: '2020-01-01T00:00:00Z' }) },
      account,
    );
    await expect(createPack(account, await saveRoute(account))).rejects.toMatchObject({ code: 'PREMIUM_REQUIRED' });
  });

  it('does not find the route of another account', async () => {
    const routeId = await saveRoute(await createFreeAccount());
    await expect(createPack(await createPremiumAccount(), routeId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  it('refuses a route above the length limit', async () => {
    const account = await createPremiumAccount();
    const routeId = await saveRoute(
      account,
      createSyntheticRoute([
        { lat: 0, lon: 0 },
        { lat: 50, lon: 0 },
      ]),
    );
    await expect(createPack(account, routeId)).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
  });
});
