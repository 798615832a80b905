import { readFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';
import { PROJECT_ROOT } from '../../scripts/projectRoot';

function listMatches(fileName: string, pattern: RegExp) {
  return [...readFileSync(path.join(PROJECT_ROOT, fileName), 'utf8').matchAll(pattern)].map(match => match[1]);
}

const purposeKeys = listMatches('ios/Keelway/Info.plist', /<key>(\w+UsageDescription|PreciseLocation)<\/key>/g);

test('the Android project has the version of package.json', () => {
  expect(listMatches('android/app/build.gradle', /versionName "(.+)"/g)).toEqual([version]);
});

test('both configurations of the Xcode project have the version of package.json', () => {
  expect(listMatches('ios/Keelway.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

test('Info.plist has the purpose string that the request for precise location names', () => {
  const [purposeKey] = listMatches('src/services/native/locationPermission.ts', /ACCURACY_PURPOSE_KEY = '(\w+)'/g);
  expect(purposeKeys).toContain(purposeKey);
});

test.each(['en', 'de'])('every purpose string has a text in %s', language => {
  const localizedKeys = listMatches(`ios/Keelway/${language}.lproj/InfoPlist.strings`, /^"(\w+)" = ".+";$/gm);
  expect(new Set(localizedKeys)).toEqual(new Set(purposeKeys));
});
