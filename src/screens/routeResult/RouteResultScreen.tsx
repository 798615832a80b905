import { getBounds, getRouteLine, type LatLng } from '@keelway/domain/geo';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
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
import { Column } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { type PlannedRoute, usePlannedRouteStore } from '../../stores/plannedRouteStore';
import { fitCamera } from '../../utils/mapCamera';
import { RouteActions } from './RouteActions';
import { RouteDetails } from './RouteDetails';
import { RouteMenuButtons } from './RouteMenuButtons';
import { StartTripReason } from './StartTrip';
import { CautionBadges } from './summary/CautionBadges';
import { RouteHeader } from './summary/RouteHeader';
import { RouteStatistics } from './summary/RouteStatistics';
import { RouteVerdict } from './summary/RouteVerdict';
import { useRouteEditing } from './useRouteEditing';
import { useTrip } from './useTrip';
import { useRouteWind } from './wind/useRouteWind';
import { WindMarkers } from './wind/WindMarkers';

const DETAIL_ZOOM = 15;

function RouteResult({ route }: { route: PlannedRoute }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const windowSize = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const sheetRef = useRef<MapSheetHandle>(null);
  const { response, stops, savedRouteId } = route;
  const editing = useRouteEditing(route);
  const planning = useTrip(response);
  const wind = useRouteWind(planning.trip, route.boat.profile.type);
  // The summary follows the day stages. Saving and live routing take the route as the server checked it.
  const timedRoute = { ...route, response: planning.trip.route };
  const bounds = useMemo(
    () => getBounds([...getRouteLine(response.encodedGeometry).points, ...stops.map(stop => stop.position)]),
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
      topControls={
        <MapControlRow start={<BackButton />} end={<RouteMenuButtons route={timedRoute} editing={editing} />} />
      }
      bottomControls={
        <Column gap="xxs" style={styles.mapNotes}>
          <RouteLegend response={response} />
          <MapCredits isSampleData={response.isSampleData} />
        </Column>
      }
      sheet={{
        ref: sheetRef,
        header: (
          <RouteHeader route={timedRoute} stageCount={planning.trip.stages.length} onClose={navigation.popToTop} />
        ),
        summary: (
          <>
            <RouteStatistics response={timedRoute.response} />
            {!editing.pendingPlan && (
              <RouteVerdict
                route={timedRoute}
                onShowDetails={() => sheetRef.current?.expand()}
                onShowPosition={showPosition}
                onChangeBoat={editing.changeBoat}
              />
            )}
            <CautionBadges response={timedRoute.response} wind={wind.assessment} />
            <StartTripReason route={route} />
          </>
        ),
        details: (
          <>
            <RouteDetails
              route={route}
              planning={planning}
              wind={wind}
              onChangeDeparture={editing.changeDeparture}
              onShowPosition={showPosition}
            />
            <PackDetails savedRouteId={savedRouteId} onShowPosition={showPosition} />
          </>
        ),
        footer: editing.pendingPlan ? (
          <Button variant="secondary" label={t('trip.recalculating')} isLoading onPress={() => undefined} />
        ) : (
          <RouteActions route={route} />
        ),
      }}
    >
      <NauticalOverlay />
      <PackLayer savedRouteId={savedRouteId} />
      <RouteLine response={response} />
      <RouteStructureMarkers response={response} />
      {wind.forecasts && <WindMarkers forecasts={wind.forecasts} trip={planning.trip} />}
      <StopMarkers stops={editing.pendingPlan?.stops ?? stops} onMove={editing.moveStop} />
    </MapScaffold>
  );
}

export function RouteResultScreen(): ReactElement | null {
  const route = usePlannedRouteStore(state => state.route);
  const navigation = useAppNavigation();
  // A session that the server ends clears the store while this screen is open.
  useEffect(() => {
    if (!route) {
      navigation.popTo('Tabs');
    }
  }, [route, navigation]);
  return route && <RouteResult route={route} />;
}

const styles = StyleSheet.create({ mapNotes: { pointerEvents: 'none' } });
