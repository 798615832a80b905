import {
  buildFeatures,
  CANAL,
  createArea,
  createLine,
  createOutline,
  createPoint,
  expectNoRoute,
  getPosition,
  routeThrough,
} from '../../__tests__/fixtures';

describe('junctions', () => {
  test('lines connect at a shared interior vertex', async () => {
    const features = [createLine(CANAL, 0, 500, 1000), createLine(CANAL, [500, -500], 500, [500, 500])];
    expect((await routeThrough(features, { to: [500, 500] })).distanceKm).toBeCloseTo(1, 2);
  });

  test('a crossing without a shared vertex is no junction', async () => {
    await expectNoRoute([createLine(CANAL, 0, 1000), createLine(CANAL, [500, -500], [500, 500])], { to: [500, 500] });
  });

  test('lines with equal tags are one edge', async () => {
    const { report } = await buildFeatures([createLine(CANAL, 0, 500), createLine(CANAL, 1000, 500)]);
    expect(report.edgeCount).toBe(1);
  });

  test('a ring canal is routable across its closing vertex', async () => {
    const ring = createLine(CANAL, 500, 1000, [1000, 900], [0, 900], 0, 500);
    expect((await routeThrough([ring])).distanceKm).toBeCloseTo(1, 2);
  });

  test('a repeated vertex does not break a line', async () => {
    expect((await routeThrough([createLine(CANAL, 0, 500, 500, 1000)])).distanceKm).toBeCloseTo(1, 2);
  });

  test('the outline of a fairway area is not a line', async () => {
    const outline = createOutline(createArea({ waterway: 'fairway', 'seamark:type': 'fairway' }, 0, 1000));
    expect((await buildFeatures([outline])).report.lengthKm).toBe(0);
  });
});

describe('direction', () => {
  test('flow follows each line when neighbours are drawn in opposite directions', async () => {
    const river = { ...CANAL, flow_speed: '2' };
    const { segments } = await routeThrough([createLine(river, 0, 500), createLine(river, 1000, 500)]);
    expect(segments.map(segment => segment.flowKmh)).toEqual([2, -2]);
  });

  test.each([
    ['yes', { from: 1000, to: 0 }],
    ['-1', { from: 0, to: 1000 }],
  ])('oneway:boat=%s is never taken backwards', async (oneway, trip) => {
    await expectNoRoute([createLine({ ...CANAL, 'oneway:boat': oneway }, 0, 1000)], trip);
  });
});

describe('overlapping sources', () => {
  test('a repeated line counts once', async () => {
    const { report } = await buildFeatures([createLine(CANAL, 0, 500, 1000), createLine(CANAL, 1000, 500)]);
    expect(report).toMatchObject({ edgeCount: 1, lengthKm: expect.closeTo(1, 2) });
  });

  test('of two versions of a line, the stricter limit applies', async () => {
    const { warnings } = await routeThrough([
      createLine(CANAL, 0, 1000),
      createLine({ ...CANAL, depth: '1' }, 1000, 0),
    ]);
    expect(warnings).toMatchObject([{ code: 'DRAFT', available: 1 }]);
  });

  test('an untagged copy does not bypass a lock line', async () => {
    const features = [createLine(CANAL, 0, 400, 500, 1000), createLine({ ...CANAL, lock: 'yes' }, 400, 500)];
    expect((await routeThrough(features)).lockCount).toBe(1);
  });

  test('repeated structures count once', async () => {
    const features = [
      createLine(CANAL, 0, 1000),
      createPoint({ lock: 'yes' }, 300),
      createPoint({ 'seamark:type': 'bridge' }, 600),
      createPoint({ 'seamark:type': 'cable_overhead' }, 800),
    ];
    const { structures } = await routeThrough([...features, ...features]);
    expect(structures.map(structure => structure.kind)).toEqual(['lock', 'bridge', 'cable']);
  });
});

test('a line is clipped to the bounds', async () => {
  const [[west, south], [east, north]] = [getPosition([250, -100]), getPosition([750, 100])];
  const { report } = await buildFeatures([createLine(CANAL, 0, 1000)], { bounds: { west, south, east, north } });
  expect(report.lengthKm).toBeCloseTo(0.5, 2);
});

describe('a line through an area with no entry', () => {
  const restriction = { 'seamark:type': 'restricted_area', 'seamark:restricted_area:restriction': 'no_entry' };
  const features = [createLine(CANAL, 0, 1000), createArea(restriction, 600, 700)];

  test('is closed inside the area', async () => {
    expect((await routeThrough(features)).warnings).toMatchObject([{ code: 'CLOSED' }]);
  });

  test('is open outside the area', async () => {
    expect((await routeThrough(features, { to: 590 })).navigability).toBe('passable');
  });
});
