import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { RecordTable, RecordTableWriter } from '../recordTable';
import { decodeSections, encodeSections, openSectionFile, writeSectionFile } from '../sections';

const LAYOUT = { flags: Uint8Array, lengthsM: Float64Array };
const SECTIONS = { flags: Uint8Array.of(1, 2, 3), lengthsM: Float64Array.of(0.5, 1e9) };

describe('a section container', () => {
  test('returns the arrays that were written', () => {
    expect(decodeSections(encodeSections(SECTIONS), LAYOUT, 'test.bin')).toEqual(SECTIONS);
  });

  test.each([0, 10, -1])('cut at byte %d is refused with its name', byteLength => {
    const bytes = encodeSections(SECTIONS).subarray(0, byteLength);
    expect(() => decodeSections(bytes, LAYOUT, 'test.bin')).toThrow('test.bin is truncated');
  });

  test('of another format version is refused', () => {
    const bytes = encodeSections(SECTIONS);
    bytes.write('"formatVersion":0', bytes.indexOf('"formatVersion"'));
    expect(() => decodeSections(bytes, LAYOUT, 'test.bin')).toThrow('test.bin has format version 0');
  });

  test('without an expected section is refused', () => {
    expect(() => decodeSections(encodeSections({}), LAYOUT, 'test.bin')).toThrow('no section "flags"');
  });
});

describe('a section file with a deferred section', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'keelway-sections-'));
  const filePath = path.join(directory, 'test.bin');
  const lengthsM = Float64Array.from({ length: 50_000 }, (_, index) => index + 1);

  beforeAll(() => writeSectionFile(filePath, { lengthsM, flags: SECTIONS.flags }));
  afterAll(() => rmSync(directory, { recursive: true }));

  test('has its other sections at once', () => {
    expect(openSectionFile(filePath, LAYOUT, ['lengthsM']).sections.flags).toEqual(SECTIONS.flags);
  });

  test('does not read the deferred section', () => {
    expect(openSectionFile(filePath, LAYOUT, ['lengthsM']).sections.lengthsM[25_000]).toBe(0);
  });

  test('loads a range that spans several pages', () => {
    const { sections, loadRange } = openSectionFile(filePath, LAYOUT, ['lengthsM']);
    loadRange(sections.lengthsM, 10_000 * 8, 20_000 * 8);
    expect(sections.lengthsM.subarray(10_000, 30_000)).toEqual(lengthsM.subarray(10_000, 30_000));
  });
});

describe('a record table', () => {
  test('returns each record, multi-byte text and null included', () => {
    const records = ['Schleuse Brunsbüttel', null, { name: 'Écluse' }];
    const writer = new RecordTableWriter();
    const indexes = records.map(record => writer.addRecord(record));
    const table = new RecordTable(writer.encode());
    expect(indexes.map(index => table.getRecord(index))).toEqual(records);
  });

  test('stores equal records once', () => {
    const writer = new RecordTableWriter();
    expect(['a', 'b', 'a'].map(record => writer.addRecord(record))).toEqual([0, 1, 0]);
  });
});
