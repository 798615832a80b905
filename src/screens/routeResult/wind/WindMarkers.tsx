import { getRouteConditions, type RouteForecast, type Trip } from '@keelway/domain/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WindArrow } from '../../../components/feeds/WindArrow';
import { LabelMarker } from '../../../components/map/LabelMarker';
import { MapLabel } from '../../../components/map/MapLabel';
import { useMapViewport } from '../../../components/map/MapViewportContext';
import { MAP_Z_INDEX } from '../../../components/map/zIndex';
import { useFormat } from '../../../hooks/useFormat';
import { thinMarkers } from '../../../utils/markerThinning';

const MARKER_RADIUS = 30;
/** Beside the line, which stays visible. */
const LABEL_OFFSET = 12;

interface WindMarkersProps {
  forecasts: RouteForecast[];
  trip: Trip;
}

/** Shows the wind at the time when the boat passes each forecast point on open water. */
export function WindMarkers({ forecasts, trip: { route, timing } }: WindMarkersProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompassPoint, formatSpeed } = useFormat();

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
            <LabelMarker
              key={distanceKm}
              position={position}
              placement="right"
              offset={LABEL_OFFSET}
              zIndex={MAP_Z_INDEX.minorMarker}
              accessibilityLabel={t('trip.wind.from', { speed, direction: formatCompassPoint(windFromDeg) })}
            >
              <MapLabel color="text" text={speed} leading={<WindArrow windFromDeg={windFromDeg} isSmall />} />
            </LabelMarker>
          );
        })}
    </>
  );
}
