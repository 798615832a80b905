import type { LineString, Point, Polygon, Position } from 'geojson';
import { z } from 'zod';

import { BuildError } from '../BuildError';

/** OpenStreetMap tags. Keys are in lower case, and values are trimmed, in NFC and never empty. */
export type Tags = ReadonlyMap<string, string>;

export type SimpleGeometry = Point | LineString | Polygon;

/** One part of a feature. Lines have at least 2 positions; rings are closed and have at least 4. */
export interface SourceFeature {
  tags: Tags;
  geometry: SimpleGeometry;
}

export type FeatureHandler = (feature: SourceFeature) => void;

const NO_TAGS: Tags = new Map();
const INVALID_POSITION_MESSAGE = 'expected [longitude, latitude] in degrees';

function isPosition(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every(coordinate => typeof coordinate === 'number') &&
    Math.abs(value[0]) <= 180 &&
    Math.abs(value[1]) <= 90
  );
}

function isRecord(value: unknown): boolean {
  return typeof value === 'object' && !Array.isArray(value);
}

// These schemas check their value in place. `z.array`, `z.tuple` and `z.record` would copy millions of positions and tags.
const positionSchema = z.custom<Position>(isPosition, INVALID_POSITION_MESSAGE);
const lineSchema = z.custom<Position[]>(Array.isArray, 'expected an array').check(({ value, issues }) => {
  const index = value.findIndex(position => !isPosition(position));
  if (index !== -1) {
    issues.push({ code: 'custom', input: value, path: [index], message: INVALID_POSITION_MESSAGE });
  }
});
const propertiesSchema = z.custom<Record<string, unknown>>(isRecord, 'expected an object');
const ringsSchema = z.array(lineSchema);

const geoJsonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: lineSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: ringsSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(z.unknown()) }),
  z.object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) }),
  z.object({
    type: z.literal('Feature'),
    geometry: z.unknown(),
    properties: propertiesSchema.nullish(),
  }),
]);

function formatTagValue(value: unknown): string {
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return Array.isArray(value)
    ? value.join(';')
    : String(value ?? '')
        .normalize()
        .trim();
}

function normalizeTags(properties: Record<string, unknown>): Tags {
  const tags = new Map<string, string>();
  for (const key of Object.keys(properties)) {
    const value = formatTagValue(properties[key]);
    if (value !== '') {
      tags.set(key.trim().toLowerCase(), value);
    }
  }
  return tags;
}

export function isClosedLine(coordinates: Position[]): boolean {
  const [first, last] = [coordinates[0], coordinates[coordinates.length - 1]];
  return coordinates.length >= 4 && first[0] === last[0] && first[1] === last[1];
}

// Clipping an extract leaves lines of one position and open rings, so neither is an error.

function createLines(tags: Tags, lines: Position[][]): SourceFeature[] {
  return lines
    .filter(line => line.length >= 2)
    .map(coordinates => ({ tags, geometry: { type: 'LineString', coordinates } }));
}

function closeRings(rings: Position[][]): Position[][] {
  return rings.filter(ring => ring.length >= 3).map(ring => (isClosedLine(ring) ? ring : [...ring, ring[0]]));
}

function createPolygons(tags: Tags, polygons: Position[][][]): SourceFeature[] {
  return polygons
    .filter(([outerRing = []]) => outerRing.length >= 3)
    .map(rings => ({ tags, geometry: { type: 'Polygon', coordinates: closeRings(rings) } }));
}

/** Validates any GeoJSON object and returns its points, lines and polygons. A bare geometry has no tags. */
export function parseGeoJson(value: unknown, tags: Tags = NO_TAGS): SourceFeature[] {
  const result = geoJsonSchema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new BuildError(`invalid GeoJSON at ${z.core.toDotPath(path) || 'the top level'}: ${message}`);
  }
  const object = result.data;
  switch (object.type) {
    case 'Point':
      return [{ tags, geometry: object }];
    case 'MultiPoint':
      return object.coordinates.map(coordinates => ({ tags, geometry: { type: 'Point', coordinates } }));
    case 'LineString':
      return createLines(tags, [object.coordinates]);
    case 'MultiLineString':
      return createLines(tags, object.coordinates);
    case 'Polygon':
      return createPolygons(tags, [object.coordinates]);
    case 'MultiPolygon':
      return createPolygons(tags, object.coordinates);
    case 'GeometryCollection':
      return object.geometries.flatMap(geometry => parseGeoJson(geometry, tags));
    case 'FeatureCollection':
      return object.features.flatMap(feature => parseGeoJson(feature));
    case 'Feature':
      return object.geometry === null ? [] : parseGeoJson(object.geometry, normalizeTags(object.properties ?? {}));
  }
}
