import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeManifest } from '@keelway/router/format';

import { buildFunctions } from '../buildFunctions';

const networkDirectory = mkdtempSync(path.join(tmpdir(), 'sample-network-'));
writeManifest(networkDirectory, { builtAt: '2027-01-01T00:00:00Z', isSample: true });

afterAll(() => rmSync(networkDirectory, { recursive: true }));

const VALID_SETTINGS = 'MAIL_FROM=keelway@example.com';

function buildWithSettings(settingsText) {
  return buildFunctions({
    networkDirectory,
    settingsText: `${VALID_SETTINGS}\n${settingsText}`,
    outputDirectory: path.join(networkDirectory, 'output'),
  });
}

test('refuses a sample network', async () => {
  await expect(buildWithSettings('')).rejects.toThrow('holds a sample network');
});

test('names an invalid setting', async () => {
  await expect(buildWithSettings('WEATHER_BASE_URL=weather')).rejects.toThrow(
    'The setting WEATHER_BASE_URL is invalid',
  );
});

test.each(['HASH_SECRET', 'WETHER_BASE_URL'])('refuses %s in the settings file', async name => {
  await expect(buildWithSettings(`${name}=value`)).rejects.toThrow(`${name} does not belong in the settings file`);
});
