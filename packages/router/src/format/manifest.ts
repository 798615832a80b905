import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { instantSchema } from '@keelway/domain/time';
import { z } from 'zod';

/** Increase this when the layout or meaning of any file in a network directory changes. */
export const NETWORK_FORMAT_VERSION = 2;

export const MANIFEST_FILE_NAME = 'manifest.json';

const manifestSchema = z.object({
  builtAt: instantSchema,
  /** The data is approximate, and the app labels it as not for navigation. */
  isSample: z.boolean(),
  /** The attributions that the sources require; the map shows them. */
  credits: z.array(z.string()).default(['© OpenStreetMap contributors']),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function assertFormatVersion(formatVersion: unknown, sourceName: string): void {
  if (formatVersion !== NETWORK_FORMAT_VERSION) {
    throw new Error(
      `${sourceName} has format version ${formatVersion}, expected ${NETWORK_FORMAT_VERSION}; rebuild the network`,
    );
  }
}

export function writeManifest(networkDirectory: string, manifest: z.input<typeof manifestSchema>): void {
  const text = JSON.stringify({ formatVersion: NETWORK_FORMAT_VERSION, ...manifest }, null, 2);
  writeFileSync(path.join(networkDirectory, MANIFEST_FILE_NAME), `${text}\n`);
}

export function readManifest(networkDirectory: string): Manifest {
  const filePath = path.join(networkDirectory, MANIFEST_FILE_NAME);
  const content = JSON.parse(readFileSync(filePath, 'utf8'));
  assertFormatVersion(content.formatVersion, filePath);
  return manifestSchema.parse(content);
}
