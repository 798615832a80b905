import { getRouteProgress, type GuidanceRoute } from '@keelway/domain/guidance';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapViewportContext } from '../../components/map/MapViewportContext';
import { NauticalOverlay } from '../../components/map/NauticalOverlay';
import { RouteStructureMarkers } from '../../components/map/RouteStructureMarkers';
import { StopMarkers } from '../../components/map/StopMarkers';
import { PackLayer } from '../../components/offlinePack/PackLayer';
import type { MapInsets } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { useTripSettingsStore, useTripStore } from '../../stores/tripStore';
import { BoatMarker } from './overlays/BoatMarker';
import { ManeuverArrow } from './overlays/ManeuverArrow';
import { NextStructureMarker } from './overlays/NextStructureMarker';
import { TripRouteLine } from './overlays/TripRouteLine';
import { useFollowingCamera } from './useFollowingCamera';

interface TripMapProps {
  route: GuidanceRoute;
  savedRouteId?: string;
  insets: MapInsets;
  isFollowing: boolean;
  onUserPan: () => void;
}

/** None of its props changes with a fix; only the overlays that follow the boat render again. */
export const TripMap = memo(function TripMap({
  route,
  savedRouteId,
  insets,
  isFollowing,
  onUserPan,
}: TripMapProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();

  const { mapRef, detailViewport, ...cameraProps } = useFollowingCamera(route, isFollowing);
  // The chart's labels are part of its tiles and turn with them, so course up shows it only where its buoys matter.
  const isNorthUp = useTripSettingsStore(settings => settings.isNorthUp);
  const isOnOpenWater = useTripStore(
    ({ trip }) => trip !== null && getRouteProgress(trip.route, trip.guidance).segment.kind === 'openWater',
  );
  const { response } = route;
  const stops = useMemo(
    () => response.stops.map((stop, index) => (index === 0 ? null : { position: stop.requested })),
    [response],
  );
  return (
    <MapViewportContext value={detailViewport}>
      <map.View {...cameraProps} ref={mapRef} insets={insets} accessibilityLabel={t('map.label')} onUserPan={onUserPan}>
        {(isNorthUp || isOnOpenWater) && <NauticalOverlay />}
        <PackLayer savedRouteId={savedRouteId} />
        <TripRouteLine response={response} />
        <RouteStructureMarkers response={response} />
        <StopMarkers stops={stops} />
        <ManeuverArrow route={route} />
        <NextStructureMarker route={route} />
        <BoatMarker />
      </map.View>
    </MapViewportContext>
  );
});
