import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../time';
import { timeRemainingRoute } from '..';
import { createRoute, STRAIGHT } from './testTrip';

const LOCK = {
  kind: 'lock',
  passage: 'lock',
  distanceKm: 3,
  serviceIntervals: [{ startMs: MS_PER_HOUR, endMs: 10 * MS_PER_HOUR }],
  serviceWindow: { startMs: 0, endMs: 4 * MS_PER_DAY },
} as const;
const { response } = createRoute(STRAIGHT, { structures: [LOCK] });

function getRemainingMin(progressM: number, nowMs: number) {
  return Math.round((timeRemainingRoute(response, progressM, nowMs).arrivalMs - nowMs) / MS_PER_MINUTE);
}

it('includes the wait for a lock to open', () => {
  expect(getRemainingMin(2000, 0)).toBe(60 + 20 + 12);
});

it('leaves out a lock that is behind the boat', () => {
  expect(getRemainingMin(4000, 0)).toBe(6);
});

it('does not call a lock closed once its known hours have run out', () => {
  expect(timeRemainingRoute(response, 2000, 30 * MS_PER_DAY).structures[0].isOutOfService).toBe(false);
});
