import { encodePolyline } from '@keelway/domain/geo';
import {
  areaPoisEndpoint,
  corridorPoisEndpoint,
  POI_TYPES,
  poiDetailEndpoint,
  reverseGeocodeEndpoint,
  searchPlacesEndpoint,
} from '@keelway/domain/places';
import { routeEndpoint } from '@keelway/domain/route';
import { PRESET_BOATS } from '@keelway/domain/boat';

import { SAMPLE_TRIPS } from '../../../../dev/sampleRegion';
import { callFunction, createGuest } from '../../../../tests/support';

const KIEL = { lat: 54.3385, lon: 10.159 };

let guest;
beforeAll(async () => {
  guest = await createGuest();
});

describe('pois', () => {
  it.each(POI_TYPES)('lists the type %s in an area', async type => {
    const bounds = { west: 8.5, south: 53.3, east: 11, north: 54.6 };

    const { pois } = await callFunction(areaPoisEndpoint, { kind: 'area', bounds, zoom: 10, types: [type] }, guest);

    expect(new Set(pois.map(poi => poi.type))).toEqual(new Set([type]));
  });

  it("finds a route's locks and bridges by the ids that the route gives them", async () => {
    const route = await callFunction(
      routeEndpoint,
      { ...SAMPLE_TRIPS.luebeckToBerkenthin, boat: PRESET_BOATS.motor },
      guest,
    );
    const request = {
      kind: 'corridor',
      encodedGeometry: route.encodedGeometry,
      radiusM: 10,
      types: ['lock', 'bridge'],
    };

    const { pois } = await callFunction(corridorPoisEndpoint, request, guest);

    const structures = route.structures.filter(({ kind }) => kind === 'lock' || kind === 'bridge');
    expect(structures.length).toBeGreaterThan(0);
    expect(pois.map(({ id, name }) => [id, name])).toEqual(structures.map(({ id, name }) => [id, name]));
  });

  it("gives a POI's waterway and schedule", async () => {
    const { places } = await callFunction(searchPlacesEndpoint, { query: 'Schleuse Holtenau', near: KIEL }, guest);

    const request = { kind: 'detail', id: places[0].poiId, type: 'lock', position: places[0].position };
    const detail = await callFunction(poiDetailEndpoint, request, guest);

    expect(detail).toMatchObject({
      poi: { vhf: '12' },
      waterwayName: 'Nord-Ostsee-Kanal',
      schedule: { isCertain: true },
    });
  });

  it('answers NOT_FOUND where no such POI is', async () => {
    await expect(
      callFunction(poiDetailEndpoint, { kind: 'detail', id: '0', type: 'lock', position: KIEL }, guest),
    ).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });

  it.each([
    ['bounds too large for the zoom', { kind: 'area', bounds: { west: 0, south: 40, east: 20, north: 60 }, zoom: 16 }],
    ['a polyline of one point', { kind: 'corridor', encodedGeometry: encodePolyline([KIEL]), radiusM: 100 }],
    [
      'text that is not a polyline',
      { kind: 'corridor', encodedGeometry: '~~~~~~?~~~~~~?~~~~~~?~~~~~~?', radiusM: 100 },
    ],
  ])('refuses %s', async (_description, request) => {
    await expect(callFunction(areaPoisEndpoint, request, guest)).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
  });
});

describe('reverseGeocode', () => {
  it('names the marina at a position', async () => {
    expect(await callFunction(reverseGeocodeEndpoint, { position: KIEL }, guest)).toMatchObject({
      name: 'Sporthafen Düsternbrook',
    });
  });
});
