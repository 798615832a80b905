import type { MapComponents } from '../../../../src/services/map';
import { PreviewMarker } from './PreviewMarker';
import { PreviewMapView } from './PreviewMapView';
import { PreviewPolygon, PreviewPolyline, PreviewTileLayer } from './shapes';

export const previewMap: MapComponents = {
  View: PreviewMapView,
  Marker: PreviewMarker,
  Polyline: PreviewPolyline,
  Polygon: PreviewPolygon,
  TileLayer: PreviewTileLayer,
};
