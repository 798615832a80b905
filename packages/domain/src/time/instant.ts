import { z } from 'zod';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** An instant on the wire and in storage: ISO 8601 with `Z` or an offset. */
export const instantSchema = z.iso.datetime({ offset: true });

/** Rewrites the other common spellings: a space before the time, no seconds, and an offset without a colon. */
function normalizeInstant(text: string): string {
  return text
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** An instant in a request or an editor's file. Its output satisfies `instantSchema`. */
export const inputInstantSchema = z
  .string()
  .trim()
  .transform(normalizeInstant)
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'expected an ISO 8601 date and time with Z or an offset, such as 2027-06-15T09:00+02:00',
    }),
  );

export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** A half-open interval in epoch milliseconds. */
export const intervalSchema = z.object({ startMs: z.number(), endMs: z.number() });
export type Interval = z.infer<typeof intervalSchema>;

/** The UTC offsets of one location, in ascending order of `startMs`; each holds until the next one starts. */
export const utcOffsetPeriodsSchema = z.array(z.object({ startMs: z.number(), offsetMin: z.number() })).min(1);
export type UtcOffsetPeriods = z.infer<typeof utcOffsetPeriodsSchema>;

/** Returns the offset in force at `epochMs`; the first period also covers earlier instants. */
export function getUtcOffsetMin(periods: UtcOffsetPeriods, epochMs: number): number {
  const startedPeriods = periods.filter(period => period.startMs <= epochMs);
  return (startedPeriods[startedPeriods.length - 1] ?? periods[0]).offsetMin;
}
