import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Returns a hash of the names and contents of the files under `directories`, without their tests. */
export function hashSourceCode(directories: string[]): string {
  const hash = createHash('sha256');
  for (const directory of directories) {
    for (const name of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
      const file = path.join(directory, name);
      if (!name.includes('__tests__') && statSync(file).isFile()) {
        hash.update(name).update(readFileSync(file));
      }
    }
  }
  return hash.digest('hex');
}

/** Identifies a version of `file` without reading it: an OSM extract can have many gigabytes. */
export function describeFileVersion(file: string): string {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) {
    throw new Error(`The file ${file} does not exist`);
  }
  return `${file} ${stats.size} ${stats.mtimeMs}`;
}
