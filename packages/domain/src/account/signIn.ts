import { z } from 'zod';

import type { Endpoint } from '../api';

export const SIGN_IN_CODE = { digitCount: 6, lifetimeMin: 10, maxFailureCount: 5 } as const;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;

/** Parses to the canonical address: trimmed and in lower case. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./));

/** Accepts a code with white space in it, as it is pasted from a mail. */
export const signInCodeSchema = z
  .string()
  .transform(text => text.replace(/\s/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE.digitCount).regex(/^\d+$/));

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH);

export const MAIL_LANGUAGES = ['en', 'de'] as const;
export type MailLanguage = (typeof MAIL_LANGUAGES)[number];

export const requestCodeEndpoint = {
  name: 'requestCode',
  requestSchema: z.object({ email: emailSchema, language: z.enum(MAIL_LANGUAGES).default('en') }),
  responseSchema: z.object({}),
} satisfies Endpoint;

export const verifyCodeEndpoint = {
  name: 'verifyCode',
  requestSchema: z.object({ email: emailSchema, code: signInCodeSchema }),
  responseSchema: z.object({
    customToken: z.string(),
    /** True when the account had a password that was set before anyone had proven to own the address. */
    wasPasswordRemoved: z.boolean(),
  }),
} satisfies Endpoint;
