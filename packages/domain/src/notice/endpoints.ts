import { z } from 'zod';

import { createUniqueRowCheck, type Endpoint } from '../api';
import { inputInstantSchema } from '../time';
import {
  DIMENSION_LIMITATION_CODES,
  getNoticeValidity,
  hasLimitationCode,
  noticeIdSchema,
  noticeSchema,
  ROUTING_LIMITATION_CODES,
} from './notice';

const MAX_NOTICE_BATCH_SIZE = 500;

const { shape } = noticeSchema;

/** A notice as an editor writes it. Unknown fields are refused, so that a misspelt limit is not dropped. */
const noticeDraftSchema = z
  .strictObject({
    ...shape,
    publishedAt: inputInstantSchema.optional(),
    validFrom: inputInstantSchema,
    validUntil: inputInstantSchema.nullable().default(null),
    positions: shape.positions.default([]),
    limitationCode: z.string().trim().toUpperCase().pipe(shape.limitationCode.unwrap()).nullable().default(null),
    valueM: shape.valueM.default(null),
  })
  .refine(draft => !(getNoticeValidity(draft).endMs <= getNoticeValidity(draft).startMs), {
    path: ['validUntil'],
    error: 'must be later than validFrom',
  })
  .refine(draft => draft.positions.length > 0 || !hasLimitationCode(draft, ROUTING_LIMITATION_CODES), {
    path: ['positions'],
    error: `at least one position is required with ${ROUTING_LIMITATION_CODES.join(', ')}`,
  })
  .refine(draft => draft.valueM === null || hasLimitationCode(draft, DIMENSION_LIMITATION_CODES), {
    path: ['valueM'],
    error: `is allowed only with ${DIMENSION_LIMITATION_CODES.join(', ')}`,
  });
export type NoticeDraft = z.infer<typeof noticeDraftSchema>;

export const noticeDraftsSchema = z
  .array(noticeDraftSchema)
  .min(1)
  .max(MAX_NOTICE_BATCH_SIZE)
  .superRefine(createUniqueRowCheck(draft => draft.id, 'id', 'repeats an earlier id'));

/** Creates notices, or replaces those with the same id. */
export const publishNoticeEndpoint = {
  name: 'publishNotice',
  requestSchema: z.object({ notices: noticeDraftsSchema }),
  responseSchema: z.object({ publishedCount: z.number().int() }),
} satisfies Endpoint;

/** Lists the last 30 days' notices, newest first and in pages; with `noticeId`, that notice at any age. */
export const newsEndpoint = {
  name: 'news',
  requestSchema: z.object({ noticeId: noticeIdSchema.optional(), cursor: noticeIdSchema.optional() }),
  responseSchema: z.object({ notices: z.array(noticeSchema), nextCursor: z.string().nullable() }),
} satisfies Endpoint;
