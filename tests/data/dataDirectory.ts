import path from 'node:path';

/** Resolves a path inside the directory that `npm run test:data` was given. */
export function getDataPath(...segments: string[]): string {
  const dataDirectory = process.env.KEELWAY_DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new Error('KEELWAY_DATA_DIRECTORY is not set. Run this test with "npm run test:data -- DIR".');
  }
  return path.join(dataDirectory, ...segments);
}
