import { getBounds, getTileBounds, listTiles, padBounds } from '@keelway/domain/geo';
import { MAX_CORRIDOR_POI_COUNT, POI_TYPES } from '@keelway/domain/places';

import { findAreaPois } from '../findAreaPois';
import { findCorridorPois } from '../findCorridorPois';
import { createPlaces, createPoi, getPosition, ORIGIN } from './placesFixture';

const getIds = ({ pois }) => pois.map(poi => poi.id);

describe('findPoi', () => {
  const bridge = createPoi('1', 'bridge', ORIGIN, { vhf: '11' });
  const twinBridge = createPoi('2', 'bridge', getPosition(2));
  const places = createPlaces({ pois: [bridge, twinBridge, createPoi('3', 'bridge', getPosition(900))] });

  it('tells POIs at one position apart by their id', () => {
    expect(places.findPoi({ id: '2', type: 'bridge', position: ORIGIN })).toEqual(twinBridge);
  });

  it('goes by the position when a new build has given the id to another POI', () => {
    expect(places.findPoi({ id: '3', type: 'bridge', position: ORIGIN })).toEqual(bridge);
  });

  it('returns null when no POI of the type is at the position', () => {
    expect(places.findPoi({ id: '1', type: 'lock', position: ORIGIN })).toBeNull();
  });

  it('is never ambiguous, because the writer refuses a repeated id', () => {
    expect(() => createPlaces({ pois: [bridge, bridge] })).toThrow('POI id "1" is not unique');
  });
});

describe('findAreaPois', () => {
  const bounds = padBounds(getBounds([ORIGIN]), 1000);
  const places = createPlaces({
    pois: [
      createPoi('west', 'marina', getPosition(-10)),
      createPoi('east', 'fuel', getPosition(10)),
      createPoi('outside', 'marina', getPosition(5000)),
    ],
  });

  it('clusters close POIs at their centroid', () => {
    expect(findAreaPois(places, { bounds, zoom: 8, types: POI_TYPES })).toMatchObject({
      pois: [],
      clusters: [{ poiCount: 2, lat: expect.closeTo(ORIGIN.lat, 5), lon: expect.closeTo(ORIGIN.lon, 5) }],
    });
  });

  it("gives a cluster its smallest lock's limits", () => {
    const [small, large] = [5, 9].map(chamberWidthM => ({
      kind: 'lock',
      spans: [],
      chamberLengthM: null,
      chamberWidthM,
    }));
    const locks = createPlaces({
      pois: [
        createPoi('large', 'lock', ORIGIN, { limits: large }),
        createPoi('small', 'lock', ORIGIN, { limits: small }),
      ],
    });

    expect(findAreaPois(locks, { bounds, zoom: 12, types: POI_TYPES }).clusters).toMatchObject([
      { tightestLimits: [small] },
    ]);
  });

  it('counts only the requested types', () => {
    expect(findAreaPois(places, { bounds, zoom: 8, types: ['fuel'] })).toMatchObject({
      pois: [{ id: 'east' }],
      clusters: [],
    });
  });

  it('does not cluster at zoom 16', () => {
    expect(getIds(findAreaPois(places, { bounds, zoom: 16, types: POI_TYPES })).sort()).toEqual(['east', 'west']);
  });

  it('counts a POI on the corner of four tiles once', () => {
    const corner = { lat: 0, lon: 0 };
    const cornerPlaces = createPlaces({ pois: [createPoi('corner', 'berth', corner)] });

    const ids = listTiles(padBounds(getBounds([corner]), 100), 10).flatMap(tile =>
      getIds(findAreaPois(cornerPlaces, { bounds: getTileBounds(tile), zoom: 12, types: POI_TYPES })),
    );

    expect(ids).toEqual(['corner']);
  });

  it('refuses bounds that are too large for the zoom', () => {
    const query = { bounds: { west: 0, south: 50, east: 10, north: 51 }, zoom: 16, types: POI_TYPES };

    expect(() => findAreaPois(places, query)).toThrow(/points at zoom 16; the limit is 2048/);
  });
});

describe('findCorridorPois', () => {
  const points = [ORIGIN, getPosition(0, 5000), getPosition(5000, 5000)];
  const query = { radiusM: 500, types: POI_TYPES };
  const places = createPlaces({
    pois: [
      createPoi('a-late', 'marina', getPosition(3000, 4900)),
      createPoi('b-early', 'berth', getPosition(200, 1000)),
      createPoi('c-distant', 'marina', getPosition(600, 2000)),
    ],
  });

  it('lists the POIs within the radius in the order of travel', () => {
    expect(findCorridorPois(places, points, query)).toMatchObject({
      pois: [
        { id: 'b-early', distanceKm: expect.closeTo(1, 2), offsetM: 200 },
        { id: 'a-late', distanceKm: expect.closeTo(8, 2), offsetM: expect.closeTo(100, -1) },
      ],
      isTruncated: false,
    });
  });

  it('lists only the requested types', () => {
    expect(getIds(findCorridorPois(places, points, { ...query, types: ['marina'] }))).toEqual(['a-late']);
  });

  it('omits the POIs farthest from the route beyond the limit', () => {
    const pois = Array.from({ length: MAX_CORRIDOR_POI_COUNT }, (_, index) => createPoi(`${index}`, 'berth', ORIGIN));
    const densePlaces = createPlaces({ pois: [...pois, createPoi('farthest', 'berth', getPosition(400))] });

    const result = findCorridorPois(densePlaces, points, query);

    expect(result.isTruncated).toBe(true);
    expect(getIds(result)).not.toContain('farthest');
  });

  it('refuses a geometry beyond the length limit', () => {
    const distantPoint = { lat: -30, lon: -120 };

    expect(() => findCorridorPois(places, [ORIGIN, distantPoint, ORIGIN], query)).toThrow(/the limit is 20000 km/);
  });
});
