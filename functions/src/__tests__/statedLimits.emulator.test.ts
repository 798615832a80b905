import { PRESET_BOATS } from '@keelway/domain/boat';
import { encodePolyline } from '@keelway/domain/geo';

import { createEditor, createSaveRouteRequest, postCallable } from '../../../tests/support';

const POSITION = { lat: 54.3, lon: 10.1 };
const WIDE_BOUNDS = { west: 8, south: 53, east: 10.1, north: 54 };
const CORRIDOR = {
  kind: 'corridor',
  encodedGeometry: encodePolyline([POSITION, { lat: 54.4, lon: 10.1 }]),
  radiusM: 100,
};
/** Four legs of about 6,700 km. */
const LONG_GEOMETRY = encodePolyline([0, 60, 0, 60, 0].map(lat => ({ lat, lon: 10 })));
const NOTICE = { id: 'limit', title: 'Works', body: 'Dredging.', region: 'Trave', validFrom: '2001-01-01T00:00:00Z' };
const PRICES = { ...POSITION, currency: 'EUR', date: '2027-06-01', diesel: 1.9 };

const createText = (length: number) => 'x'.repeat(length);

// An editor passes every access level, so only the limit can refuse the request.
let editor;

beforeAll(async () => {
  editor = await createEditor();
});

test.each([
  [
    'route',
    /^vias: .*<=10/,
    { start: POSITION, end: POSITION, vias: Array(11).fill(POSITION), boat: PRESET_BOATS.motor },
  ],
  ['pois', /^bounds.*2048/, { kind: 'area', bounds: WIDE_BOUNDS, zoom: 12 }],
  ['pois', /^radiusM: .*<=5000/, { ...CORRIDOR, radiusM: 5001 }],
  ['pois', /20000 km/, { ...CORRIDOR, encodedGeometry: LONG_GEOMETRY }],
  ['pois', /^encodedGeometry: .*<=1000000/, { ...CORRIDOR, encodedGeometry: createText(1_000_001) }],
  ['searchPlaces', /^query: .*<=100/, { query: createText(101), near: POSITION }],
  ['weather', /^positions: .*<=12/, { positions: Array(13).fill(POSITION) }],
  ['weather', /^forecastHours: .*<=168/, { positions: [POSITION], forecastHours: 169 }],
  ['waterLevels', /^radiusKm: .*<=50/, { position: POSITION, radiusKm: 51 }],
  ['ais', /^bounds: .*at most 2 degrees/, { bounds: WIDE_BOUNDS }],
  ['publishNotice', /^notices: .*<=500/, { notices: Array(501).fill(NOTICE) }],
  ['publishNotice', /^notices.0.title: .*<=200/, { notices: [{ ...NOTICE, title: createText(201) }] }],
  ['publishNotice', /^notices.0.body: .*<=4000/, { notices: [{ ...NOTICE, body: createText(4001) }] }],
  [
    'publishNotice',
    /^notices.0.positions: .*<=100/,
    { notices: [{ ...NOTICE, positions: Array(101).fill(POSITION) }] },
  ],
  ['publishFuelPrices', /^stations: .*<=500/, { stations: Array(501).fill(PRICES) }],
  ['saveRoute', /^name: .*<=60/, { ...createSaveRouteRequest(), name: createText(61) }],
  ['feedback', /^message: .*<=2000/, { id: 'limit', category: 'bug', message: createText(2001) }],
  ['requestCode', /^email: .*<=254/, { email: `${createText(243)}@example.com` }],
  ['verifyPurchase', /^receipt: .*<=16384/, { receipt: createText(16_385) }],
])('%s refuses a request beyond its limit with %s', async (name, expectedMessage, request) => {
  const { error } = await (await postCallable(name, request, editor)).json();

  expect(error).toMatchObject({
    details: { code: 'INVALID_REQUEST' },
    message: expect.stringMatching(expectedMessage),
  });
});
