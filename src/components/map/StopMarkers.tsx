import type { LatLng } from '@keelway/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { getStopRoleLabel } from '../../utils/stopLabels';
import { MarkerView, StopSymbol } from './markerViews';
import { MAP_Z_INDEX } from './zIndex';

const LABEL_ANCHOR = { x: 0.5, y: 1.6 };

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
  const { colors } = useTheme();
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
        <map.Marker
          position={invalidStop.position}
          anchor={LABEL_ANCHOR}
          zIndex={MAP_Z_INDEX.alert}
          accessibilityLabel={t('errors.POINT_OFF_WATERWAY')}
        >
          <MarkerView
            icon="close-octagon"
            label={t('errors.POINT_OFF_WATERWAY')}
            color={colors.dangerFill}
            contentColor={colors.onDangerFill}
          />
        </map.Marker>
      )}
    </>
  );
}
