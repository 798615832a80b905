import { groupPois } from '../poiClustering';

const BOUNDS = { west: 9, south: 53, east: 11, north: 55 };
const createPoi = (id: string, lat: number, lon: number) => ({ id, type: 'berth', name: null, lat, lon });
const GRID_POIS = Array.from({ length: 2500 }, (_, index) =>
  createPoi(`${index}`, 53.1 + Math.floor(index / 50) * 0.03, 9.1 + (index % 50) * 0.03),
);

describe('groupPois', () => {
  it('keeps distant POIs apart', () => {
    const pois = [createPoi('a', 54, 10), createPoi('b', 54.1, 10)];

    expect(groupPois({ pois, clusters: [] }, { bounds: BOUNDS, zoom: 12 }, 150).map(group => group.key)).toEqual(
      expect.arrayContaining(['a', 'b']),
    );
  });

  it("adds an overlapping POI to the server's cluster", () => {
    const area = { pois: [createPoi('a', 54, 10)], clusters: [{ id: 'c', lat: 54.001, lon: 10, poiCount: 7 }] };

    expect(groupPois(area, { bounds: BOUNDS, zoom: 10 }, 150)).toMatchObject([{ poiCount: 8, pois: [{ id: 'a' }] }]);
  });

  it("merges the limits of a POI and of the server's cluster", () => {
    const [bridge, lock] = [{ kind: 'bridge' }, { kind: 'lock' }];
    const area = {
      pois: [{ ...createPoi('a', 54, 10), limits: bridge }],
      clusters: [{ id: 'c', lat: 54.001, lon: 10, poiCount: 7, tightestLimits: [lock] }],
    };

    expect(groupPois(area, { bounds: BOUNDS, zoom: 10 }, 150)).toMatchObject([{ limitsList: [bridge, lock] }]);
  });

  it('omits POIs outside the bounds', () => {
    expect(groupPois({ pois: [createPoi('a', 56, 10)], clusters: [] }, { bounds: BOUNDS, zoom: 10 }, 150)).toEqual([]);
  });

  it.each([0, 5.5, 9, 12, 16, 21])('represents every POI in at most maxCount groups at zoom %d', zoom => {
    const groups = groupPois({ pois: GRID_POIS, clusters: [] }, { bounds: BOUNDS, zoom }, 95);

    expect(groups.length).toBeLessThanOrEqual(95);
    expect(groups.reduce((sum, group) => sum + group.poiCount, 0)).toBe(GRID_POIS.length);
  });
});
