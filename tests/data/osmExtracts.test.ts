import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { PRESET_BOATS } from '@keelway/domain/boat';
import { routeRequestSchema } from '@keelway/domain/route';
import { buildNetwork } from '@keelway/network-builder';
import { loadNetwork, planRoute } from '@keelway/router';

import { getDataPath } from './dataDirectory';

const UTRECHT_FILE = getDataPath('data/utrecht.osm.pbf');
const directory = mkdtempSync(path.join(tmpdir(), 'keelway-osm-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function buildExtracts(...sourcePaths: string[]) {
  const outputDirectory = mkdtempSync(path.join(directory, 'network-'));
  const report = await buildNetwork({ outputDirectory, sourcePaths });
  return { report, network: loadNetwork(outputDirectory) };
}

function planTrip({ network }, trip, airDraftM = 2.8) {
  const request = routeRequestSchema.parse({ ...trip, boat: { ...PRESET_BOATS.motor, airDraftM } });
  return planRoute(network, request, { nowMs: Date.parse('2027-06-15T07:00:00Z') });
}

describe('Utrecht', () => {
  const OUDEGRACHT = { start: { lat: 52.096, lon: 5.1155 }, end: { lat: 52.0889, lon: 5.1209 } };
  let utrecht;
  beforeAll(async () => {
    utrecht = await buildExtracts(UTRECHT_FILE);
  });

  test('the ways that the extract clips are kept', () => {
    expect(utrecht.report.lengthKm).toBeGreaterThan(60);
  });

  test('the power lines over the water pass the osmium filter', () => {
    expect(utrecht.report.structureCounts.cable).toBe(2);
  });

  test('a route along the Oudegracht lists its low bridges', () => {
    expect(planTrip(utrecht, OUDEGRACHT).structures).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'Stadhuisbrug', clearanceM: 3.77 }),
        expect.objectContaining({ name: 'Kalisbrug', clearanceM: 3.63 }),
      ]),
    );
  });

  test('those bridges block an air draft of 4 m', () => {
    expect(planTrip(utrecht, OUDEGRACHT, 4).warnings).toContainEqual(
      expect.objectContaining({ code: 'CLEARANCE', isBlocking: true }),
    );
  });

  test('the Weerdsluis, mapped as a line, an area and gates, is one lock', () => {
    expect(planTrip(utrecht, { ...OUDEGRACHT, start: { lat: 52.125, lon: 5.085 } }).lockCount).toBe(1);
  });

  test('an overlapping, gzipped copy of the extract adds nothing', async () => {
    const copyPath = path.join(directory, 'copy.osm.pbf.gz');
    writeFileSync(copyPath, gzipSync(readFileSync(UTRECHT_FILE), { level: 1 }));
    const { edgeCount, structureCounts, poiCounts } = utrecht.report;
    expect((await buildExtracts(UTRECHT_FILE, copyPath)).report).toMatchObject({
      edgeCount,
      structureCounts,
      poiCounts,
    });
  });

  test('a truncated extract is an error that names the file', async () => {
    const truncatedPath = path.join(directory, 'truncated.osm.pbf');
    writeFileSync(truncatedPath, readFileSync(UTRECHT_FILE).subarray(0, 5_000_000));
    await expect(buildExtracts(truncatedPath)).rejects.toThrow('truncated.osm.pbf: osmium tags-filter failed');
  });
});

describe('Hamburg', () => {
  let hamburg;
  beforeAll(async () => {
    hamburg = await buildExtracts(getDataPath('data/hamburg.geojson'));
  });

  test('each lock=yes line is a lock, and no other line is', () => {
    expect(hamburg.report.structureCounts.lock).toBe(10);
  });

  test('the Elbe through the port is tidal, and has no typical flow', () => {
    const { segments } = planTrip(hamburg, { start: { lat: 53.5435, lon: 9.96 }, end: { lat: 53.545, lon: 9.865 } });
    expect(segments.filter(segment => !segment.isTidal || segment.flowSource !== 'none')).toEqual([]);
  });
});
