// Intercepts the app's requests. In Jest, axios and the Firebase SDK both send them through `fetch`.
import '../../support/disableKeepAlive';

import { setImmediate } from 'node:timers/promises';

import { setLogLevel } from 'firebase/firestore/lite';

/** Handles a request in place of the network. `forwardRequest` sends it to the emulator. */
export type Fault = (forwardRequest: () => Promise<Response>) => Promise<Response>;

/** A target is `firestore`, `auth` or the name of a function. */
export const faultsByTarget = new Map<string, Fault>();

const pendingRequests = new Set<AbortController>();
const fetchWithoutFaults = fetch;

function getTarget(url: string) {
  if (url.includes('/databases/')) {
    return 'firestore';
  }
  return url.includes('.googleapis.com/') ? 'auth' : url.slice(url.lastIndexOf('/') + 1);
}

globalThis.fetch = (input, options) => {
  const request = new Request(input, options);
  const controller = new AbortController();
  const forwardRequest = () =>
    fetchWithoutFaults(request, { signal: AbortSignal.any([request.signal, controller.signal]) });
  const target = getTarget(request.url);
  const fault = faultsByTarget.get(target);
  pendingRequests.add(controller);
  const response = new Promise<Response>((resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(controller.signal.reason));
    (fault ? fault(forwardRequest) : forwardRequest()).then(resolve, reject);
  }).finally(() => pendingRequests.delete(controller));
  // When `fetch` rejects, the Auth SDK leaves its 30-second timer running. An error response has the same result.
  return target === 'auth' ? response.catch(() => Response.error()) : response;
};

/**
 * Aborts the pending requests and those that follow from their failure. A request that outlives its test file never
 * settles, and its timeout would keep Jest's worker running.
 */
export async function abortRequests() {
  do {
    pendingRequests.forEach(controller => controller.abort());
    await setImmediate();
  } while (pendingRequests.size > 0);
}

// The Firestore SDK logs every failed request.
setLogLevel('silent');

afterEach(() => faultsByTarget.clear());
