import type { Geometry } from 'geojson';
import type { AddLayerObject, SourceSpecification } from 'maplibre-gl';
import { useEffect, useId } from 'react';

import type { MapPolygonProps, MapPolylineProps, MapTileLayerProps } from '../../../../src/services/map';
import { FIRST_LABEL_LAYER_ID } from './baseStyle';
import { toLonLat, useMapLibreMap, ZOOM_OFFSET } from './MapContext';

/** Keeps one source and its layer on the map, ordered by `zIndex`, and replaces them when their JSON changes. */
function useLayer(source: SourceSpecification, layer: object, zIndex = 0): null {
  const map = useMapLibreMap();
  const id = useId();
  const definitionJson = JSON.stringify({ ...layer, id, source, metadata: { zIndex } });
  useEffect(() => {
    const definition: AddLayerObject = JSON.parse(definitionJson);
    const layerAboveId = map.getLayersOrder().find(layerId => {
      const metadata = map.getLayer(layerId)?.metadata as { zIndex: number } | undefined;
      return metadata !== undefined && metadata.zIndex > zIndex;
    });
    map.addLayer(definition, layerAboveId ?? FIRST_LABEL_LAYER_ID);
    return () => void map.removeLayer(id).removeSource(id);
  }, [map, id, definitionJson, zIndex]);
  return null;
}

function createGeoJsonSource(geometry: Geometry): SourceSpecification {
  return { type: 'geojson', data: geometry };
}

export function PreviewPolyline({ points, color, width, dash, zIndex }: MapPolylineProps): null {
  const layer = {
    type: 'line',
    layout: { 'line-cap': dash ? 'butt' : 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width, 'line-dasharray': dash?.map(length => length / width) },
  };
  return useLayer(createGeoJsonSource({ type: 'LineString', coordinates: points.map(toLonLat) }), layer, zIndex);
}

export function PreviewPolygon({ outerRing, holes = [], fillColor, strokeColor, zIndex }: MapPolygonProps): null {
  const coordinates = [outerRing, ...holes].map(ring => ring.map(toLonLat));
  const layer = { type: 'fill', paint: { 'fill-color': fillColor, 'fill-outline-color': strokeColor } };
  return useLayer(createGeoJsonSource({ type: 'Polygon', coordinates }), layer, zIndex);
}

export function PreviewTileLayer({ urlTemplate, minZoom, maxZoom }: MapTileLayerProps): null {
  return useLayer(
    { type: 'raster', tiles: [urlTemplate], tileSize: 256, minzoom: minZoom, maxzoom: maxZoom },
    { type: 'raster', minzoom: minZoom - ZOOM_OFFSET, paint: { 'raster-fade-duration': 0 } },
  );
}
