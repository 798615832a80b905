import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import manifest from '../../package.json';
import { PROJECT_ROOT } from '../../scripts/projectRoot';
import { runReactNative } from './runCommand';

const CODEGEN_DIRECTORY = path.join(PROJECT_ROOT, 'build/codegen');

function getPackageFile(packageName, fileName) {
  return path.join(PROJECT_ROOT, 'node_modules', packageName, fileName);
}

function readCodegenConfig(packageName) {
  return JSON.parse(readFileSync(getPackageFile(packageName, 'package.json'), 'utf8')).codegenConfig;
}

const nativePackageNames = Object.keys(manifest.dependencies).filter(name =>
  existsSync(getPackageFile(name, 'android/build.gradle')),
);
const codegenLibraryNames = nativePackageNames
  .map(readCodegenConfig)
  .filter(config => config && !config.includesGeneratedCode)
  .map(config => config.name);

describe('autolinking', () => {
  let config;

  beforeAll(() => {
    config = JSON.parse(runReactNative(['config']));
  });

  test('finds both native projects', () => {
    expect(config.project).toMatchObject({
      android: { applicationId: 'app.keelway' },
      ios: { xcodeProject: { name: 'Keelway.xcodeproj' } },
    });
  });

  test.each(nativePackageNames)('links %s on both platforms', name => {
    expect(config.dependencies[name].platforms).toMatchObject({
      android: { packageInstance: expect.any(String) },
      ios: { podspecPath: expect.any(String) },
    });
  });
});

describe('codegen', () => {
  beforeAll(() => {
    rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
    runReactNative(['codegen', '--platform', 'all', '--outputPath', CODEGEN_DIRECTORY]);
  });

  test.each(codegenLibraryNames)('generates the bindings of %s', name => {
    const sourceDirectory = path.join(CODEGEN_DIRECTORY, 'build/generated/ios/ReactCodegen');
    const outputPaths = [name, `react/renderer/components/${name}`].map(entry => path.join(sourceDirectory, entry));
    expect(outputPaths.some(existsSync)).toBe(true);
  });
});
