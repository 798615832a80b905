// Run by Gradle and Xcode before a release build, so that a missing setting fails the build instead of the launch.
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { Argument, program } from 'commander';

import { parseReleaseSettings } from '../src/config/releaseSettings';

const NATIVE_SETTING_NAMES = {
  android: {
    envFile: ['GOOGLE_MAPS_ANDROID_API_KEY'],
    environment: ['KEELWAY_KEYSTORE_FILE', 'KEELWAY_KEYSTORE_PASSWORD', 'KEELWAY_KEY_ALIAS', 'KEELWAY_KEY_PASSWORD'],
  },
  ios: { envFile: ['GOOGLE_MAPS_IOS_API_KEY'], environment: ['KEELWAY_APPLE_TEAM_ID'] },
};

function checkPresence(names: string[], values: Record<string, string | undefined>, sourceName: string): void {
  const missingNames = names.filter(name => !values[name]);
  if (missingNames.length > 0) {
    throw new Error(missingNames.map(name => `The setting ${name} is missing from ${sourceName}`).join('\n'));
  }
}

program
  .addArgument(new Argument('<platform>').choices(Object.keys(NATIVE_SETTING_NAMES)))
  .action(async (platform: keyof typeof NATIVE_SETTING_NAMES) => {
    // react-native-config reads the same file.
    const envFile = process.env.ENVFILE ?? '.env';
    const values = parseEnv(readFileSync(envFile, 'utf8')) as Record<string, string>;
    parseReleaseSettings(values);
    checkPresence(NATIVE_SETTING_NAMES[platform].envFile, values, envFile);
    checkPresence(NATIVE_SETTING_NAMES[platform].environment, process.env, 'the environment');
  })
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));
