import { RecordTable, RecordTableWriter } from '../recordTable';
import { decodeSections, encodeSections } from '../sections';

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
