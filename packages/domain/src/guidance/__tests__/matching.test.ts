import { getRouteProgress, isGoingWrongWay, resumeGuidanceState } from '..';
import { OUT_AND_BACK, type Point, STRAIGHT, TestTrip } from './testTrip';

const CROSSING: Point[] = [
  [0, 0],
  [2000, 0],
  [2000, 1000],
  [1000, 1000],
  [1000, -1000],
];
/** A main line with a branch to a via point at index 2. */
const BRANCH: Point[] = [
  [0, 0],
  [1000, 0],
  [1000, 800],
  [1000, 0],
  [5000, 0],
];

describe('progress', () => {
  it('is the distance along the route abeam of the boat', () => {
    const trip = new TestTrip(STRAIGHT).sendFix([1200, 40]);
    expect(getRouteProgress(trip.route, trip.state).remainingM).toBeCloseTo(3800, -1);
  });

  it('does not jump where the route crosses itself', () => {
    const trip = new TestTrip(CROSSING).moveThrough([900, 20], [1100, 20], ...CROSSING.slice(1));
    expect(trip.getLargestProgressChangeM()).toBeLessThan(60);
  });

  it('follows the outbound pass of a retraced route', () => {
    const trip = new TestTrip(OUT_AND_BACK, { viaIndexes: [1] }).moveThrough([2900, 0]);
    expect(trip.state.progressM).toBeCloseTo(2900, -1);
  });

  it('follows the return pass after a turn just short of the via point', () => {
    const trip = new TestTrip(OUT_AND_BACK, { viaIndexes: [1] }).moveThrough([2900, 0], [2800, 0]);
    expect(trip.state.progressM).toBeCloseTo(3200, -1);
  });

  it('stays on the outbound pass while the boat circles to wait', () => {
    const trip = new TestTrip(OUT_AND_BACK, { viaIndexes: [1] }).moveThrough([1000, 0], [850, 0]);
    expect(trip.state.progressM).toBeCloseTo(850, -1);
  });

  it('changes to the return pass when the boat turns back for good', () => {
    const trip = new TestTrip(OUT_AND_BACK, { viaIndexes: [1] }).moveThrough([2000, 0], [1000, 0]);
    expect(trip.state.progressM).toBeCloseTo(5000, -1);
  });

  it('restores the via point when the boat heads out again', () => {
    const trip = new TestTrip(OUT_AND_BACK, { viaIndexes: [1] }).moveThrough([2000, 0], [1000, 0], [2000, 0]);
    expect(trip.state.nextStopIndex).toBe(1);
  });

  it('reports a boat that goes against the route', () => {
    const trip = new TestTrip(STRAIGHT).moveThrough([2000, 0], [1600, 0]);
    expect(isGoingWrongWay(trip.state)).toBe(true);
  });

  it('picks the pass that matches the heading when a trip resumes', () => {
    const trip = new TestTrip(OUT_AND_BACK, { viaIndexes: [1] }).moveThrough([2800, 0]);
    trip.state = resumeGuidanceState(trip.state, trip.nowMs);
    trip.sendFix([2400, 0], { headingDeg: 270 });
    expect(trip.state.progressM).toBeCloseTo(3600, -1);
  });

  it('ignores an inaccurate fix', () => {
    const trip = new TestTrip(STRAIGHT).sendFix([100, 0]).sendFix([900, 0], { accuracyM: 80 });
    expect(trip.state.progressM).toBeCloseTo(100, -1);
  });
});

describe('via points', () => {
  const LINE: Point[] = [
    [0, 0],
    [2000, 0],
    [5000, 0],
  ];

  it('are reached from close by', () => {
    const trip = new TestTrip(LINE, { viaIndexes: [1] }).moveThrough([1000, 100], [2100, 100]);
    expect(trip.state.nextStopIndex).toBe(2);
  });

  it('are not reached from far abeam', () => {
    const trip = new TestTrip(LINE, { viaIndexes: [1] }).moveThrough([1000, 600], [3000, 600]);
    expect(trip.state.nextStopIndex).toBe(1);
  });

  it('stay unvisited when the boat misses the turn to one', () => {
    const trip = new TestTrip(BRANCH, { viaIndexes: [2] }).moveThrough([1300, 0]);
    expect(trip.getEvents('recalculationDue')).toHaveLength(1);
    expect(trip.state.nextStopIndex).toBe(1);
  });

  it('are left behind by a boat that keeps to a later part of the route', () => {
    const trip = new TestTrip(BRANCH, { viaIndexes: [2] }).moveThrough([2000, 0]);
    expect(trip.state.progressM).toBeCloseTo(3600, -1);
  });
});

describe('arrival', () => {
  it('is reported once', () => {
    const trip = new TestTrip(STRAIGHT).moveThrough([5000, 0]).stayAt([5000, 0], 5);
    expect(trip.getEvents('arrived')).toHaveLength(1);
  });

  it('is not reported abeam of the destination', () => {
    const trip = new TestTrip(STRAIGHT).moveThrough([4000, 120], [5100, 120]);
    expect(trip.state.hasArrived).toBe(false);
  });

  it('is not reported at the start of a round trip', () => {
    const trip = new TestTrip(OUT_AND_BACK, { viaIndexes: [1] }).stayAt([0, 0], 5);
    expect(trip.state.hasArrived).toBe(false);
  });
});
