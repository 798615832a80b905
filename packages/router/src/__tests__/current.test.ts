import { createCanal, listReasons, planTrip } from './testNetwork';

const river = createCanal(0, 12, { flowKmh: 2, flowSource: 'typical' });

test('flow adds to the speed downstream', () => {
  expect(planTrip([river], [0, 12])).toMatchObject({
    durationMin: 60,
    segments: [{ flowKmh: 2, flowSource: 'typical' }],
  });
});

test('flow takes from the speed upstream', () => {
  expect(planTrip([river], [12, 0])).toMatchObject({ durationMin: 90, segments: [{ flowKmh: -2 }] });
});

test('a round trip has the flow of each direction', () => {
  expect(planTrip([river], [0, 12, 0]).durationMin).toBe(150);
});

test('a speed limit caps the cruise speed before flow is added', () => {
  expect(planTrip([createCanal(0, 8, { flowKmh: 2, speedLimitKmh: 6 })], [0, 8]).durationMin).toBe(60);
});

test('slow headway warns without blocking', () => {
  expect(planTrip([river], [2, 0], { boat: { cruiseKmh: 4 } })).toMatchObject({
    navigability: 'passable',
    warnings: [
      { code: 'CURRENT', isBlocking: false, message: 'Your boat cannot make headway against the current here.' },
    ],
  });
});

test('no headway blocks, and leaves no duration or arrival', () => {
  expect(planTrip([river], [12, 0], { boat: { cruiseKmh: 2 } })).toMatchObject({
    navigability: 'blocked',
    durationMin: null,
    arrivalAt: null,
    passingDimensions: null,
  });
});

test('tidal water raises one TIDE warning that does not block', () => {
  const route = planTrip(
    [createCanal(0, 5, { isTidal: true, name: 'A' }), createCanal(5, 9, { isTidal: true })],
    [0, 9],
  );
  expect([route.navigability, ...listReasons(route)]).toEqual(['passable', 'tidalWater']);
});
