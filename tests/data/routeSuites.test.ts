import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { PROJECT_ROOT } from '../../scripts/projectRoot';
import { getDataPath } from './dataDirectory';

const suiteNames = readdirSync(getDataPath('cases')).filter(name => name.endsWith('.json'));

test.each(suiteNames)('every case of the routing suite %s passes', suiteName => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [getDataPath('tools/check-routes.mjs'), getDataPath('cases', suiteName)],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  expect({ status, output: stdout + stderr }).toEqual({
    status: 0,
    output: expect.stringMatching(/^\d+ passed, 0 failed$/m),
  });
});
