import { switchGuidanceRoute } from '..';
import { createRoute, OUT_AND_BACK, STRAIGHT, TestTrip } from './testTrip';

const BRIDGE = { id: 'bridge', distanceKm: 2 };

describe('structure alerts', () => {
  it('are not given before the approach', () => {
    const trip = new TestTrip(STRAIGHT, { structures: [BRIDGE] }).moveThrough([1450, 0]);
    expect(trip.events).toEqual([]);
  });

  it('are given 500 m ahead', () => {
    const trip = new TestTrip(STRAIGHT, { structures: [BRIDGE] }).moveThrough([1550, 0]);
    expect(trip.events).toEqual([{ type: 'structureAhead', structureIndex: 0, distanceM: expect.closeTo(497, -1) }]);
  });

  it('are given three minutes ahead of a fast boat', () => {
    const trip = new TestTrip(STRAIGHT, { structures: [BRIDGE] }).sendFix([600, 0], { speedKmh: 30 });
    expect(trip.getEvents('structureAhead')).toHaveLength(1);
  });

  it('are not repeated when the boat approaches twice', () => {
    const trip = new TestTrip(STRAIGHT, { structures: [BRIDGE] }).moveThrough([1900, 0], [1200, 0], [2500, 0]);
    expect(trip.getEvents('structureAhead')).toHaveLength(1);
  });

  it('are given for each pass of a structure', () => {
    const structures = [BRIDGE, { ...BRIDGE, distanceKm: 4 }];
    const trip = new TestTrip(OUT_AND_BACK, { viaIndexes: [1], structures }).moveThrough([3000, 0], [0, 0]);
    expect(trip.getEvents('structureAhead')).toMatchObject([{ structureIndex: 0 }, { structureIndex: 1 }]);
  });

  it('are not given for a structure behind the first fix', () => {
    const trip = new TestTrip(STRAIGHT, { structures: [BRIDGE] }).sendFix([2100, 0]);
    expect(trip.events).toEqual([]);
  });

  it('are not repeated on a recalculated route', () => {
    const trip = new TestTrip(STRAIGHT, { structures: [BRIDGE] }).moveThrough([1700, 0]);
    const nextRoute = createRoute(
      [
        [1700, 0],
        [5000, 0],
      ],
      { structures: [{ ...BRIDGE, distanceKm: 0.3 }] },
    );
    trip.state = switchGuidanceRoute(trip.route, trip.state, nextRoute);
    trip.route = nextRoute;
    trip.moveThrough([2500, 0]);
    expect(trip.getEvents('structureAhead')).toHaveLength(1);
  });
});
