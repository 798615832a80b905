import type { MapComponents } from '../../map';
import { GoogleMapView } from './GoogleMapView';
import { GoogleMarker, GooglePolygon, GooglePolyline, GoogleTileLayer } from './overlays';

export const googleMap: MapComponents = {
  View: GoogleMapView,
  Marker: GoogleMarker,
  Polyline: GooglePolyline,
  Polygon: GooglePolygon,
  TileLayer: GoogleTileLayer,
};
