import { getRouteProgress, OFF_ROUTE_DISTANCE_M } from '@keelway/domain/guidance';
import { type ReactElement, useMemo } from 'react';

import { LabelMarker } from '../../../components/map/LabelMarker';
import { MapLabel } from '../../../components/map/MapLabel';
import { PositionMarker } from '../../../components/map/PositionMarker';
import { MAP_Z_INDEX } from '../../../components/map/zIndex';
import { useTripStore } from '../../../stores/tripStore';

const BOAT_MARKER_SIZE = 72;
const LABEL_OFFSET = 32;

/** The boat, above the name of the water that it is on. */
export function BoatMarker(): ReactElement | null {
  const fix = useTripStore(({ trip }) => trip?.guidance.fix);
  const isStale = useTripStore(({ trip }) => trip?.guidance.signal !== 'ok');
  const waterwayName = useTripStore(({ trip }) =>
    trip && trip.guidance.offsetM <= OFF_ROUTE_DISTANCE_M
      ? getRouteProgress(trip.route, trip.guidance).segment.name
      : null,
  );
  const label = useMemo(() => waterwayName && <MapLabel text={waterwayName} color="primaryText" />, [waterwayName]);
  if (!fix) {
    return null;
  }
  return (
    <>
      <PositionMarker fix={fix} size={BOAT_MARKER_SIZE} isStale={isStale} />
      {waterwayName && (
        <LabelMarker
          position={fix.position}
          placement="below"
          offset={LABEL_OFFSET}
          zIndex={MAP_Z_INDEX.alert}
          accessibilityLabel={waterwayName}
        >
          {label}
        </LabelMarker>
      )}
    </>
  );
}
