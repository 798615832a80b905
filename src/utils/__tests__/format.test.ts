import { createI18n } from '../../i18n';
import { createQuantityFormat } from '../quantityFormat';
import { createTimeFormat } from '../timeFormat';

const { t } = createI18n(['en']);
const metric = createQuantityFormat(t, 'en', { units: 'metric', prefersNauticalUnits: false });
const imperial = createQuantityFormat(t, 'en', { units: 'imperial', prefersNauticalUnits: false });
const nautical = createQuantityFormat(t, 'en', { units: 'metric', prefersNauticalUnits: true });
const time = createTimeFormat(t, 'en', true);

test('a clearance in feet is rounded down', () => {
  // 4.1 m are 13.45 ft.
  expect(imperial.formatLimit(4.1)).toMatchObject({ value: '13.4', unit: 'ft' });
});

test('a boat dimension in feet is rounded up', () => {
  // 4 m are 13.12 ft.
  expect(imperial.formatBoatDimension(4).value).toBe('13.2');
});

test('floating-point error does not move a value to the next centimetre', () => {
  expect([metric.formatLimit(4.1 - 2.4).value, metric.formatBoatDimension(1.1 + 0.3).value]).toEqual(['1.7', '1.4']);
});

test('a height keeps its centimetres', () => {
  expect(metric.formatLimit(4.45).value).toBe('4.45');
});

test('nautical units apply to distance and speed', () => {
  expect([nautical.formatDistance(18.52), nautical.formatSpeed(9.26)]).toMatchObject([
    { value: '10.0', unit: 'NM' },
    { value: '5.0', unit: 'kn' },
  ]);
});

test('German numbers have a decimal comma', () => {
  const german = createQuantityFormat(createI18n(['de']).t, 'de', { units: 'metric', prefersNauticalUnits: false });
  expect(german.formatDistance(15.04).value).toBe('15,0');
});

test('minutes of arc that round to 60 carry into the degrees', () => {
  expect(metric.formatCoordinates({ lat: 53.99999, lon: -0.1 })).toBe('54°00.00′\u00a0N, 0°06.00′\u00a0W');
});

test.each([
  [220, '3:40'],
  [59.6, '1:00'],
  [3005, '50:05'],
])('%d minutes are %s', (durationMin, expected) => {
  expect(time.formatDuration(durationMin)).toBe(expected);
});

test('a time is shown at the offset of its location', () => {
  expect(time.formatTime(Date.parse('2027-06-15T07:00Z'), -420)).toBe('00:00');
});

test('the day after today at a location is tomorrow', () => {
  expect(time.formatDay(Date.parse('2027-06-15T22:30Z'), Date.parse('2027-06-15T21:30Z'), 120)).toBe('Tomorrow');
});
