import { gzipSync } from 'node:zlib';

import { CANAL, createLine, createPoint, formatLines, writeSource } from '../../__tests__/fixtures';
import { parseOplWay } from '../opl';
import { assertReadableSource, readSource } from '../readSource';

const FEATURES = [createLine({ ...CANAL, name: 'Süderelbe' }, 0, 1000), createPoint({ lock: 'yes' }, 500)];
const EXPECTED_FEATURES = FEATURES.map(({ properties, geometry }) => ({ tags: properties, geometry }));
const LINES = formatLines(FEATURES);
const COLLECTION = JSON.stringify({ type: 'FeatureCollection', features: FEATURES });

async function readFeatures(fileName, content) {
  const features = [];
  await readSource(writeSource(fileName, content), feature => features.push(feature), jest.fn());
  return features.map(({ tags, geometry }) => ({ tags: Object.fromEntries(tags), geometry }));
}

function readGeometry(geometry) {
  return readFeatures('a.geojsonl', JSON.stringify({ type: 'Feature', properties: null, geometry }));
}

test.each([
  ['lines', 'a.geojsonl', LINES],
  ['gzipped lines', 'a.geojsonl.gz', gzipSync(LINES)],
  ['lines with a byte order mark, CRLF and blank lines', 'A.GEOJSONL', `\ufeff${LINES.replaceAll('\n', '\r\n\r\n')}`],
  ['lines without a final line feed', 'a.geojsonl', LINES.trimEnd()],
  ['lines with record separators', 'a.geojsonseq', LINES.replace(/^\{/gm, '\u001e{')],
  ['a collection', 'a.geojson', COLLECTION],
  ['a gzipped collection', 'a.geojson.gz', gzipSync(COLLECTION)],
  ['an indented collection', 'a.geojson', `\ufeff${JSON.stringify(JSON.parse(COLLECTION), null, 2)}\n`],
  [
    'a collection whose type comes last',
    'a.geojson',
    JSON.stringify({ features: FEATURES, type: 'FeatureCollection' }),
  ],
])('it reads %s', async (_, fileName, content) => {
  expect(await readFeatures(fileName, content)).toEqual(EXPECTED_FEATURES);
});

test('it reads a document that is one feature', async () => {
  expect(await readFeatures('a.geojson', JSON.stringify(FEATURES[0]))).toEqual([EXPECTED_FEATURES[0]]);
});

test('it reads the untagged geometries of a GeometryCollection', async () => {
  const { geometry } = FEATURES[0];
  const content = JSON.stringify({ type: 'GeometryCollection', geometries: [geometry] });
  expect(await readFeatures('a.geo.json', content)).toEqual([{ tags: {}, geometry }]);
});

test('it reads a line that spans many chunks', async () => {
  const line = createLine(CANAL, ...Array.from({ length: 10_000 }, (_, index) => index));
  expect(await readFeatures('a.geojsonl', formatLines([line, line]))).toHaveLength(2);
});

test('tags become trimmed NFC strings under lower-case keys', async () => {
  const feature = createPoint({ CEMT: ' IV ', depth: 2.5, tidal: true, ref: null, name: 'Su\u0308d' }, 0);
  const [{ tags }] = await readFeatures('a.geojsonl', formatLines([feature]));
  expect(tags).toEqual({ cemt: 'IV', depth: '2.5', tidal: 'yes', name: 'Süd' });
});

test('a MultiLineString gives a feature for each line', async () => {
  const { coordinates } = FEATURES[0].geometry;
  expect(await readGeometry({ type: 'MultiLineString', coordinates: [coordinates, coordinates] })).toHaveLength(2);
});

test.each([null, { type: 'LineString', coordinates: [[12, 50]] }])(
  'the clipped geometry %j is skipped',
  async geometry => {
    expect(await readGeometry(geometry)).toEqual([]);
  },
);

test.each([
  ['a truncated line', 'a.geojsonl', LINES.slice(0, -20), /a\.geojsonl, line 2: /],
  ['a line that is not GeoJSON', 'a.geojsonl', `${LINES}{"lat": 1}\n`, /line 3: invalid GeoJSON at type/],
  ['text that is not UTF-8', 'a.geojsonl', Buffer.from(LINES, 'latin1'), /line 1: .*utf-8/],
  [
    'a truncated gzip file',
    'a.geojsonl.gz',
    gzipSync(LINES).subarray(0, -12),
    /a\.geojsonl\.gz, line \d: unexpected end/,
  ],
  ['an empty file', 'a.geojsonl', '', /line 1: the file has no features/],
  ['a truncated collection', 'a.geojson', `${COLLECTION.slice(0, -2)}\n`, /a\.geojson, line 2: .*truncated/],
  ['a syntax error in a collection', 'a.geojson', '{"features": [\n\n}', /a\.geojson, line 3: /],
  ['JSON that is not GeoJSON', 'a.geojson', '{"elements": []}', /invalid GeoJSON at type/],
  [
    'projected coordinates',
    'a.geojson',
    COLLECTION.replace('[12,50]', '[500000,5500000]'),
    /line 1: features\[0\]: invalid GeoJSON at coordinates\[0\]: expected \[longitude, latitude\] in degrees/,
  ],
])('%s is an error that says where', async (_, fileName, content, expectedMessage) => {
  await expect(readFeatures(fileName, content)).rejects.toThrow(expectedMessage);
});

test('a missing file is refused', () => {
  expect(() => assertReadableSource('missing.geojson')).toThrow('missing.geojson: no such file');
});

test('an unknown extension is refused', () => {
  expect(() => assertReadableSource(writeSource('a.shp', ''))).toThrow('unsupported extension');
});

test('a clipped OPL way gives a line for each run of located nodes', () => {
  const features = parseOplWay(
    'w1 v1 Twaterway=canal,name=Oude%20%Rijn Nn1x5y52,n2x5.1y52,n3xy,n4x5.3y52,n5x5.4y52,n6xy',
  );
  expect(features.map(({ tags, geometry }) => [tags.get('name'), geometry.coordinates.flat()])).toEqual([
    ['Oude Rijn', [5, 52, 5.1, 52]],
    ['Oude Rijn', [5.3, 52, 5.4, 52]],
  ]);
});
