import path from 'node:path';

import { buildCachedNetwork, DEV_COAST_FILE } from './buildCachedNetwork';
import { writeCoastBarrierSource, writeSampleRegionSource, writeTownSource } from './generatedSources';

/**
 * Returns the directory of the dev network: the dev coast, town names, and `sourceFiles` or else the sample region.
 * It is always marked as a sample, because that coast lacks islets.
 */
export function buildDevNetwork(sourceFiles: string[] = []): string {
  const isCustom = sourceFiles.length > 0;
  const inlandFiles = isCustom ? sourceFiles.map(file => path.resolve(file)) : [writeSampleRegionSource()];
  return buildCachedNetwork({
    name: isCustom ? 'dev-custom' : 'dev',
    sourceFiles: [...inlandFiles, writeCoastBarrierSource(), writeTownSource()],
    seaFile: DEV_COAST_FILE,
    builderOptions: ['--sample', '--credit', '© OpenStreetMap contributors', '--credit', 'GeoNames'],
  });
}
