import type { LatLng } from '@keelway/domain/geo';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { toLonLat, ZOOM_OFFSET } from './MapContext';

export const mountedMaps = new Set<MapLibreMap>();

/** Operates the visible map as a user's gestures would. */
export interface MapDriver {
  isVisible(): boolean;
  isIdle(): boolean;
  jumpTo(center: LatLng, zoom: number): void;
  longPress(position: LatLng): void;
}

function listVisibleMaps(): MapLibreMap[] {
  return [...mountedMaps].filter(
    map => map.getContainer().checkVisibility() && !map.getContainer().closest('[aria-hidden="true"]'),
  );
}

export const mapDriver: MapDriver = {
  isVisible: () => listVisibleMaps().some(map => map.loaded()),
  isIdle: () => listVisibleMaps().every(map => map.loaded() && !map.isMoving()),
  jumpTo(center, zoom) {
    listVisibleMaps()
      .at(-1)
      ?.jumpTo({ center: toLonLat(center), zoom: zoom - ZOOM_OFFSET });
  },
  longPress({ lat, lon }) {
    listVisibleMaps()
      .at(-1)
      ?.fire('contextmenu', { lngLat: { lat, lng: lon } });
  },
};
