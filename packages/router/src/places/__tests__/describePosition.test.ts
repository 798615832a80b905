import { describePosition } from '../describePosition';
import { createPlaces, createPoi, createWater, getPosition, ORIGIN } from './placesFixture';

const RIVER = createWater('Trave', [getPosition(100, -2000), getPosition(100, 2000)]);
const TOWN = { kind: 'town', name: 'Oldesloe', position: getPosition(3000) };

describe('describePosition', () => {
  it('names a position by its waterway and locality', () => {
    expect(describePosition(createPlaces({ waters: [RIVER], settlements: [TOWN] }), ORIGIN)).toEqual({
      name: 'Trave, Oldesloe',
      waterwayName: 'Trave',
      locality: 'Oldesloe',
    });
  });

  it('does not repeat a name that the waterway and the locality share', () => {
    const places = createPlaces({ waters: [RIVER], settlements: [{ ...TOWN, name: 'Trave' }] });

    expect(describePosition(places, ORIGIN).name).toBe('Trave');
  });

  it('prefers the name of a POI at the position', () => {
    const places = createPlaces({ waters: [RIVER], pois: [createPoi('Town Quay', 'berth', getPosition(30))] });

    expect(describePosition(places, ORIGIN).name).toBe('Town Quay');
  });

  it('does not give an unnamed line the name of its neighbour', () => {
    const unnamedLine = createWater(null, [getPosition(0, -100), getPosition(0, 100)]);

    expect(describePosition(createPlaces({ waters: [RIVER, unnamedLine] }), ORIGIN).waterwayName).toBeNull();
  });

  it('prefers a city to a slightly nearer village', () => {
    const settlements = [
      { kind: 'village', name: 'Molfsee', position: getPosition(2000) },
      { kind: 'city', name: 'Kiel', position: getPosition(-4000) },
    ];

    expect(describePosition(createPlaces({ settlements }), ORIGIN).locality).toBe('Kiel');
  });

  it('has no name far from everything', () => {
    const places = createPlaces({ waters: [RIVER], settlements: [TOWN] });

    expect(describePosition(places, getPosition(100_000))).toEqual({ name: null, waterwayName: null, locality: null });
  });
});
