import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describeFileVersion, hashProgram } from '../fingerprint';

let directory;
let entryFile;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'fingerprint-'));
  entryFile = path.join(directory, 'main.ts');
  writeFileSync(entryFile, 'import { limit } from "./rule"; console.log(limit);');
  writeFileSync(path.join(directory, 'rule.ts'), 'export const limit = 1;');
});

afterEach(() => rmSync(directory, { recursive: true }));

test('the program hash changes with an imported file', () => {
  const previousHash = hashProgram(entryFile);
  writeFileSync(path.join(directory, 'rule.ts'), 'export const limit = 2;');
  expect(hashProgram(entryFile)).not.toBe(previousHash);
});

test('the program hash ignores a file that is not imported', () => {
  const previousHash = hashProgram(entryFile);
  writeFileSync(path.join(directory, 'other.ts'), 'export const limit = 2;');
  expect(hashProgram(entryFile)).toBe(previousHash);
});

test('a missing input file is named', () => {
  expect(() => describeFileVersion(path.join(directory, 'absent.geojsonl'))).toThrow('absent.geojsonl does not exist');
});
