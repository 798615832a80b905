import { ApiError, hasErrorCode } from '@keelway/domain/api';
import { MS_PER_SECOND } from '@keelway/domain/time';
import axios, { type AxiosResponse, isAxiosError, isCancel } from 'axios';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 6 * MS_PER_SECOND;
const MAX_RESPONSE_BYTES = 16 * 1024 * 1024;
const DEFAULT_RETRY_AFTER_SEC = 60;
const MAX_RETRY_AFTER_SEC = 3600;
const HTTP_TOO_MANY_REQUESTS = 429;

/** The operator's settings for one feed. */
export interface FeedOptions {
  /** Undefined when the operator has given no address. */
  baseUrl: string | undefined;
  apiKey?: string;
  timeoutMs?: number;
  getNowMs: () => number;
}

export type QueryParameters = Record<string, string | number | boolean | undefined>;

/** Requests `path` below the base URL and validates the body. Every failure is a FEED_UNAVAILABLE error. */
type FetchJson = <Schema extends z.ZodType>(
  path: string,
  parameters: QueryParameters,
  schema: Schema,
) => Promise<z.output<Schema>>;

/** Reads `Retry-After`, which is a number of seconds or an HTTP date. */
function parseRetryAfterSec(response: AxiosResponse, nowMs: number): number {
  const header = String(response.headers['retry-after']);
  const delaySec = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - nowMs) / MS_PER_SECOND;
  return Number.isNaN(delaySec) ? DEFAULT_RETRY_AFTER_SEC : Math.min(delaySec, MAX_RETRY_AFTER_SEC);
}

/** Describes a failure without the request's URL, which can contain the API key. */
function describeFailure(error: unknown): string {
  if (error instanceof z.ZodError) {
    return `sent an invalid ${error.issues[0].path.join('.') || 'body'}: ${error.issues[0].message}`;
  }
  if (error instanceof SyntaxError) {
    return 'sent a body that is not valid JSON';
  }
  if (isCancel(error)) {
    return 'timed out';
  }
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && status >= 300 ? `answered HTTP ${status}` : 'had a connection failure';
}

/** Creates the HTTP client of one feed. After a 429 it sends nothing until `Retry-After` has passed. */
export function createFeedClient(feedName: string, options: FeedOptions): FetchJson {
  const { baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS, getNowMs } = options;
  let retryAtMs = 0;

  function createError(cause: string): ApiError {
    const retryAfterSec = Math.ceil((retryAtMs - getNowMs()) / MS_PER_SECOND);
    return new ApiError(
      'FEED_UNAVAILABLE',
      `The ${feedName} feed ${cause}`,
      retryAfterSec > 0 ? { retryAfterSec } : {},
    );
  }

  return async (path, parameters, schema) => {
    if (baseUrl === undefined) {
      throw createError('has no address');
    }
    if (getNowMs() < retryAtMs) {
      throw createError('is rate limited');
    }
    try {
      const response = await axios.get<string>(path, {
        baseURL: baseUrl,
        params: parameters,
        responseType: 'text',
        maxContentLength: MAX_RESPONSE_BYTES,
        // Unlike the `timeout` option, a signal also limits a body that arrives slowly.
        signal: AbortSignal.timeout(timeoutMs),
      });
      return schema.parse(JSON.parse(response.data));
    } catch (error) {
      if (isAxiosError(error) && error.response?.status === HTTP_TOO_MANY_REQUESTS) {
        retryAtMs = getNowMs() + parseRetryAfterSec(error.response, getNowMs()) * MS_PER_SECOND;
      }
      const feedError = createError(describeFailure(error));
      logger.warn(feedError.message);
      throw feedError;
    }
  };
}

/** Resolves to null when the feed is unavailable, for data that a response can do without. */
export async function catchFeedFailure<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'FEED_UNAVAILABLE')) {
      return null;
    }
    throw error;
  }
}
