import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT } from '../scripts/projectRoot';

export const TEST_NETWORK_DIRECTORY = path.join(PROJECT_ROOT, '.cache/networks/test');

export async function buildTestNetwork(): Promise<string> {
  await mkdir(TEST_NETWORK_DIRECTORY, { recursive: true });
  return TEST_NETWORK_DIRECTORY;
}
