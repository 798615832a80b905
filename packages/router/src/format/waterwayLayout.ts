import type { LatLng } from '@keelway/domain/geo';

import type { Sections } from './sections';

export const WATERWAY_FILE_NAME = 'waterways.bin';

/** Stored coordinates are integers in units of 1e-7 degrees. */
export const COORDINATE_SCALE = 1e7;

/** The spatial index has one box for each run of up to this many line segments of an edge. */
export const CHUNK_SEGMENT_COUNT = 64;

/** Two offsets on an edge that differ by no more than this are the same position. */
export const OFFSET_TOLERANCE_M = 0.5;

export const NO_NODE = -1;

/** The fields of a structure that no search reads. */
export interface StructureDetails {
  name: string | null;
  position: LatLng;
  /** Index into `texts`. */
  hoursText: number;
  vhf: string | null;
}

// An arc is an edge in one direction: `2 * edge` runs forward and `2 * edge + 1` backward, so `arc ^ 1` reverses it.
// A `...Starts` section has one more element than its subject, and element i + 1 is the end of range i.
export const WATERWAY_LAYOUT = {
  /** lon, lat of each node. */
  nodeCoordinates: Int32Array,
  /** Connected components, ignoring one-way rules. */
  nodeComponents: Uint32Array,
  /** In a dead-end tree, the neighbour that leads out of it; otherwise `NO_NODE`. */
  nodeExits: Int32Array,
  /** The biconnected block of each node; a cut node belongs to the one nearest to the root of its component. */
  nodeBlocks: Uint32Array,
  /** The cut node through which each block is reached from the root; `NO_NODE` for the root. */
  blockExits: Int32Array,
  nodeArcStarts: Uint32Array,
  /** The arcs that leave each node. */
  nodeArcs: Uint32Array,
  /** The node that each arc leads to. */
  arcHeads: Uint32Array,

  edgeLengthsM: Float32Array,
  /** Index into `factRecords`. */
  edgeFacts: Uint32Array,
  /** Index into `texts`. */
  edgeNames: Uint32Array,
  edgePointStarts: Uint32Array,
  edgeExtentStarts: Uint32Array,
  /** lon, lat of each point. */
  pointCoordinates: Int32Array,

  /** Extents are sorted by edge and then by start offset. */
  extentStructures: Uint32Array,
  extentStartsM: Float32Array,
  extentEndsM: Float32Array,
  /** The fraction of its structure's cost that an extent carries; the shares of one passage add up to 1. */
  extentShares: Float64Array,

  /** Index into `limitRecords`. */
  structureLimits: Uint32Array,
  /** Index into `detailRecords`. */
  structureDetails: Uint32Array,

  chunkEdges: Uint32Array,
  chunkFirstPoints: Uint32Array,
  /** A serialized flatbush index of the chunks; empty without edges. */
  chunkIndex: Uint8Array,

  factRecords: Uint8Array,
  limitRecords: Uint8Array,
  detailRecords: Uint8Array,
  texts: Uint8Array,
};

export type WaterwaySections = Sections<typeof WATERWAY_LAYOUT>;
