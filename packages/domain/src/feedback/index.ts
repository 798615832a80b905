import { z } from 'zod';

import { emailSchema } from '../account';
import type { Endpoint } from '../api';
import { documentIdSchema } from '../storage';

export const FEEDBACK_CATEGORIES = ['question', 'bug', 'idea'] as const;

export const MAX_FEEDBACK_LENGTH = 2000;

export const feedbackMessageSchema = z.string().trim().min(1).max(MAX_FEEDBACK_LENGTH);

export const feedbackEndpoint = {
  name: 'feedback',
  requestSchema: z.object({
    /** Chosen by the client, so that a retried request stores one message. */
    id: documentIdSchema,
    category: z.enum(FEEDBACK_CATEGORIES),
    message: feedbackMessageSchema,
    /** Where a guest wants the reply; an account is answered at its own address. */
    replyEmail: emailSchema.nullable().default(null),
  }),
  responseSchema: z.object({}),
} satisfies Endpoint;
