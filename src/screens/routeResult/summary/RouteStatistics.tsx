import type { RouteResponse } from '@keelway/domain/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Statistic, StatisticRow } from '../../../components/Figure';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';
import { UNKNOWN_FIGURE } from '../../../utils/guidanceText';

export function RouteStatistics({ response }: { response: RouteResponse }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useTheme();
  const { arrivalAt, arrivalUtcOffsetMin, departureAt, departureUtcOffsetMin, durationMin, minClearanceM } = response;

  // A blocked route has no arrival, and its headline is the verdict, so its duration stands here.
  function getTimeStatistic(): Statistic {
    if (durationMin === null || arrivalAt === null) {
      return { label: t('result.duration'), value: UNKNOWN_FIGURE };
    }
    if (response.navigability === 'blocked') {
      return { label: t('result.duration'), value: format.formatDuration(durationMin), unit: t('units.h') };
    }
    const arrivalMs = Date.parse(arrivalAt);
    const arrivalDate = format.formatDate(arrivalMs, arrivalUtcOffsetMin);
    const isSameDay = arrivalDate === format.formatDate(Date.parse(departureAt), departureUtcOffsetMin);
    return {
      label: isSameDay ? t('result.arrival') : t('result.arrivalOn', { date: arrivalDate }),
      value: format.formatTime(arrivalMs, arrivalUtcOffsetMin),
    };
  }

  const hasUnknownClearance = response.dataGaps.some(gap => gap.kind === 'clearance');
  const missingClearance = { value: hasUnknownClearance ? '?' : UNKNOWN_FIGURE };
  return (
    <StatisticRow
      variant={isCompact ? 'headline' : 'title'}
      statistics={[
        { label: t('result.distance'), ...format.formatDistance(response.distanceKm) },
        getTimeStatistic(),
        { label: t('result.locks'), value: format.formatNumber(response.lockCount) },
        {
          label: t(hasUnknownClearance && minClearanceM !== null ? 'result.lowestKnown' : 'result.minClearance'),
          ...(minClearanceM === null ? missingClearance : format.formatLimit(minClearanceM)),
        },
      ]}
    />
  );
}
