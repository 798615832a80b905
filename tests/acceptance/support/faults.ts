import { type Fault, faultsByTarget } from './network';

export const refuseConnection: Fault = () => Promise.reject(new TypeError('Network request failed'));

/** The request reaches the server, and its response is lost. */
export const dropResponse: Fault = forwardRequest => forwardRequest().then(() => refuseConnection(forwardRequest));

export const stallRequest: Fault = () => new Promise(() => {});

export function createResponseFault(status: number, body: string): Fault {
  return async () => new Response(body, { status });
}

/** Applies `fault` to the app's requests to `firestore`, `auth` or a function, until the returned function is called. */
export function injectFault(target: string, fault = refuseConnection) {
  faultsByTarget.set(target, fault);
  return () => void faultsByTarget.delete(target);
}

export function injectFaultOnce(target: string, fault: Fault) {
  const removeFault = injectFault(target, forwardRequest => {
    removeFault();
    return fault(forwardRequest);
  });
}

/** Resolves when the next response of `target` is ready, with a function that lets the app receive it. */
export function holdNextResponse(target: string) {
  return new Promise<() => Promise<void>>(resolveHeld =>
    injectFaultOnce(target, async forwardRequest => {
      const response = await forwardRequest();
      await new Promise<void>(release =>
        resolveHeld(() => {
          release();
          return waitForResponseHandling();
        }),
      );
      return response;
    }),
  );
}

/** A response that the app ignores changes nothing that a test could wait for. */
function waitForResponseHandling() {
  return new Promise<void>(resolve => setTimeout(resolve, 1000));
}

/** Returns a mock that is called for each request to `target`. */
export function spyOnRequests(target: string) {
  const spy = jest.fn<Promise<Response>, Parameters<Fault>>(forwardRequest => forwardRequest());
  injectFault(target, spy);
  return spy;
}
