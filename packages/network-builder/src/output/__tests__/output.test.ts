import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readManifest, readWaterways } from '@keelway/router/format';

import { buildFeatures, CANAL, createDirectory, createLine, formatLines, writeSource } from '../../__tests__/fixtures';
import { replaceDirectory } from '../replaceDirectory';
import { formatReport } from '../report';

const FEATURES = [createLine(CANAL, 0, 1000)];

function readFiles(directory) {
  return readdirSync(directory).map(name => [name, readFileSync(path.join(directory, name))]);
}

test('a build replaces the previous network', async () => {
  const { outputDirectory } = await buildFeatures(FEATURES);
  await buildFeatures([...FEATURES, createLine(CANAL, 2000, 3000)], { outputDirectory });
  expect(readWaterways(outputDirectory).edgeCount).toBe(2);
});

test('a build creates missing parent directories', async () => {
  const outputDirectory = path.join(createDirectory(), 'a/b');
  await buildFeatures(FEATURES, { outputDirectory });
  expect(readWaterways(outputDirectory).edgeCount).toBe(1);
});

test('isSample is stored in the manifest', async () => {
  const { outputDirectory } = await buildFeatures(FEATURES, { isSample: true });
  expect(readManifest(outputDirectory).isSample).toBe(true);
});

test.each([
  ['a truncated source', { sourcePaths: [writeSource('a.geojsonl', formatLines(FEATURES).slice(0, -9))] }, 'line 1'],
  ['bounds that hold no feature', { bounds: { west: 0, south: 0, east: 1, north: 1 } }, 'no feature lies within'],
])('after %s the previous network is unchanged', async (_, options, expectedMessage) => {
  const { outputDirectory } = await buildFeatures(FEATURES);
  const previousFiles = readFiles(outputDirectory);
  await expect(buildFeatures(FEATURES, { outputDirectory, ...options })).rejects.toThrow(expectedMessage);
  expect(readFiles(outputDirectory)).toEqual(previousFiles);
});

test('a failed write leaves the previous network and no temporary directory', async () => {
  const parentDirectory = createDirectory();
  const outputDirectory = path.join(parentDirectory, 'network');
  await buildFeatures(FEATURES, { outputDirectory });
  const previousFiles = readFiles(outputDirectory);
  await expect(replaceDirectory(outputDirectory, () => Promise.reject(new Error('disk full')))).rejects.toThrow();
  expect([readdirSync(parentDirectory), readFiles(outputDirectory)]).toEqual([['network'], previousFiles]);
});

test('a directory that is not a network is not replaced, even with a manifest.json', async () => {
  const outputDirectory = createDirectory();
  writeFileSync(path.join(outputDirectory, 'manifest.json'), '{}');
  await expect(buildFeatures(FEATURES, { outputDirectory })).rejects.toThrow('is not a network');
  expect(readdirSync(outputDirectory)).toEqual(['manifest.json']);
});

test('a file is not replaced', async () => {
  const outputDirectory = writeSource('notes.txt', 'text');
  await expect(buildFeatures(FEATURES, { outputDirectory })).rejects.toThrow('is not a directory');
});

test('a network that holds a source is not replaced', async () => {
  const { outputDirectory } = await buildFeatures(FEATURES);
  const sourcePath = path.join(outputDirectory, 'sources/a.geojsonl');
  mkdirSync(path.dirname(sourcePath));
  cpSync(writeSource('a.geojsonl', formatLines(FEATURES)), sourcePath);
  await expect(buildFeatures([], { outputDirectory, sourcePaths: [sourcePath] })).rejects.toThrow('inside the output');
});

test('the report has the length, the components and the unparsed values', async () => {
  const shallow = { ...CANAL, depth: 'unknown' };
  const { report } = await buildFeatures([createLine(shallow, 0, 1000), createLine(shallow, 2000, 2500)]);
  expect(formatReport(report).split('\n')).toEqual(
    expect.arrayContaining([
      'Waterways: 1.5 km in 2 edges',
      'Components: 2',
      'Unparsed values: 2',
      '  depth: "unknown" (2)',
    ]),
  );
});

test('progress is reported by stage', async () => {
  const onProgress = jest.fn();
  await buildFeatures(FEATURES, { onProgress });
  expect(onProgress).toHaveBeenCalledWith('Reading source.geojsonl', 1);
});
