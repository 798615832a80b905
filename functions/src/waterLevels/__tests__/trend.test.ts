import { MS_PER_HOUR } from '@keelway/domain/time';

import { computeTrend } from '../trend';

/** Computes the trend of hourly levels, the last of which is the latest reading. */
function computeHourlyTrend(valuesCm: number[]) {
  const readings = valuesCm.map((valueCm, index) => ({ timeMs: index * MS_PER_HOUR, valueCm }));
  return computeTrend(readings[readings.length - 1], readings);
}

test.each([
  ['a river that gains a centimetre an hour', [100, 101, 102, 103, 104], 'rising'],
  ['a river that falls below its gauge zero', [4, 1, -2, -6], 'falling'],
  ['a tide an hour after high water', [300, 420, 520, 580, 600, 570], 'falling'],
  ['a canal with ripples', [500, 501, 499, 500, 501], 'steady'],
  ['a single reading', [500], null],
])('%s', (_label, valuesCm, expectedTrend) => {
  expect(computeHourlyTrend(valuesCm)).toBe(expectedTrend);
});

test('fifteen unchanged minutes are too few to call a level steady', () => {
  expect(computeTrend({ timeMs: MS_PER_HOUR / 4, valueCm: 500 }, [{ timeMs: 0, valueCm: 500 }])).toBeNull();
});
