import { createHmac, timingSafeEqual } from 'node:crypto';

import { MS_PER_HOUR } from '@keelway/domain/time';

// A token names no user, and all tokens of one period are equal, so that tile URLs can be cached and shared.
const TOKEN_PERIOD_MS = MS_PER_HOUR;

function signExpiry(secret: string, expiresAtMs: number): string {
  return `${expiresAtMs}.${createHmac('sha256', secret).update(`tileToken:${expiresAtMs}`).digest('base64url')}`;
}

/** Returns a token that expires at the end of the next period, which is one to two hours after `nowMs`. */
export function signTileToken(secret: string, nowMs: number): { token: string; expiresAtMs: number } {
  const expiresAtMs = (Math.floor(nowMs / TOKEN_PERIOD_MS) + 2) * TOKEN_PERIOD_MS;
  return { token: signExpiry(secret, expiresAtMs), expiresAtMs };
}

/** Returns the time until `token` expires, or null when it is forged or has expired. */
export function getTokenLifetimeMs(secret: string, token: string, nowMs: number): number | null {
  const expiresAtMs = Number.parseInt(token, 10);
  const actual = Buffer.from(token);
  const expected = Buffer.from(signExpiry(secret, expiresAtMs));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && expiresAtMs > nowMs ? expiresAtMs - nowMs : null;
}
