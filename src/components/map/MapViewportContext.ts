import { createContext, useContext } from 'react';

import type { MapViewport } from '../../services/map';

export const MapViewportContext = createContext<MapViewport | null>(null);

/** The viewport of the enclosing `MapScaffold` when its camera last came to rest; null until the map has loaded. */
export function useMapViewport(): MapViewport | null {
  return useContext(MapViewportContext);
}
