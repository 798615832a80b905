import { ApiError, type Endpoint, type ParsedRequest, parseRequest, type ResponseOf } from '@keelway/domain/api';
import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https';

import { type AccessLevel, authorizeCaller, type Caller } from './caller';
import { toHttpsError } from './httpsError';

const DEFAULT_MAX_BODY_BYTES = 32 * 1024;

interface CallableDefinition<T extends Endpoint> {
  endpoint: T;
  accessLevel: AccessLevel;
  /** Defaults to 32 KiB. */
  maxBodyBytes?: number;
  runtimeOptions?: CallableOptions;
  handleRequest: (request: ParsedRequest<T>, caller: Caller) => ResponseOf<T> | Promise<ResponseOf<T>>;
}

/** Creates a callable that checks the ID token, the body size and the request schema before its handler runs. */
export function createCallable<T extends Endpoint>({
  endpoint,
  accessLevel,
  maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
  runtimeOptions = {},
  handleRequest,
}: CallableDefinition<T>): CallableFunction<unknown, Promise<ResponseOf<T>>> {
  return onCall(runtimeOptions, async request => {
    try {
      const caller = authorizeCaller(request, accessLevel);
      const bodyBytes = request.rawRequest.rawBody.length;
      if (bodyBytes > maxBodyBytes) {
        throw new ApiError('INVALID_REQUEST', `The request body has ${bodyBytes} bytes; the limit is ${maxBodyBytes}`);
      }
      return await handleRequest(parseRequest<T['requestSchema']>(endpoint.requestSchema, request.data), caller);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
