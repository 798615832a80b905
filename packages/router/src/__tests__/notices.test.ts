import { MS_PER_HOUR } from '@keelway/domain/time';
import { createRouteTimer } from '@keelway/domain/timing';

import {
  createBridge,
  createBypass,
  createCanal,
  createLine,
  createLock,
  DEPARTURE_AT,
  planTrip,
  toLatLng,
} from './testNetwork';

function createNotice(limitationCode, points, overrides = {}) {
  return {
    id: 'works-1',
    title: 'Works',
    body: 'Works',
    region: 'Hesse',
    publishedAt: '2020-01-01T00:00:00Z',
    validFrom: '2020-01-01T00:00:00Z',
    validUntil: null,
    positions: points.map(point => toLatLng(point)),
    limitationCode,
    valueM: null,
    ...overrides,
  };
}

// The boat reaches km 10 at 08:00 UTC.
const lockCanal = createCanal(0, 20, { structures: [createLock(10, 10.1, { name: 'Mill Lock' })] });
const bypass = createBypass(0, 20, 5);
const AT_KM_10 = [[10, 0.03]];

function planWithNotice(lines, notice, stops = [0, 20], options = {}) {
  return planTrip(lines, stops, { notices: [notice], ...options });
}

describe('a blocked lock', () => {
  test('raises CLOSED with the notice, however old it is', () => {
    expect(planWithNotice([lockCanal], createNotice('OBSTRU', AT_KM_10)).warnings).toMatchObject([
      { code: 'CLOSED', reason: 'notice', noticeId: 'works-1', name: 'Mill Lock', isBlocking: true },
    ]);
  });

  test('is avoided, and the detour names the notice', () => {
    expect(planWithNotice([lockCanal, bypass], createNotice('OBSTRU', AT_KM_10))).toMatchObject({
      navigability: 'passable',
      lockCount: 0,
      detour: { obstacles: [{ noticeId: 'works-1' }] },
    });
  });

  test('is passed when the notice ends between the departure and the arrival there', () => {
    const notice = createNotice('OBSTRU', AT_KM_10, { validUntil: '2027-06-15T07:45:00Z' });
    expect(planWithNotice([lockCanal, bypass], notice).lockCount).toBe(1);
  });

  test('is avoided when the notice starts between the departure and the arrival there', () => {
    const notice = createNotice('OBSTRU', AT_KM_10, { validFrom: '2027-06-15T07:45:00Z' });
    expect(planWithNotice([lockCanal, bypass], notice).lockCount).toBe(0);
  });

  test('is avoided only on the leg of a round trip that meets the notice', () => {
    const notice = createNotice('OBSTRU', AT_KM_10, { validFrom: '2027-06-15T09:00:00Z' });
    expect(planWithNotice([lockCanal, bypass], notice, [0, 20, 0])).toMatchObject({
      navigability: 'passable',
      lockCount: 1,
    });
  });
});

describe('NOSERV', () => {
  const notice = createNotice('NOSERV', AT_KM_10);
  const bridgeCanal = createCanal(0, 20, { structures: [createBridge(10, { type: 'opening', clearanceM: 4 })] });

  test('closes a lock', () => {
    expect(planWithNotice([lockCanal], notice).navigability).toBe('blocked');
  });

  test('closes a bridge to a boat that needs it opened', () => {
    expect(planWithNotice([bridgeCanal], notice, [0, 20], { boat: { airDraftM: 12 } }).navigability).toBe('blocked');
  });

  test('leaves the way beneath a bridge open', () => {
    expect(planWithNotice([bridgeCanal], notice).navigability).toBe('passable');
  });

  test('skips a nearer fixed bridge for the lock beside it', () => {
    const canal = createCanal(0, 20, { structures: [createBridge(10, { clearanceM: 9 }), createLock(10.05, 10.1)] });
    expect(planWithNotice([canal], notice).warnings).toMatchObject([{ structureIndex: 1 }]);
  });

  test('closes the locks on a stretch', () => {
    expect(
      planWithNotice(
        [lockCanal],
        createNotice('NOSERV', [
          [5, 0],
          [15, 0],
        ]),
      ).warnings,
    ).toMatchObject([{ name: 'Mill Lock' }]);
  });
});

describe('a limit', () => {
  const canal = createCanal(0, 20);

  test.each([
    ['CLEHEI', 3, 'height'],
    ['CLEWID', 3, 'width'],
    ['AVADEP', 1.2, 'depth'],
    ['AVALEN', 9, 'length'],
  ])('%s of %d m blocks by %s', (code, valueM, reason) => {
    expect(planWithNotice([canal], createNotice(code, AT_KM_10, { valueM })).warnings).toMatchObject([
      { reason, available: valueM, noticeId: 'works-1' },
    ]);
  });

  test('that the boat fits lowers the clearance of its bridge', () => {
    const lines = [createCanal(0, 20, { structures: [createBridge(10, { clearanceM: 6 })] })];
    expect(planWithNotice(lines, createNotice('CLEHEI', AT_KM_10, { valueM: 4 }))).toMatchObject({
      navigability: 'passable',
      minClearanceM: 4,
      structures: [{ clearanceM: 4 }],
    });
  });

  test('without a value is a data gap', () => {
    expect(planWithNotice([canal], createNotice('AVADEP', AT_KM_10)).dataGaps).toMatchObject([
      { kind: 'noticeLimit', noticeId: 'works-1' },
    ]);
  });
});

describe('the positions of a notice', () => {
  const lines = [
    createCanal(0, 10),
    createCanal(10, 20),
    createLine([
      [10, 0],
      [10, 5],
    ]),
  ];

  test('close the stretch between them', () => {
    expect(
      planWithNotice(
        lines,
        createNotice('OBSTRU', [
          [8, 0],
          [13, 0],
        ]),
      ).warnings,
    ).toMatchObject([{ startKm: 8, endKm: 13 }]);
  });

  test('leave the rest of the edge open', () => {
    expect(
      planWithNotice(
        lines,
        createNotice('OBSTRU', [
          [8, 0],
          [13, 0],
        ]),
        [0, 7],
      ).navigability,
    ).toBe('passable');
  });

  test('do not close a main waterway that a closed branch ends on', () => {
    expect(
      planWithNotice(
        lines,
        createNotice('OBSTRU', [
          [10, 4],
          [10.01, 0],
        ]),
      ).navigability,
    ).toBe('passable');
  });

  test('are ignored more than 100 m from the water', () => {
    expect(planWithNotice([lockCanal], createNotice('OBSTRU', [[10, 0.11]])).navigability).toBe('passable');
  });

  test('send the route round a closed stretch', () => {
    expect(
      planWithNotice(
        [...lines, bypass],
        createNotice('OBSTRU', [
          [2, 0],
          [4, 0],
        ]),
      ).navigability,
    ).toBe('passable');
  });
});

test('an informative code changes nothing', () => {
  expect(planWithNotice([lockCanal], createNotice('CAUTIO', AT_KM_10))).toEqual(planTrip([lockCanal], [0, 20]));
});

describe('re-timing by three hours asks for a new route', () => {
  const departureMs = Date.parse(DEPARTURE_AT) + 3 * MS_PER_HOUR;
  const BOUNDARY = '2027-06-15T10:00:00Z';

  test.each([
    ['when a closure starts to apply', [lockCanal], createNotice('OBSTRU', AT_KM_10, { validFrom: BOUNDARY })],
    ['when a closure stops applying', [lockCanal], createNotice('OBSTRU', AT_KM_10, { validUntil: BOUNDARY })],
    ['when an avoided closure ends', [lockCanal, bypass], createNotice('OBSTRU', AT_KM_10, { validUntil: BOUNDARY })],
    ['when an unknown limit starts to apply', [lockCanal], createNotice('CLEWID', AT_KM_10, { validFrom: BOUNDARY })],
  ])('%s', (_, lines, notice) => {
    expect(createRouteTimer(planWithNotice(lines, notice))({ departureMs }).needsNewRoute).toBe(true);
  });

  test('but not while an avoided closure lasts', () => {
    const route = planWithNotice([lockCanal, bypass], createNotice('OBSTRU', AT_KM_10));
    expect(createRouteTimer(route)({ departureMs }).needsNewRoute).toBe(false);
  });
});
