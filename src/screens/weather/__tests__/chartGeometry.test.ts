import { listGridValues, listTimeTicks, projectRuns } from '../chartGeometry';

test('midnights stay local across a daylight-saving change', () => {
  const period = { startMs: Date.parse('2027-03-27T15:00:00Z'), endMs: Date.parse('2027-03-29T05:00:00Z') };
  const utcOffsets = [
    { startMs: 0, offsetMin: 60 },
    { startMs: Date.parse('2027-03-28T01:00:00Z'), offsetMin: 120 },
  ];

  expect(listTimeTicks(period, utcOffsets).map(tick => [new Date(tick.timeMs).toISOString(), tick.isMidnight])).toEqual(
    [
      ['2027-03-27T23:00:00.000Z', true],
      ['2027-03-28T10:00:00.000Z', false],
      ['2027-03-28T22:00:00.000Z', true],
    ],
  );
});

test('an unknown value leaves a gap instead of dropping to zero', () => {
  const samples = [5, null, 7, 8].map((value, timeMs) => ({ timeMs, value }));

  expect(projectRuns(samples, Number, Number).map(run => run.map(point => point.y))).toEqual([[5], [7, 8]]);
});

test.each([
  [0, [0, 0.5, 1]],
  [27, [0, 10, 20, 30]],
  [115, [0, 50, 100, 150]],
])('the grid for a maximum of %d is %j', (maxValue, expectedValues) => {
  expect(listGridValues(maxValue)).toEqual(expectedValues);
});
