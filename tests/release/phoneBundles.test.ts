import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../../scripts/projectRoot';
import { findDevFiles } from './devFiles';
import { runCommand, runReactNative } from './runCommand';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const HERMES_COMPILER = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Writes `bundleFile` and returns its source files, relative to the project root. */
function createBundle(platform, entryFile, bundleFile) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNative([
    'bundle',
    ...['--platform', platform, '--entry-file', entryFile, '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundleFile, '--sourcemap-output', `${bundleFile}.map`],
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  return sources.map(source => path.relative(PROJECT_ROOT, source));
}

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  let sourceFiles;

  beforeAll(() => {
    sourceFiles = createBundle(platform, 'index.ts', bundleFile);
  });

  test('holds the app', () => {
    expect(sourceFiles).toContain('App.tsx');
  });

  test('holds no dev file', () => {
    expect(findDevFiles(sourceFiles)).toEqual([]);
  });

  test('compiles to Hermes bytecode', () => {
    runCommand(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', `${bundleFile}.hbc`, bundleFile]);
    expect(statSync(`${bundleFile}.hbc`).size).toBeGreaterThan(0);
  });
});

test('the debug entry bundles, and findDevFiles detects it', () => {
  const sourceFiles = createBundle('android', 'dev/phone/index.ts', path.join(OUTPUT_DIRECTORY, 'debug.jsbundle'));
  expect(findDevFiles(sourceFiles)).toContain('dev/phone/index.ts');
});
