import type { LatLng } from '@keelway/domain/geo';
import { type Interval, MS_PER_DAY, MS_PER_MINUTE, type UtcOffsetPeriods } from '@keelway/domain/time';
import lookUpTimeZone from '@photostructure/tz-lookup';

/** No zone changes its offset and changes it back within this time. */
const OFFSET_SAMPLE_STEP_MS = 14 * MS_PER_DAY;

const formatsByZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the IANA time zone, also at sea. */
export function findTimeZone({ lat, lon }: LatLng): string {
  return lookUpTimeZone(lat, lon);
}

function getZoneOffsetMin(timeZone: string, epochMs: number): number {
  const format = formatsByZone.get(timeZone) ?? new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  formatsByZone.set(timeZone, format);
  // The text ends in "GMT+05:30", or in "GMT" alone.
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(epochMs));
  return match === null ? 0 : (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3]));
}

/** Returns the first whole minute after `earlierMs` that has the offset of `laterMs`. */
function findOffsetChangeMs(timeZone: string, earlierMs: number, laterMs: number): number {
  const laterOffsetMin = getZoneOffsetMin(timeZone, laterMs);
  let lowMin = Math.floor(earlierMs / MS_PER_MINUTE);
  let highMin = Math.floor(laterMs / MS_PER_MINUTE);
  while (highMin - lowMin > 1) {
    const middleMin = Math.floor((lowMin + highMin) / 2);
    if (getZoneOffsetMin(timeZone, middleMin * MS_PER_MINUTE) === laterOffsetMin) {
      highMin = middleMin;
    } else {
      lowMin = middleMin;
    }
  }
  return highMin * MS_PER_MINUTE;
}

export function getUtcOffsetPeriods(timeZone: string, { startMs, endMs }: Interval): UtcOffsetPeriods {
  const periods = [{ startMs, offsetMin: getZoneOffsetMin(timeZone, startMs) }];
  for (let sampleMs = startMs; sampleMs < endMs; sampleMs += OFFSET_SAMPLE_STEP_MS) {
    const nextSampleMs = Math.min(sampleMs + OFFSET_SAMPLE_STEP_MS, endMs);
    const offsetMin = getZoneOffsetMin(timeZone, nextSampleMs);
    if (offsetMin !== periods[periods.length - 1].offsetMin) {
      periods.push({ startMs: findOffsetChangeMs(timeZone, sampleMs, nextSampleMs), offsetMin });
    }
  }
  return periods;
}
