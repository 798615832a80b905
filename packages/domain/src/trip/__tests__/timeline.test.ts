import type { RouteResponse, Warning } from '../../route';
import { MS_PER_MINUTE } from '../../time';
import { timeRoute } from '../../timing';
import { createClearanceProfile, createTimeline } from '..';
import { createLock, createRoute, JUNE_MORNING_MS } from './fixtures';

const AIR_DRAFT_M = 2.4;

const createBridges = (...distancesKm: number[]) => distancesKm.map(distanceKm => ({ distanceKm, clearanceM: 5 }));

function getTimeline(route: RouteResponse) {
  return createTimeline(route, timeRoute(route, { departureMs: JUNE_MORNING_MS }), AIR_DRAFT_M);
}

describe('createTimeline', () => {
  test('times each passage after the locks and openings before it', () => {
    const structures = [
      createLock(5),
      { distanceKm: 10, passage: 'open' as const, clearanceM: null },
      ...createBridges(15),
    ];
    const minutes = getTimeline(createRoute(20, { structures })).map(
      entry => (entry.timeMs - JUNE_MORNING_MS) / MS_PER_MINUTE,
    );
    expect(minutes).toEqual([0, 30, 80, 115, 145]);
  });

  test('gives the spare height as clearance minus air draft', () => {
    const [, bridge] = getTimeline(createRoute(2, { structures: [{ distanceKm: 1, clearanceM: 4.1 }] }));
    expect(bridge).toMatchObject({ spareHeightM: 1.7 });
  });

  test('collapses three easy bridges in a row', () => {
    const structures = [...createBridges(1, 2), { distanceKm: 3, clearanceM: 3.4 }];
    expect(getTimeline(createRoute(5, { structures }))).toMatchObject([
      { kind: 'stop' },
      { kind: 'easyRun', distanceKm: 1, minSpareHeightM: 1, entries: { length: 3 } },
      { kind: 'stop' },
    ]);
  });

  test.each([
    ['a tight bridge', { clearanceM: 3.39 }],
    ['a bridge of unknown height', { clearanceM: null, fit: 'unverified' as const }],
    ['a bridge that must open', { passage: 'open' as const, clearanceM: 30 }],
  ])('%s is never collapsed', (_name, bridge) => {
    const structures = [...createBridges(1, 2), { distanceKm: 3, ...bridge }, ...createBridges(4, 5)];
    expect(getTimeline(createRoute(6, { structures })).filter(entry => entry.kind === 'structure')).toHaveLength(5);
  });
});

describe('createClearanceProfile', () => {
  test('keeps the lowest of several bridges that would overlap', () => {
    const structures = [...createBridges(1), { distanceKm: 1.2, clearanceM: 3 }, ...createBridges(8)];
    expect(createClearanceProfile(createRoute(10, { structures }), 1).map(bar => bar.heightM)).toEqual([3, 5]);
  });

  test('keeps an unknown height in preference to a known one', () => {
    const route = createRoute(10, {
      structures: [
        { distanceKm: 1, clearanceM: 3 },
        { distanceKm: 1.2, clearanceM: null },
      ],
    });
    const dataGaps = [{ kind: 'clearance', structureIndex: 1 }] as RouteResponse['dataGaps'];
    expect(createClearanceProfile({ ...route, dataGaps }, 1)).toMatchObject([{ status: 'unknown', heightM: null }]);
  });

  test('shows the height as unknown where a notice limits a bridge without a figure', () => {
    const dataGaps = [{ kind: 'noticeLimit', structureIndex: 0 }] as RouteResponse['dataGaps'];
    const route = { ...createRoute(10, { structures: createBridges(1) }), dataGaps };
    expect(createClearanceProfile(route, 1)).toMatchObject([{ status: 'unknown', heightM: null }]);
  });

  test('marks a bridge with a CLEARANCE warning as blocked', () => {
    const warnings = [{ code: 'CLEARANCE', structureIndex: 0 }] as Warning[];
    const route = { ...createRoute(10, { structures: createBridges(1) }), warnings };
    expect(createClearanceProfile(route, 1)).toMatchObject([{ status: 'blocked', heightM: 5 }]);
  });

  test('shows a span that must open at its closed height', () => {
    const structures = [{ distanceKm: 1, passage: 'open' as const, clearanceM: null, closedClearanceM: 1.6 }];
    expect(createClearanceProfile(createRoute(10, { structures }), 1)).toMatchObject([
      { status: 'open', heightM: 1.6 },
    ]);
  });

  test('leaves out a lock with nothing overhead', () => {
    expect(createClearanceProfile(createRoute(10, { structures: [createLock(1)] }), 1)).toEqual([]);
  });
});
