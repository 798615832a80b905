import type { LatLng } from '@keelway/domain/geo';
import type { Poi, SettlementKind } from '@keelway/domain/places';

export interface Settlement {
  kind: SettlementKind;
  name: string;
  position: LatLng;
}

/** A line of the network, or one point in a lake, that search finds by its name. */
export interface NamedWater {
  /** Lines without a name are skipped. */
  name: string | null;
  /** lon, lat of each point. */
  coordinates: ArrayLike<number>;
}

/** A point symbol on the nautical overlay. Tag values are passed as tagged; unknown ones get the default symbol. */
export interface Seamark {
  /** `hazard` is a rock, wreck or obstruction. */
  kind: 'buoy' | 'beacon' | 'light' | 'hazard';
  position: LatLng;
  name: string | null;
  /** `seamark:<type>:colour` from top to bottom, such as `['black', 'yellow']`. */
  colours: string[];
  /** `seamark:<type>:shape`, such as `can` or `conical`. */
  shape: string | null;
  /** `seamark:<type>:category`, such as `north` or `port`; for a hazard, its `seamark:type`. */
  category: string | null;
  isLit: boolean;
}

/** A line or an area on the nautical overlay. */
export interface ChartShape {
  kind: 'fairwayLine' | 'fairwayArea' | 'restrictedArea' | 'hazardArea';
  name: string | null;
  /** [lon, lat] positions as in GeoJSON: one path for a line, the rings for an area. */
  paths: number[][][];
}

export interface PlacesModel {
  /** Ids must be unique. Locks are also drawn on the nautical overlay. */
  pois: readonly Poi[];
  settlements: readonly Settlement[];
  waters: readonly NamedWater[];
  seamarks: readonly Seamark[];
  chartShapes: readonly ChartShape[];
}
