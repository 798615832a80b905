import type { CorridorPoi } from '@keelway/domain/places';
import type { TFunction } from 'i18next';

import { getPlaceTitle } from '../../../utils/placeLabels';

/** Names the end of a day stage; `mooring` is null for the destination. */
export function getMooringName(t: TFunction, mooring: CorridorPoi | null): string {
  return mooring ? getPlaceTitle(t, { kind: mooring.type, name: mooring.name }) : t('planner.destination');
}
