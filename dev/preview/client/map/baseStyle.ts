import type {
  FilterSpecification,
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibreMap,
  StyleSpecification,
} from 'maplibre-gl';

import type { Palette } from '../../../../src/theme';

const SOURCE_ID = 'base';
const FONT = ['Segoe UI'];

/** Overlays are inserted below this layer. */
export const FIRST_LABEL_LAYER_ID = 'waterway-labels';

function filterByLayer(layer: 'water' | 'waterway' | 'town'): FilterSpecification {
  return ['==', ['get', 'layer'], layer];
}

function createLayers(colors: Palette['map']): LayerSpecification[] {
  const source = SOURCE_ID;
  const halo = { 'text-halo-color': colors.labelHalo, 'text-halo-width': 1.4 };
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    {
      id: 'waterways',
      type: 'line',
      source,
      filter: filterByLayer('waterway'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.water,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 5, 1, 10, 4, 15, 24],
      },
    },
    {
      id: 'water',
      type: 'fill',
      source,
      filter: filterByLayer('water'),
      paint: { 'fill-color': colors.waterCoastal, 'fill-antialias': false },
    },
    {
      id: FIRST_LABEL_LAYER_ID,
      type: 'symbol',
      source,
      minzoom: 9,
      filter: filterByLayer('waterway'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-field': ['get', 'name'],
        'text-font': FONT,
        'text-size': 12,
        'text-offset': [0, 1.2],
      },
      paint: { 'text-color': colors.waterLabel, ...halo },
    },
    {
      id: 'town-labels',
      type: 'symbol',
      source,
      filter: filterByLayer('town'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONT,
        'text-size': 12,
        'text-padding': 26,
        'symbol-sort-key': ['get', 'rank'],
      },
      paint: { 'text-color': colors.label, ...halo },
    },
  ];
}

export function createBaseStyle(colors: Palette['map']): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { [SOURCE_ID]: { type: 'geojson', tolerance: 0, data: { type: 'FeatureCollection', features: [] } } },
    layers: createLayers(colors),
  };
}

export function applyBaseColors(map: MapLibreMap, colors: Palette['map']): void {
  for (const { id, paint = {} } of createLayers(colors)) {
    Object.entries(paint).forEach(([property, value]) => map.setPaintProperty(id, property, value));
  }
}

/** Loads the dev network's water and towns around the visible area. */
export function loadBaseMap(map: MapLibreMap): void {
  const bounds = map.getBounds();
  const query = new URLSearchParams({ bounds: bounds.toArray().flat().join(','), zoom: String(map.getZoom()) });
  map.getSource<GeoJSONSource>(SOURCE_ID)?.setData(`${location.origin}/base-map?${query}`);
}
