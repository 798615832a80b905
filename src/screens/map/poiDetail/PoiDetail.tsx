import { hasMovableSpan } from '@keelway/domain/navigability';
import type { Place, Poi } from '@keelway/domain/places';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { CachedCopyBadge } from '../../../components/CachedCopyBadge';
import { FuelPriceList } from '../../../components/feeds/FuelPriceList';
import { WaterLevelSummary } from '../../../components/feeds/WaterLevelSummary';
import { IconButton } from '../../../components/IconButton';
import { SheetHeader } from '../../../components/SheetHeader';
import { SkeletonCard } from '../../../components/Skeleton';
import { usePoiDetail } from '../../../hooks/queries/usePoiDetail';
import { getErrorMessage } from '../../../utils/errorMessage';
import { getPlaceTitle, joinLabels } from '../../../utils/placeLabels';
import { HoursSection } from './HoursSection';
import { PoiRows } from './PoiRows';
import { StructureCard } from './StructureCard';

interface PoiDetailProps {
  place: Place;
  /** What the POI's marker knew; shown until the detail has loaded, and when it cannot be loaded. */
  markerPoi: Poi | null;
}

function describeKind(t: TFunction, place: Place, poi: Poi | null): string {
  return poi?.limits?.kind === 'bridge'
    ? t(`poi.bridgeKinds.${hasMovableSpan(poi.limits) ? 'movable' : 'fixed'}`)
    : t(`placeKinds.${place.kind}`);
}

/** Hours matter at a structure that must be operated, so their absence is stated there. */
function hasHoursSection({ hours, limits }: Poi): boolean {
  return hours !== undefined || (limits !== undefined && (limits.kind === 'lock' || hasMovableSpan(limits)));
}

export function PoiHeader({ place, markerPoi, onClose }: PoiDetailProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const detail = usePoiDetail(place).data;
  const kind = describeKind(t, place, detail?.poi ?? markerPoi);
  return (
    <SheetHeader
      title={getPlaceTitle(t, place)}
      subtitle={joinLabels([kind, ...new Set([detail?.waterwayName, detail?.locality ?? place.locality])])}
      onClose={onClose}
    />
  );
}

export function PoiSummary({ place, markerPoi }: PoiDetailProps): ReactElement {
  const { t } = useTranslation();
  const query = usePoiDetail(place);
  const poi = query.data?.poi ?? markerPoi;

  if (!poi) {
    return query.isError ? (
      <Banner
        tone="danger"
        title={t('poi.detailFailed')}
        message={getErrorMessage(t, query.error)}
        trailing={
          <IconButton icon="refresh" color="danger" accessibilityLabel={t('common.retry')} onPress={query.refetch} />
        }
      />
    ) : (
      <SkeletonCard />
    );
  }
  return (
    <>
      <CachedCopyBadge query={query} />
      {poi.limits && <StructureCard limits={poi.limits} />}
      {poi.type === 'gauge' && <WaterLevelSummary position={place.position} />}
      {poi.type === 'fuel' && <FuelPriceList position={place.position} />}
      {hasHoursSection(poi) && <HoursSection poi={poi} schedule={query.data?.schedule ?? null} />}
      <PoiRows poi={poi} />
    </>
  );
}
