import { omitHolidayRules } from '../holidayRules';

test.each([
  ['Mo-Fr 08:00-18:00; PH off', 'Mo-Fr 08:00-18:00'],
  ['24/7; Apr 05,Dec 26-Dec 31 PH 09:00-12:00,13:00-17:00; Su off', '24/7; Su off'],
])('omits the holiday rule of "%s"', (text, expected) => {
  expect(omitHolidayRules(text)).toBe(expected);
});

test.each([
  ['also names a weekday', '24/7; Su,PH off'],
  ['applies on the day before a holiday', '24/7; PH -1 day off'],
  ['is followed by an additional rule', '24/7; PH off, Su 10:00-12:00'],
  ['is the only rule', 'PH off'],
  ['lies inside a comment', '24/7 "call first; PH off; VHF 20"'],
])('keeps a holiday rule that %s', (_case, text) => {
  expect(omitHolidayRules(text)).toBe(text);
});
