import { PRESET_BOATS } from '../../boat';
import { assessCurrent, assessStructure, assessWaterway, exceedsLimit, getPassingDimensions } from '..';

/** 10 m by 3.4 m, draft 1 m, air draft 2.8 m. */
const BOAT = PRESET_BOATS.motor;

function assessBridge(...spans) {
  const completeSpans = spans.map(span => ({
    type: 'fixed',
    clearanceM: null,
    openClearanceM: null,
    widthM: null,
    ...span,
  }));
  return assessStructure({ kind: 'bridge', spans: completeSpans, chamberLengthM: null, chamberWidthM: null }, BOAT);
}

function assessLock(chamberLengthM, chamberWidthM) {
  return assessStructure({ kind: 'lock', spans: [], chamberLengthM, chamberWidthM }, BOAT);
}

function assessStretch(limits, boat = {}) {
  const unlimited = {
    motorboatAccess: 'allowed',
    canoeAccess: 'allowed',
    maxDraftM: 9,
    hasCemtDepth: false,
    maxWidthM: null,
    maxLengthM: null,
    clearanceM: null,
  };
  return assessWaterway({ ...unlimited, ...limits }, { ...BOAT, ...boat });
}

describe('dimensions are compared in whole centimetres', () => {
  const centimeterCounts = Array.from({ length: 3000 }, (_, index) => index + 1);
  const isBlocked = (airDraftCm, clearanceCm) =>
    exceedsLimit({ ...BOAT, airDraftM: airDraftCm / 100 }, 'height', clearanceCm / 100);

  test('every air draft fits with exactly the margin', () => {
    expect(centimeterCounts.filter(airDraftCm => isBlocked(airDraftCm, airDraftCm + 30))).toEqual([]);
  });

  test('no air draft fits with a centimetre less', () => {
    expect(centimeterCounts.filter(airDraftCm => !isBlocked(airDraftCm, airDraftCm + 29))).toEqual([]);
  });
});

describe('a bridge', () => {
  test('passes if any span fits', () => {
    expect(assessBridge({ clearanceM: 2 }, { clearanceM: 4 })).toMatchObject({ fit: 'passable', clearanceM: 4 });
  });

  test('needs one span that is both high and wide enough', () => {
    expect(assessBridge({ clearanceM: 2, widthM: 9 }, { clearanceM: 9, widthM: 3 }).fit).toBe('blocked');
  });

  test('reports its highest span when none fits', () => {
    expect(assessBridge({ clearanceM: 2 }, { clearanceM: 3 }).violations).toMatchObject([
      { code: 'CLEARANCE', available: 3 },
    ]);
  });

  test('stays closed when a fixed span fits', () => {
    expect(assessBridge({ type: 'opening', clearanceM: 1 }, { clearanceM: 4 }).passage).toBe('under');
  });

  test('opens when its closed height is unknown', () => {
    expect(assessBridge({ type: 'opening' })).toMatchObject({ fit: 'passable', passage: 'open' });
  });

  test('opens rather than relying on a span of unknown height', () => {
    expect(assessBridge({}, { type: 'opening', clearanceM: 1 })).toMatchObject({ fit: 'passable', passage: 'open' });
  });

  test('is unverified when only a span of unknown height could fit', () => {
    expect(assessBridge({ clearanceM: 2 }, {})).toMatchObject({
      fit: 'unverified',
      gaps: ['clearance'],
      clearanceM: null,
    });
  });

  test('is unverified without any span', () => {
    expect(assessBridge().fit).toBe('unverified');
  });

  test('is unverified when it must lift to an unknown height', () => {
    expect(assessBridge({ type: 'lift', clearanceM: 1 })).toMatchObject({ fit: 'unverified', passage: 'open' });
  });

  test('is verified when the boat fits beneath its closed lift span', () => {
    expect(assessBridge({ type: 'lift', clearanceM: 4 })).toMatchObject({ fit: 'passable', passage: 'under' });
  });

  test('blocks when its open height is too low', () => {
    expect(assessBridge({ type: 'lift', clearanceM: 1, openClearanceM: 3 }).violations).toMatchObject([
      { available: 3 },
    ]);
  });
});

describe('a lock', () => {
  test("fits a boat of exactly the chamber's size", () => {
    expect(assessLock(10, 3.4).fit).toBe('passable');
  });

  test('names each dimension that is too small', () => {
    expect(assessLock(9.99, 3.39).violations.map(({ reason }) => reason)).toEqual(['width', 'length']);
  });

  test('blocks by its known dimension when the other is unknown', () => {
    expect(assessLock(null, 3).fit).toBe('blocked');
  });
});

describe('a stretch', () => {
  test('needs 0.3 m below the draft', () => {
    expect(assessStretch({ maxDraftM: 1.29 }).violations).toMatchObject([{ code: 'DRAFT', required: 1.3 }]);
  });

  test('without depth and access data has both gaps', () => {
    expect(assessStretch({ maxDraftM: null, motorboatAccess: 'unknown' }).gaps).toEqual(['depth', 'access']);
  });

  test('with a CEMT class confirms a draft of 1.8 m', () => {
    expect(assessStretch({ maxDraftM: null, hasCemtDepth: true }, { draftM: 1.8 })).toEqual({
      violations: [],
      gaps: [],
    });
  });

  test('with a CEMT class leaves a deeper draft unverified, not blocked', () => {
    expect(assessStretch({ maxDraftM: null, hasCemtDepth: true }, { draftM: 1.81 })).toEqual({
      violations: [],
      gaps: ['depth'],
    });
  });

  test.each([
    ['motor', 1],
    ['sail', 1],
    ['row', 0],
  ])('that denies motorboats gives a %s boat %d violations', (type, expectedCount) => {
    expect(assessStretch({ motorboatAccess: 'denied' }, { type }).violations).toHaveLength(expectedCount);
  });
});

test.each([
  [6.2, -4.19, 'normal'],
  [6.2, -4.2, 'slow'],
  [6.2, -6.19, 'slow'],
  [6.2, -6.2, 'none'],
])('%d km/h with a flow of %d km/h has headway "%s"', (cruiseKmh, flowKmh, expectedHeadway) => {
  expect(assessCurrent(cruiseKmh, null, flowKmh).headway).toBe(expectedHeadway);
});

describe('the passing dimensions', () => {
  const createWarning = (code, reason, available) => ({ code, reason, available, isBlocking: true });
  const lowBridge = createWarning('CLEARANCE', 'height', 2.5);

  test('follow the lowest bridge, less the margin', () => {
    expect(getPassingDimensions([lowBridge, createWarning('CLEARANCE', 'height', 1.4)]).airDraftM).toBe(1.1);
  });

  test('are absent when a closure blocks as well', () => {
    expect(getPassingDimensions([lowBridge, createWarning('CLOSED', 'notice', null)])).toBeNull();
  });

  test('are absent when the margin alone does not fit', () => {
    expect(getPassingDimensions([createWarning('DRAFT', 'depth', 0.3)])).toBeNull();
  });
});
