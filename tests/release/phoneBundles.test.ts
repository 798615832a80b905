import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../../scripts/projectRoot';
import { findDevFiles } from './devFiles';
import { compileToBytecode, createPhoneBundle } from './phoneBundle';

function listSourceFiles(bundleFile) {
  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  return sources.map(source => path.relative(PROJECT_ROOT, source));
}

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let bundleFile;

  beforeAll(() => {
    bundleFile = createPhoneBundle(platform, 'index.ts');
  });

  test('holds the app', () => {
    expect(listSourceFiles(bundleFile)).toContain('App.tsx');
  });

  test('holds no dev file', () => {
    expect(findDevFiles(listSourceFiles(bundleFile))).toEqual([]);
  });

  test('compiles to Hermes bytecode', () => {
    expect(statSync(compileToBytecode(bundleFile)).size).toBeGreaterThan(0);
  });
});

test('the debug entry bundles, and findDevFiles detects it', () => {
  const bundleFile = createPhoneBundle('android', 'dev/phone/index.ts', 'debug');
  expect(findDevFiles(listSourceFiles(bundleFile))).toContain('dev/phone/index.ts');
});
