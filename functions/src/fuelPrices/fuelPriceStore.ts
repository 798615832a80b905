import { FUEL_PRICE_MATCH_DISTANCE_M, type FuelPrices, fuelPricesSchema, getFuelStationId } from '@keelway/domain/fuel';
import { getBounds, getDistanceM, type LatLng, padBounds } from '@keelway/domain/geo';
import { parseDocument, toDocument } from '@keelway/domain/storage';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

const FUEL_PRICES_COLLECTION = 'fuelPrices';

const documentSchema = z.object({ prices: fuelPricesSchema });

/** Writes all `stations` or none. New prices replace those at the same position. */
export async function publishFuelPrices(firestore: Firestore, stations: readonly FuelPrices[]): Promise<void> {
  const batch = firestore.batch();
  for (const prices of stations) {
    batch.set(firestore.collection(FUEL_PRICES_COLLECTION).doc(getFuelStationId(prices)), toDocument({ prices }));
  }
  await batch.commit();
}

/** Returns the prices published nearest to `position`, within `FUEL_PRICE_MATCH_DISTANCE_M`. */
export async function findFuelPrices(firestore: Firestore, position: LatLng): Promise<FuelPrices | null> {
  const { south, north } = padBounds(getBounds([position]), FUEL_PRICE_MATCH_DISTANCE_M);
  const { docs } = await firestore
    .collection(FUEL_PRICES_COLLECTION)
    .where('prices.lat', '>=', south)
    .where('prices.lat', '<=', north)
    .get();
  const nearestFirst = docs
    .map(snapshot => parseDocument(documentSchema, snapshot.data()).prices)
    .filter(prices => getDistanceM(position, prices) <= FUEL_PRICE_MATCH_DISTANCE_M)
    .sort((a, b) => getDistanceM(position, a) - getDistanceM(position, b));
  return nearestFirst.at(0) ?? null;
}
