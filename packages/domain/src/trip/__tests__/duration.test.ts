import { getDurationBreakdown, listCurrentStretches } from '..';
import { createLock, createRoute, createSegment } from './fixtures';

describe('getDurationBreakdown', () => {
  const route = {
    ...createRoute(34, { structures: [createLock(5)] }),
    waitMin: 15,
    segments: [
      createSegment(0, 10),
      createSegment(10, 16, { speedLimitKmh: 6, effectiveSpeedKmh: 6 }),
      createSegment(16, 34, { flowKmh: 2, effectiveSpeedKmh: 12 }),
    ],
  };

  test('splits the time into cruising, speed limits, current, locks and waits', () => {
    // 34 km at 10 km/h; 6 km take 60 min instead of 36; 18 km take 90 min instead of 108.
    expect(getDurationBreakdown(route, 10)).toEqual({
      cruisingMin: expect.closeTo(204),
      speedLimitMin: expect.closeTo(24),
      currentMin: expect.closeTo(-18),
      lockMin: 20,
      waitMin: 15,
    });
  });

  test('measures the current against the limited speed, not the cruise speed', () => {
    const segments = [createSegment(0, 12, { speedLimitKmh: 6, flowKmh: -2, effectiveSpeedKmh: 4 })];
    expect(getDurationBreakdown({ ...createRoute(12), segments }, 10)?.currentMin).toBeCloseTo(60);
  });

  test('is null without headway', () => {
    expect(getDurationBreakdown({ ...route, durationMin: null }, 10)).toBeNull();
  });
});

describe('listCurrentStretches', () => {
  const createUpstreamSegment = (startKm: number, endKm: number, flowKmh: number, name = 'Main') =>
    createSegment(startKm, endKm, { name, flowKmh: -flowKmh, flowSource: 'typical', effectiveSpeedKmh: 10 - flowKmh });

  test('merges the segments of one river and sums their delay', () => {
    // 8 km at 8 km/h lose 12 min, and 24 km at 6 km/h lose 96 min.
    expect(listCurrentStretches([createUpstreamSegment(0, 8, 2), createUpstreamSegment(8, 32, 4)])).toEqual([
      { name: 'Main', startKm: 0, endKm: 32, flowKmh: -3.5, isTypical: true, delayMin: expect.closeTo(108) },
    ]);
  });

  test('runs on across the still water of a lock', () => {
    expect(
      listCurrentStretches([createUpstreamSegment(0, 8, 2), createSegment(8, 8.3), createUpstreamSegment(8.3, 20, 2)]),
    ).toHaveLength(1);
  });

  test('starts a new stretch on another river', () => {
    const stretches = listCurrentStretches([createUpstreamSegment(0, 8, 2), createUpstreamSegment(8, 9, 2, 'Regnitz')]);
    expect(stretches.map(stretch => stretch.name)).toEqual(['Main', 'Regnitz']);
  });

  test('leaves out still water', () => {
    expect(listCurrentStretches([createSegment(0, 5)])).toEqual([]);
  });

  test('has no delay figure for a stretch without headway', () => {
    expect(listCurrentStretches([createUpstreamSegment(0, 1, 11)])[0].delayMin).toBeNull();
  });
});
