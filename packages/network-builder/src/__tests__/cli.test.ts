import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { CANAL, createDirectory, createLine, formatLines, writeSource } from './fixtures';

const LINES = formatLines([createLine(CANAL, 0, 1000)]);

function runCommand(...commandArguments) {
  const nodeArguments = ['--import', 'tsx', path.join(__dirname, '../cli.ts'), '--output', createDirectory()];
  return spawnSync(process.execPath, [...nodeArguments, ...commandArguments], { encoding: 'utf8' });
}

test('it prints the report on stdout and the progress on stderr', () => {
  expect(runCommand('--bbox=-10,40,20,60', writeSource('a.geojsonl', LINES))).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^Waterways: 1 km/),
    stderr: expect.stringContaining('Reading a.geojsonl'),
  });
});

test('a malformed source fails with one line that names the file and line', () => {
  expect(runCommand(writeSource('a.geojsonl', `${LINES}{`))).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/error: .*a\.geojsonl, line 2: .*\n$/),
  });
});

test('a bounding box in the wrong order is refused', () => {
  expect(runCommand('--bbox=20,40,-10,60', writeSource('a.geojsonl', LINES))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Expected WEST,SOUTH,EAST,NORTH'),
  });
});
