import { createCanal, createLine, planTrip } from './testNetwork';

function listTypes(lines, stops) {
  return planTrip(lines, stops).maneuvers.map(maneuver => maneuver.type);
}

function createBranch(end, name = 'Branch') {
  return createLine([[5, 0], end], { name });
}

const west = createCanal(0, 5, { name: 'Main' });
const east = createCanal(5, 10, { name: 'Main' });

test('passing a side canal needs no manoeuvre', () => {
  expect(listTypes([west, east, createBranch([5, 3])], [0, 10])).toEqual(['depart', 'arrive']);
});

test('a bend without a junction needs no manoeuvre', () => {
  expect(listTypes([west, createBranch([5, 3], 'Main')], [0, [5, 3]])).toEqual(['depart', 'arrive']);
});

test('a turn gives its waterway, course and the distance to the next manoeuvre', () => {
  expect(planTrip([west, east, createBranch([5, 3])], [0, [5, 3]]).maneuvers).toMatchObject([
    { type: 'depart', name: 'Main', courseDeg: 90, distanceKm: 0, lengthKm: 5 },
    { type: 'turnLeft', name: 'Branch', courseDeg: 0, distanceKm: 5, lengthKm: 3 },
    { type: 'arrive', distanceKm: 8, lengthKm: 0 },
  ]);
});

test('the same turn is to the right from the other side', () => {
  expect(listTypes([west, east, createBranch([5, 3])], [10, [5, 3]])).toContain('turnRight');
});

test.each([
  ['keepLeft', [10, 1]],
  ['keepRight', [10, -1]],
])('a narrow fork gives %s', (type, end) => {
  expect(listTypes([west, createBranch([10, 1], 'North'), createBranch([10, -1], 'South')], [0, end])).toContain(type);
});

test('a new name is announced', () => {
  expect(listTypes([west, createBranch([10, 0])], [0, 10])).toEqual(['depart', 'continue', 'arrive']);
});

test('a short edge with a name of its own is not announced', () => {
  const lines = [west, createCanal(5, 5.1, { name: 'Mill Lock' }), createCanal(5.1, 10, { name: 'Main' })];
  expect(listTypes(lines, [0, 10])).toEqual(['depart', 'arrive']);
});

test('a via point on the way is only reached', () => {
  expect(listTypes([west], [0, 2, 5])).toEqual(['depart', 'reachVia', 'arrive']);
});

test('a via point from which the boat returns is followed by turning around', () => {
  expect(listTypes([west], [0, 2, 0])).toEqual(['depart', 'reachVia', 'turnAround', 'arrive']);
});

test('each of two equal via points is reached', () => {
  expect(listTypes([west], [0, 2, 2, 5])).toEqual(['depart', 'reachVia', 'reachVia', 'arrive']);
});
