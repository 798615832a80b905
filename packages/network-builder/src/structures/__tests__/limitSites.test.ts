import { CANAL, createCrossingLine, createLine, createPoint, routeThrough } from '../../__tests__/fixtures';

async function listWarningCodes(feature) {
  return (await routeThrough([createLine(CANAL, 0, 500, 1000), feature])).warnings.map(warning => warning.code);
}

test.each([
  [{ maxheight: '2' }, 'CLEARANCE'],
  [{ waterway: 'sluice_gate', maxheight: '2' }, 'CLEARANCE'],
  [{ maxdraft: '0.8' }, 'DRAFT'],
  [{ 'seamark:type': 'obstruction', depth: '0.8' }, 'DRAFT'],
  [{ maxwidth: '2.5' }, 'BEAM'],
])('a point on the line with %j raises %s', async (tags, code) => {
  expect(await listWarningCodes(createPoint(tags, 500))).toEqual([code]);
});

test('a gate line with a height limits the line that it crosses', async () => {
  expect(await listWarningCodes(createCrossingLine({ waterway: 'floodgate', maxheight: '2' }, 300))).toEqual([
    'CLEARANCE',
  ]);
});

test.each([
  ['a point beside the line', createPoint({ maxheight: '2' }, [500, 5])],
  ['a berth', createPoint({ mooring: 'yes', maxdraft: '0.8' }, 500)],
  ['a point of a road', createPoint({ highway: 'crossing', maxheight: '2' }, 500)],
  ["a bridge's deck", createPoint({ 'seamark:type': 'bridge', maxheight: '2' }, 500)],
])('the limit of %s does not apply to the line', async (_, feature) => {
  expect(await listWarningCodes(feature)).toEqual([]);
});
