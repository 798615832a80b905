import type { LatLng } from '@keelway/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { getStopRoleLabel } from '../../utils/stopLabels';
import { LabelMarker } from './LabelMarker';
import { ObstacleSymbol, StopSymbol } from './markerViews';
import { MAP_Z_INDEX } from './zIndex';

const LABEL_OFFSET = 18;

interface StopMarkersProps {
  /** The start, the via points and the destination; null for one that is not set. */
  stops: readonly ({ position: LatLng } | null)[];
  /** The stop that the router refused. */
  invalidStopIndex?: number;
  /** Makes the markers draggable. */
  onMove?: (stopIndex: number, position: LatLng) => void;
}

export function StopMarkers({ stops, invalidStopIndex, onMove }: StopMarkersProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();

  const invalidStop = invalidStopIndex === undefined ? null : stops[invalidStopIndex];
  return (
    <>
      {stops.map(
        (stop, stopIndex) =>
          stop && (
            <map.Marker
              key={stopIndex}
              position={stop.position}
              zIndex={MAP_Z_INDEX.stop}
              accessibilityLabel={getStopRoleLabel(t, stopIndex, stops.length)}
              onDragEnd={onMove && (position => onMove(stopIndex, position))}
            >
              <StopSymbol stopIndex={stopIndex} stopCount={stops.length} isInvalid={stopIndex === invalidStopIndex} />
            </map.Marker>
          ),
      )}
      {invalidStop && (
        // Below the stops, so that the label's padding does not take the touch that drags the stop.
        <LabelMarker
          position={invalidStop.position}
          placement="above"
          offset={LABEL_OFFSET}
          zIndex={MAP_Z_INDEX.marker}
          accessibilityLabel={t('errors.POINT_OFF_WATERWAY')}
        >
          <ObstacleSymbol label={t('errors.POINT_OFF_WATERWAY')} />
        </LabelMarker>
      )}
    </>
  );
}
