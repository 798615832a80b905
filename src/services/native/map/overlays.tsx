import { getCumulativeDistancesM } from '@keelway/domain/geo';
import { type ReactElement, useContext, useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { type MapMarker, Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';

import { useMapViewport } from '../../../components/map/MapViewportContext';
import { getMetersPerPoint } from '../../../utils/mapCamera';
import type { MapMarkerProps, MapPolygonProps, MapPolylineProps, MapTileLayerProps, MapViewport } from '../../map';
import { fromNativeLatLng, toNativeLatLng } from './coordinates';
import { MapLoadContext } from './MapLoadContext';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** How long a marker's view is rasterised after it changes; tracking it for ever costs a redraw on every frame. */
const VIEW_TRACKING_MS = 600;
/** Google Maps on iOS creates one span object for each dash, along the whole line. */
const MAX_IOS_DASH_COUNT = 5000;

export function GoogleMarker({
  position,
  anchor = CENTER_ANCHOR,
  rotationDeg,
  zIndex,
  accessibilityLabel,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const [rasterizedChildren, setRasterizedChildren] = useState<typeof children>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android's view tracking misses a change that keeps the view's size, such as a new colour.
      markerRef.current?.redraw();
      setRasterizedChildren(children);
    }, VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [children]);
  return (
    <Marker
      ref={markerRef}
      coordinate={toNativeLatLng(position)}
      anchor={anchor}
      rotation={rotationDeg}
      flat={rotationDeg !== undefined}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={rasterizedChildren !== children}
      stopPropagation
      onPress={() => onPress?.()}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(fromNativeLatLng(nativeEvent.coordinate))}
    >
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

/** react-native-maps reads a dash pattern as pixels on Android, and as metres with Google Maps on iOS. */
function getDashPattern({ dash, points }: MapPolylineProps, viewport: MapViewport | null): number[] | undefined {
  if (!dash || !viewport) {
    return undefined;
  }
  if (Platform.OS === 'android') {
    return dash.map(length => PixelRatio.getPixelSizeForLayoutSize(length));
  }
  const lineLengthM = getCumulativeDistancesM(points)[points.length - 1];
  const metersPerPoint = Math.max(getMetersPerPoint(viewport), lineLengthM / MAX_IOS_DASH_COUNT / (dash[0] + dash[1]));
  return dash.map(length => length * metersPerPoint);
}

/** After a reload of the map, Android restores each line and polygon with its first props, so they need a new key. */
function useShapeKey(): number {
  return useContext(MapLoadContext);
}

export function GooglePolyline(props: MapPolylineProps): ReactElement {
  const { points, color, width, dash, zIndex } = props;
  return (
    <Polyline
      key={useShapeKey()}
      coordinates={points.map(toNativeLatLng)}
      strokeColor={color}
      strokeWidth={width}
      // Android draws dots instead of dashes when the cap is round.
      lineCap={dash ? 'butt' : 'round'}
      lineDashPattern={getDashPattern(props, useMapViewport())}
      zIndex={zIndex}
    />
  );
}

export function GooglePolygon({
  outerRing,
  holes = [],
  fillColor,
  strokeColor,
  zIndex,
}: MapPolygonProps): ReactElement {
  return (
    <Polygon
      key={useShapeKey()}
      coordinates={outerRing.map(toNativeLatLng)}
      holes={holes.map(hole => hole.map(toNativeLatLng))}
      fillColor={fillColor}
      strokeColor={strokeColor}
      zIndex={zIndex}
    />
  );
}

export function GoogleTileLayer({ urlTemplate, tileSize, minZoom, maxZoom }: MapTileLayerProps): ReactElement {
  return <UrlTile urlTemplate={urlTemplate} tileSize={tileSize} minimumZ={minZoom} maximumZ={maxZoom} />;
}
