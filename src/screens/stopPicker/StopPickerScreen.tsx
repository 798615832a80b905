import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { BackButton } from '../../components/map/BackButton';
import { DevicePositionMarker } from '../../components/map/DevicePositionMarker';
import { LocateButton } from '../../components/map/LocateButton';
import { MapControlRow } from '../../components/map/MapControlRow';
import { MapCredits } from '../../components/map/MapCredits';
import { type MapHandle, MapScaffold } from '../../components/map/MapScaffold';
import { NauticalOverlay } from '../../components/map/NauticalOverlay';
import { Pin } from '../../components/map/Pin';
import { StopMarkers } from '../../components/map/StopMarkers';
import { SheetHeader } from '../../components/SheetHeader';
import { useFormat } from '../../hooks/useFormat';
import type { StackScreenProps } from '../../navigation/types';
import type { MapCamera } from '../../services/map';
import { selectMapCamera, useMapCameraStore } from '../../stores/mapCameraStore';
import { setStop, type StopTarget, usePlannerStore } from '../../stores/plannerStore';
import { getStopRoleLabel } from '../../utils/stopLabels';

const CLOSE_ZOOM = 13;

/** Starts on the stop that is being replaced, else on the area last viewed on the Map tab. */
function getInitialCamera(target: StopTarget): MapCamera {
  const replacedStop = typeof target === 'number' ? usePlannerStore.getState().stops[target] : null;
  return replacedStop
    ? { center: replacedStop.position, zoom: CLOSE_ZOOM }
    : selectMapCamera(useMapCameraStore.getState());
}

/** Chooses a stop by moving the map under a fixed pin. */
export function StopPickerScreen({ navigation, route }: StackScreenProps<'StopPicker'>): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormat();
  const { target } = route.params;
  const mapRef = useRef<MapHandle>(null);
  const { stops, refusal } = usePlannerStore();
  const [initialCamera] = useState(() => getInitialCamera(target));
  const [center, setCenter] = useState(initialCamera.center);
  const [isConfirmed, setIsConfirmed] = useState(false);

  function confirmStop(): void {
    setIsConfirmed(true);
    setStop(target, { name: null, position: center });
    navigation.goBack();
  }

  return (
    <MapScaffold
      ref={mapRef}
      initialCamera={initialCamera}
      onViewportChange={viewport => setCenter(viewport.center)}
      onLongPress={position => mapRef.current?.moveCamera({ center: position })}
      centerOverlay={<Pin />}
      topControls={<MapControlRow start={<BackButton />} />}
      bottomControls={
        <MapControlRow
          isBottomAligned
          start={<MapCredits />}
          end={
            <LocateButton onLocate={position => mapRef.current?.moveCamera({ center: position, zoom: CLOSE_ZOOM })} />
          }
        />
      }
      sheet={{
        header: (
          <SheetHeader
            title={typeof target === 'number' ? getStopRoleLabel(t, target, stops.length) : t('planner.newVia')}
            subtitle={`${t('planner.pickerHint')}\n${formatCoordinates(center)}`}
            onClose={navigation.goBack}
          />
        ),
        footer: <Button label={t('planner.usePoint')} isDisabled={isConfirmed} onPress={confirmStop} />,
      }}
    >
      <NauticalOverlay />
      <StopMarkers stops={stops} invalidStopIndex={refusal?.context.stopIndex} />
      <DevicePositionMarker />
    </MapScaffold>
  );
}
