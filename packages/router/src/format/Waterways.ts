import path from 'node:path';

import type { Bounds, LatLng } from '@keelway/domain/geo';
import type { StructureLimits } from '@keelway/domain/navigability';
import Flatbush from 'flatbush';

import type { EdgeFacts } from './model';
import { RecordTable } from './recordTable';
import { type LoadSectionRange, openSectionFile } from './sections';
import {
  CHUNK_SEGMENT_COUNT,
  COORDINATE_SCALE,
  type StructureDetails,
  WATERWAY_FILE_NAME,
  WATERWAY_LAYOUT,
  type WaterwaySections,
} from './waterwayLayout';

/** These are three quarters of the file and a request needs little of them, so they are read on demand. */
const DEFERRED_SECTIONS = ['pointCoordinates', 'limitRecords', 'detailRecords', 'texts'] as const;

const POINT_BYTE_LENGTH = 2 * Int32Array.BYTES_PER_ELEMENT;

/** A run of consecutive points of one edge; both point indexes are inclusive. */
export interface Chunk {
  edge: number;
  firstPoint: number;
  lastPoint: number;
}

function toLatLng(coordinates: Int32Array, point: number): LatLng {
  return { lat: coordinates[2 * point + 1] / COORDINATE_SCALE, lon: coordinates[2 * point] / COORDINATE_SCALE };
}

/** Read access to the line network. Searches read `sections` directly. */
export class Waterways {
  readonly sections: Omit<WaterwaySections, (typeof DEFERRED_SECTIONS)[number]>;
  readonly nodeCount: number;
  readonly edgeCount: number;
  readonly factRecords: RecordTable<EdgeFacts>;
  readonly limitRecords: RecordTable<StructureLimits>;
  private readonly detailRecords: RecordTable<StructureDetails>;
  private readonly texts: RecordTable<string | null>;
  private readonly chunkIndex: Flatbush | null;
  private readonly pointCoordinates: Int32Array;

  /** @param loadRange Reads the deferred sections on first use; omit it when `sections` is complete. */
  constructor(
    sections: WaterwaySections,
    private readonly loadRange?: LoadSectionRange,
  ) {
    this.sections = sections;
    this.pointCoordinates = sections.pointCoordinates;
    this.nodeCount = sections.nodeComponents.length;
    this.edgeCount = sections.edgeLengthsM.length;
    this.factRecords = new RecordTable(sections.factRecords);
    this.limitRecords = new RecordTable(sections.limitRecords, loadRange);
    this.detailRecords = new RecordTable(sections.detailRecords, loadRange);
    this.texts = new RecordTable(sections.texts, loadRange);
    const { buffer, byteOffset } = sections.chunkIndex;
    this.chunkIndex = this.edgeCount === 0 ? null : Flatbush.from(buffer, byteOffset);
  }

  getEdgeFacts(edge: number): EdgeFacts {
    return this.factRecords.getRecord(this.sections.edgeFacts[edge]);
  }

  getEdgeName(edge: number): string | null {
    return this.texts.getRecord(this.sections.edgeNames[edge]);
  }

  /** Returns the lon, lat pairs of all points, of which only `firstPoint` to `lastPoint`, inclusive, may be read. */
  loadCoordinates(firstPoint: number, lastPoint: number): Int32Array {
    const pointCount = lastPoint - firstPoint + 1;
    this.loadRange?.(this.pointCoordinates, firstPoint * POINT_BYTE_LENGTH, pointCount * POINT_BYTE_LENGTH);
    return this.pointCoordinates;
  }

  getPoint(point: number): LatLng {
    return toLatLng(this.loadCoordinates(point, point), point);
  }

  getEdgePoints(edge: number): LatLng[] {
    const [firstPoint, endPoint] = this.sections.edgePointStarts.subarray(edge);
    const coordinates = this.loadCoordinates(firstPoint, endPoint - 1);
    return Array.from({ length: endPoint - firstPoint }, (_, index) => toLatLng(coordinates, firstPoint + index));
  }

  getStructureLimits(structure: number): StructureLimits {
    return this.limitRecords.getRecord(this.sections.structureLimits[structure]);
  }

  getStructureDetails(structure: number): StructureDetails {
    return this.detailRecords.getRecord(this.sections.structureDetails[structure]);
  }

  getStructureHours(structure: number): string | null {
    return this.texts.getRecord(this.getStructureDetails(structure).hoursText);
  }

  /** Returns the chunks whose bounding box intersects `bounds`. */
  findChunks({ west, south, east, north }: Bounds): Chunk[] {
    const { chunkEdges, chunkFirstPoints, edgePointStarts } = this.sections;
    const [minX, minY, maxX, maxY] = [west, south, east, north].map(degrees => degrees * COORDINATE_SCALE);
    return (this.chunkIndex?.search(minX, minY, maxX, maxY) ?? []).map(chunk => {
      const edge = chunkEdges[chunk];
      const firstPoint = chunkFirstPoints[chunk];
      return { edge, firstPoint, lastPoint: Math.min(firstPoint + CHUNK_SEGMENT_COUNT, edgePointStarts[edge + 1] - 1) };
    });
  }
}

export function readWaterways(networkDirectory: string): Waterways {
  const filePath = path.join(networkDirectory, WATERWAY_FILE_NAME);
  const { sections, loadRange } = openSectionFile(filePath, WATERWAY_LAYOUT, DEFERRED_SECTIONS);
  return new Waterways(sections, loadRange);
}
