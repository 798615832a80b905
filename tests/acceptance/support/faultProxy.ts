import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { createApiClient } from '../../../src/services/apiClient';
import { createIdTokenSource } from '../../../src/services/idToken';

/** Answers a request in place of the backend. `forward` passes it on to the emulator instead. */
type Fault = (response: ServerResponse, forward: () => Promise<void>) => unknown;

const closeCallbacks: (() => void)[] = [];

afterEach(() => closeCallbacks.splice(0).forEach(close => close()));

/**
 * Puts a loopback HTTP server between the app's real API client and one function. Each request takes the next of
 * `faults`, or is forwarded when none is left. `timeoutMs` applies while a fault is queued.
 */
export async function insertFaultProxy(services: FakeServices, functionName: string, timeoutMs?: number) {
  const { backend, connectivity } = services;
  const proxy = { faults: [] as Fault[], requestCount: 0 };
  const server = createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray());
    async function forward() {
      const headers = { 'Content-Type': 'application/json', Authorization: request.headers.authorization ?? '' };
      const answer = await fetch(`${backend.functionsUrl}${request.url}`, { method: 'POST', headers, body });
      response.writeHead(answer.status, { 'Content-Type': 'application/json' }).end(await answer.text());
    }
    proxy.requestCount += 1;
    const fault = proxy.faults.shift();
    await (fault ? fault(response, forward) : forward());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  closeCallbacks.push(() => server.close().closeAllConnections());

  const functionsUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const client = createApiClient({ functionsUrl, connectivity, getIdToken: createIdTokenSource(backend.auth) });
  const callDirectly = backend.api.call;
  backend.api.call = (endpoint, request, options) =>
    endpoint.name === functionName
      ? client.call(endpoint, request, { ...options, ...(proxy.faults.length > 0 && { timeoutMs }) })
      : callDirectly(endpoint, request, options);
  return proxy;
}
