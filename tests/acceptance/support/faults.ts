import { ApiError } from '@keelway/domain/api';
import { setLogLevel } from 'firebase/firestore/lite';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';

/** Makes the app's calls to one function fail, until the returned function is called. */
export function failFunction({ backend: { api } }: FakeServices, functionName: string) {
  const callFunction = api.call;
  api.call = (endpoint, ...callArguments) =>
    endpoint.name === functionName
      ? Promise.reject(new ApiError('TIMEOUT', `${functionName} was made to fail`))
      : callFunction(endpoint, ...callArguments);
  return () => {
    api.call = callFunction;
  };
}

/** Lets the next call to a function reach the server, and fails it as if its answer was lost. */
export function dropNextAnswer({ backend: { api } }: FakeServices, functionName: string) {
  const callFunction = api.call;
  api.call = async (endpoint, ...callArguments) => {
    const answer = await callFunction(endpoint, ...callArguments);
    if (endpoint.name !== functionName) {
      return answer;
    }
    api.call = callFunction;
    throw new ApiError('TIMEOUT', `The answer of ${functionName} was dropped`);
  };
}

/** Makes the app's Firestore requests fail while the device counts as online. Returns a function that ends the outage. */
export function breakFirestore() {
  const { fetch } = globalThis;
  const spy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) =>
      String(url).includes('/databases/') ? Promise.reject(new TypeError('Network request failed')) : fetch(url, init),
    );
  // The SDK logs every failed request.
  setLogLevel('silent');
  return () => spy.mockRestore();
}

afterEach(() => {
  if (jest.isMockFunction(globalThis.fetch)) {
    globalThis.fetch.mockRestore();
  }
});
