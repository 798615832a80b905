import path from 'node:path';

import { buildCachedNetwork, NETWORK_CACHE_DIRECTORY } from '../dev/network/buildCachedNetwork';
import { writeSampleRegionSource } from '../dev/network/generatedSources';

const NETWORK_NAME = 'test';

export const TEST_NETWORK_DIRECTORY = path.join(NETWORK_CACHE_DIRECTORY, NETWORK_NAME);
export const FIXTURE_SOURCE_FILES = ['inland.geojsonl', 'open-water.geojsonl'].map(name =>
  path.join(__dirname, 'fixtures', name),
);

/** The fixtures and the sample region, without the dev coast, which is slow to build. */
export function buildTestNetwork(): string {
  return buildCachedNetwork({
    name: NETWORK_NAME,
    sourceFiles: [...FIXTURE_SOURCE_FILES, writeSampleRegionSource()],
    builderOptions: ['--sample'],
  });
}
