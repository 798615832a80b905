import { array, assert, integer, property, tuple } from 'fast-check';

import { PairTable } from '../PairTable';

test('it numbers pairs as a Map does, also after it has grown', () => {
  const pairs = array(tuple(integer({ min: -30, max: 30 }), integer()), { minLength: 600, maxLength: 2000 });
  assert(
    property(pairs, values => {
      const table = new PairTable();
      const expectedIndexes = new Map();
      for (const [first, second] of [...values, ...values]) {
        const key = `${first} ${second}`;
        expectedIndexes.set(key, expectedIndexes.get(key) ?? expectedIndexes.size);
        expect(table.addPair(first, second)).toBe(expectedIndexes.get(key));
      }
    }),
    { seed: 1, numRuns: 3 },
  );
});
