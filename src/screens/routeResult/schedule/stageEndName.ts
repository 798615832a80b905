import type { StageEnd } from '@keelway/domain/trip';
import type { TFunction } from 'i18next';

import { getPlaceTitle } from '../../../utils/placeLabels';
import type { QuantityFormat } from '../../../utils/quantityFormat';

export function getStageEndName(t: TFunction, format: QuantityFormat, { kind, name, distanceKm }: StageEnd): string {
  if (kind === 'destination') {
    return t('planner.destination');
  }
  if (kind === 'unmoored') {
    return t('trip.stages.near', { name: format.formatRoutePosition(distanceKm) });
  }
  const title = getPlaceTitle(t, { kind, name });
  return kind === 'lock' ? t('trip.stages.near', { name: title }) : title;
}
