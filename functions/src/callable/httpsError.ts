import { ApiError, type ApiErrorCode } from '@keelway/domain/api';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const STATUS_BY_CODE: Partial<Record<ApiErrorCode, FunctionsErrorCode>> = {
  INVALID_REQUEST: 'invalid-argument',
  UNAUTHENTICATED: 'unauthenticated',
  ACCOUNT_REQUIRED: 'permission-denied',
  PREMIUM_REQUIRED: 'permission-denied',
  PERMISSION_DENIED: 'permission-denied',
  NOT_FOUND: 'not-found',
  RATE_LIMITED: 'resource-exhausted',
  POINT_OFF_WATERWAY: 'failed-precondition',
  NO_ROUTE: 'failed-precondition',
  ROUTE_LIMIT_REACHED: 'failed-precondition',
  CODE_REJECTED: 'permission-denied',
  RECEIPT_REJECTED: 'permission-denied',
  BILLING_UNAVAILABLE: 'unavailable',
  MAIL_UNAVAILABLE: 'unavailable',
  FEED_UNAVAILABLE: 'unavailable',
};

/** Converts a handler's error to the wire format. An unexpected error is logged, and its message withheld. */
export function toHttpsError(error: unknown): HttpsError {
  const status = error instanceof ApiError ? STATUS_BY_CODE[error.code] : undefined;
  if (error instanceof ApiError && status) {
    return new HttpsError(status, error.message, { code: error.code, ...error.context });
  }
  logger.error('Unhandled error in a callable', error);
  return new HttpsError('internal', 'Internal error', { code: 'INTERNAL' });
}
