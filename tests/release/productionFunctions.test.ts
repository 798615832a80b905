import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildCachedNetwork } from '../../dev/network/buildCachedNetwork';
import { createFunctions } from '../../functions/src/createFunctions';
import { buildFunctions } from '../../scripts/functions/buildFunctions';
import { FIXTURE_SOURCE_FILES } from '../testNetwork';
import { findDevFiles } from './devFiles';
import { runCommand } from './runCommand';

// Outside the project, so that no package resolves from its node_modules.
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keelway-functions-'));
let sourceFiles;

function evaluateInBuild(expression) {
  const script = `Promise.resolve(${expression}).then(value => console.log(JSON.stringify(value)))`;
  return JSON.parse(runCommand(process.execPath, ['--eval', script], outputDirectory));
}

beforeAll(async () => {
  const networkDirectory = buildCachedNetwork({ name: 'release', sourceFiles: FIXTURE_SOURCE_FILES });
  sourceFiles = await buildFunctions({
    networkDirectory,
    settingsText: 'MAIL_FROM=keelway@example.com',
    outputDirectory,
  });
  runCommand('npm', ['install', '--no-audit', '--no-fund', '--no-package-lock'], outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the bundle holds no dev file', () => {
  expect(findDevFiles(sourceFiles)).toEqual([]);
});

test('the directory holds only the bundle, its manifest, its settings and the network', () => {
  expect(readdirSync(outputDirectory).sort()).toEqual(['.env', 'index.js', 'network', 'node_modules', 'package.json']);
});

test('the directory loads on its own and exports every function', () => {
  expect(evaluateInBuild('Object.keys(require("."))')).toEqual(Object.keys(createFunctions({})));
});

test('the packages that are loaded lazily are installed', () => {
  const names = ['firebase-admin/firestore', '@resvg/resvg-js', '@neaps/tide-database', 'axios', 'nodemailer'];
  expect(evaluateInBuild(`Promise.all(${JSON.stringify(names)}.map(name => import(name).then(() => name)))`)).toEqual(
    names,
  );
});
