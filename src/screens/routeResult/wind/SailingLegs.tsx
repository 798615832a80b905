import type { LatLng } from '@keelway/domain/geo';
import { listSailingLegs, type PointOfSail, type RouteForecast, type Trip } from '@keelway/domain/trip';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { DetailSection } from '../DetailSection';

const FIRST_PAGE_SIZE = 10;

function PointOfSailBadge({ pointOfSail }: { pointOfSail: PointOfSail | null }): ReactElement {
  const { t } = useTranslation();
  if (pointOfSail === null) {
    return <Badge icon="help-circle-outline" label={t('weather.windUnknown')} />;
  }
  const canSail = pointOfSail !== 'tooClose' && pointOfSail !== 'tooCalm';
  return (
    <Badge
      tone={canSail ? 'info' : 'warning'}
      icon={canSail ? 'sail-boat' : 'engine-outline'}
      label={t(`trip.sailing.${pointOfSail}`)}
    />
  );
}

interface SailingLegsProps {
  trip: Trip;
  forecasts: RouteForecast[];
  onShowPosition: (position: LatLng) => void;
}

/** Each open-water leg with its course and point of sail. Renders nothing for an inland route. */
export function SailingLegs({ trip, forecasts, onShowPosition }: SailingLegsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatCourse, formatDistance, formatRoutePosition } = useFormat();
  const legs = useMemo(() => listSailingLegs(trip.route, forecasts, trip.timing), [trip, forecasts]);
  const { visibleItems, hiddenCount, showMore } = usePagedItems(legs, FIRST_PAGE_SIZE);
  if (legs.length === 0) {
    return null;
  }
  return (
    <DetailSection title={t('trip.sailing.title')} footnote={t('trip.sailing.note')}>
      <RowGroup isInset={false}>
        {visibleItems.map(leg => (
          <ListRow
            key={leg.distanceKm}
            isEmphasized
            title={`${formatCourse(leg.courseDeg)} · ${formatDistance(leg.lengthKm).text}`}
            subtitle={formatRoutePosition(leg.distanceKm)}
            trailing={<PointOfSailBadge pointOfSail={leg.pointOfSail} />}
            hasChevron={false}
            onPress={() => onShowPosition(leg.position)}
          />
        ))}
        {hiddenCount > 0 && <ShowMoreButton hiddenCount={hiddenCount} onPress={showMore} />}
      </RowGroup>
    </DetailSection>
  );
}
