import { MS_PER_HOUR } from '../../time';
import { findCurrentConditions, findHourlyConditions, type Forecast, getBeaufortForce } from '..';

test.each([
  [0.4, 0],
  [28, 4],
  [29, 5],
  [62, 8],
  [150, 12],
])('%d km/h is force %d', (windKmh, expectedForce) => {
  expect(getBeaufortForce(windKmh)).toBe(expectedForce);
});

describe('findHourlyConditions', () => {
  const forecast = { hourly: [10, 11, 12].map(hour => ({ timeMs: hour * MS_PER_HOUR })) } as Forecast;

  test('returns the nearest step', () => {
    expect(findHourlyConditions(forecast, 10.7 * MS_PER_HOUR)).toBe(forecast.hourly[1]);
  });

  test.each([9, 13])('returns null at hour %d, outside the forecast', hour => {
    expect(findHourlyConditions(forecast, hour * MS_PER_HOUR)).toBeNull();
  });
});

describe('findCurrentConditions', () => {
  const forecast = {
    current: { timeMs: 10 * MS_PER_HOUR },
    hourly: [10, 11, 12].map(hour => ({ timeMs: hour * MS_PER_HOUR })),
  } as Forecast;

  test('a fresh forecast gives its current conditions', () => {
    expect(findCurrentConditions(forecast, 10.2 * MS_PER_HOUR)).toBe(forecast.current);
  });

  test('an older forecast gives the step of the present hour', () => {
    expect(findCurrentConditions(forecast, 12 * MS_PER_HOUR)).toBe(forecast.hourly[2]);
  });
});
