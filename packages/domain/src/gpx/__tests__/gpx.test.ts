import { gpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { encodePolyline } from '../../geo';
import { type GpxRoute, writeGpx } from '..';

const LINE = [
  { lat: 54.1, lon: 10 },
  { lat: 54.2, lon: 10.1 },
  { lat: 54.2, lon: -0.3 },
];

function readBack(overrides: Partial<GpxRoute>) {
  const text = writeGpx({
    name: 'Kiel',
    description: '',
    encodedGeometry: encodePolyline(LINE),
    waypoints: [],
    ...overrides,
  });
  return gpx(new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml')).features;
}

const createWaypoint = (name: string) => ({ position: LINE[1], name, description: 'VHF 18', type: 'lock' });

test('an independent parser reads the route back', () => {
  expect(readBack({})).toMatchObject([
    {
      properties: { _gpxType: 'rte', name: 'Kiel' },
      geometry: { coordinates: LINE.map(({ lat, lon }) => [lon, lat]) },
    },
  ]);
});

test('a waypoint keeps its position, name and description', () => {
  expect(readBack({ waypoints: [createWaypoint('Schleuse Büssau')] })[1]).toMatchObject({
    properties: { name: 'Schleuse Büssau', desc: 'VHF 18', type: 'lock' },
    geometry: { coordinates: [10.1, 54.2] },
  });
});

test('markup in a name stays text', () => {
  const name = `</name><b>Tom & "Jerry's"</b> ]]> {{x}} ⛵😀`;
  expect(readBack({ name, waypoints: [createWaypoint(name)] }).map(feature => feature.properties?.name)).toEqual([
    name,
    name,
  ]);
});

test('characters that XML forbids are dropped', () => {
  expect(readBack({ name: 'A\u0000B\u001bC' })[0].properties?.name).toBe('ABC');
});

test('a line of 600 turns becomes connected routes of at most 250 points', () => {
  const zigzag = Array.from({ length: 600 }, (_, index) => ({ lat: 50 + index / 100, lon: 8 + (index % 2) / 100 }));
  const routes = readBack({ encodedGeometry: encodePolyline(zigzag) });
  expect(routes).toMatchObject([
    { properties: { name: 'Kiel 1/3' }, geometry: { coordinates: { length: 250, 249: [8.01, 52.49] } } },
    { properties: { name: 'Kiel 2/3' }, geometry: { coordinates: { length: 250, 0: [8.01, 52.49] } } },
    { properties: { name: 'Kiel 3/3' }, geometry: { coordinates: { length: 102 } } },
  ]);
});
