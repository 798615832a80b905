import type { Place } from '@keelway/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetHeader } from '../../components/SheetHeader';
import { usePositionDescription } from '../../hooks/queries/usePositionDescription';
import { useFormat } from '../../hooks/useFormat';

/** Heads the sheet of a place that is not a POI: a settlement, a waterway or a pressed point. */
export function PointHeader({ place, onClose }: { place: Place; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormat();
  const description = usePositionDescription(place.position, place.name === null);
  return (
    <SheetHeader
      title={place.name ?? description?.name ?? t('map.pressedPoint')}
      subtitle={formatCoordinates(place.position)}
      onClose={onClose}
    />
  );
}
