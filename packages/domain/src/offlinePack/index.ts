import { z } from 'zod';

import type { Endpoint } from '../api';
import { boundsSchema } from '../geo';
import { corridorPoiSchema } from '../places';
import { routeContentSchema } from '../savedRoute';
import { documentIdSchema } from '../storage';
import { tidePredictionSchema } from '../tide';
import { instantSchema } from '../time';
import { forecastSchema } from '../weather';

export const OFFLINE_PACK_FORMAT_VERSION = 1;
export const OFFLINE_PACK_TIMEOUT_SEC = 120;

/** The shoreline and waterways of one square of the route's corridor. Lines and rings are encoded polylines. */
const chartTileSchema = z.object({
  bounds: boundsSchema,
  /** Open water, clipped to `bounds`. Each polygon is an outer ring followed by its islands. */
  waterPolygons: z.array(z.array(z.string()).min(1)),
  waterways: z.array(z.string()),
});
export type ChartTile = z.infer<typeof chartTileSchema>;

/** Everything that the app needs to show and follow one saved route without a connection. */
export const offlinePackSchema = z.object({
  formatVersion: z.literal(OFFLINE_PACK_FORMAT_VERSION),
  routeId: z.string(),
  createdAt: instantSchema,
  content: routeContentSchema,
  pois: z.array(corridorPoiSchema),
  chartTiles: z.array(chartTileSchema),
  /** In route order; empty when the weather feed gave no answer. */
  forecasts: z.array(forecastSchema.extend({ distanceKm: z.number() })),
  /** One prediction for each tide station along the route, in route order. */
  tides: z.array(tidePredictionSchema),
});
export type OfflinePack = z.infer<typeof offlinePackSchema>;

export const createOfflinePackEndpoint = {
  name: 'createOfflinePack',
  requestSchema: z.object({ routeId: documentIdSchema }),
  responseSchema: z.object({ pack: offlinePackSchema }),
} satisfies Endpoint;
