import { createTileTokenEndpoint } from '@keelway/domain/places';
import { MS_PER_DAY } from '@keelway/domain/time';

import { addresses, callFunction, createGuest, testDependencies } from '../../../../tests/support';
import { signTileToken } from '../tileToken';

const KIEL_FJORD_TILE = 'light/12/2163/1307.png';
const fetchTile = (path: string, token: string) => fetch(`${addresses.functionsUrl}/getTile/${path}?token=${token}`);

let token: string;
beforeAll(async () => {
  ({ token } = await callFunction(createTileTokenEndpoint, {}, await createGuest()));
});

describe('getTile', () => {
  it('serves a cacheable PNG of 512 pixels', async () => {
    const response = await fetchTile(KIEL_FJORD_TILE, token);

    const png = Buffer.from(await response.arrayBuffer());
    expect(response.headers.get('Cache-Control')).toMatch(/^public, max-age=\d{4}$/);
    expect([png.toString('latin1', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual(['PNG', 512, 512]);
  });

  it('draws the features of the network', async () => {
    const responses = await Promise.all([KIEL_FJORD_TILE, 'light/12/0/0.png'].map(path => fetchTile(path, token)));

    const [fjord, ocean] = await Promise.all(responses.map(response => response.arrayBuffer()));
    expect(fjord.byteLength).toBeGreaterThan(ocean.byteLength);
  });

  it('refuses a request without a token', async () => {
    expect((await fetchTile(KIEL_FJORD_TILE, '')).status).toBe(401);
  });

  it('refuses an expired token', async () => {
    const expired = signTileToken(testDependencies.getSetting('HASH_SECRET'), Date.now() - MS_PER_DAY);

    expect((await fetchTile(KIEL_FJORD_TILE, expired.token)).status).toBe(401);
  });

  it.each(['light/21/0/0.png', 'light/8/256/0.png', 'sepia/8/0/0.png', 'light/8/0.png'])(
    'refuses the path %s',
    async path => {
      expect((await fetchTile(path, token)).status).toBe(400);
    },
  );
});
