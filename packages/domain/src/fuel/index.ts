import { z } from 'zod';

import { createUniqueRowCheck, type Endpoint } from '../api';
import { latitudeSchema, type LatLng, latLngSchema, longitudeSchema } from '../geo';

export const FUEL_TYPES = ['diesel', 'e5', 'e10'] as const;
/** Published prices apply to a fuel station within this distance of their position. */
export const FUEL_PRICE_MATCH_DISTANCE_M = 100;
const MAX_FUEL_PRICE_BATCH_SIZE = 500;
const STATION_ID_DECIMAL_COUNT = 4;

const priceSchema = z.number().positive().max(10_000).nullable().default(null);

/** One station's prices per `unit` on `date`. */
export const fuelPricesSchema = z
  .strictObject({
    lat: latitudeSchema,
    lon: longitudeSchema,
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, { error: 'expected an ISO 4217 code such as EUR' }),
    date: z.iso.date({ error: 'expected a date such as 2027-05-31' }),
    unit: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(['litre', 'gallon']))
      .default('litre'),
    diesel: priceSchema,
    e5: priceSchema,
    e10: priceSchema,
  })
  .refine(prices => FUEL_TYPES.some(type => prices[type] !== null), {
    path: ['diesel'],
    error: `at least one of ${FUEL_TYPES.join(', ')} is required`,
  });
export type FuelPrices = z.infer<typeof fuelPricesSchema>;

/** Positions that agree to about 10 m are one station. */
export function getFuelStationId({ lat, lon }: LatLng): string {
  return `${lat.toFixed(STATION_ID_DECIMAL_COUNT)},${lon.toFixed(STATION_ID_DECIMAL_COUNT)}`;
}

export const fuelPriceRowsSchema = z
  .array(fuelPricesSchema)
  .min(1)
  .max(MAX_FUEL_PRICE_BATCH_SIZE)
  .superRefine(
    createUniqueRowCheck<FuelPrices>(
      getFuelStationId,
      'lat',
      "repeats an earlier position; put a station's prices in one row",
    ),
  );

export const fuelPricesEndpoint = {
  name: 'fuelPrices',
  requestSchema: z.object({ position: latLngSchema }),
  responseSchema: z.object({ prices: fuelPricesSchema.nullable() }),
} satisfies Endpoint;

export const publishFuelPricesEndpoint = {
  name: 'publishFuelPrices',
  requestSchema: z.object({ stations: fuelPriceRowsSchema }),
  responseSchema: z.object({ publishedCount: z.number().int() }),
} satisfies Endpoint;
