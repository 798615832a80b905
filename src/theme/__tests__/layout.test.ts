import { getLayout } from '../layout';

test.each([
  ['a phone', 390, 844, 1, { isWide: false, isCompact: false, textScale: 1 }],
  ['a small phone', 320, 568, 1, { isWide: false, isCompact: true, textScale: 1 }],
  ['a phone with 200 % text', 390, 844, 2, { isWide: false, isCompact: true, textScale: 1 }],
  ['a phone in landscape', 844, 390, 1, { isWide: true, isCompact: false, textScale: 1 }],
  ['a tablet', 820, 1180, 1, { isWide: true, isCompact: false, textScale: 1.125 }],
])('the layout of %s', (_name, width, height, fontScale, expected) => {
  expect(getLayout(width, height, fontScale)).toEqual(expected);
});
