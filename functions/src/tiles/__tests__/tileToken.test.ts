import { MS_PER_HOUR, MS_PER_MINUTE } from '@keelway/domain/time';

import { getTokenLifetimeMs, signTileToken } from '../tileToken';

const SECRET = 'a-secret-of-at-least-32-characters';
const NOW_MS = Date.parse('2027-06-01T10:59:00Z');
const { token, expiresAtMs } = signTileToken(SECRET, NOW_MS);

describe('tile tokens', () => {
  it('stay valid for at least an hour', () => {
    expect(getTokenLifetimeMs(SECRET, token, NOW_MS)).toBe(MS_PER_HOUR + MS_PER_MINUTE);
  });

  it('are equal within one hour, so that tile URLs can be cached', () => {
    expect(signTileToken(SECRET, NOW_MS - 50 * MS_PER_MINUTE).token).toBe(token);
  });

  it('expire', () => {
    expect(getTokenLifetimeMs(SECRET, token, expiresAtMs)).toBeNull();
  });

  it.each([
    ['an empty token', ''],
    ['another secret', signTileToken(`${SECRET}!`, NOW_MS).token],
    ['a changed expiry', token.replace(`${expiresAtMs}`, `${expiresAtMs + MS_PER_HOUR}`)],
  ])('are refused with %s', (_description, invalidToken) => {
    expect(getTokenLifetimeMs(SECRET, invalidToken, NOW_MS)).toBeNull();
  });
});
