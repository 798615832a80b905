import { getSunTimes } from '@keelway/domain/sun';
import { MS_PER_DAY, MS_PER_MINUTE } from '@keelway/domain/time';

import { getServiceHours } from '..';

const COLOGNE = { lat: 50.94, lon: 6.96 };
const MAASTRICHT = { lat: 50.85, lon: 5.69 };
const OXFORD = { lat: 51.75, lon: -1.26 };
const MEMPHIS = { lat: 35.15, lon: -90.05 };

function createWindow(startAt, dayCount = 1) {
  return { startMs: Date.parse(startAt), endMs: Date.parse(startAt) + dayCount * MS_PER_DAY };
}

function listStarts(text, position, window) {
  return getServiceHours(text, position, window).intervals.map(({ startMs }) => new Date(startMs).toISOString());
}

test('hours keep their local time across a daylight-saving change', () => {
  expect(listStarts('08:00-18:00', COLOGNE, createWindow('2027-03-27', 2))).toEqual([
    '2027-03-27T07:00:00.000Z',
    '2027-03-28T06:00:00.000Z',
  ]);
});

test('continuous service is one interval over the whole window', () => {
  const window = createWindow('2027-10-20T05:00:00Z', 20);
  expect(getServiceHours('24/7', COLOGNE, window)).toEqual({ intervals: [window], isCertain: true });
});

test('hours over midnight stay one interval', () => {
  expect(listStarts('22:00-06:00', COLOGNE, createWindow('2027-06-15T12:00:00Z', 9))).toHaveLength(9);
});

test.each([
  ["King's Day in Maastricht", MAASTRICHT, '2027-04-27', 0],
  ["King's Day in Cologne", COLOGNE, '2027-04-27', 1],
  ['the summer bank holiday in Oxford', OXFORD, '2027-08-30', 0],
  ['Thanksgiving in Memphis', MEMPHIS, '2027-11-25', 0],
])('"PH off" follows the country: %s', (_, position, date, expectedCount) => {
  expect(listStarts('08:00-17:00; PH off', position, createWindow(date))).toHaveLength(expectedCount);
});

test('sun times are those of the position', () => {
  const window = createWindow('2027-06-15T06:00:00Z');
  const [{ startMs }] = getServiceHours('sunrise-sunset', MEMPHIS, window).intervals;
  expect(Math.abs(startMs - getSunTimes(MEMPHIS, window.startMs, -300).sunriseMs)).toBeLessThan(3 * MS_PER_MINUTE);
});

test('text that does not parse gives null', () => {
  expect(getServiceHours('ask the lock keeper', COLOGNE, createWindow('2027-06-15'))).toBeNull();
});

test('an open end is not certain', () => {
  expect(getServiceHours('08:00+', COLOGNE, createWindow('2027-06-15')).isCertain).toBe(false);
});

test('a rule for public holidays applies on a holiday among ordinary days', () => {
  const starts = listStarts('08:00-18:00; Dec 01-Dec 31 PH off', MAASTRICHT, createWindow('2027-12-15', 20));
  const closedDays = ['2027-12-24', '2027-12-25', '2027-12-26', '2027-12-27'].filter(
    day => !starts.includes(`${day}T07:00:00.000Z`),
  );
  expect(closedDays).toEqual(['2027-12-25', '2027-12-26']);
});
