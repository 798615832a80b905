import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../geo';
import { instantSchema, type Interval, MS_PER_DAY } from '../time';

/** Notices to Skippers codes whose `valueM` is the available height, width, depth or length. */
export const DIMENSION_LIMITATION_CODES = ['CLEHEI', 'CLEWID', 'AVADEP', 'AVALEN'] as const;
/** `OBSTRU` blocks. `NOSERV` closes a lock, and keeps a movable bridge from opening. */
const CLOSURE_LIMITATION_CODES = ['OBSTRU', 'NOSERV'] as const;
/** Codes that are shown to the skipper and do not change a route. */
const INFORMATIVE_LIMITATION_CODES = [
  'ALTER',
  'ANCHOR',
  'CAUTIO',
  'DELAY',
  'LEADEP',
  'MINPWR',
  'NOBERT',
  'NOLIM',
  'NOMOOR',
  'NOSHORE',
  'OVRTAK',
  'PAROBS',
  'PASSIN',
  'SERVIC',
  'SPEED',
  'TURNIN',
  'VESBRE',
  'VESDRA',
  'VESHEI',
  'VESLEN',
  'WAVWAS',
] as const;

export const ROUTING_LIMITATION_CODES = [...CLOSURE_LIMITATION_CODES, ...DIMENSION_LIMITATION_CODES] as const;
const LIMITATION_CODES = [...ROUTING_LIMITATION_CODES, ...INFORMATIVE_LIMITATION_CODES] as const;
export type LimitationCode = (typeof LIMITATION_CODES)[number];

/** A notice position applies to the nearest structure or segment within this distance. */
export const NOTICE_SNAP_DISTANCE_M = 100;
export const NEWS_MAX_AGE_MS = 30 * MS_PER_DAY;
const MAX_POSITION_COUNT = 100;

export const noticeIdSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9][\w.-]{0,79}$/, { error: 'expected 1 to 80 letters, digits, dots, hyphens or underscores' });

export const noticeSchema = z.object({
  id: noticeIdSchema,
  title: z.string().trim().min(1).max(200),
  body: z.string().trim().min(1).max(4000),
  region: z.string().trim().min(1).max(120),
  publishedAt: instantSchema,
  validFrom: instantSchema,
  /** Exclusive; null means until further notice. */
  validUntil: instantSchema.nullable(),
  /** One position is a point. Two or more are a path: the stretches between consecutive positions. */
  positions: z.array(z.strictObject({ lat: latitudeSchema, lon: longitudeSchema })).max(MAX_POSITION_COUNT),
  limitationCode: z.enum(LIMITATION_CODES).nullable(),
  /** The available dimension of a dimension code; null there is a data gap. */
  valueM: z.number().positive().max(1000).nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export function hasLimitationCode(notice: Pick<Notice, 'limitationCode'>, codes: readonly LimitationCode[]): boolean {
  return notice.limitationCode !== null && codes.includes(notice.limitationCode);
}

/** Returns the validity period; `endMs` is `Infinity` for a notice without an end. */
export function getNoticeValidity({ validFrom, validUntil }: Pick<Notice, 'validFrom' | 'validUntil'>): Interval {
  return { startMs: Date.parse(validFrom), endMs: validUntil === null ? Infinity : Date.parse(validUntil) };
}

/** Whether the news list shows the notice. Routing goes by the validity period instead. */
export function isRecentNews(notice: Notice, nowMs: number): boolean {
  return nowMs - Date.parse(notice.publishedAt) <= NEWS_MAX_AGE_MS;
}
