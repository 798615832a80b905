import type { LatLng } from '@keelway/domain/geo';
import type { StructureLimits, WaterwayLimits } from '@keelway/domain/navigability';

/** What is known about an edge, independent of any boat. Directions are relative to the order of its coordinates. */
export interface EdgeFacts extends WaterwayLimits {
  /** Positive from `fromNode` to `toNode`. */
  flowKmh: number;
  flowSource: 'none' | 'mapped' | 'typical';
  speedLimitKmh: number | null;
  direction: 'both' | 'forward' | 'backward';
  isTidal: boolean;
  /** The edge crosses open water, as beneath a bridge over a strait, and is reported as such. */
  isOpenWater?: boolean;
}

/** A line between two nodes. Loops and parallel edges are allowed. Edges connect only through equal node indexes. */
export interface EdgeModel {
  fromNode: number;
  toNode: number;
  /** At least two points, flattened as lon, lat, lon, lat, and so on; the first and last are the nodes' positions. */
  coordinates: ArrayLike<number>;
  name: string | null;
  facts: EdgeFacts;
}

/**
 * The part of an edge that a structure occupies, in metres from the edge's first coordinate (by `getHaversineM`).
 * A bridge, cable or lock point has `startM === endM`; a lock chamber or tunnel has a length.
 * A point at either end of an edge is on that node, and the writer applies it to every edge of the node.
 */
export interface StructureExtent {
  edgeIndex: number;
  startM: number;
  endM: number;
}

export interface StructureModel {
  limits: StructureLimits;
  name: string | null;
  position: LatLng;
  /** The `opening_hours` text as tagged. */
  hours: string | null;
  vhf: string | null;
  /** A route that follows several of these in a row passes the structure once. Empty for a structure over open water. */
  extents: StructureExtent[];
}

/** The line network. It has no edge across a weir, dam, waterfall or culvert. */
export interface WaterwayModel {
  /** Node indexes are 0 to `nodeCount - 1`. */
  nodeCount: number;
  edges: readonly EdgeModel[];
  /** A structure keeps its index in the written file. */
  structures: readonly StructureModel[];
}

/** The facts of an edge with no tags; spread it and override what is known. */
export const UNKNOWN_EDGE_FACTS: EdgeFacts = {
  motorboatAccess: 'unknown',
  canoeAccess: 'unknown',
  maxDraftM: null,
  hasCemtDepth: false,
  maxWidthM: null,
  maxLengthM: null,
  clearanceM: null,
  flowKmh: 0,
  flowSource: 'none',
  speedLimitKmh: null,
  direction: 'both',
  isTidal: false,
};
