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

function sampleWaters(waters: readonly NamedWater[]): LabelledEntry[] {
  const getCellIndex = (degrees: number): number => Math.floor(degrees / WATER_CELL_SIZE_DEG);
  const entriesByCell = new Map<string, LabelledEntry>();
  for (const { name, coordinates } of waters) {
    for (let index = 0; name !== null && index < coordinates.length; index += 2) {
      const position = { lon: coordinates[index], lat: coordinates[index + 1] };
      const key = `${getCellIndex(position.lon)} ${getCellIndex(position.lat)} ${name}`;
      if (!entriesByCell.has(key)) {
        entriesByCell.set(key, { kind: 'waterway', name, position });
      }
    }
  }
  return [...entriesByCell.values()];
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
    for (const term of new Set(terms)) {
      const entries = entriesByTerm.get(term) ?? [];
      entries.push(entry);
      entriesByTerm.set(term, entries);
    }
  });
  const sortedTerms = [...entriesByTerm].sort(([first], [second]) => (first < second ? -1 : 1));
  return {
    terms: Buffer.from(sortedTerms.map(([term]) => term).join(TERM_SEPARATOR)),
    termPostingStarts: getRangeStarts(sortedTerms.map(([, entries]) => entries.length)),
    postings: Uint32Array.from(sortedTerms.flatMap(([, entries]) => entries)),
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
