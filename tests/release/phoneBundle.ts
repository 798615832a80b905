import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../../scripts/projectRoot';
import { runCommand, runReactNative } from './runCommand';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const HERMES_COMPILER = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles as a release build does, and returns the bundle's path. Its source map is that path plus `.map`. */
export function createPhoneBundle(platform: string, entryFile: string, name = platform): string {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${name}.jsbundle`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNative([
    'bundle',
    ...['--platform', platform, '--entry-file', entryFile, '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundleFile, '--sourcemap-output', `${bundleFile}.map`],
  ]);
  return bundleFile;
}

/** Compiles with a release build's flags, and returns the bytecode's path. */
export function compileToBytecode(bundleFile: string): string {
  const bytecodeFile = `${bundleFile}.hbc`;
  runCommand(HERMES_COMPILER, ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodeFile, bundleFile]);
  return bytecodeFile;
}
