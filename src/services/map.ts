import type { Bounds, LatLng } from '@keelway/domain/geo';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapCamera {
  center: LatLng;
  /** At zoom 0 the world is 256 points wide. */
  zoom: number;
  /** Defaults to north up. */
  headingDeg?: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewHandle {
  /** Animates the given camera fields and keeps the others. */
  moveCamera(camera: Partial<MapCamera>, durationMs: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  /** The camera's centre is the centre of the area inside these insets. */
  insets: MapInsets;
  accessibilityLabel: string;
  onReady: () => void;
  /** Called when the camera comes to rest. */
  onViewportChange: (viewport: MapViewport) => void;
  onPress?: () => void;
  onLongPress?: (position: LatLng) => void;
  /** Called while the user drags the map. */
  onUserPan?: () => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: LatLng;
  /** The point of the marker that sits on `position`, as fractions of its size. Defaults to the centre. */
  anchor?: { x: number; y: number };
  /** Clockwise from north. When set, the marker lies flat and turns with the map. */
  rotationDeg?: number;
  zIndex?: number;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: LatLng) => void;
  /** The phone rasterises this view whenever its element changes, so memoise it when the marker moves often. */
  children: ReactNode;
}

export interface MapPolylineProps {
  points: readonly LatLng[];
  color: string;
  width: number;
  /** Dash and gap length in points. */
  dash?: readonly [number, number];
  zIndex?: number;
}

export interface MapPolygonProps {
  outerRing: readonly LatLng[];
  holes?: readonly (readonly LatLng[])[];
  fillColor: string;
  strokeColor: string;
  zIndex?: number;
}

export interface MapTileLayerProps {
  /** Has the placeholders {z}, {x} and {y}. */
  urlTemplate: string;
  /** The tile images' side in pixels; each covers 256 points. */
  tileSize: number;
  minZoom: number;
  maxZoom: number;
}

/** The map and its overlays. An overlay must be a descendant of `View`, with no host view between them. */
export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Polygon: ComponentType<MapPolygonProps>;
  TileLayer: ComponentType<MapTileLayerProps>;
}
