import type { z } from 'zod';

import { ApiError } from './ApiError';

/** The contract of one callable function, shared by the app and the server. */
export interface Endpoint<RequestSchema extends z.ZodType = z.ZodType, ResponseSchema extends z.ZodType = z.ZodType> {
  /** The deployed function's name. */
  name: string;
  requestSchema: RequestSchema;
  responseSchema: ResponseSchema;
}

/** A request as a client writes it, before defaults and transforms. */
export type RequestInput<T extends Endpoint> = z.input<T['requestSchema']>;
/** A request as a handler receives it. */
export type ParsedRequest<T extends Endpoint> = z.output<T['requestSchema']>;
export type ResponseOf<T extends Endpoint> = z.output<T['responseSchema']>;

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Validates `input`; throws INVALID_REQUEST with the path and cause of the first issues. */
export function parseRequest<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const message = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => `${issue.path.join('.') || 'request'}: ${issue.message}`)
    .join('; ');
  throw new ApiError('INVALID_REQUEST', message);
}
