import type { LatLng } from '@keelway/domain/geo';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocateButton } from '../../components/map/LocateButton';
import { MapControlRow } from '../../components/map/MapControlRow';
import { type MapHandle, MapScaffold } from '../../components/map/MapScaffold';
import type { MapSheetContent } from '../../components/map/MapSheet';
import { Pin } from '../../components/map/Pin';
import { PositionMarker } from '../../components/map/PositionMarker';
import { StopMarkers } from '../../components/map/StopMarkers';
import { MAP_Z_INDEX } from '../../components/map/zIndex';
import { SheetHeader } from '../../components/SheetHeader';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFormat } from '../../hooks/useFormat';
import type { TabScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { saveMapCamera, selectMapCamera, useMapCameraStore } from '../../stores/mapCameraStore';
import { getCompleteStops, setStop, type StopTarget, usePlannerStore } from '../../stores/plannerStore';
import { BoatChip } from './BoatChip';
import { PlanSummary } from './PlanSummary';
import { PressedPointActions } from './PressedPointActions';

const LOCATE_ZOOM = 13;

export function MapScreen({ navigation }: TabScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormat();
  const { haptics, map } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const deviceLocation = useDeviceLocation();
  const { stops, refusal } = usePlannerStore();
  const [initialCamera] = useState(() => selectMapCamera(useMapCameraStore.getState()));
  const [pressedPosition, setPressedPosition] = useState<LatLng | null>(null);

  const clearPressedPosition = (): void => setPressedPosition(null);
  useBackHandler(pressedPosition && clearPressedPosition);

  function chooseStop(target: StopTarget, position: LatLng): void {
    setStop(target, { name: null, position });
    clearPressedPosition();
    if (target !== 'via' && getCompleteStops(usePlannerStore.getState().stops)) {
      navigation.navigate('Planner');
    }
  }

  const sheet: MapSheetContent = pressedPosition
    ? {
        header: (
          <SheetHeader
            title={t('map.pressedPoint')}
            subtitle={formatCoordinates(pressedPosition)}
            onClose={clearPressedPosition}
          />
        ),
        footer: <PressedPointActions onChoose={target => chooseStop(target, pressedPosition)} />,
      }
    : { header: <PlanSummary /> };

  return (
    <MapScaffold
      ref={mapRef}
      initialCamera={initialCamera}
      onViewportChange={saveMapCamera}
      onPress={clearPressedPosition}
      onLongPress={position => {
        haptics.play('confirmation');
        setPressedPosition(position);
      }}
      topControls={<MapControlRow start={<BoatChip />} />}
      bottomControls={
        <MapControlRow
          isBottomAligned
          end={
            <LocateButton
              deviceLocation={deviceLocation}
              onLocate={center => mapRef.current?.moveCamera({ center, zoom: LOCATE_ZOOM })}
            />
          }
        />
      }
      sheet={sheet}
    >
      <StopMarkers
        stops={stops}
        invalidStopIndex={refusal?.context.stopIndex}
        onMove={(stopIndex, position) => setStop(stopIndex, { name: null, position })}
      />
      {pressedPosition && (
        <map.Marker position={pressedPosition} zIndex={MAP_Z_INDEX.alert} accessibilityLabel={t('map.pressedPoint')}>
          <Pin />
        </map.Marker>
      )}
      {deviceLocation.fix && <PositionMarker fix={deviceLocation.fix} />}
    </MapScaffold>
  );
}
