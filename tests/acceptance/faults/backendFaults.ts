import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { createResponseFault, type Fault, injectFault, pressButton, refuseConnection, stallRequest } from '../support';

const SHORT_TIMEOUT_MS = 1000;

export const NETWORK_MESSAGE = /Check your connection|needs a connection/;
export const TIMEOUT_MESSAGE = /took too long/;
const SERVER_MESSAGE = /went wrong on our side/;
const UNREADABLE_MESSAGE = /cannot read/;

const GATEWAY_ERROR = createResponseFault(502, '<html>Bad gateway</html>');
const INTERNAL_ERROR = createResponseFault(502, '{"error":{"status":"INTERNAL"}}');
const TRUNCATED_BODY = createResponseFault(200, '{"result":{"dist');
const WRONG_SHAPE = createResponseFault(200, '{"result":"far"}');

/** Stalls the calls of a function, and shortens their timeout, until the returned function is called. */
function stallFunction({ backend: { api } }: FakeServices, functionName: string) {
  const callFunction = api.call;
  const removeFault = injectFault(functionName, stallRequest);
  api.call = (endpoint, request, options) =>
    callFunction(
      endpoint,
      request,
      endpoint.name === functionName ? { ...options, timeoutMs: SHORT_TIMEOUT_MS } : options,
    );
  return () => {
    api.call = callFunction;
    removeFault();
  };
}

/** Consecutive faults have different messages, so a message that is still on screen cannot pass for the next one. */
function listFaults(services: FakeServices, target: string) {
  const createCase = (fault: Fault, message: RegExp) => ({ inject: () => injectFault(target, fault), message });
  if (target === 'firestore') {
    // The Firestore SDK reports an unreadable response like a failed connection.
    return [
      createCase(TRUNCATED_BODY, NETWORK_MESSAGE),
      createCase(INTERNAL_ERROR, SERVER_MESSAGE),
      createCase(refuseConnection, NETWORK_MESSAGE),
    ];
  }
  return [
    createCase(TRUNCATED_BODY, UNREADABLE_MESSAGE),
    createCase(GATEWAY_ERROR, SERVER_MESSAGE),
    createCase(WRONG_SHAPE, UNREADABLE_MESSAGE),
    { inject: () => stallFunction(services, target), message: TIMEOUT_MESSAGE },
    createCase(refuseConnection, NETWORK_MESSAGE),
  ];
}

export const pressRetry = () => pressButton('Try again');

/**
 * Attempts a step under each fault of `target`, and expects that fault's message. The first attempt is `start`, and
 * each later one is `retry`. The last attempt has no fault.
 */
export async function retryThroughFaults(
  services: FakeServices,
  target: string,
  start: () => unknown,
  retry: () => unknown = start,
) {
  for (const [index, { inject, message }] of listFaults(services, target).entries()) {
    const removeFault = inject();
    await (index === 0 ? start() : retry());
    expect(await screen.findByText(message)).toBeOnTheScreen();
    removeFault();
  }
  await retry();
}

/** For a step whose message is the same for every fault. */
export const FUNCTION_FAULTS = [
  ['down', (_services: FakeServices, functionName: string) => injectFault(functionName, refuseConnection)],
  ['slow', stallFunction],
  ['returning garbage', (_services: FakeServices, functionName: string) => injectFault(functionName, WRONG_SHAPE)],
] as const;
