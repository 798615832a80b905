import { z } from 'zod';

import { ApiError } from '../api';
import { decodePolyline, encodePolyline, getCumulativeDistancesM, getPointAtDistance, latLngSchema } from '../geo';
import { navigabilitySchema, type RouteResponse, WARNING_REASONS } from '../route';
import type { RouteContent } from './content';

const THUMBNAIL_EDGE_COUNT = 80;

const routeThumbnailSchema = z.object({
  /** The route resampled to edges of equal length. */
  encodedGeometry: z.string(),
  /** The edges that a blocking warning applies to. */
  blockedEdgeIndexes: z.array(z.number().int()),
});
export type RouteThumbnail = z.infer<typeof routeThumbnailSchema>;

export const routeSummarySchema = z.object({
  start: latLngSchema,
  end: latLngSchema,
  vias: z.array(latLngSchema),
  distanceKm: z.number(),
  durationMin: z.number().nullable(),
  lockCount: z.number().int(),
  minClearanceM: z.number().nullable(),
  navigability: navigabilitySchema,
  /** The reason of the first blocking warning. */
  blockingReason: z.enum(WARNING_REASONS).nullable(),
  unknownClearanceCount: z.number().int(),
  hasUnknownDepth: z.boolean(),
  thumbnail: routeThumbnailSchema,
});
type RouteSummary = z.infer<typeof routeSummarySchema>;

function createThumbnail({ encodedGeometry, distanceKm, warnings }: RouteResponse): RouteThumbnail {
  const points = decodePolyline(encodedGeometry);
  if (points.length === 0) {
    throw new ApiError('INVALID_REQUEST', 'content.response.encodedGeometry has no points');
  }
  const distancesM = getCumulativeDistancesM(points);
  const edgeLengthM = distancesM[points.length - 1] / THUMBNAIL_EDGE_COUNT;
  const samples = Array.from({ length: THUMBNAIL_EDGE_COUNT + 1 }, (_, index) =>
    getPointAtDistance(points, distancesM, index * edgeLengthM),
  );
  const edgeLengthKm = distanceKm / THUMBNAIL_EDGE_COUNT;
  const blockingWarnings = warnings.filter(warning => warning.isBlocking);
  const blockedEdgeIndexes = Array.from({ length: THUMBNAIL_EDGE_COUNT }, (_, index) => index).filter(index =>
    blockingWarnings.some(
      ({ startKm, endKm }) => startKm <= (index + 1) * edgeLengthKm && endKm >= index * edgeLengthKm,
    ),
  );
  return { encodedGeometry: encodePolyline(samples), blockedEdgeIndexes };
}

/** Derives the fields that the saved routes list needs from a route's content. */
export function summarizeRoute({ stops, response }: RouteContent): RouteSummary {
  const positions = stops.map(stop => stop.position);
  return {
    start: positions[0],
    end: positions[positions.length - 1],
    vias: positions.slice(1, -1),
    distanceKm: response.distanceKm,
    durationMin: response.durationMin,
    lockCount: response.lockCount,
    minClearanceM: response.minClearanceM,
    navigability: response.navigability,
    blockingReason: response.warnings.find(warning => warning.isBlocking)?.reason ?? null,
    unknownClearanceCount: response.dataGaps.filter(gap => gap.kind === 'clearance').length,
    hasUnknownDepth: response.dataGaps.some(gap => gap.kind === 'depth' || gap.kind === 'openWaterDepth'),
    thumbnail: createThumbnail(response),
  };
}
