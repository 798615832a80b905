import type { GridPoint } from '../../format/mesh/grid';
import type { MeshPoint } from '../../format/mesh/WaterMesh';
import type { SearchCosts } from '../../search/CostModel';
import type { Link } from '../../search/links';

/** The start or the end of a leg, with the ways from it into the line network and onto open water. */
export interface Terminal {
  position: GridPoint;
  links: Link[];
  water: { point: MeshPoint; cost: number } | null;
}

export interface MixedQuery {
  from: Terminal;
  to: Terminal;
  lineCosts: SearchCosts;
  waterCostPerM: number;
  isRowing: boolean;
  /** Only a cheaper path is of interest. */
  maxCost: number;
}

export interface SearchLimits {
  /** The heuristic's cost of a metre; the result is exact if no way is cheaper than this. */
  estimatePerM: number;
  maxVertexCount: number;
  /** Samples the portals sparsely, and stays on the trunk of the mesh except near the ends of the leg. */
  isCoarse: boolean;
}

/** A vertex of a path, and the arc or triangle by which the path gets there, in the direction of travel. */
export interface Hop {
  vertex: number;
  passage: number;
}

export interface SearchResult {
  /** False if the search stopped at `maxVertexCount`. */
  isComplete: boolean;
  cost: number;
  /** Empty if no path is cheaper than `maxCost`. */
  hops: Hop[];
}
