import { createLine } from '../../__tests__/fixtures';
import { createRectangle, FAIRWAY, LAKE, listWarningCodes, routeOverWater } from './waterFixtures';

const WATER = { natural: 'water' };
const SHALLOW_RIVER = { waterway: 'river', boat: 'yes', depth: '1', flow_speed: '3' };
const ALONG_BANK = [-2000, 2000].map(eastM => [eastM, 150]);

async function listSegmentKinds(...features) {
  return (await routeOverWater(features, ALONG_BANK)).segments.map(segment => segment.kind);
}

describe('an area without a water tag along a river', () => {
  const features = [createRectangle(WATER, -3000, -200, 3000, 200), createLine(SHALLOW_RIVER, -4000, 4000)];

  test("does not bypass the river's depth", async () => {
    expect(listWarningCodes(await routeOverWater(features, ALONG_BANK))).toEqual(['DRAFT']);
  });

  test("does not bypass the river's flow", async () => {
    expect((await routeOverWater(features, ALONG_BANK)).segments).toMatchObject([{ flowKmh: 3 }]);
  });
});

test.each([
  ['a compact area with a river through it', createRectangle(WATER, -3000, -2500, 3000, 2500), SHALLOW_RIVER, 4000],
  ['a long area that a river only enters', createRectangle(WATER, -3000, -200, 3000, 200), SHALLOW_RIVER, -2500],
  ['a long area with a fairway', createRectangle(WATER, -3000, -200, 3000, 200), { ...FAIRWAY, depth: '1' }, 4000],
  ['a long lake with a river through it', createRectangle(LAKE, -3000, -200, 3000, 200), SHALLOW_RIVER, 4000],
])('%s is open water', async (_, area, lineTags, lineEndM) => {
  expect(await listSegmentKinds(area, createLine(lineTags, -4000, lineEndM))).toEqual(['openWater']);
});
