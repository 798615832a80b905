import { ApiError, type Endpoint, type ParsedRequest, parseRequest, type ResponseOf } from '@keelway/domain/api';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https';

import { createMemoryRateLimiter } from '../rateLimit';
import { type AccessLevel, authorizeCaller, type Caller } from './caller';
import { compressResponse } from './compressResponse';
import { toHttpsError } from './httpsError';

const DEFAULT_MAX_BODY_BYTES = 32 * 1024;
const DEFAULT_MAX_CALLS_PER_MINUTE = 300;

interface CallableDefinition<T extends Endpoint> {
  endpoint: T;
  accessLevel: AccessLevel;
  /** Defaults to 32 KiB. */
  maxBodyBytes?: number;
  /** Per user and instance, counted in memory. Defaults to 300. `enforceRateLimit` counts across instances. */
  maxCallsPerMinute?: number;
  runtimeOptions?: CallableOptions;
  handleRequest: (request: ParsedRequest<T>, caller: Caller) => ResponseOf<T> | Promise<ResponseOf<T>>;
}

/** Creates a callable that checks the ID token, call rate, body size and request schema before its handler runs. */
export function createCallable<T extends Endpoint>({
  endpoint,
  accessLevel,
  maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
  maxCallsPerMinute = DEFAULT_MAX_CALLS_PER_MINUTE,
  runtimeOptions = {},
  handleRequest,
}: CallableDefinition<T>): CallableFunction<unknown, Promise<ResponseOf<T>>> {
  const countUserCall = createMemoryRateLimiter({
    name: endpoint.name,
    maxCount: maxCallsPerMinute,
    windowMs: MS_PER_MINUTE,
  });
  return onCall(runtimeOptions, async request => {
    compressResponse(request.rawRequest);
    try {
      const caller = authorizeCaller(request, accessLevel);
      countUserCall(caller.uid, performance.now());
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
