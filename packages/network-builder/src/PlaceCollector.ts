import type { LatLng } from '@keelway/domain/geo';
import { type Poi, SETTLEMENT_KINDS } from '@keelway/domain/places';
import type {
  ChartShape,
  NamedWater,
  PlacesModel,
  Seamark,
  Settlement,
  StructureModel,
  WaterwayModel,
} from '@keelway/router/format';

import {
  convertToLatLng,
  getAreaRings,
  getCenter,
  getPathBounds,
  isInsideRings,
  listPaths,
} from './geometry/positions';
import type { SimpleGeometry } from './input/sourceFeature';
import { classifyWaterArea } from './openWater/waterTags';
import { readChartShapeKind, readSeamark } from './tags/chartTags';
import { readPoiDetails, readPoiTypes } from './tags/poiTags';
import type { TagReader } from './tags/TagReader';

/** Overlapping extracts repeat features, and osmium writes a closed way as both a line and a polygon. */
function getIdentity(kind: string, name: string | null, { lat, lon }: LatLng): string {
  return `${kind} ${lat.toFixed(6)} ${lon.toFixed(6)} ${name}`;
}

function listStructurePois(structures: readonly StructureModel[]): Poi[] {
  return structures.flatMap(({ limits, name, position, hours, vhf }, index) =>
    limits.kind === 'lock' || limits.kind === 'bridge'
      ? {
          id: String(index),
          type: limits.kind,
          name,
          ...position,
          limits,
          hours: hours ?? undefined,
          vhf: vhf ?? undefined,
        }
      : [],
  );
}

/** Keeps, from the stream of features, what the map shows and the search finds. Each map is keyed by identity. */
export class PlaceCollector {
  private readonly pois = new Map<string, Omit<Poi, 'id'>>();
  private readonly settlements = new Map<string, Settlement>();
  private readonly lakes = new Map<string, NamedWater>();
  private readonly seamarks = new Map<string, Seamark>();
  private readonly chartShapes = new Map<string, ChartShape>();

  addFeature(reader: TagReader, geometry: SimpleGeometry): void {
    this.addPois(reader, geometry);
    this.addSettlement(reader, geometry);
    this.addLake(reader, geometry);
    this.addChartFeature(reader, geometry);
  }

  /** Adds the locks, bridges and waterway names of the finished `graph`. */
  buildModel(graph: WaterwayModel): PlacesModel {
    const pois = [...this.pois.values()].map((poi, index) => ({ id: `${poi.type}-${index}`, ...poi }));
    return {
      pois: [...listStructurePois(graph.structures), ...pois],
      settlements: [...this.settlements.values()],
      waters: [...graph.edges, ...this.lakes.values()],
      seamarks: [...this.seamarks.values()],
      chartShapes: [...this.chartShapes.values()],
    };
  }

  private addPois(reader: TagReader, geometry: SimpleGeometry): void {
    for (const type of readPoiTypes(reader)) {
      const poi = { type, ...getCenter(geometry), ...readPoiDetails(reader) };
      this.pois.set(getIdentity(type, poi.name, poi), poi);
    }
  }

  private addSettlement(reader: TagReader, geometry: SimpleGeometry): void {
    const kind = SETTLEMENT_KINDS.find(settlementKind => reader.hasKeyword('place', settlementKind));
    const name = reader.getText('name');
    if (kind !== undefined && name !== null) {
      const position = getCenter(geometry);
      this.settlements.set(getIdentity(kind, name, position), { kind, name, position });
    }
  }

  private addLake(reader: TagReader, geometry: SimpleGeometry): void {
    const name = reader.getText('name');
    if (geometry.type === 'Polygon' && name !== null && classifyWaterArea(reader) !== null) {
      const center = getCenter(geometry);
      const position = isInsideRings(center, geometry.coordinates)
        ? center
        : convertToLatLng(geometry.coordinates[0][0]);
      this.lakes.set(getIdentity('lake', name, center), { name, coordinates: [position.lon, position.lat] });
    }
  }

  private addChartFeature(reader: TagReader, geometry: SimpleGeometry): void {
    const kind = geometry.type === 'Point' ? null : readChartShapeKind(reader, getAreaRings(geometry) !== null);
    if (kind !== null) {
      const name = reader.getText('seamark:name', 'name');
      const paths = listPaths(geometry);
      this.chartShapes.set(JSON.stringify([kind, name, paths[0].length, getPathBounds(paths[0])]), {
        kind,
        name,
        paths,
      });
      return;
    }
    const seamark = readSeamark(reader);
    if (seamark !== null) {
      const position = getCenter(geometry);
      this.seamarks.set(getIdentity(seamark.kind, seamark.name, position), { ...seamark, position });
    }
  }
}
