import { getBounds, getDestinationPoint } from '@keelway/domain/geo';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapCamera, MapComponents, MapMarkerProps, MapViewport, MapViewProps } from '../../src/services/map';
import { getMetersPerPoint } from '../../src/utils/mapCamera';

const HALF_DIAGONAL_POINTS = 460;

function getViewport(camera: MapCamera): MapViewport {
  const radiusM = HALF_DIAGONAL_POINTS * getMetersPerPoint(camera);
  const corners = [45, 225].map(bearingDeg => getDestinationPoint(camera.center, bearingDeg, radiusM));
  return { ...camera, bounds: getBounds(corners) };
}

function FakeMapView({
  ref,
  initialCamera,
  onReady,
  onViewportChange,
  children,
  ...props
}: MapViewProps): ReactElement {
  const [camera, setCamera] = useState(initialCamera);
  const moveCamera = (changes: Partial<MapCamera>): void => setCamera(current => ({ ...current, ...changes }));
  const reportReady = useEffectEvent(onReady);
  const reportViewport = useEffectEvent(onViewportChange);
  useImperativeHandle(ref, () => ({ moveCamera }), []);
  useEffect(() => reportReady(), []);
  useEffect(() => reportViewport(getViewport(camera)), [camera]);
  // Tests read `camera`, and fire `press`, `longPress`, `userPan` and `moveCamera` on this view.
  const testProps = { ...props, camera, onMoveCamera: moveCamera };
  return (
    <View testID="map" {...testProps}>
      {children}
    </View>
  );
}

function FakeMarker({ children, onPress, ...props }: MapMarkerProps): ReactElement {
  return (
    <Pressable testID="map-marker" onPress={() => onPress?.()} {...props}>
      {children}
    </Pressable>
  );
}

function createFakeShape(testID: string): (props: object) => ReactElement {
  return props => <View testID={testID} {...props} />;
}

/** A map that draws nothing, for tests. Each overlay is a view that carries its props. */
export const fakeMap: MapComponents = {
  View: FakeMapView,
  Marker: FakeMarker,
  Polyline: createFakeShape('map-polyline'),
  Polygon: createFakeShape('map-polygon'),
  TileLayer: createFakeShape('map-tiles'),
};
