import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../../../theme';
import type { MapCamera, MapViewProps } from '../../map';
import { fromNativeLatLng, toNativeLatLng } from './coordinates';
import { createMapStyle } from './mapStyle';

/** Omits absent fields, because the native side tests for a key and then reads its value. */
function toNativeCamera({ center, zoom, headingDeg }: Partial<MapCamera>): Partial<Camera> {
  return {
    ...(center && { center: toNativeLatLng(center) }),
    ...(zoom !== undefined && { zoom }),
    ...(headingDeg !== undefined && { heading: headingDeg }),
  };
}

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

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera, duration) => mapRef.current?.animateCamera(toNativeCamera(camera), { duration }) }),
    [],
  );

  async function reportViewport(): Promise<void> {
    const map = mapRef.current;
    if (!map) {
      return;
    }
    const [camera, { northEast, southWest }] = await Promise.all([map.getCamera(), map.getMapBoundaries()]);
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
        onReady();
        void reportViewport();
      }}
      onRegionChangeComplete={() => void reportViewport()}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromNativeLatLng(nativeEvent.coordinate))}
      onPanDrag={onUserPan}
    >
      {children}
    </MapView>
  );
}
