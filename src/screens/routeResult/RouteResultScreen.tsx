import { decodePolyline, getBounds, type LatLng } from '@keelway/domain/geo';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { BackButton } from '../../components/map/BackButton';
import { MapControlRow } from '../../components/map/MapControlRow';
import { MapCredits } from '../../components/map/MapCredits';
import { type MapHandle, MapScaffold } from '../../components/map/MapScaffold';
import type { MapSheetHandle } from '../../components/map/MapSheet';
import { NauticalOverlay } from '../../components/map/NauticalOverlay';
import { RouteLegend } from '../../components/map/RouteLegend';
import { RouteLine } from '../../components/map/RouteLine';
import { RouteStructureMarkers } from '../../components/map/RouteStructureMarkers';
import { StopMarkers } from '../../components/map/StopMarkers';
import { PackDetails } from '../../components/offlinePack/PackDetails';
import { PackLayer } from '../../components/offlinePack/PackLayer';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { type PlannedRoute, usePlannedRouteStore } from '../../stores/plannedRouteStore';
import { fitCamera } from '../../utils/mapCamera';
import { DataGapList } from './DataGapList';
import { RouteActions } from './RouteActions';
import { RouteHeader } from './RouteHeader';
import { RouteStatistics } from './RouteStatistics';
import { RouteVerdict } from './RouteVerdict';
import { WarningList } from './WarningList';

const DETAIL_ZOOM = 15;

function RouteResult({ route }: { route: PlannedRoute }): ReactElement {
  const navigation = useAppNavigation();
  const windowSize = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const sheetRef = useRef<MapSheetHandle>(null);
  const { response, stops } = route;
  const bounds = useMemo(
    () => getBounds([...decodePolyline(response.encodedGeometry), ...stops.map(stop => stop.position)]),
    [response.encodedGeometry, stops],
  );
  const [initialCamera] = useState(() => fitCamera(bounds, windowSize));

  function showPosition(center: LatLng): void {
    sheetRef.current?.rest();
    mapRef.current?.moveCamera({ center, zoom: DETAIL_ZOOM });
  }

  return (
    <MapScaffold
      ref={mapRef}
      initialCamera={initialCamera}
      fittedBounds={bounds}
      topControls={<MapControlRow start={<BackButton />} />}
      bottomControls={
        <>
          <RouteLegend response={response} />
          <MapCredits hasSampleLabel={false} />
        </>
      }
      sheet={{
        ref: sheetRef,
        header: <RouteHeader route={route} onClose={navigation.popToTop} />,
        summary: (
          <>
            <RouteStatistics response={response} />
            <RouteVerdict
              route={route}
              onShowDetails={() => sheetRef.current?.expand()}
              onShowPosition={showPosition}
            />
          </>
        ),
        details: (
          <>
            <WarningList response={response} onShowPosition={showPosition} />
            <DataGapList response={response} onShowPosition={showPosition} />
            <PackDetails savedRouteId={route.savedRouteId} onShowPosition={showPosition} />
          </>
        ),
        footer: <RouteActions route={route} />,
      }}
    >
      <NauticalOverlay />
      <PackLayer savedRouteId={route.savedRouteId} />
      <RouteLine response={response} />
      <RouteStructureMarkers response={response} />
      <StopMarkers stops={stops} />
    </MapScaffold>
  );
}

export function RouteResultScreen(): ReactElement | null {
  const route = usePlannedRouteStore(state => state.route);
  return route && <RouteResult route={route} />;
}
