import { selectTightestLimits } from '../tightestLimits';

const createBridge = (type, clearanceM) => ({
  kind: 'bridge',
  spans: [{ type, clearanceM, openClearanceM: null, widthM: null }],
  chamberLengthM: null,
  chamberWidthM: null,
});
const createLock = (chamberLengthM, chamberWidthM) => ({ kind: 'lock', spans: [], chamberLengthM, chamberWidthM });

test('the lowest fixed bridge stands for the others', () => {
  const bridges = [createBridge('fixed', 5), createBridge('fixed', 3), createBridge('fixed', null)];

  expect(selectTightestLimits(bridges)).toEqual([bridges[1]]);
});

test('a low bridge that opens sets no limit', () => {
  expect(selectTightestLimits([createBridge('opening', 1)])).toEqual([]);
});

test('the narrowest and the shortest lock are both kept', () => {
  const locks = [createLock(40, 5), createLock(20, 8), createLock(50, 9)];

  expect(selectTightestLimits(locks)).toEqual([locks[0], locks[1]]);
});
