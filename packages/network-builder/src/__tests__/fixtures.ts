// Test features are drawn in metres east and north of an inland origin.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@keelway/domain/geo';
import { routeRequestSchema } from '@keelway/domain/route';
import { loadNetwork, planRoute } from '@keelway/router';

import { buildNetwork } from '../buildNetwork';
import { TagReader } from '../tags/TagReader';

const ORIGIN = { lat: 50, lon: 12 };
const MOTORBOAT = { type: 'motor', lengthM: 10, beamM: 3, draftM: 1, airDraftM: 2.5, cruiseKmh: 10 };

export const CANAL = { waterway: 'canal', boat: 'yes', depth: '3' };

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'keelway-builder-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createDirectory() {
  return mkdtempSync(path.join(rootDirectory, 'case-'));
}

export function writeSource(fileName, content) {
  const filePath = path.join(createDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}

export function formatLines(features) {
  return features.map(feature => `${JSON.stringify(feature)}\n`).join('');
}

export function createReader(tags, onUnparsedValue = () => {}) {
  return new TagReader(new Map(Object.entries(tags)), onUnparsedValue);
}

/** Takes `[east, north]`, or a number for a point on the x axis. */
export function getPosition(point) {
  const [eastM, northM] = typeof point === 'number' ? [point, 0] : point;
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);
  return [ORIGIN.lon + eastM / metersPerLonDegree, ORIGIN.lat + northM / METERS_PER_DEGREE];
}

export function createPoint(properties, point) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: getPosition(point) } };
}

export function createLine(properties, ...points) {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates: points.map(getPosition) } };
}

/** Returns a line of 40 m that crosses the x axis at `eastM`, with no vertex on it. */
export function createCrossingLine(properties, eastM) {
  return createLine(properties, [eastM, -20], [eastM, 20]);
}

/** Returns a rectangle of 20 m across the x axis, from `westM` to `eastM`. */
export function createArea(properties, westM, eastM) {
  const { geometry } = createLine({}, [westM, -10], [eastM, -10], [eastM, 10], [westM, 10], [westM, -10]);
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [geometry.coordinates] } };
}

/** Returns the closed line that osmium writes in addition to the polygon of a closed way. */
export function createOutline(area) {
  return { ...area, geometry: { type: 'LineString', coordinates: area.geometry.coordinates[0] } };
}

export async function buildFeatures(features, options = {}) {
  const outputDirectory = createDirectory();
  const sourcePaths = [writeSource('source.geojsonl', formatLines(features))];
  return { outputDirectory, report: await buildNetwork({ outputDirectory, sourcePaths, ...options }) };
}

/** Builds `features` and plans a route, by default along the first kilometre of the x axis. */
export async function routeThrough(features, { from = 0, to = 1000, ...boat } = {}) {
  const { outputDirectory } = await buildFeatures(features);
  const [start, end] = [from, to].map(getPosition).map(([lon, lat]) => ({ lat, lon }));
  const request = routeRequestSchema.parse({ start, end, boat: { ...MOTORBOAT, ...boat } });
  return planRoute(loadNetwork(outputDirectory), request, { nowMs: Date.parse('2027-06-15T08:00:00Z') });
}

export async function expectNoRoute(features, options?) {
  await expect(routeThrough(features, options)).rejects.toMatchObject({ code: 'NO_ROUTE' });
}
