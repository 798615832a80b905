import { ApiError, type Endpoint, errorDetailsSchema, type RequestInput, type ResponseOf } from '@keelway/domain/api';
import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import { type RequestDependencies, runAuthenticatedRequest } from './authenticatedRequest';
import { DEFAULT_TIMEOUT_MS } from './withTimeout';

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

interface ApiClientDependencies extends RequestDependencies {
  functionsUrl: string;
}

function createResponseError({ status, data }: AxiosResponse): ApiError {
  const body = errorBodySchema.safeParse(data).data;
  if (body) {
    const { code, ...context } = body.error.details;
    return new ApiError(code, body.error.message, context);
  }
  // The platform sends these two statuses itself, before or instead of our handler.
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

export function createApiClient({ functionsUrl, ...dependencies }: ApiClientDependencies): ApiClient {
  return {
    call(endpoint, request, { signal, timeoutMs = DEFAULT_TIMEOUT_MS, onDownloadProgress } = {}) {
      async function postRequest(idToken: string): Promise<ResponseOf<typeof endpoint>> {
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

      return runAuthenticatedRequest(dependencies, postRequest, timeoutMs);
    },
  };
}
