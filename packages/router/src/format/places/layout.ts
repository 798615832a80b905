import type { LatLng } from '@keelway/domain/geo';
import type { SettlementKind } from '@keelway/domain/places';

import type { Sections } from '../sections';
import type { ChartShape, Seamark } from './model';

export const PLACES_FILE_NAME = 'places.bin';
export const CHART_FILE_NAME = 'chart.bin';

export const TERM_SEPARATOR = '\n';

export interface PlaceLabel {
  kind: SettlementKind | 'waterway';
  name: string;
}

// An entry is something that search finds. The POIs come first, so a POI's index is its entry;
// settlements follow, and then sample points of the named waters.
export const PLACES_LAYOUT = {
  /** lon, lat of each entry, multiplied by COORDINATE_SCALE. */
  entryCoordinates: Int32Array,
  /** Index into POI_TYPES. */
  poiTypes: Uint8Array,
  poiRecords: Uint8Array,
  poiIndex: Uint8Array,

  /** Index into `labelRecords` of each entry after the POIs. */
  entryLabels: Uint32Array,
  /** The number of words in the name of each entry after the POIs. */
  entryWordCounts: Uint8Array,
  labelRecords: Uint8Array,
  settlementIndex: Uint8Array,

  /** The search terms in ascending order, as UTF-8 joined by TERM_SEPARATOR. */
  terms: Uint8Array,
  /** Element i + 1 is the end of the range of `postings` that belongs to term i. */
  termPostingStarts: Uint32Array,
  /** Entries. */
  postings: Uint32Array,
};
export type PlacesSections = Sections<typeof PLACES_LAYOUT>;

export interface LockSymbol {
  kind: 'lock';
  name: string | null;
  position: LatLng;
}

/** A shape whose points are in `shapePoints`. */
export interface StoredShape extends Omit<ChartShape, 'paths'> {
  /** Element i + 1 is the end of path i, as an index into `shapePoints`. */
  pathStarts: number[];
}

export const CHART_LAYOUT = {
  /** Seamark or LockSymbol. */
  symbolRecords: Uint8Array,
  symbolIndex: Uint8Array,
  /** StoredShape. */
  shapeRecords: Uint8Array,
  shapeIndex: Uint8Array,
  /** Grid x, y of each point. */
  shapePoints: Int32Array,
};
export type ChartSections = Sections<typeof CHART_LAYOUT>;
export type ChartSymbol = Seamark | LockSymbol;
