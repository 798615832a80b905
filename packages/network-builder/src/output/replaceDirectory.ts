import { existsSync, mkdirSync, mkdtempSync, readdirSync, realpathSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { MANIFEST_FILE_NAME, WATERWAY_FILE_NAME } from '@keelway/router/format';

import { BuildError } from '../BuildError';

/** A network of any format version has these files. */
function isNetworkDirectory(directory: string): boolean {
  return [MANIFEST_FILE_NAME, WATERWAY_FILE_NAME].every(name => existsSync(path.join(directory, name)));
}

/** Throws unless `outputDirectory` is absent, empty or a network, and holds none of the `inputPaths`. */
export function assertReplaceable(outputDirectory: string, inputPaths: readonly string[]): void {
  if (!existsSync(outputDirectory)) {
    return;
  }
  if (!statSync(outputDirectory).isDirectory()) {
    throw new BuildError(`${outputDirectory}: the output path exists and is not a directory`);
  }
  if (readdirSync(outputDirectory).length > 0 && !isNetworkDirectory(outputDirectory)) {
    throw new BuildError(`${outputDirectory}: the output directory is not empty and is not a network; choose another`);
  }
  const prefix = realpathSync(outputDirectory) + path.sep;
  const containedPath = inputPaths.find(inputPath => realpathSync(inputPath).startsWith(prefix));
  if (containedPath !== undefined) {
    throw new BuildError(`${containedPath}: the source is inside the output directory, which the build replaces`);
  }
}

/** Calls `writeFiles` on a new sibling directory, and renames that to `outputDirectory` only if it succeeds. */
export async function replaceDirectory<Result>(
  outputDirectory: string,
  writeFiles: (directory: string) => Result | Promise<Result>,
): Promise<Result> {
  const targetPath = existsSync(outputDirectory) ? realpathSync(outputDirectory) : path.resolve(outputDirectory);
  mkdirSync(path.dirname(targetPath), { recursive: true });
  const workDirectory = mkdtempSync(`${targetPath}.tmp-`);
  const [nextPath, previousPath] = ['next', 'previous'].map(name => path.join(workDirectory, name));
  try {
    mkdirSync(nextPath);
    const result = await writeFiles(nextPath);
    if (existsSync(targetPath)) {
      assertReplaceable(targetPath, []);
      renameSync(targetPath, previousPath);
    }
    renameSync(nextPath, targetPath);
    return result;
  } finally {
    if (existsSync(previousPath) && !existsSync(targetPath)) {
      renameSync(previousPath, targetPath);
    }
    rmSync(workDirectory, { recursive: true, force: true });
  }
}
