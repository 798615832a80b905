import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { readManifest } from '@keelway/router/format';
import { build } from 'esbuild';

import { createSettingReader, SECRET_SETTING_NAMES, SETTING_NAMES } from '../../functions/src/settings';
import { createBundleDirectory, getBundleOptions } from './bundle';

interface FunctionsBuild {
  networkDirectory: string;
  /** The content of a .env file with the settings that are not secrets. */
  settingsText: string;
  outputDirectory: string;
}

function checkSettings(settingsText: string): void {
  const values = parseEnv(settingsText) as Record<string, string>;
  const publicNames = SETTING_NAMES.filter(name => !SECRET_SETTING_NAMES.includes(name));
  const foreignName = Object.keys(values).find(name => !publicNames.some(publicName => publicName === name));
  if (foreignName) {
    throw new Error(
      `${foreignName} does not belong in the settings file, which takes ${publicNames.join(', ')}. ` +
        'Set a secret with "firebase functions:secrets:set NAME".',
    );
  }
  const getSetting = createSettingReader(values);
  publicNames.forEach(name => getSetting(name));
}

/** Writes a directory that deploys alone. Returns the bundled source files, relative to the project root. */
export async function buildFunctions({
  networkDirectory,
  settingsText,
  outputDirectory,
}: FunctionsBuild): Promise<string[]> {
  checkSettings(settingsText);
  if (readManifest(networkDirectory).isSample) {
    throw new Error(`${networkDirectory} holds a sample network, which must not be deployed`);
  }
  await createBundleDirectory(outputDirectory);
  const { metafile } = await build({ ...getBundleOptions('functions/src/index.ts', outputDirectory), metafile: true });
  await cp(networkDirectory, path.join(outputDirectory, 'network'), { recursive: true, dereference: true });
  await writeFile(path.join(outputDirectory, '.env'), settingsText);
  return Object.keys(metafile.inputs);
}
