import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@keelway/domain/time';
import type { TFunction } from 'i18next';
import moment, { type Moment } from 'moment';
import 'moment/locale/de';

import { createQuantity } from './quantityFormat';

/** `utcOffsetMin` is the offset of the location that a time refers to; it defaults to the device's. */
export interface TimeFormat {
  /** h:mm, with hours that may exceed 24. */
  formatDuration(durationMin: number): string;
  /** Such as "+0:20" or "−1:05". */
  formatSignedDuration(durationMin: number): string;
  /** Such as "20 min" or "1:05 h". */
  formatShortDuration(durationMin: number): string;
  formatTime(epochMs: number, utcOffsetMin?: number): string;
  formatWeekday(epochMs: number, utcOffsetMin?: number): string;
  formatDate(epochMs: number, utcOffsetMin?: number): string;
  formatDateWithYear(epochMs: number, utcOffsetMin?: number): string;
  /** "Today", "Tomorrow" or the weekday and date. */
  formatDay(epochMs: number, nowMs: number, utcOffsetMin?: number): string;
  /** Such as "5 min ago". */
  formatAge(ageMs: number): string;
}

function formatDuration(durationMin: number): string {
  const totalMin = Math.round(durationMin);
  return `${Math.floor(totalMin / 60)}:${String(totalMin % 60).padStart(2, '0')}`;
}

export function createTimeFormat(t: TFunction, language: string, uses24HourClock: boolean): TimeFormat {
  function toMoment(epochMs: number, utcOffsetMin?: number): Moment {
    const instant = moment(epochMs).locale(language);
    return utcOffsetMin === undefined ? instant : instant.utcOffset(utcOffsetMin);
  }

  return {
    formatDuration,
    formatSignedDuration: durationMin => `${durationMin < 0 ? '−' : '+'}${formatDuration(Math.abs(durationMin))}`,
    formatShortDuration: durationMin =>
      Math.round(durationMin) < 60
        ? createQuantity(String(Math.round(durationMin)), t('units.min')).text
        : createQuantity(formatDuration(durationMin), t('units.h')).text,
    formatTime: (epochMs, utcOffsetMin) => toMoment(epochMs, utcOffsetMin).format(uses24HourClock ? 'HH:mm' : 'h:mm A'),
    formatWeekday: (epochMs, utcOffsetMin) => toMoment(epochMs, utcOffsetMin).format('ddd'),
    formatDate: (epochMs, utcOffsetMin) => toMoment(epochMs, utcOffsetMin).format(t('time.datePattern')),
    formatDateWithYear: (epochMs, utcOffsetMin) =>
      toMoment(epochMs, utcOffsetMin).format(`${t('time.datePattern')} YYYY`),
    formatDay(epochMs, nowMs, utcOffsetMin) {
      const instant = toMoment(epochMs, utcOffsetMin);
      const today = toMoment(nowMs, utcOffsetMin);
      if (instant.isSame(today, 'day')) {
        return t('time.today');
      }
      return instant.isSame(today.add(1, 'day'), 'day')
        ? t('time.tomorrow')
        : instant.format(`ddd ${t('time.datePattern')}`);
    },
    formatAge(ageMs) {
      if (ageMs < MS_PER_MINUTE) {
        return t('time.justNow');
      }
      if (ageMs < MS_PER_HOUR) {
        return t('time.minutesAgo', { count: Math.floor(ageMs / MS_PER_MINUTE) });
      }
      return ageMs < 2 * MS_PER_DAY
        ? t('time.hoursAgo', { count: Math.floor(ageMs / MS_PER_HOUR) })
        : t('time.daysAgo', { count: Math.floor(ageMs / MS_PER_DAY) });
    },
  };
}
