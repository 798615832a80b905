import { getRouteConditions, type RouteForecast, type Trip } from '@keelway/domain/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapLabel } from '../../../components/map/MapLabel';
import { useMapViewport } from '../../../components/map/MapViewportContext';
import { MAP_Z_INDEX } from '../../../components/map/zIndex';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme';
import { thinMarkers } from '../../../utils/markerThinning';
import { WindArrow } from './WindArrow';

const MARKER_RADIUS = 30;
/** Beside the line, which stays visible. */
const ANCHOR = { x: -0.15, y: 0.5 };

interface WindMarkersProps {
  forecasts: RouteForecast[];
  trip: Trip;
}

/** Shows the wind at the time when the boat passes each forecast point on open water. */
export function WindMarkers({ forecasts, trip: { route, timing } }: WindMarkersProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompassPoint, formatSpeed } = useFormat();
  const { map } = useServices();
  const { sizes } = useTheme();
  const viewport = useMapViewport();
  const openWater = route.segments.filter(segment => segment.kind === 'openWater');
  const openWaterForecasts = forecasts.filter(({ distanceKm }) =>
    openWater.some(({ startKm, endKm }) => startKm < distanceKm && distanceKm < endKm),
  );
  const candidates = openWaterForecasts.flatMap(({ distanceKm, forecast }) => {
    const { windKmh = null, windFromDeg = null } = getRouteConditions(forecasts, timing, distanceKm).conditions ?? {};
    return windKmh === null || windFromDeg === null
      ? []
      : [{ distanceKm, position: forecast.position, radius: MARKER_RADIUS, windKmh, windFromDeg }];
  });
  return (
    <>
      {viewport &&
        thinMarkers(candidates, viewport, candidates.length).map(({ distanceKm, position, windKmh, windFromDeg }) => {
          const speed = formatSpeed(windKmh, 0).text;
          return (
            <map.Marker
              key={distanceKm}
              position={position}
              anchor={ANCHOR}
              zIndex={MAP_Z_INDEX.minorMarker}
              accessibilityLabel={t('trip.wind.from', { speed, direction: formatCompassPoint(windFromDeg) })}
            >
              <MapLabel
                color="text"
                text={speed}
                leading={<WindArrow windFromDeg={windFromDeg} size={sizes.iconBadge} />}
              />
            </map.Marker>
          );
        })}
    </>
  );
}
