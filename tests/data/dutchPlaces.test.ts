import { POI_TYPES } from '@keelway/domain/places';
import { describePosition, findAreaPois, Places, searchPlaces } from '@keelway/router/places';

import { buildCachedNetwork } from '../../dev/network/buildCachedNetwork';
import { getDataPath } from './dataDirectory';

const UTRECHT = { lat: 52.09, lon: 5.12 };
const WORLD = { west: -180, south: -85, east: 180, north: 85 };

const places = new Places(
  buildCachedNetwork({
    name: 'netherlands',
    sourceFiles: [getDataPath('data/netherlands.geojsonl.gz')],
    builderOptions: [],
  }),
);

describe('places on the Dutch network', () => {
  it('counts every POI once in the clusters of the world', () => {
    const { pois, clusters } = findAreaPois(places, { bounds: WORLD, zoom: 3, types: POI_TYPES });

    expect(pois.length + clusters.reduce((sum, cluster) => sum + cluster.poiCount, 0)).toBe(places.poiCount);
  });

  it('finds named POIs by their name from their own position', () => {
    const pois = Array.from({ length: 300 }, (_, index) => places.getPoi(Math.floor((index * places.poiCount) / 300)));

    const missedPois = pois.filter(
      poi => poi.name !== null && !searchPlaces(places, poi.name, poi).some(place => place.poiId === poi.id),
    );

    expect(missedPois).toEqual([]);
  });

  it('finds a canal despite a typo', () => {
    expect(searchPlaces(places, 'amsterdam rijnkanal', UTRECHT)[0]).toMatchObject({
      kind: 'waterway',
      name: 'Amsterdam-Rijnkanaal',
    });
  });

  it('names the waterway under a bridge', () => {
    const [bridge] = searchPlaces(places, 'roodebrug', UTRECHT);

    expect(describePosition(places, bridge.position).waterwayName).toMatch(/Vecht/);
  });
});
