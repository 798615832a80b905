import path from 'node:path';

import { getBounds, getDistanceM, type LatLng, padBounds } from '@keelway/domain/geo';
import { type Poi, POI_TYPES, type PoiType } from '@keelway/domain/places';
import type Flatbush from 'flatbush';

import { readSectionFile, readWaterways, RecordTable, type Waterways } from '../format';
import { decodeSpatialIndex, projectBoundsToGrid } from '../format/places/grid';
import { type PlaceLabel, PLACES_FILE_NAME, PLACES_LAYOUT, type PlacesSections } from '../format/places/layout';
import { COORDINATE_SCALE } from '../format/waterwayLayout';
import { TermDictionary } from './TermDictionary';

/** How far a POI may move between two builds of the network and remain the same POI. */
const MAX_POI_DISPLACEMENT_M = 5;

/** Read access to a network's POIs and place names. */
export class Places {
  readonly sections: PlacesSections;
  readonly poiCount: number;
  readonly entryCount: number;
  readonly poiIndex: Flatbush | null;
  readonly settlementIndex: Flatbush | null;
  private readonly poiRecords: RecordTable<Poi>;
  private readonly labelRecords: RecordTable<PlaceLabel>;
  private dictionary?: TermDictionary;
  private waterways?: Waterways;

  constructor(private readonly networkDirectory: string) {
    this.sections = readSectionFile(path.join(networkDirectory, PLACES_FILE_NAME), PLACES_LAYOUT);
    this.poiCount = this.sections.poiTypes.length;
    this.entryCount = this.sections.entryCoordinates.length / 2;
    this.poiIndex = decodeSpatialIndex(this.sections.poiIndex);
    this.settlementIndex = decodeSpatialIndex(this.sections.settlementIndex);
    this.poiRecords = new RecordTable(this.sections.poiRecords);
    this.labelRecords = new RecordTable(this.sections.labelRecords);
  }

  getPoi(entry: number): Poi {
    return this.poiRecords.parseRecord(entry);
  }

  /** Returns the POIs within `radiusM` of `position`, nearest first. */
  findPoisNear(position: LatLng, radiusM: number): Poi[] {
    const box = projectBoundsToGrid(padBounds(getBounds([position]), radiusM));
    return (this.poiIndex?.search(...box) ?? [])
      .map(entry => this.getPoi(entry))
      .filter(poi => getDistanceM(position, poi) <= radiusM)
      .sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
  }

  /** Returns the POI of `type` at `position`; `id` decides between several. */
  findPoi({ id, type, position }: Pick<Poi, 'id' | 'type'> & { position: LatLng }): Poi | null {
    const pois = this.findPoisNear(position, MAX_POI_DISPLACEMENT_M).filter(poi => poi.type === type);
    return pois.find(poi => poi.id === id) ?? pois.at(0) ?? null;
  }

  /** Returns a predicate that accepts the POI entries of `types`. */
  createTypeFilter(types: readonly PoiType[]): (entry: number) => boolean {
    const isAcceptedType = POI_TYPES.map(type => types.includes(type));
    return entry => isAcceptedType[this.sections.poiTypes[entry]];
  }

  /** `entry` must not be a POI. */
  getLabel(entry: number): PlaceLabel {
    return this.labelRecords.parseRecord(this.sections.entryLabels[entry - this.poiCount]);
  }

  getPosition(entry: number): LatLng {
    const { entryCoordinates } = this.sections;
    return {
      lat: entryCoordinates[2 * entry + 1] / COORDINATE_SCALE,
      lon: entryCoordinates[2 * entry] / COORDINATE_SCALE,
    };
  }

  getDictionary(): TermDictionary {
    return (this.dictionary ??= new TermDictionary(this.sections.terms));
  }

  /** Reads the line network on first use. */
  getWaterways(): Waterways {
    return (this.waterways ??= readWaterways(this.networkDirectory));
  }
}
