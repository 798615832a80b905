import type { LatLng } from '@keelway/domain/geo';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, useContext } from 'react';

/** MapLibre's world is 512 points wide at zoom 0, and Google's 256. */
export const ZOOM_OFFSET = 1;

export const MapContext = createContext<MapLibreMap | null>(null);

export function useMapLibreMap(): MapLibreMap {
  const map = useContext(MapContext);
  if (!map) {
    throw new Error('A map overlay was rendered outside the map view');
  }
  return map;
}

export function toLonLat({ lat, lon }: LatLng): [number, number] {
  return [lon, lat];
}
