import { getUtcOffsetPeriods } from '..';

const YEAR_2027 = { startMs: Date.parse('2027-01-01'), endMs: Date.parse('2028-01-01') };

test('the periods change at the minute of each daylight-saving change', () => {
  expect(getUtcOffsetPeriods('Europe/London', YEAR_2027)).toEqual([
    { startMs: YEAR_2027.startMs, offsetMin: 0 },
    { startMs: Date.parse('2027-03-28T01:00:00Z'), offsetMin: 60 },
    { startMs: Date.parse('2027-10-31T01:00:00Z'), offsetMin: 0 },
  ]);
});

test('a negative offset keeps its half hour', () => {
  expect(getUtcOffsetPeriods('America/St_Johns', YEAR_2027)[0].offsetMin).toBe(-210);
});
