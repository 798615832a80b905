import type { LatLng } from '@keelway/domain/geo';
import { type Poi, POI_TYPES, type PoiType } from '@keelway/domain/places';

import { RecordTableWriter } from '../recordTable';
import { getRangeStarts } from '../topology';
import { COORDINATE_SCALE } from '../waterwayLayout';
import { encodeSpatialIndex, type GridBox, projectToGrid } from './grid';
import { type PlaceLabel, type PlacesSections, TERM_SEPARATOR } from './layout';
import type { NamedWater, PlacesModel } from './model';
import { listSearchTerms, splitSearchWords } from './searchTerms';

/** A named water has one entry in each cell of this size that it has a point in. */
const WATER_CELL_SIZE_DEG = 0.05;
/** More than there are cells around the globe. */
const WATER_CELL_COLUMN_COUNT = 10_000;

/** The words, in the app's languages, that find a POI of each type whatever its name is. */
const TYPE_TERMS: Record<PoiType, string[]> = {
  marina: listSearchTerms('marinas harbour Häfen Yachthafen'),
  anchorage: listSearchTerms('anchorages Ankerplatz Ankerplätze'),
  berth: listSearchTerms('berths moorings Liegeplatz Liegeplätze Anleger'),
  lock: listSearchTerms('locks Schleusen'),
  bridge: listSearchTerms('bridges Brücken'),
  ramp: listSearchTerms('slip ramps slipways Slipanlagen'),
  water: listSearchTerms('water stations Wasser Trinkwasser'),
  fuel: listSearchTerms('fuel stations Tankstellen'),
  gauge: listSearchTerms('gauges Pegel'),
};

interface LabelledEntry extends PlaceLabel {
  position: LatLng;
}

/** Returns a number that identifies the cell of a position. */
function getCellKey(lon: number, lat: number): number {
  return Math.floor(lat / WATER_CELL_SIZE_DEG) * WATER_CELL_COLUMN_COUNT + Math.floor(lon / WATER_CELL_SIZE_DEG);
}

function sampleWaters(waters: readonly NamedWater[]): LabelledEntry[] {
  const entries: LabelledEntry[] = [];
  const cellKeysByName = new Map<string, Set<number>>();
  for (const { name, coordinates } of waters) {
    if (name === null) {
      continue;
    }
    const cellKeys = cellKeysByName.get(name) ?? new Set<number>();
    cellKeysByName.set(name, cellKeys);
    for (let index = 0; index < coordinates.length; index += 2) {
      const cellKey = getCellKey(coordinates[index], coordinates[index + 1]);
      if (!cellKeys.has(cellKey)) {
        cellKeys.add(cellKey);
        entries.push({ kind: 'waterway', name, position: { lon: coordinates[index], lat: coordinates[index + 1] } });
      }
    }
  }
  return entries;
}

function assertUniqueIds(pois: readonly Poi[]): void {
  const ids = new Set<string>();
  for (const { id } of pois) {
    if (ids.has(id)) {
      throw new Error(`POI id "${id}" is not unique`);
    }
    ids.add(id);
  }
}

function buildTermSections(termsByEntry: string[][]): Pick<PlacesSections, 'terms' | 'termPostingStarts' | 'postings'> {
  const entriesByTerm = new Map<string, number[]>();
  termsByEntry.forEach((terms, entry) => {
    for (const term of terms) {
      const entries = entriesByTerm.get(term);
      if (entries === undefined) {
        entriesByTerm.set(term, [entry]);
      } else if (entries.at(-1) !== entry) {
        entries.push(entry);
      }
    }
  });
  const sortedTerms = [...entriesByTerm].sort(([first], [second]) => (first < second ? -1 : 1));
  return {
    terms: Buffer.from(sortedTerms.map(([term]) => term).join(TERM_SEPARATOR)),
    termPostingStarts: getRangeStarts(sortedTerms.map(([, entries]) => entries.length)),
    postings: new Uint32Array(sortedTerms.flatMap(([, entries]) => entries)),
  };
}

function encodePointIndex(positions: readonly LatLng[]): Uint8Array {
  return encodeSpatialIndex(positions.map(projectToGrid).map((point): GridBox => [...point, ...point]));
}

export function buildPlacesSections(model: PlacesModel): PlacesSections {
  const { pois } = model;
  assertUniqueIds(pois);
  const poiRecords = new RecordTableWriter<Poi>();
  pois.forEach(poi => poiRecords.addRecord(poi));

  const labelledEntries: LabelledEntry[] = [...model.settlements, ...sampleWaters(model.waters)];
  const labelRecords = new RecordTableWriter<PlaceLabel>();
  const entryLabels = Uint32Array.from(labelledEntries, ({ kind, name }) => labelRecords.addRecord({ kind, name }));
  const coordinates = [...pois, ...labelledEntries.map(entry => entry.position)].flatMap(({ lat, lon }) => [lon, lat]);

  return {
    entryCoordinates: Int32Array.from(coordinates, degrees => Math.round(degrees * COORDINATE_SCALE)),
    poiTypes: Uint8Array.from(pois, poi => POI_TYPES.indexOf(poi.type)),
    poiRecords: poiRecords.encode(),
    poiIndex: encodePointIndex(pois),
    entryLabels,
    entryWordCounts: Uint8Array.from(labelledEntries, entry => splitSearchWords(entry.name).length),
    labelRecords: labelRecords.encode(),
    settlementIndex: encodePointIndex(model.settlements.map(settlement => settlement.position)),
    ...buildTermSections([
      ...pois.map(poi => [...listSearchTerms(poi.name ?? ''), ...TYPE_TERMS[poi.type]]),
      ...labelledEntries.map(entry => listSearchTerms(entry.name)),
    ]),
  };
}
