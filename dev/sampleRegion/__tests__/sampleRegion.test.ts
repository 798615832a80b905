import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { routeRequestSchema } from '@keelway/domain/route';
import { type BuildReport, buildNetwork } from '@keelway/network-builder';
import { loadNetwork, type Network, planRoute } from '@keelway/router';

import { listSampleFeatures, SAMPLE_TRIPS } from '..';

const MOTORBOAT = { type: 'motor', lengthM: 10, beamM: 3.4, draftM: 1, airDraftM: 2.8, cruiseKmh: 10 };
const SAILBOAT = { ...MOTORBOAT, type: 'sail', draftM: 1.6, airDraftM: 15 };
const ROWING_BOAT = { type: 'row', lengthM: 8, beamM: 1, draftM: 0.2, airDraftM: 0.9, cruiseKmh: 6 };

const directory = mkdtempSync(path.join(tmpdir(), 'keelway-sample-'));
let report: BuildReport;
let network: Network;

beforeAll(async () => {
  const sourcePath = path.join(directory, 'sample.geojson');
  const outputDirectory = path.join(directory, 'network');
  writeFileSync(sourcePath, JSON.stringify({ type: 'FeatureCollection', features: listSampleFeatures() }));
  report = await buildNetwork({ outputDirectory, sourcePaths: [sourcePath] });
  network = loadNetwork(outputDirectory);
});

afterAll(() => rmSync(directory, { recursive: true }));

function planTrip(trip, boat) {
  const request = routeRequestSchema.parse({ ...trip, vias: [], boat });
  return planRoute(network, request, { nowMs: Date.parse('2027-06-15T07:00:00Z') });
}

test('the lines form one component', () => {
  expect(report.componentCount).toBe(1);
});

test('every structure is on a line', () => {
  expect(report.unattachedCounts).toEqual({ lock: 0, bridge: 0, cable: 0 });
});

test('every value parses', () => {
  expect(report.unparsedValues).toEqual(new Map());
});

test('every POI type occurs', () => {
  expect(Object.values(report.poiCounts)).not.toContain(0);
});

test.each([
  ['kielToRendsburg', 'passable', SAILBOAT],
  ['luebeckToBerkenthin', 'passable', MOTORBOAT],
  ['luebeckToBerkenthin', 'blocked', SAILBOAT],
  ['rendsburgToFriedrichstadt', 'unverified', SAILBOAT],
])('%s is %s for the boat that its description names', (tripName, navigability, boat) => {
  expect(planTrip(SAMPLE_TRIPS[tripName], boat).navigability).toBe(navigability);
});

test('the Schwentine bridge blocks an air draft of 4 m', () => {
  const { warnings } = planTrip(SAMPLE_TRIPS.upTheSchwentine, { ...MOTORBOAT, airDraftM: 4 });
  expect(warnings).toMatchObject([{ code: 'CLEARANCE', available: 4.1 }]);
});

test('the weir stream raises CURRENT for a rowing boat', () => {
  const { warnings } = planTrip(SAMPLE_TRIPS.towardGeesthachtWeir, ROWING_BOAT);
  expect(warnings.map(warning => warning.code)).toContain('CURRENT');
});

test('Lauenburg to Mölln takes 3:40 at 10 km/h', () => {
  expect(planTrip(SAMPLE_TRIPS.lauenburgToMoelln, MOTORBOAT)).toMatchObject({
    lockCount: 2,
    durationMin: expect.closeTo(220, 0),
  });
});
