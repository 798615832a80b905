import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { fuelPriceRowsSchema } from '@keelway/domain/fuel';
import { noticeDraftsSchema } from '@keelway/domain/notice';

import { readRowFile } from '../rowFile';

const NOTICE = {
  id: 'n-1',
  title: 'Lock closed',
  body: 'Gate repairs.',
  region: 'Trave',
  validFrom: '2027-06-01T06:00:00+02:00',
};
const POSITIONS = [{ lat: 53.8, lon: 10.6 }];
const PRICES = { lat: 54.3, lon: 10.1, currency: 'EUR', date: '2027-06-01', diesel: 1.89 };

let directory: string;
beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'keelway-rows-'));
});
afterAll(() => rm(directory, { recursive: true }));

async function writeRows(content: unknown) {
  const filePath = path.join(directory, 'rows.json');
  await writeFile(filePath, typeof content === 'string' ? content : JSON.stringify(content));
  return filePath;
}

test('reads a file with a byte order mark and CRLF line ends', async () => {
  const filePath = await writeRows(`\uFEFF${JSON.stringify([NOTICE], null, 2).replaceAll('\n', '\r\n')}`);

  expect(await readRowFile(filePath, noticeDraftsSchema)).toMatchObject([NOTICE]);
});

test('accepts a limitation code in any letter case', async () => {
  const filePath = await writeRows([{ ...NOTICE, positions: POSITIONS, limitationCode: ' obstru ' }]);

  expect(await readRowFile(filePath, noticeDraftsSchema)).toMatchObject([{ limitationCode: 'OBSTRU' }]);
});

test.each(['2027-06-01T06:00+02:00', '2027-06-01 06:00:00+02:00', '2027-06-01T06:00:00+0200'])(
  'accepts the time %s',
  async validFrom => {
    const filePath = await writeRows([{ ...NOTICE, validFrom }]);

    expect(await readRowFile(filePath, noticeDraftsSchema)).toMatchObject([{ validFrom: '2027-06-01T06:00:00+02:00' }]);
  },
);

test('refuses a second row of prices for one station, which would replace the first', async () => {
  const filePath = await writeRows([PRICES, { ...PRICES, diesel: null, e5: 2.05 }]);

  await expect(readRowFile(filePath, fuelPriceRowsSchema)).rejects.toThrow(
    'row 2, field lat: repeats an earlier position',
  );
});

test.each([
  [{ title: ' ' }, 'row 2, field title'],
  [{ id: 'n-1' }, 'row 2, field id: repeats an earlier id'],
  [{ validFrom: '2027-06-01T06:00:00' }, /row 2, field validFrom: .* with Z or an offset/],
  [{ validUntil: '2027-05-01T00:00:00Z' }, 'row 2, field validUntil: must be later than validFrom'],
  [{ positions: [{ lat: 95, lon: 10 }] }, 'row 2, field positions.0.lat'],
  [{ limitationCode: 'OBSTRUCTED', positions: POSITIONS }, 'row 2, field limitationCode'],
  [{ limitationCode: 'OBSTRU' }, 'row 2, field positions: at least one position is required'],
  [{ limitationCode: 'CAUTIO', valueM: 3 }, 'row 2, field valueM: is allowed only with'],
  [{ limitationCode: 'CLEHEI', positions: POSITIONS, value: 3 }, 'row 2: Unrecognized key: "value"'],
])('names the row and field of a notice with %j', async (fields, expectedMessage) => {
  const filePath = await writeRows([NOTICE, { ...NOTICE, id: 'n-2', ...fields }]);

  await expect(readRowFile(filePath, noticeDraftsSchema)).rejects.toThrow(expectedMessage);
});

test.each([
  [{ diesel: '1,89' }, /row 1, field diesel: .*expected number.*\(found "1,89"\)/],
  [{ diesel: null }, /row 1, field diesel: at least one of diesel, e5, e10/],
  [{ date: '01/06/2027' }, /row 1, field date: expected a date such as/],
  [{ currency: '€' }, /row 1, field currency: expected an ISO 4217 code/],
])('names the row and field of fuel prices with %j', async (fields, expectedMessage) => {
  const filePath = await writeRows([{ ...PRICES, ...fields }]);

  await expect(readRowFile(filePath, fuelPriceRowsSchema)).rejects.toThrow(expectedMessage);
});

test.each([
  ['[{"id": ', 'is not valid UTF-8 JSON'],
  ['{}', 'expected a JSON array of rows'],
])('names the cause for the file %s', async (content, expectedMessage) => {
  await expect(readRowFile(await writeRows(content), noticeDraftsSchema)).rejects.toThrow(expectedMessage);
});
