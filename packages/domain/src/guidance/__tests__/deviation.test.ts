import { PRESET_BOATS } from '../../boat';
import { createRecalculationRequest, isTackingExpected } from '..';
import { type Point, STRAIGHT, TestTrip, toPosition } from './testTrip';

function startTrip() {
  return new TestTrip(STRAIGHT).moveThrough([1000, 0]);
}

describe('recalculation', () => {
  it.each([
    { offsetM: 200, durationSec: 25, expectedCount: 1 },
    { offsetM: 200, durationSec: 20, expectedCount: 1 },
    { offsetM: 200, durationSec: 15, expectedCount: 0 },
    { offsetM: 140, durationSec: 60, expectedCount: 0 },
  ])('is due $expectedCount times after $offsetM m off route for $durationSec s', example => {
    const trip = startTrip().stayAt([1000, example.offsetM], example.durationSec);
    expect(trip.getEvents('recalculationDue')).toHaveLength(example.expectedCount);
  });

  it('needs 20 s off route without a break', () => {
    const trip = startTrip().stayAt([1000, 200], 15).sendFix([1000, 100]).stayAt([1000, 200], 15);
    expect(trip.getEvents('recalculationDue')).toEqual([]);
  });

  it('does not count time without a signal', () => {
    const trip = startTrip().sendFix([1000, 200]).waitWithoutFix(30).sendFix([1000, 200]);
    expect(trip.getEvents('recalculationDue')).toEqual([]);
  });

  it('is due again every 30 s while the boat stays off route', () => {
    const trip = startTrip().stayAt([1000, 200], 55);
    expect(trip.getEvents('recalculationDue')).toMatchObject([{ isRepeat: false }, { isRepeat: true }]);
  });

  it('reports the return to the route', () => {
    const trip = startTrip().stayAt([1000, 200], 25).sendFix([1000, 20]);
    expect(trip.getEvents('routeRejoined')).toHaveLength(1);
  });

  it('is not due beside the line of a wide river that the route was calculated from', () => {
    const trip = new TestTrip(STRAIGHT, { requestedStart: toPosition([0, 300]) });
    trip.sendFix([0, 300]).moveThrough([3000, 300]);
    expect(trip.getEvents('recalculationDue')).toEqual([]);
  });

  it('is not due on the way to a berth off the line', () => {
    const trip = new TestTrip(STRAIGHT, { requestedEnd: toPosition([5000, 500]) });
    trip.moveThrough([4800, 0], [5000, 500]);
    expect(trip.events).toEqual([{ type: 'arrived' }]);
  });

  it('keeps only the unvisited via points', () => {
    const points: Point[] = [
      [0, 0],
      [1000, 0],
      [3000, 0],
      [5000, 0],
    ];
    const trip = new TestTrip(points, { viaIndexes: [1, 2] }).moveThrough([2000, 0]);
    const position = toPosition([2000, 200]);
    expect(createRecalculationRequest(trip.route, trip.state.nextStopIndex, position, PRESET_BOATS.motor)).toEqual({
      start: position,
      vias: [toPosition(points[2])],
      end: toPosition(points[3]),
      boat: PRESET_BOATS.motor,
    });
  });
});

describe('tacking', () => {
  it.each([
    { type: 'sail', kind: 'openWater', expected: true },
    { type: 'sail', kind: 'waterway', expected: false },
    { type: 'motor', kind: 'openWater', expected: false },
  ] as const)('is expected of a $type boat on $kind: $expected', ({ type, kind, expected }) => {
    const trip = new TestTrip(STRAIGHT, { segment: { kind } });
    expect(isTackingExpected(trip.route, trip.state, PRESET_BOATS[type])).toBe(expected);
  });

  it('keeps the progress up to date far from the line', () => {
    const trip = new TestTrip(STRAIGHT).moveThrough([1000, 1000], [3000, -1000]);
    expect(trip.state.progressM).toBeCloseTo(3000, -1);
  });
});

describe('signal', () => {
  it('holds for 9 s without a fix', () => {
    expect(startTrip().waitWithoutFix(9).state.signal).toBe('ok');
  });

  it('is lost after 10 s without a fix', () => {
    expect(startTrip().waitWithoutFix(10).state.signal).toBe('lost');
  });

  it('is lost when only inaccurate fixes arrive', () => {
    const trip = startTrip().waitWithoutFix(9).sendFix([1000, 0], { accuracyM: 500 });
    expect(trip.state.signal).toBe('lost');
  });

  it('raises one event for the loss and one for the recovery', () => {
    const trip = startTrip().waitWithoutFix(60).stayAt([1100, 0], 3);
    expect(trip.events).toEqual([{ type: 'signalLost' }, { type: 'signalRestored' }]);
  });
});
