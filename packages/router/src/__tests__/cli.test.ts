import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeManifest, writeWaterways } from '../format';
import { createCanal, createLock, createModel, DEPARTURE_AT, MOTORBOAT, toLatLng } from './testNetwork';

const networkDirectory = mkdtempSync(path.join(tmpdir(), 'keelway-route-'));

function createRequestLine(overrides = {}) {
  const request = { start: toLatLng([0, 0]), end: toLatLng([20, 0]), boat: MOTORBOAT, departureAt: DEPARTURE_AT };
  return JSON.stringify({ ...request, ...overrides });
}

function runCommand(input, { directory = networkDirectory, timeZone = 'UTC' } = {}) {
  const commandArguments = ['--import', 'tsx', path.join(__dirname, '../cli.ts'), '--network', directory];
  const result = spawnSync(process.execPath, commandArguments, {
    input,
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
  return {
    ...result,
    responses: result.stdout
      .split('\n')
      .slice(0, -1)
      .map(line => JSON.parse(line)),
  };
}

beforeAll(() => {
  const structures = [createLock(5, 5.1, { hours: '11:00-18:00' }), createLock(10, 10.1, { hours: 'sunset-sunrise' })];
  writeWaterways(networkDirectory, createModel([createCanal(0, 20, { structures })]));
  writeManifest(networkDirectory, { builtAt: DEPARTURE_AT, isSample: true });
});

afterAll(() => rmSync(networkDirectory, { recursive: true }));

test('answers each line in order, and exits with 0 after refusals', () => {
  const lines = [
    '{"start":',
    createRequestLine({ end: toLatLng([20, 9]) }),
    createRequestLine({ boat: null }),
    createRequestLine(),
  ];
  expect(runCommand(lines.join('\n'))).toMatchObject({
    status: 0,
    responses: [
      { error: { code: 'INVALID_REQUEST' } },
      { error: { code: 'POINT_OFF_WATERWAY', message: 'Point is not on a navigable waterway', stopIndex: 1 } },
      { error: { code: 'INVALID_REQUEST', message: expect.stringContaining('boat') } },
      { distanceKm: 20, isSampleData: true },
    ],
  });
});

test('accepts a byte order mark, CRLF and blank lines', () => {
  expect(runCommand(`\uFEFF${createRequestLine()}\r\n\r\n`).responses).toMatchObject([{ distanceKm: 20 }]);
});

test("gives the same waits whatever the process's time zone", () => {
  const getWaitMin = timeZone => runCommand(createRequestLine(), { timeZone }).responses[0].waitMin;
  expect(Math.abs(getWaitMin('America/Los_Angeles') - getWaitMin('UTC'))).toBeLessThanOrEqual(1);
});

test('fails with the path of a missing network', () => {
  expect(runCommand('', { directory: path.join(networkDirectory, 'missing') })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('missing'),
  });
});
