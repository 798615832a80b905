import { PRESET_BOATS } from '../../boat';
import { adaptRouteToBoat } from '..';
import { createRoute, STRAIGHT } from './testTrip';

const PLANNED_BOAT = PRESET_BOATS.motor;
const { response } = createRoute(STRAIGHT, { segment: { flowKmh: -4, effectiveSpeedKmh: 6 } });

it('keeps the route for a smaller boat', () => {
  expect(adaptRouteToBoat(response, PLANNED_BOAT, { ...PLANNED_BOAT, airDraftM: 2 })).toEqual(response);
});

it('applies the speed of a slower boat', () => {
  const adapted = adaptRouteToBoat(response, PLANNED_BOAT, { ...PLANNED_BOAT, cruiseKmh: 8 });
  expect(adapted.segments[0].effectiveSpeedKmh).toBe(4);
});

it.each([{ airDraftM: 2.81 }, { draftM: 1.1 }, { beamM: 3.5 }, { lengthM: 11 }, { type: 'row' }, { cruiseKmh: 4 }])(
  'needs a new route for a boat with %j',
  change => {
    expect(adaptRouteToBoat(response, PLANNED_BOAT, { ...PLANNED_BOAT, ...change })).toBeNull();
  },
);
