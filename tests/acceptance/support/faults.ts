import { ApiError } from '@keelway/domain/api';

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
