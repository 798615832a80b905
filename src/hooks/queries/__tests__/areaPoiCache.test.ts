import { QueryClient } from '@tanstack/react-query';

import { findCoveringArea, pruneCachedAreas } from '../areaPoiCache';

const WIDE_BOUNDS = { west: 10, south: 54, east: 12, north: 56 };
const NARROW_BOUNDS = { west: 10, south: 54, east: 11, north: 55 };
const MARINA = { id: 'marina', type: 'marina', name: null, lat: 54.5, lon: 10.5 };
const LOCK = { id: 'lock', type: 'lock', name: null, lat: 54.6, lon: 10.5 };
const DISTANT_LOCK = { ...LOCK, id: 'distant', lat: 55.5 };
const CLUSTER = { id: 'cluster', poiCount: 5, lat: 54.2, lon: 10.2 };

const createRequest = (bounds, zoom: number, types = ['marina', 'lock']) => ({ kind: 'area', bounds, zoom, types });

function createClient(...entries) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach(([request, data], index) =>
    queryClient.setQueryData(['pois', request], data, { updatedAt: index + 1 }),
  );
  return queryClient;
}

describe('findCoveringArea', () => {
  const queryClient = createClient([
    createRequest(WIDE_BOUNDS, 9),
    { pois: [MARINA, LOCK, DISTANT_LOCK], clusters: [CLUSTER] },
  ]);

  it('serves a closer zoom from the area around it, with its age', () => {
    expect(findCoveringArea(queryClient, createRequest(NARROW_BOUNDS, 10))).toEqual({
      data: { pois: [MARINA, LOCK], clusters: [CLUSTER] },
      dataUpdatedAt: 1,
    });
  });

  it('drops the clusters when fewer types are requested', () => {
    expect(findCoveringArea(queryClient, createRequest(NARROW_BOUNDS, 10, ['lock'])).data).toEqual({
      pois: [LOCK],
      clusters: [],
    });
  });

  it('has no result for a type that was not cached', () => {
    expect(findCoveringArea(queryClient, createRequest(NARROW_BOUNDS, 10, ['fuel']))).toBeNull();
  });

  it('has no result outside the cached area', () => {
    expect(findCoveringArea(queryClient, createRequest({ ...WIDE_BOUNDS, east: 13 }, 9))).toBeNull();
  });
});

describe('pruneCachedAreas', () => {
  it('removes the oldest areas beyond the limit', () => {
    const data = { pois: Array(900).fill(MARINA), clusters: [] };
    const queryClient = createClient(...[9, 10, 11].map(zoom => [createRequest(WIDE_BOUNDS, zoom), data]));

    pruneCachedAreas(queryClient);

    expect(queryClient.getQueriesData({}).map(([key]) => key[1].zoom)).toEqual([10, 11]);
  });
});
