import { parseFlowKmh, parseLengthM, parseSpeedLimitKmh } from '../quantities';

test.each([
  ['3', 3],
  ['3 m', 3],
  ['3.5M', 3.5],
  [' 4.1 metres ', 4.1],
  ['2,60', 2.6],
  ['5.', 5],
  ['.8', 0.8],
  ['0', 0],
  ['180 cm', 1.8],
  ['12 ft', 3.65],
  ["12'", 3.65],
  [`6'7"`, 2],
  ['6′ 7″', 2],
  ['6 ft 6 in', 1.98],
  ['2.5-3 m', 2.5],
])('the length %j is %d m', (text, expectedM) => {
  expect(parseLengthM(text)).toBe(expectedM);
});

test.each(['-1.3', 'unknown', 'default', '', '.', '~3', '<2', '3 fathoms', '1.2.3', '1e3', '4 m at low water'])(
  'the length %j does not parse',
  text => {
    expect(parseLengthM(text)).toBeNull();
  },
);

test('a converted length is rounded down', () => {
  expect(parseLengthM('13 ft')).toBe(3.96);
});

test.each([
  ['8', 8],
  ['4,5', 4.5],
  ['12 km/h', 12],
  ['5 knots', 9.26],
  ['4 mph', 6.44],
])('the speed limit %j is %d km/h', (text, expectedKmh) => {
  expect(parseSpeedLimitKmh(text)).toBeCloseTo(expectedKmh, 2);
});

test.each(['0', '-5', 'walk'])('the speed limit %j does not parse', text => {
  expect(parseSpeedLimitKmh(text)).toBeNull();
});

test.each([
  ['3', 3],
  ['-2,5', -2.5],
  ['0', 0],
  ['1 m/s', 3.6],
])('the flow %j is %d km/h', (text, expectedKmh) => {
  expect(parseFlowKmh(text)).toBe(expectedKmh);
});
