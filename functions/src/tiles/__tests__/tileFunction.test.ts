import { once } from 'node:events';

import { http } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';

import { createTileFunction } from '../tileFunction';
import { signTileToken } from '../tileToken';

const SECRET = 'a-secret-of-at-least-32-characters';

test('getTile answers 429 to the 3,001st request of an address in a minute', async () => {
  http('getTile', createTileFunction({ getNowMs: Date.now, getSetting: () => SECRET, networkDirectory: '' }));
  const server = getTestServer('getTile').listen(0, '127.0.0.1');
  await once(server, 'listening');
  // A path that names no tile is counted too, and needs no network files.
  const url = `http://127.0.0.1:${server.address().port}/no-tile?token=${signTileToken(SECRET, Date.now()).token}`;

  const statuses = [];
  for (let count = 0; count < 3001; count += 1) {
    const response = await fetch(url);
    await response.arrayBuffer();
    statuses.push(response.status);
  }
  server.close().closeAllConnections();

  expect(statuses.indexOf(429)).toBe(3000);
});
