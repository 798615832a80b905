import { createReader } from '../../__tests__/fixtures';
import { readBridgeTags } from '../bridgeTags';
import { readCableTags } from '../utilityTags';

function readSpans(spanTags, otherTags = {}) {
  const prefixed = Object.entries(spanTags).map(([key, value]) => [`seamark:bridge:${key}`, value]);
  return readBridgeTags(createReader({ 'seamark:type': 'bridge', ...Object.fromEntries(prefixed), ...otherTags }))
    .spans;
}

test.each([
  ['fixed', 'fixed'],
  ['opening', 'opening'],
  ['swing', 'opening'],
  ['bascule', 'opening'],
  ['drawbridge', 'opening'],
  ['pontoon', 'opening'],
  ['lifting', 'lift'],
  ['footbridge', 'fixed'],
  ['footbridge;swing', 'opening'],
  ['opening;fixed', 'fixed'],
  ['unknown', 'fixed'],
])('the category %s gives a span of type %s', (category, type) => {
  expect(readSpans({ category })).toMatchObject([{ type }]);
});

test('bridge:movable=lift makes an opening span a lift span', () => {
  expect(readSpans({ category: 'opening' }, { 'bridge:movable': 'lift' })).toMatchObject([{ type: 'lift' }]);
});

test('bridge:movable=lift applies to an opening span that is not the first', () => {
  const spans = readSpans({ category: 'fixed', '2:category': 'opening' }, { 'bridge:movable': 'lift' });
  expect(spans).toMatchObject([{ type: 'fixed' }, { type: 'lift' }]);
});

test.each([
  ['transporter', 'fixed'],
  ['no', 'fixed'],
  ['vertical_lift', 'lift'],
  ['bascule', 'opening'],
])('bridge=movable with bridge:movable=%s is of type %s', (mechanism, type) => {
  const reader = createReader({ bridge: 'movable', 'bridge:movable': mechanism });
  expect(readBridgeTags(reader).spans).toMatchObject([{ type }]);
});

test('a seamark height without seamark:type describes a bridge', () => {
  const reader = createReader({ 'seamark:bridge:clearance_height': '3' });
  expect(readBridgeTags(reader).spans).toMatchObject([{ clearanceM: 3 }]);
});

test('a height that is plausible only in centimetres is unknown', () => {
  expect(readSpans({ clearance_height: '350' })).toMatchObject([{ clearanceM: null }]);
});

test('the hours of a further span are the hours of the bridge', () => {
  const tags = { 'seamark:type': 'bridge', 'seamark:bridge:2:opening_hours': '09:00-17:00' };
  expect(readBridgeTags(createReader(tags)).hours).toBe('09:00-17:00');
});

test('a span has its closed height, open height and width', () => {
  expect(
    readSpans({ category: 'lifting', clearance_height_closed: '2', clearance_height_open: '9', clearance_width: '7' }),
  ).toEqual([{ type: 'lift', clearanceM: 2, openClearanceM: 9, widthM: 7 }]);
});

test('the plain height of an opening span is its closed height', () => {
  expect(readSpans({ category: 'opening', clearance_height: '2' })).toMatchObject([
    { clearanceM: 2, openClearanceM: null },
  ]);
});

test('an open height that does not parse is unknown, not unlimited', () => {
  expect(readSpans({ category: 'opening', clearance_height_open: 'unknown' })).toMatchObject([
    { type: 'lift', openClearanceM: null },
  ]);
});

test('further spans follow the first', () => {
  const spans = readSpans({ clearance_height: '3', '2:category': 'swing', '3:clearance_height': '5' });
  expect(spans).toMatchObject([{ clearanceM: 3 }, { type: 'opening' }, { type: 'fixed', clearanceM: 5 }]);
});

test('spans that are numbered from 1 add no unknown span', () => {
  expect(readSpans({ '1:clearance_height': '3', '2:clearance_height': '4' })).toHaveLength(2);
});

test('maxheight on a bridge is no clearance', () => {
  expect(readSpans({}, { maxheight: '4' })).toMatchObject([{ clearanceM: null }]);
});

test.each([{ bridge: 'no' }, { bridge: 'yes', highway: 'proposed' }])('%j is not a bridge', tags => {
  expect(readBridgeTags(createReader(tags))).toBeNull();
});

test.each([
  [{ vertical_clearance: '20' }, 20],
  [{ vertical_clearance: '20', vertical_clearance_safe: '17' }, 17],
  [{}, null],
])('a cable with %j has the clearance %s', (tags, clearanceM) => {
  const prefixed = Object.entries(tags).map(([key, value]) => [`seamark:cable_overhead:${key}`, value]);
  const reader = createReader({ 'seamark:type': 'cable_overhead', ...Object.fromEntries(prefixed) });
  expect(readCableTags(reader, true).spans).toMatchObject([{ clearanceM }]);
});
