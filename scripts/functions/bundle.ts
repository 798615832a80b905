import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsManifest from '../../functions/package.json';
import { PROJECT_ROOT } from '../projectRoot';

/** Bundles live under functions/, so that Node resolves their external packages as that workspace does. */
export const BUNDLE_ROOT = path.join(PROJECT_ROOT, 'functions/build');

/**
 * Installed on deployment instead of bundled: the runtime loads them itself, they hold binary files, or they are large
 * and few functions use them, while every cold start parses the whole bundle.
 */
const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  '@resvg/resvg-js',
  '@neaps/tide-database',
  '@expo-google-fonts/inter',
  'axios',
  'nodemailer',
] as const;

/** The format is CommonJS because the function names are the keys of an object, not static exports. */
export function getBundleOptions(entryFile: string, outputDirectory: string): BuildOptions {
  return {
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryFile],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: [...EXTERNAL_PACKAGES],
    logLevel: 'warning',
  };
}

/** Replaces `outputDirectory` with one that holds only the bundle's package.json. */
export async function createBundleDirectory(outputDirectory: string): Promise<void> {
  const manifest = {
    name: 'keelway-functions',
    private: true,
    main: 'index.js',
    engines: functionsManifest.engines,
    dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map(name => [name, functionsManifest.dependencies[name]])),
  };
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
