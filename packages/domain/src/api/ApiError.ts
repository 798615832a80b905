import { z } from 'zod';

/** The codes that a function can answer with. */
const SERVER_ERROR_CODES = [
  'INVALID_REQUEST',
  'UNAUTHENTICATED',
  'ACCOUNT_REQUIRED',
  'PREMIUM_REQUIRED',
  'PERMISSION_DENIED',
  'NOT_FOUND',
  'RATE_LIMITED',
  'POINT_OFF_WATERWAY',
  'NO_ROUTE',
  'ROUTE_LIMIT_REACHED',
  'CODE_REJECTED',
  'RECEIPT_REJECTED',
  'BILLING_UNAVAILABLE',
  'MAIL_UNAVAILABLE',
  'FEED_UNAVAILABLE',
  'INTERNAL',
] as const;
export type ServerErrorCode = (typeof SERVER_ERROR_CODES)[number];

/** The server's codes, plus the failures that only a client can observe. */
export type ApiErrorCode = ServerErrorCode | 'NETWORK' | 'TIMEOUT' | 'INVALID_RESPONSE';

const errorContextSchema = z.object({
  /** POINT_OFF_WATERWAY: index into [start, ...vias, end]. */
  stopIndex: z.number().int().optional(),
  /** NO_ROUTE: the leg from stop `legIndex` to stop `legIndex + 1`. */
  legIndex: z.number().int().optional(),
  /** RATE_LIMITED: seconds until a retry can succeed. */
  retryAfterSec: z.number().optional(),
});
type ErrorContext = z.infer<typeof errorContextSchema>;

/** The `details` of a callable's error response. */
export const errorDetailsSchema = errorContextSchema.extend({ code: z.enum(SERVER_ERROR_CODES) });

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly context: ErrorContext;

  constructor(code: ApiErrorCode, message: string, context: ErrorContext = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.context = context;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
