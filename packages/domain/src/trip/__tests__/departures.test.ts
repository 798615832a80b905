import { MS_PER_HOUR } from '../../time';
import { createRouteTimer } from '../../timing';
import { type DepartureOption, findBestDeparture, listDepartureTimesMs, summarizeDeparture } from '..';
import { createRoute, JUNE_MORNING_MS } from './fixtures';

function findBestIndex(...overrides: Partial<DepartureOption>[]) {
  const options = overrides.map((option, departureMs) => ({
    departureMs,
    arrivalMs: 0,
    waitMin: 0,
    darkMin: 0,
    maxWindKmh: 10,
    hasWeatherCaution: false,
    needsNewRoute: false,
    ...option,
  }));
  return findBestDeparture(options)?.departureMs ?? null;
}

test('departures run from the next full hour, every two hours for 48 hours', () => {
  const hours = listDepartureTimesMs(JUNE_MORNING_MS - 1, 120).map(timeMs => (timeMs - JUNE_MORNING_MS) / MS_PER_HOUR);
  expect(hours).toEqual(Array.from({ length: 24 }, (_, index) => 2 * index));
});

test('a departure at midnight is dark for the whole of a two-hour trip', () => {
  const departureMs = Date.parse('2027-06-16T00:00+02:00');
  expect(summarizeDeparture(createRouteTimer(createRoute(20))({ departureMs }), null)).toMatchObject({
    arrivalMs: Date.parse('2027-06-16T02:00+02:00'),
    darkMin: expect.closeTo(120),
    maxWindKmh: null,
  });
});

test('a trip across the end of summer time arrives with the winter offset', () => {
  const departureMs = Date.parse('2027-10-31T01:00+02:00');
  expect(createRouteTimer(createRoute(40, { departureMs }))({ departureMs }).route).toMatchObject({
    departureUtcOffsetMin: 120,
    arrivalAt: new Date('2027-10-31T04:00+01:00').toISOString(),
    arrivalUtcOffsetMin: 60,
  });
});

test('the earliest of about equal departures is best', () => {
  expect(findBestIndex({ waitMin: 5 }, {})).toBe(0);
});

test('an hour of waiting is better than half an hour in the dark', () => {
  expect(findBestIndex({ darkMin: 30 }, { waitMin: 60 })).toBe(1);
});

test.each([{ hasWeatherCaution: true }, { needsNewRoute: true }, { maxWindKmh: null }])(
  'a departure with %j is not best',
  fault => {
    expect(findBestIndex(fault, { waitMin: 300 })).toBe(1);
  },
);

test('no departure is best when all have a weather caution', () => {
  expect(findBestIndex({ hasWeatherCaution: true })).toBeNull();
});
