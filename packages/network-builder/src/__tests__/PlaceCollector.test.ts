import { parseGeoJson } from '../input/sourceFeature';
import { PlaceCollector } from '../PlaceCollector';
import {
  buildFeatures,
  CANAL,
  createArea,
  createLine,
  createOutline,
  createPoint,
  createReader,
  getPosition,
} from './fixtures';

const FACILITY = 'seamark:small_craft_facility:category';

function collectPlaces(...features) {
  const collector = new PlaceCollector();
  for (const { tags, geometry } of features.flatMap(feature => parseGeoJson(feature))) {
    collector.addFeature(createReader(Object.fromEntries(tags)), geometry);
  }
  return collector.buildModel({ nodeCount: 0, edges: [], structures: [] });
}

test.each([
  [{ leisure: 'marina' }, ['marina']],
  [{ 'seamark:harbour:category': 'marina' }, ['marina']],
  [{ 'seamark:type': 'anchorage' }, ['anchorage']],
  [{ 'seamark:type': 'anchor_berth' }, ['anchorage']],
  [{ mooring: 'yes' }, ['berth']],
  [{ mooring: 'guest' }, ['berth']],
  [{ 'seamark:type': 'berth' }, ['berth']],
  [{ 'seamark:type': 'mooring' }, ['berth']],
  [{ [FACILITY]: 'visitor_berth' }, ['berth']],
  [{ leisure: 'slipway' }, ['ramp']],
  [{ waterway: 'water_point' }, ['water']],
  [{ waterway: 'fuel' }, ['fuel']],
  [{ 'seamark:type': 'waterway_gauge' }, ['gauge']],
  [{ [FACILITY]: 'slipway;water_tap;fuel_station' }, ['ramp', 'water', 'fuel']],
  [{ waterway: 'fuel', [FACILITY]: 'fuel_station' }, ['fuel']],
  [{ mooring: 'private' }, []],
  [{ amenity: 'fuel' }, []],
])('%j gives the POI types %j', (tags, expectedTypes) => {
  expect(collectPlaces(createPoint(tags, 0)).pois.map(poi => poi.type)).toEqual(expectedTypes);
});

test('a fuel station lists the fuels on sale', () => {
  const { pois } = collectPlaces(createPoint({ waterway: 'fuel', 'fuel:diesel': 'yes', 'fuel:lpg': 'no' }, 0));
  expect(pois).toMatchObject([{ fuels: ['diesel'] }]);
});

test('an area and its outline are one POI at their centre', () => {
  const marina = createArea({ leisure: 'marina' }, 0, 100);
  const [lon, lat] = getPosition(50);
  expect(collectPlaces(marina, createOutline(marina)).pois).toMatchObject([
    { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) },
  ]);
});

test('a bridge that is mapped as a road and a seamark is one POI', async () => {
  const road = createLine({ highway: 'primary', bridge: 'yes' }, [500, -20], [500, 20]);
  const { report } = await buildFeatures([
    createLine(CANAL, 0, 1000),
    road,
    createPoint({ 'seamark:type': 'bridge' }, 500),
  ]);
  expect(report.poiCounts.bridge).toBe(1);
});

test('cities, towns and villages are place names', () => {
  const features = ['city', 'town', 'village', 'hamlet'].map(place => createPoint({ place, name: place }, 0));
  expect(collectPlaces(...features).settlements.map(({ kind }) => kind)).toEqual(['city', 'town', 'village']);
});

test('a named lake can be searched', () => {
  const { waters } = collectPlaces(createArea({ natural: 'water', water: 'lake', name: 'Long Lake' }, 0, 100));
  expect(waters).toMatchObject([{ name: 'Long Lake' }]);
});

test.each([
  ['buoy_lateral', 'buoy'],
  ['beacon_cardinal', 'beacon'],
  ['light_major', 'light'],
  ['wreck', 'hazard'],
])('seamark:type=%s is a %s on the overlay', (type, kind) => {
  expect(collectPlaces(createPoint({ 'seamark:type': type }, 0)).seamarks).toMatchObject([{ kind }]);
});

test('a buoy has its colours, shape and light', () => {
  const tags = {
    'seamark:type': 'buoy_cardinal',
    'seamark:buoy_cardinal:colour': 'black;yellow',
    'seamark:buoy_cardinal:shape': 'pillar',
    'seamark:light:character': 'Q',
  };
  expect(collectPlaces(createPoint(tags, 0)).seamarks).toMatchObject([
    { colours: ['black', 'yellow'], shape: 'pillar', isLit: true },
  ]);
});

test.each([
  ['fairwayLine', createLine({ waterway: 'fairway' }, 0, 100)],
  ['fairwayArea', createArea({ 'seamark:type': 'fairway' }, 0, 100)],
  ['restrictedArea', createArea({ 'seamark:type': 'restricted_area' }, 0, 100)],
  ['hazardArea', createArea({ natural: 'reef' }, 0, 100)],
])('a repeated %s is one shape on the overlay', (kind, feature) => {
  expect(collectPlaces(feature, feature).chartShapes).toMatchObject([{ kind }]);
});
