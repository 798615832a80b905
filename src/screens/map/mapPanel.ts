import type { Place, Poi } from '@keelway/domain/places';

/** What the map's sheet shows. */
export type MapPanel =
  | { kind: 'plan' }
  | { kind: 'layers' }
  | { kind: 'place'; place: Place; markerPoi: Poi | null }
  | { kind: 'vessel'; mmsi: string; name: string | null }
  /** POIs that overlap even at close range. */
  | { kind: 'poiList'; pois: Poi[] };

export const PLAN_PANEL: MapPanel = { kind: 'plan' };
