import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PRESET_BOATS } from '@keelway/domain/boat';
import { routeRequestSchema } from '@keelway/domain/route';
import { buildNetwork } from '@keelway/network-builder';
import { loadNetwork, planRoute } from '@keelway/router';

import { DEV_COAST_FILE } from '../buildCachedNetwork';
import { writeCoastBarrierSource } from '../generatedSources';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keelway-coast-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('no route crosses the Oosterschelde barrier', async () => {
  await buildNetwork({
    outputDirectory,
    sourcePaths: [writeCoastBarrierSource()],
    seaPath: DEV_COAST_FILE,
    bounds: { west: 3.4, south: 51.5, east: 4, north: 51.8 },
    tideStations: [],
  });
  const trip = { start: { lat: 51.63, lon: 3.6 }, end: { lat: 51.63, lon: 3.8 } };
  const request = routeRequestSchema.parse({ ...trip, boat: PRESET_BOATS.sail });
  expect(() => planRoute(loadNetwork(outputDirectory), request, { nowMs: 0 })).toThrow(
    expect.objectContaining({ code: 'NO_ROUTE' }),
  );
}, 120_000);
