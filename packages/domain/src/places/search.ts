import { z } from 'zod';

import type { Endpoint } from '../api';
import { type LatLng, latLngSchema } from '../geo';
import { type Poi, POI_TYPES } from './poi';

export const MIN_SEARCH_QUERY_LENGTH = 2;
export const MAX_SEARCH_QUERY_LENGTH = 100;
export const MAX_SEARCH_RESULT_COUNT = 20;

export const SETTLEMENT_KINDS = ['city', 'town', 'village'] as const;
export type SettlementKind = (typeof SETTLEMENT_KINDS)[number];

export const PLACE_KINDS = [...POI_TYPES, ...SETTLEMENT_KINDS, 'waterway', 'coordinates'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A search result: a POI, a settlement, a waterway or typed coordinates. */
export const placeSchema = z.object({
  kind: z.enum(PLACE_KINDS),
  /** Null for coordinates, and for a POI without a name. */
  name: z.string().nullable(),
  position: latLngSchema,
  poiId: z.string().nullable(),
  /** The nearest settlement; null for a settlement itself. */
  locality: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const searchPlacesEndpoint = {
  name: 'searchPlaces',
  requestSchema: z.object({
    query: z.string().trim().min(MIN_SEARCH_QUERY_LENGTH).max(MAX_SEARCH_QUERY_LENGTH),
    /** Results are ordered by their distance from this position. */
    near: latLngSchema,
  }),
  responseSchema: z.object({ places: z.array(placeSchema) }),
} satisfies Endpoint;

export const positionDescriptionSchema = z.object({
  /** The best short name: a POI at the position, else the waterway with the locality, else either. */
  name: z.string().nullable(),
  waterwayName: z.string().nullable(),
  /** The nearest settlement. */
  locality: z.string().nullable(),
});
export type PositionDescription = z.infer<typeof positionDescriptionSchema>;

export const reverseGeocodeEndpoint = {
  name: 'reverseGeocode',
  requestSchema: z.object({ position: latLngSchema }),
  responseSchema: positionDescriptionSchema,
} satisfies Endpoint;

export function createCoordinatesPlace(position: LatLng): Place {
  return { kind: 'coordinates', name: null, position, poiId: null, locality: null };
}

export function createPoiPlace({ id, type, name, lat, lon }: Poi): Place {
  return { kind: type, name, position: { lat, lon }, poiId: id, locality: null };
}
