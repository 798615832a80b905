import { latitudeSchema, longitudeSchema } from '@keelway/domain/geo';
import type { LineString, Point, Polygon } from 'geojson';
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

const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.number());
const lineSchema = z.array(positionSchema);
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
    properties: z.record(z.string(), z.unknown()).nullish(),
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

export function isClosedLine(coordinates: number[][]): boolean {
  const [first, last] = [coordinates[0], coordinates[coordinates.length - 1]];
  return coordinates.length >= 4 && first[0] === last[0] && first[1] === last[1];
}

// Clipping an extract leaves lines of one position and open rings, so neither is an error.

function createLines(lines: number[][][]): LineString[] {
  return lines.filter(line => line.length >= 2).map(coordinates => ({ type: 'LineString', coordinates }));
}

function createPolygons(polygons: number[][][][]): Polygon[] {
  return polygons
    .filter(([outerRing = []]) => outerRing.length >= 3)
    .map(rings => ({
      type: 'Polygon',
      coordinates: rings.filter(ring => ring.length >= 3).map(ring => (isClosedLine(ring) ? ring : [...ring, ring[0]])),
    }));
}

/** Validates any GeoJSON object and returns its points, lines and polygons. A bare geometry has no tags. */
export function parseGeoJson(value: unknown, tags: Tags = new Map()): SourceFeature[] {
  const result = geoJsonSchema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new BuildError(`invalid GeoJSON at ${z.core.toDotPath(path) || 'the top level'}: ${message}`);
  }
  const object = result.data;
  const addTags = (geometry: SimpleGeometry): SourceFeature => ({ tags, geometry });
  switch (object.type) {
    case 'Point':
      return [addTags(object)];
    case 'MultiPoint':
      return object.coordinates.map(coordinates => addTags({ type: 'Point', coordinates }));
    case 'LineString':
      return createLines([object.coordinates]).map(addTags);
    case 'MultiLineString':
      return createLines(object.coordinates).map(addTags);
    case 'Polygon':
      return createPolygons([object.coordinates]).map(addTags);
    case 'MultiPolygon':
      return createPolygons(object.coordinates).map(addTags);
    case 'GeometryCollection':
      return object.geometries.flatMap(geometry => parseGeoJson(geometry, tags));
    case 'FeatureCollection':
      return object.features.flatMap(feature => parseGeoJson(feature));
    case 'Feature':
      return object.geometry === null ? [] : parseGeoJson(object.geometry, normalizeTags(object.properties ?? {}));
  }
}
