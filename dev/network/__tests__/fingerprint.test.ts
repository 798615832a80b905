import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describeFileVersion, hashSourceCode } from '../fingerprint';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'fingerprint-'));
  mkdirSync(path.join(directory, 'nested/__tests__'), { recursive: true });
  writeFileSync(path.join(directory, 'nested/rule.ts'), 'first');
});

afterEach(() => rmSync(directory, { recursive: true }));

test('the code hash changes with a nested file', () => {
  const previousHash = hashSourceCode([directory]);
  writeFileSync(path.join(directory, 'nested/rule.ts'), 'other');
  expect(hashSourceCode([directory])).not.toBe(previousHash);
});

test('the code hash ignores tests', () => {
  const previousHash = hashSourceCode([directory]);
  writeFileSync(path.join(directory, 'nested/__tests__/rule.test.ts'), 'test');
  expect(hashSourceCode([directory])).toBe(previousHash);
});

test('a missing input file is named', () => {
  expect(() => describeFileVersion(path.join(directory, 'absent.geojsonl'))).toThrow('absent.geojsonl does not exist');
});
