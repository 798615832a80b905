// `npm run test:data -- DIR [JEST_ARGUMENT...]`: runs tests/data/**/*.test.ts on the third-party data in DIR.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { OFFLINE_ENVIRONMENT } from '../../dev/backend/admin';
import { runNode } from '../../dev/process/runNode';
import { runSession } from '../../dev/process/session';

void runSession(async session => {
  const [dataDirectory, ...jestArguments] = process.argv.slice(2);
  if (!dataDirectory || !existsSync(dataDirectory)) {
    throw new Error('Usage: npm run test:data -- DIR [JEST_ARGUMENT...], where DIR is an existing directory');
  }
  return runNode(
    session,
    [require.resolve('jest/bin/jest'), '--selectProjects=data', '--config=tests/jest.config.js', ...jestArguments],
    { ...OFFLINE_ENVIRONMENT, KEELWAY_DATA_DIRECTORY: path.resolve(dataDirectory) },
  );
});
