import {
  createCoordinatesPlace,
  createPoiPlace,
  isPoiType,
  type PlaceKind,
  UNCLUSTERED_ZOOM,
} from '@keelway/domain/places';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { DevicePositionMarker } from '../../components/map/DevicePositionMarker';
import { LocateButton } from '../../components/map/LocateButton';
import { MapControlRow } from '../../components/map/MapControlRow';
import { MapCredits } from '../../components/map/MapCredits';
import { type MapHandle, MapScaffold } from '../../components/map/MapScaffold';
import { NauticalOverlay } from '../../components/map/NauticalOverlay';
import { StopMarkers } from '../../components/map/StopMarkers';
import { useAreaPois } from '../../hooks/queries/useAreaPois';
import { useStopNaming } from '../../hooks/queries/usePositionDescription';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { TabScreenProps } from '../../navigation/types';
import type { MapViewport } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { saveMapCamera, selectMapCamera, useMapCameraStore } from '../../stores/mapCameraStore';
import { useMapLayerStore } from '../../stores/mapLayerStore';
import { setStop, usePlannerStore } from '../../stores/plannerStore';
import { useTheme } from '../../theme';
import type { PoiGroup } from '../../utils/poiClustering';
import { AisMarkers } from './ais/AisMarkers';
import { AisStatus } from './ais/AisStatus';
import { BoatChip } from './BoatChip';
import { PLAN_PANEL } from './mapPanel';
import { PlacePin } from './PlacePin';
import { PoiMarkers } from './PoiMarkers';
import { PoiStatus } from './PoiStatus';
import { SearchPill } from './SearchPill';
import { useMapSheet } from './useMapSheet';

const LOCATE_ZOOM = 13;
const CLUSTER_ZOOM_STEP = 2;
/** From here on, a cluster lists its POIs instead of zooming in. */
const CLUSTER_LIST_ZOOM = UNCLUSTERED_ZOOM - 0.5;

function getPlaceZoom(kind: PlaceKind): number {
  return isPoiType(kind) || kind === 'coordinates' ? 15 : 12;
}

export function MapScreen({ route }: TabScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { isCompact } = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const { stops, refusal } = usePlannerStore();
  const [initialCamera] = useState(() => selectMapCamera(useMapCameraStore.getState()));
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [panel, setPanel] = useState(PLAN_PANEL);
  const areaPois = useAreaPois(
    viewport,
    useMapLayerStore(layers => layers.visibleTypes),
  );
  const sheet = useMapSheet(panel, setPanel);
  const selectedPlace = panel.kind === 'place' ? panel.place : null;
  const closePanel = (): void => setPanel(PLAN_PANEL);

  useStopNaming();
  useBackHandler(panel === PLAN_PANEL ? null : closePanel);

  const requestedPlace = route.params?.place;
  useEffect(() => {
    if (requestedPlace) {
      setPanel({ kind: 'place', place: requestedPlace, markerPoi: null });
      mapRef.current?.moveCamera({ center: requestedPlace.position, zoom: getPlaceZoom(requestedPlace.kind) });
    }
  }, [requestedPlace]);

  const zoom = viewport?.zoom ?? initialCamera.zoom;
  const openGroup = useCallback(
    ({ position, poiCount, pois }: PoiGroup) => {
      if (poiCount === 1) {
        setPanel({ kind: 'place', place: createPoiPlace(pois[0]), markerPoi: pois[0] });
        mapRef.current?.moveCamera({ center: position });
      } else if (zoom >= CLUSTER_LIST_ZOOM && pois.length === poiCount) {
        setPanel({ kind: 'poiList', pois });
      } else {
        mapRef.current?.moveCamera({ center: position, zoom: zoom + CLUSTER_ZOOM_STEP });
      }
    },
    [zoom],
  );

  // A tall sheet leaves little of the map, so the search and boat controls make way.
  const hasTallPanel =
    panel.kind === 'poiList' || Boolean(selectedPlace?.poiId) || (isCompact && panel.kind !== 'plan');

  return (
    <MapScaffold
      ref={mapRef}
      initialCamera={initialCamera}
      onViewportChange={newViewport => {
        setViewport(newViewport);
        saveMapCamera(newViewport);
      }}
      onPress={closePanel}
      onLongPress={position => {
        haptics.play('confirmation');
        setPanel({ kind: 'place', place: createCoordinatesPlace(position), markerPoi: null });
      }}
      topControls={
        <MapControlRow
          start={
            !hasTallPanel && (
              <>
                <SearchPill />
                <BoatChip />
              </>
            )
          }
          end={
            <IconButton
              variant="floating"
              icon={panel.kind === 'layers' ? 'layers' : 'layers-outline'}
              accessibilityLabel={t('layers.title')}
              isSelected={panel.kind === 'layers'}
              onPress={() => setPanel(panel.kind === 'layers' ? PLAN_PANEL : { kind: 'layers' })}
            />
          }
        />
      }
      bottomControls={
        <MapControlRow
          isBottomAligned
          start={
            <>
              <PoiStatus query={areaPois} />
              <AisStatus />
              <MapCredits />
            </>
          }
          end={
            !hasTallPanel &&
            panel.kind !== 'layers' && (
              <LocateButton
                onLocate={center => mapRef.current?.moveCamera({ center, zoom: Math.max(zoom, LOCATE_ZOOM) })}
              />
            )
          }
        />
      }
      sheet={sheet}
    >
      <NauticalOverlay />
      {viewport && areaPois.data && (
        <PoiMarkers
          area={areaPois.data}
          viewport={viewport}
          selectedPoiId={selectedPlace?.poiId ?? null}
          onPress={openGroup}
        />
      )}
      <AisMarkers
        selectedMmsi={panel.kind === 'vessel' ? panel.mmsi : null}
        onPress={({ mmsi, name, lat, lon }) => {
          setPanel({ kind: 'vessel', mmsi, name });
          mapRef.current?.moveCamera({ center: { lat, lon } });
        }}
      />
      <StopMarkers
        stops={stops}
        invalidStopIndex={refusal?.context.stopIndex}
        onMove={(stopIndex, position) => setStop(stopIndex, { name: null, position })}
      />
      {selectedPlace && <PlacePin place={selectedPlace} />}
      <DevicePositionMarker />
    </MapScaffold>
  );
}
