import { createMemoryRateLimiter } from '..';

function createExhaustedLimiter() {
  const countCall = createMemoryRateLimiter({ name: 'test', maxCount: 1, windowMs: 60_000 });
  countCall('first', 0);
  return countCall;
}

test('refuses a call past maxCount', () => {
  expect(() => createExhaustedLimiter()('first', 59_999)).toThrow(
    expect.objectContaining({ code: 'RATE_LIMITED', context: { retryAfterSec: 1 } }),
  );
});

test('counts each key separately', () => {
  expect(() => createExhaustedLimiter()('second', 0)).not.toThrow();
});

test('accepts calls again when the window has ended', () => {
  expect(() => createExhaustedLimiter()('first', 60_000)).not.toThrow();
});

test("keeps a key's count when another key's window ends", () => {
  const countCall = createExhaustedLimiter();
  countCall('second', 30_000);
  expect(() => countCall('second', 70_000)).toThrow(expect.objectContaining({ code: 'RATE_LIMITED' }));
});
