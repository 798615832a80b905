import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { Plugin as EsbuildPlugin } from 'esbuild';
import type { InlineConfig } from 'vite';

import type { BackendAddresses } from '../backend/addresses';
import { createBaseMapPlugin } from './baseMapPlugin';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';
/** `.web.*` comes first for the libraries' own web files; the app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Libraries whose worklets need the Babel plugin, which Vite's dependency bundler does not run by itself. */
const workletLibrariesPlugin: EsbuildPlugin = {
  name: 'worklet-libraries',
  setup(build) {
    build.onLoad({ filter: /@gorhom[\\/]bottom-sheet[\\/].*\.js$/ }, async ({ path: filename }) => {
      const source = await readFile(filename, 'utf8');
      const result = await transformAsync(source, { filename, configFile: false, plugins: [WORKLETS_PLUGIN] });
      return { contents: result?.code ?? source, loader: 'jsx' };
    });
  },
};

export async function createViteConfig(addresses: BackendAddresses, networkDirectory: string): Promise<InlineConfig> {
  const { default: react } = await import('@vitejs/plugin-react');
  const mode = process.env.NODE_ENV ?? 'development';
  const globals = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    configFile: false,
    root: path.resolve('dev/preview/client'),
    logLevel: 'warn',
    plugins: [react({ babel: { plugins: [WORKLETS_PLUGIN] } }), createBaseMapPlugin(networkDirectory)],
    define: { ...globals, EMULATOR_ADDRESSES: JSON.stringify(addresses) },
    esbuild: { tsconfigRaw: '{}' },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
      // Without `jsnext:main`, which gives moment's locales a different moment instance than the app's.
      mainFields: ['browser', 'module'],
    },
    optimizeDeps: {
      esbuildOptions: {
        resolveExtensions: EXTENSIONS,
        loader: { '.js': 'jsx', '.png': 'dataurl' },
        jsx: 'automatic',
        define: globals,
        plugins: [workletLibrariesPlugin],
      },
    },
  };
}
