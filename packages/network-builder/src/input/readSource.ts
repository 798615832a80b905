import { createReadStream, statSync } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { BuildError } from '../BuildError';
import { readGeoJsonDocument, readGeoJsonLines } from './geoJsonReaders';
import { readOsmPbf } from './readOsmPbf';
import type { FeatureHandler } from './sourceFeature';

const FORMAT_PATTERNS = {
  pbf: /\.pbf(\.gz)?$/i,
  lines: /\.(geojsonl|geojsonseq|jsonl|ndjson)(\.gz)?$/i,
  document: /\.(geojson|json)(\.gz)?$/i,
};

/** Throws unless `filePath` is a file in a supported format, so that a typing error fails before any work is done. */
export function assertReadableSource(filePath: string): void {
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new BuildError(`${filePath}: no such file`);
  }
  if (!Object.values(FORMAT_PATTERNS).some(pattern => pattern.test(filePath))) {
    throw new BuildError(
      `${filePath}: unsupported extension; expected .osm.pbf, .geojson or .geojsonl, optionally with .gz`,
    );
  }
}

async function* readChunks(filePath: string, onProgress: (fraction: number) => void): AsyncIterable<Buffer> {
  const { size } = statSync(filePath);
  const file = createReadStream(filePath);
  // `pipeline` destroys the last stream with any error, so the loop throws it and the callback has nothing to do.
  const chunks = /\.gz$/i.test(filePath) ? pipeline(file, createGunzip(), () => {}) : file;
  for await (const chunk of chunks) {
    yield chunk;
    onProgress(file.bytesRead / size);
  }
}

/** Streams the features of one source file. `onProgress` gets the fraction of the file that has been read. */
export async function readSource(
  filePath: string,
  onFeature: FeatureHandler,
  onProgress: (fraction: number) => void,
): Promise<void> {
  if (FORMAT_PATTERNS.pbf.test(filePath)) {
    await readOsmPbf(filePath, onFeature, onProgress);
  } else if (FORMAT_PATTERNS.document.test(filePath)) {
    await readGeoJsonDocument(filePath, readChunks(filePath, onProgress), onFeature);
  } else if ((await readGeoJsonLines(filePath, readChunks(filePath, onProgress), onFeature)) === 0) {
    throw new BuildError(`${filePath}, line 1: the file has no features; it is truncated or empty`);
  }
}
