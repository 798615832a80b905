import type { LatLng } from '@keelway/domain/geo';
import type { Detour } from '@keelway/domain/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useFormat } from '../../../hooks/useFormat';
import { describeWarning } from '../../../utils/findingText';

interface DetourBannerProps {
  detour: Detour;
  onShowPosition: (position: LatLng) => void;
}

/** Says what the route goes round, and what that costs. */
export function DetourBanner({ detour, onShowPosition }: DetourBannerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { extraKm, extraMin, obstacles, obstacleCount, unknownClearanceCount } = detour;
  const obstacle = obstacles.at(0);

  function describeObstacle(): string {
    if (!obstacle) {
      return t('trip.detour.unknownHeights', { count: unknownClearanceCount });
    }
    return obstacle.reason === 'height' && obstacle.available !== null
      ? t(`trip.detour.low.${obstacle.structureKind ?? 'waterway'}`, {
          height: format.formatLimit(obstacle.available).text,
        })
      : t(`trip.detour.codes.${obstacle.code}`);
  }

  const extraDuration = extraMin !== null && extraMin >= 1 ? format.formatShortDuration(extraMin) : null;
  const cost = `+${extraKm > 0 || extraDuration === null ? format.formatDistance(Math.max(0, extraKm)).text : extraDuration}`;
  const explanation = obstacle && describeWarning(t, format, obstacle, obstacle.structureKind);
  const sentences = [
    ...(explanation ? [`${explanation.title}. ${explanation.message}`] : []),
    ...(obstacleCount > 1 ? [t('trip.detour.furtherObstacles', { count: obstacleCount - 1 })] : []),
    ...(extraDuration === null ? [] : [t('trip.detour.extraTime', { duration: extraDuration })]),
  ];
  return (
    <Banner
      tone="info"
      icon="directions-fork"
      title={t('trip.detour.title', { cost, obstacle: describeObstacle() })}
      message={sentences.join(' ')}
      onPress={obstacle && (() => onShowPosition(obstacle.position))}
    />
  );
}
