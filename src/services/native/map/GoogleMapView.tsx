import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../../../theme';
import type { MapViewProps } from '../../map';
import { fromNativeLatLng, toNativeLatLng } from './coordinates';
import { MapLoadContext } from './MapLoadContext';
import { createMapStyle } from './mapStyle';
import { useCameraAnimation } from './useCameraAnimation';

export function GoogleMapView({
  ref,
  initialCamera,
  insets,
  accessibilityLabel,
  onReady,
  onViewportChange,
  onPress,
  onLongPress,
  onUserPan,
  children,
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const mapRef = useRef<MapView>(null);
  const mapStyle = useMemo(() => createMapStyle(colors.map), [colors.map]);
  const [loadCount, setLoadCount] = useState(0);
  const moveCamera = useCameraAnimation(mapRef, insets, loadCount);

  useImperativeHandle(ref, () => ({ moveCamera }), [moveCamera]);

  async function reportViewport(): Promise<void> {
    const map = mapRef.current;
    // Both calls reject once the native view is gone, as when the screen closes while the camera moves.
    const state = map && (await Promise.all([map.getCamera(), map.getMapBoundaries()]).catch(() => null));
    if (!state) {
      return;
    }
    const [camera, { northEast, southWest }] = state;
    const crossesAntimeridian = southWest.longitude > northEast.longitude;
    onViewportChange({
      center: fromNativeLatLng(camera.center),
      zoom: camera.zoom ?? initialCamera.zoom,
      headingDeg: camera.heading,
      bounds: {
        west: crossesAntimeridian ? -180 : southWest.longitude,
        south: southWest.latitude,
        east: crossesAntimeridian ? 180 : northEast.longitude,
        north: northEast.latitude,
      },
    });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      customMapStyle={mapStyle}
      initialCamera={{
        center: toNativeLatLng(initialCamera.center),
        zoom: initialCamera.zoom,
        heading: initialCamera.headingDeg ?? 0,
        pitch: 0,
      }}
      mapPadding={insets}
      // The insets already include the safe area.
      paddingAdjustmentBehavior="never"
      pitchEnabled={false}
      rotateEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setLoadCount(count => count + 1);
        onReady();
        void reportViewport();
      }}
      onRegionChangeComplete={() => void reportViewport()}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromNativeLatLng(nativeEvent.coordinate))}
      onPanDrag={onUserPan}
    >
      <MapLoadContext value={loadCount}>{children}</MapLoadContext>
    </MapView>
  );
}
