import { getSunTimes, isSunDown } from '..';

const KIEL = { lat: 54.32, lon: 10.14 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const JUNE_NOON_MS = Date.parse('2027-06-21T10:00:00Z');
const DECEMBER_NOON_MS = Date.parse('2027-12-21T11:00:00Z');
const TOLERANCE_MS = 15_000;

test('the sun goes down at the sunset that the app shows', () => {
  const { sunsetMs } = getSunTimes(KIEL, JUNE_NOON_MS, 120);
  expect([isSunDown(KIEL, sunsetMs - TOLERANCE_MS), isSunDown(KIEL, sunsetMs + TOLERANCE_MS)]).toEqual([false, true]);
});

test('the times belong to the local day just after local midnight', () => {
  const { sunriseMs } = getSunTimes(KIEL, Date.parse('2027-06-20T22:10:00Z'), 120);
  expect(new Date(sunriseMs).toISOString()).toMatch(/^2027-06-21T02:4/);
});

test('a polar day has no sunset', () => {
  expect(getSunTimes(TROMSO, JUNE_NOON_MS, 120)).toMatchObject({ sunsetMs: null, isPolarDay: true });
});

test('a polar night has no sunrise', () => {
  expect(getSunTimes(TROMSO, DECEMBER_NOON_MS, 60)).toMatchObject({ sunriseMs: null, isPolarNight: true });
});
