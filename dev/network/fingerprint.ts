import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';

import { buildSync } from 'esbuild';

/** Returns a hash of the code that `entryFile` runs, with its imports. */
export function hashProgram(entryFile: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryFile],
    bundle: true,
    platform: 'node',
    minify: true,
    write: false,
    logLevel: 'silent',
  });
  return createHash('sha256').update(outputFiles[0].contents).digest('hex');
}

/** Identifies a version of `file` without reading it: an OSM extract can have many gigabytes. */
export function describeFileVersion(file: string): string {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) {
    throw new Error(`The file ${file} does not exist`);
  }
  return `${file} ${stats.size} ${stats.mtimeMs}`;
}
