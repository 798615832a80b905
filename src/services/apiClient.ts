import {
  ApiError,
  type Endpoint,
  errorDetailsSchema,
  hasErrorCode,
  type RequestInput,
  type ResponseOf,
} from '@keelway/domain/api';
import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { ConnectivityService } from './connectivity';
import type { IdTokenSource } from './idToken';
import { DEFAULT_TIMEOUT_MS, withTimeout } from './withTimeout';

const HTTP_OK = 200;
const HTTP_UNAUTHORIZED = 401;
const HTTP_GATEWAY_TIMEOUT = 504;

const errorBodySchema = z.object({ error: z.object({ message: z.string(), details: errorDetailsSchema }) });

export interface CallOptions {
  signal?: AbortSignal;
  /** Covers sign-in, the request and one token refresh. Defaults to 20 s. */
  timeoutMs?: number;
  onDownloadProgress?: (loadedBytes: number, totalBytes: number | undefined) => void;
}

export interface ApiClient {
  /** Calls a function and validates its response. Every failure is an `ApiError`. */
  call<T extends Endpoint>(endpoint: T, request: RequestInput<T>, options?: CallOptions): Promise<ResponseOf<T>>;
}

interface ApiClientDependencies {
  functionsUrl: string;
  connectivity: ConnectivityService;
  getIdToken: IdTokenSource;
}

function createResponseError({ status, data }: AxiosResponse): ApiError {
  const body = errorBodySchema.safeParse(data).data;
  if (body) {
    const { code, ...context } = body.error.details;
    return new ApiError(code, body.error.message, context);
  }
  // The platform answers these two itself, before or instead of our handler.
  if (status === HTTP_UNAUTHORIZED) {
    return new ApiError('UNAUTHENTICATED', 'HTTP status 401');
  }
  return new ApiError(status === HTTP_GATEWAY_TIMEOUT ? 'TIMEOUT' : 'INTERNAL', `HTTP status ${status}`);
}

function parseResponse<T extends Endpoint>(endpoint: T, response: AxiosResponse): ResponseOf<T> {
  if (response.status !== HTTP_OK) {
    throw createResponseError(response);
  }
  const schema: T['responseSchema'] = endpoint.responseSchema;
  const result = z.safeParse(schema, response.data?.result);
  if (!result.success) {
    throw new ApiError('INVALID_RESPONSE', `The response of ${endpoint.name} does not match its schema`);
  }
  return result.data;
}

export function createApiClient({ functionsUrl, connectivity, getIdToken }: ApiClientDependencies): ApiClient {
  return {
    async call(endpoint, request, { signal, timeoutMs = DEFAULT_TIMEOUT_MS, onDownloadProgress } = {}) {
      if (!connectivity.isOnline()) {
        throw new ApiError('NETWORK', 'The device is offline');
      }

      async function postRequest(forceRefresh: boolean): Promise<ResponseOf<typeof endpoint>> {
        const idToken = await getIdToken({ forceRefresh });
        const response = await axios
          .post(
            `${functionsUrl}/${endpoint.name}`,
            { data: request },
            {
              headers: { Authorization: `Bearer ${idToken}` },
              signal,
              timeout: timeoutMs,
              validateStatus: null,
              onDownloadProgress: onDownloadProgress && (event => onDownloadProgress(event.loaded, event.total)),
            },
          )
          .catch((error: unknown) => {
            throw new ApiError('NETWORK', `The request to ${endpoint.name} failed: ${String(error)}`);
          });
        return parseResponse(endpoint, response);
      }

      const attempts = postRequest(false).catch((error: unknown) =>
        hasErrorCode(error, 'UNAUTHENTICATED') ? postRequest(true) : Promise.reject(error),
      );
      return withTimeout(attempts, timeoutMs);
    },
  };
}
