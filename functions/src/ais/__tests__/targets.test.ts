import type { AisTarget } from '@keelway/domain/ais';
import { formatInstant, MS_PER_MINUTE } from '@keelway/domain/time';

import { encodeName, encodePosition } from '../../feeds/__tests__/sentences';
import { getCellId, mergeTargets } from '../aisCells';
import { createBatchIngester } from '../batchIngester';
import { createTargetGetter } from '../targetGetter';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');
const BOUNDS = { west: 10.1, south: 54.1, east: 10.499, north: 54.4 };

function createTarget(ageMin: number, fields: Partial<AisTarget> = {}): AisTarget {
  const receivedAt = formatInstant(NOW_MS - ageMin * MS_PER_MINUTE);
  return {
    mmsi: '211000001',
    name: null,
    lat: 54.25,
    lon: 10.3,
    sogKn: 5,
    cogDeg: 90,
    headingDeg: 90,
    receivedAt,
    ...fields,
  };
}

function getTargets(stored: AisTarget[]) {
  return createTargetGetter(async cellId => stored.filter(target => getCellId(target) === cellId))(BOUNDS, NOW_MS);
}

test("a late report does not replace a vessel's newer one", () => {
  expect(mergeTargets([createTarget(1), createTarget(2, { lon: 10.2 })], NOW_MS)).toEqual([createTarget(1)]);
});

test('a report without a name keeps the stored name', () => {
  expect(mergeTargets([createTarget(2, { name: 'NORDLICHT' }), createTarget(1)], NOW_MS)).toEqual([
    createTarget(1, { name: 'NORDLICHT' }),
  ]);
});

test('a name from an earlier batch is stored with the next position', async () => {
  const storeTargets = jest.fn();
  const ingestBatch = createBatchIngester(storeTargets);

  await ingestBatch(encodeName('NORDLICHT'), NOW_MS);
  await ingestBatch(encodePosition(), NOW_MS);

  expect(storeTargets.mock.lastCall[0]).toMatchObject([{ mmsi: '211000001', name: 'NORDLICHT' }]);
});

test('a target older than ten minutes is not returned', async () => {
  const { targets } = await getTargets([createTarget(10), createTarget(10.1, { mmsi: '211000002' })]);

  expect(targets).toMatchObject([{ mmsi: '211000001' }]);
});

test('a vessel that has left for the next cell leaves no report behind', async () => {
  const { targets } = await getTargets([createTarget(2, { lon: 10.498 }), createTarget(0, { lon: 10.51 })]);

  expect(targets).toEqual([]);
});

test('a crowded area returns the targets nearest to its centre, and the total', async () => {
  const stored = Array.from({ length: 120 }, (_, index) =>
    createTarget(0, { mmsi: String(211000000 + index), lat: 54.25 + index / 1000 }),
  );

  const { targets, totalCount } = await getTargets(stored);

  expect(targets).toEqual(stored.slice(0, 100));
  expect(totalCount).toBe(120);
});
