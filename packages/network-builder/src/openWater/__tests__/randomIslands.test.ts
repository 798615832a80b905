import { PRESET_BOATS } from '@keelway/domain/boat';
import fc from 'fast-check';

import { createShortestPathOracle, getDistance, getLength, getShoreGap, isInsideRing } from './planarGeometry';
import { createPolygon, decodeTrack, LAKE, listCorners, loadFeatures, planWaterRoute } from './waterFixtures';

const SEED = 20270110;
const LAYOUT_COUNT = 15;
const HALF_SIZE_M = 6000;
/** The corner of four mesh tiles, at 50.7365 N and 11.25 E, so that every route may cross tile borders. */
const CENTER = [-53_607, 81_890];
const LAKE_SHORE = listCorners(...[-1, 1].flatMap(side => CENTER.map(value => value + side * (HALF_SIZE_M + 2500))));

const pointArbitrary = fc.tuple(
  ...CENTER.map(value => fc.integer({ min: value - HALF_SIZE_M, max: value + HALF_SIZE_M })),
);

/** An island is star-shaped, so it has bays and headlands but does not cross itself. */
const islandArbitrary = fc
  .record({
    center: pointArbitrary,
    radiusM: fc.integer({ min: 30, max: 1800 }),
    percents: fc.array(fc.integer({ min: 35, max: 100 }), { minLength: 4, maxLength: 11 }),
  })
  .map(({ center, radiusM, percents }) => ({
    center,
    radiusM,
    ring: percents.map((percent, index) => {
      const angle = (2 * Math.PI * index) / percents.length + radiusM;
      return [
        center[0] + (radiusM * percent * Math.cos(angle)) / 100,
        center[1] + (radiusM * percent * Math.sin(angle)) / 100,
      ];
    }),
  }));

const layoutArbitrary = fc.record({
  candidates: fc.array(islandArbitrary, { minLength: 40, maxLength: 50 }),
  trips: fc.array(fc.tuple(pointArbitrary, pointArbitrary), { minLength: 12, maxLength: 12 }),
});

function selectDisjointRings(candidates) {
  const islands = [];
  for (const island of candidates) {
    if (islands.every(other => getDistance(island.center, other.center) > island.radiusM + other.radiusM + 10)) {
      islands.push(island);
    }
  }
  return islands.map(island => island.ring);
}

const results = [];

beforeAll(async () => {
  for (const { candidates, trips } of fc.sample(fc.noBias(layoutArbitrary), { seed: SEED, numRuns: LAYOUT_COUNT })) {
    const islands = selectDisjointRings(candidates);
    const network = await loadFeatures([createPolygon(LAKE, LAKE_SHORE, ...islands)]);
    const getShortestLength = createShortestPathOracle(islands);
    for (const stops of trips) {
      const [track, rowingTrack] = [PRESET_BOATS.sail, PRESET_BOATS.row].map(boat =>
        decodeTrack(planWaterRoute(network, stops, boat)),
      );
      results.push({ stops, islands, track, rowingTrack, shortestM: getShortestLength(track[0], track.at(-1)) });
    }
  }
}, 240_000);

function touchesLand(track, islands) {
  return getShoreGap(track, [LAKE_SHORE, ...islands]) === 0 || islands.some(ring => isInsideRing(track[0], ring));
}

describe('on random island layouts', () => {
  test('no segment of an encoded route touches land, also when a stop is on an island', () => {
    expect(results.filter(({ track, islands }) => touchesLand(track, islands)).map(({ stops }) => stops)).toEqual([]);
  });

  test('no segment of a rowing route touches land', () => {
    expect(
      results.filter(({ rowingTrack, islands }) => touchesLand(rowingTrack, islands)).map(({ stops }) => stops),
    ).toEqual([]);
  });

  test('the median route around islands is within 3 % of the exact shortest path', () => {
    const excesses = results
      .filter(({ track, shortestM }) => shortestM > getDistance(track[0], track.at(-1)) + 1)
      .map(({ track, shortestM }) => getLength(track) / shortestM - 1)
      .sort((first, second) => first - second);
    expect(excesses.length).toBeGreaterThan(results.length / 2);
    expect(excesses[0]).toBeGreaterThan(-0.001);
    expect(excesses[excesses.length >> 1]).toBeLessThan(0.03);
  });
});
