import { createReader } from '../../__tests__/fixtures';
import { readLineAttributes } from '../lineTags';

function readCanal(tags, onUnparsedValue?) {
  return readLineAttributes(createReader({ waterway: 'canal', ...tags }, onUnparsedValue));
}

describe('line types', () => {
  test.each(['river', 'canal', 'fairway', 'tidal_channel', 'link', 'flowline', 'River'])('%s is a line', waterway => {
    expect(readCanal({ waterway })).not.toBeNull();
  });

  test.each([{ waterway: 'stream' }, { waterway: 'ditch', boat: 'no' }, { waterway: 'weir', boat: 'yes' }])(
    '%j is not a line',
    tags => {
      expect(readCanal(tags)).toBeNull();
    },
  );

  test('a stream with canoe=yes is for canoes only', () => {
    expect(readCanal({ waterway: 'stream', canoe: 'yes' }).facts).toMatchObject({
      motorboatAccess: 'denied',
      canoeAccess: 'allowed',
    });
  });
});

test.each([
  [{}, 'unknown', 'unknown'],
  [{ boat: 'yes' }, 'allowed', 'allowed'],
  [{ boat: 'YES' }, 'allowed', 'allowed'],
  [{ access: 'yes' }, 'allowed', 'allowed'],
  [{ boat: 'no' }, 'denied', 'denied'],
  [{ boat: 'private' }, 'denied', 'denied'],
  [{ boat: 'permit' }, 'denied', 'denied'],
  [{ boat: 'no;yes' }, 'denied', 'denied'],
  [{ access: 'no', boat: 'yes' }, 'allowed', 'allowed'],
  [{ boat: 'yes', motorboat: 'no' }, 'denied', 'allowed'],
  [{ boat: 'no', canoe: 'yes' }, 'denied', 'allowed'],
  [{ motorboat: 'yes' }, 'allowed', 'unknown'],
  [{ boat: 'yes', motorboat: 'restricted' }, 'unknown', 'allowed'],
  [{ boat: 'no', motorboat: 'restricted' }, 'denied', 'denied'],
  [{ cemt: '0' }, 'allowed', 'allowed'],
  [{ cemt: 'unknown' }, 'unknown', 'unknown'],
  [{ cemt: 'Va', boat: 'no' }, 'denied', 'denied'],
  [{ waterway: 'fairway' }, 'allowed', 'allowed'],
  [{ boat: 'yes', 'motorboat:conditional': 'no @ (Nov-Mar; Su)' }, 'unknown', 'allowed'],
])('%j gives motorboats %s and canoes %s access', (tags, motorboatAccess, canoeAccess) => {
  expect(readCanal(tags).facts).toMatchObject({ motorboatAccess, canoeAccess });
});

test.each([
  [{ maxdraft: '1.5' }, { maxDraftM: 1.5 }],
  [{ maxdraught: '1.5' }, { maxDraftM: 1.5 }],
  [{ draft: '1.5', depth: '4' }, { maxDraftM: 1.5 }],
  [{ maxdraft: '2', depth: '1.5' }, { maxDraftM: 1.5 }],
  [{ depth: '3;2.5' }, { maxDraftM: 2.5 }],
  [{ depth: '-1.3' }, { maxDraftM: null }],
  [{ cemt: 'I' }, { hasCemtDepth: true, maxDraftM: null }],
  [{ cemt: 'I', depth: 'unknown' }, { hasCemtDepth: true }],
  [{ cemt: 'I', maxdraft: '~1.2' }, { hasCemtDepth: false }],
  [
    { cemt: 'I', 'maxdraft:conditional': '1.2 @ (Jun-Sep)' },
    { hasCemtDepth: false, maxDraftM: null },
  ],
  [{ maxdraft: '2', 'maxdraft:conditional': '1.2 @ (Jun-Sep)' }, { maxDraftM: 1.2 }],
  [{ maxdraft: '2', 'maxdraft:backward': '1.6' }, { maxDraftM: 1.6 }],
  [{ maxdraft: '120' }, { maxDraftM: null }],
  [{ 'maxheight:physical': '3' }, { clearanceM: 3 }],
  [{ width: '2' }, { maxWidthM: 2 }],
  [{ cemt: 'VIb' }, { hasCemtDepth: true }],
  [{ cemt: '0' }, { hasCemtDepth: false }],
  [
    { maxwidth: '5', maxlength: '72 ft' },
    { maxWidthM: 5, maxLengthM: 21.94 },
  ],
  [{ maxheight: '4', maxairdraft: '3.5' }, { clearanceM: 3.5 }],
  [{ maxspeed: '6;9' }, { speedLimitKmh: 6 }],
  [{ flow_speed: '-2' }, { flowKmh: -2, flowSource: 'mapped' }],
  [{ flow_speed: '0' }, { flowKmh: 0, flowSource: 'mapped' }],
  [{ tidal: 'yes' }, { isTidal: true }],
  [{ 'oneway:boat': 'yes' }, { direction: 'forward' }],
  [{ 'oneway:boat': '-1' }, { direction: 'backward' }],
  [{ oneway: 'yes' }, { direction: 'both' }],
])('%j gives the facts %j', (tags, expectedFacts) => {
  expect(readCanal(tags).facts).toMatchObject(expectedFacts);
});

test.each([
  [{ tunnel: 'culvert' }, true],
  [{ tunnel: 'culvert', canoe: 'yes' }, true],
  [{ tunnel: 'siphon' }, true],
  [{ culvert: 'yes' }, true],
  [{ tunnel: 'culvert', boat: 'yes' }, false],
  [{ tunnel: 'culvert', lock: 'yes' }, false],
  [{ tunnel: 'yes' }, false],
])('%j gives isBarrier %s', (tags, isBarrier) => {
  expect(readCanal(tags).isBarrier).toBe(isBarrier);
});

test.each([{ covered: 'roof' }, { location: 'underground' }, { 'maxheight:conditional': '3 @ flood' }])(
  '%j puts something of unknown height overhead',
  tags => {
    expect(readCanal(tags).cover).toMatchObject({ clearanceM: null });
  },
);

test('a value that does not parse is reported', () => {
  const onUnparsedValue = jest.fn();
  readCanal({ depth: 'unknown', maxwidth: '5' }, onUnparsedValue);
  expect(onUnparsedValue.mock.calls).toEqual([['depth', 'unknown']]);
});
