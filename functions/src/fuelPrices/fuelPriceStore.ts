import { FUEL_PRICE_MATCH_DISTANCE_M, type FuelPrices, fuelPricesSchema } from '@keelway/domain/fuel';
import { getBounds, getDistanceM, type LatLng, padBounds } from '@keelway/domain/geo';
import { parseDocument, toDocument } from '@keelway/domain/storage';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

const FUEL_PRICES_COLLECTION = 'fuelPrices';
/** Positions that agree to about 10 m are one station. */
const ID_DECIMAL_COUNT = 4;

const documentSchema = z.object({ prices: fuelPricesSchema });

/** Writes all `stations` or none. New prices replace those at the same position. */
export async function publishFuelPrices(firestore: Firestore, stations: readonly FuelPrices[]): Promise<void> {
  const batch = firestore.batch();
  for (const prices of stations) {
    const documentId = `${prices.lat.toFixed(ID_DECIMAL_COUNT)},${prices.lon.toFixed(ID_DECIMAL_COUNT)}`;
    batch.set(firestore.collection(FUEL_PRICES_COLLECTION).doc(documentId), toDocument({ prices }));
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
