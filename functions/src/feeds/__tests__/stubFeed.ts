import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Responder = (response: ServerResponse, url: URL) => void;

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

export function respondWithJson(getBody: (url: URL) => unknown): Responder {
  return (response, url) =>
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(getBody(url)));
}

export function respondWithStatus(status: number, headers = {}): Responder {
  return response => response.writeHead(status, headers).end(JSON.stringify({ error: true, reason: 'Refused' }));
}

/** Starts a loopback server that stops after the test. Assign `respond` to change its answers. */
export async function startStubFeed(respond: Responder) {
  const feed = { baseUrl: '', requests: [] as URL[], respond };
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', feed.baseUrl);
    feed.requests.push(url);
    feed.respond(response, url);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  feed.baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return feed;
}
