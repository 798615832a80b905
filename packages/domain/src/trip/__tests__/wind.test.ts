import { timeRoute } from '../../timing';
import { assessRouteWind, getPointOfSail, getRouteConditions, listForecastDistancesKm, listSailingLegs } from '..';
import { createForecast, createRoute, JUNE_MORNING_MS } from './fixtures';

const route = createRoute(40);
const timing = timeRoute(route, { departureMs: JUNE_MORNING_MS });

function createForecasts(hours: Parameters<typeof createForecast>[0]) {
  return [0, 40].map(distanceKm => ({ distanceKm, forecast: createForecast(hours) }));
}

const listCautions = (hours: Parameters<typeof createForecast>[0], boatType: 'motor' | 'sail' | 'row') =>
  assessRouteWind(createForecasts(hours), { route, timing }, boatType).peaks.filter(peak => peak.isCaution);

test('forecast points are 15 km apart at most on a short route', () => {
  expect(listForecastDistancesKm(45)).toEqual([0, 15, 30, 45]);
});

test('a long route has 12 forecast points', () => {
  expect(listForecastDistancesKm(5000)).toHaveLength(12);
});

test('the wind is that of the hour in which the boat gets there', () => {
  const forecasts = createForecasts([10, 11, 12, 13, 14].map(windKmh => ({ windKmh })));
  expect(getRouteConditions(forecasts, timing, 30).conditions?.windKmh).toBe(13);
});

test('a squall between two forecast points raises a caution', () => {
  expect(listCautions([{}, {}, { gustKmh: 60 }, {}, {}], 'motor')).toMatchObject([
    { factor: 'gustKmh', value: 60, distanceKm: 16 },
  ]);
});

test.each([
  ['row', ['windKmh', 'waveHeightM']],
  ['motor', ['windKmh']],
  ['sail', []],
] as const)('Beaufort 5 with 0.5 m waves cautions a %s boat about %j', (boatType, factors) => {
  const hours = Array.from({ length: 5 }, () => ({ windKmh: 30, waveHeightM: 0.5 }));
  expect(listCautions(hours, boatType).map(peak => peak.factor)).toEqual(factors);
});

test('a trip that outlasts the forecast is incomplete', () => {
  expect(assessRouteWind(createForecasts([{}, {}]), { route, timing }, 'motor').isComplete).toBe(false);
});

test.each([
  ['openWater', null, true],
  ['openWater', 0.2, false],
  ['waterway', null, false],
] as const)('on %s with a wave height of %s, hasUnknownWaves is %s', (kind, waveHeightM, expected) => {
  const forecasts = createForecasts(Array(5).fill({ waveHeightM }));
  const trip = { route: createRoute(40, { segment: { kind } }), timing };
  expect(assessRouteWind(forecasts, trip, 'motor').hasUnknownWaves).toBe(expected);
});

test.each([
  [10, 330, 20, 'tooClose'],
  [0, 45, 20, 'closeHauled'],
  [0, 290, 20, 'closeReach'],
  [90, 0, 20, 'beamReach'],
  [0, 135, 20, 'broadReach'],
  [350, 175, 20, 'run'],
  [90, 0, 7, 'tooCalm'],
])('course %d° with wind from %d° at %d km/h is %s', (courseDeg, windFromDeg, windKmh, expected) => {
  expect(getPointOfSail(courseDeg, windFromDeg, windKmh)).toBe(expected);
});

describe('listSailingLegs', () => {
  const maneuvers = [{ ...route.maneuvers[0], lengthKm: 40 }];
  const seaRoute = { ...route, maneuvers, segments: [{ ...route.segments[0], kind: 'openWater' as const }] };

  test('uses the wind half-way along an open-water leg', () => {
    const forecasts = createForecasts([{}, {}, { windFromDeg: 10 }, {}, {}]);
    expect(listSailingLegs(seaRoute, forecasts, timing)).toMatchObject([{ lengthKm: 40, pointOfSail: 'tooClose' }]);
  });

  test('has no point of sail where the wind is unknown', () => {
    expect(listSailingLegs(seaRoute, createForecasts([{}]), timing)).toMatchObject([{ pointOfSail: null }]);
  });

  test('leaves out inland legs', () => {
    expect(listSailingLegs({ ...route, maneuvers }, createForecasts([{}]), timing)).toEqual([]);
  });
});
