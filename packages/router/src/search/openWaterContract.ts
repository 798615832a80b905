import type { BoatProfile } from '@keelway/domain/boat';
import type { LatLng } from '@keelway/domain/geo';

// Open water takes part in the line network's search through these interfaces. A cost is in minutes, penalties
// included, and is at least the great-circle distance at cruise speed.

/** A position on open water. */
export interface WaterSnap {
  position: LatLng;
  /** Distance from the requested point; 0 when that point is inside the water. */
  gapM: number;
  /** The body of water, from 0 to `componentCount - 1`. */
  component: number;
}

/** A stretch of a route over open water with uniform attributes. */
export interface WaterPiece {
  kind: 'openWater';
  /** The final geometry: at least two points, the first being the last of the previous piece. */
  points: LatLng[];
  /** The indexes into `points` at which a new course is steered; the others only follow a great circle. */
  courseChangeIndexes: number[];
  name: string | null;
  isTidal: boolean;
  /** The bridges and cables passed, in order; `structure` is an index into the line network's structures. */
  crossings: { structure: number; offsetM: number }[];
}

/** The open-water part of one search's graph. Its arcs cost the same in both directions. */
export interface WaterGraph {
  /** Returns the node of a start or destination; called for both before any expansion. */
  addStop(snap: WaterSnap): number;
  /** Calls `relax` for each open-water arc of `node`, which is a node of this graph or one of the `joinNodes`. */
  expandNode(node: number, relax: (headNode: number, cost: number) => void): void;
  getNodePosition(node: number): LatLng;
  /** Turns a path of this graph's arcs, from one stop or join node to another, into geometry. */
  buildPieces(nodes: readonly number[]): WaterPiece[];
}

export interface WaterGraphOptions {
  boat: BoatProfile;
  /** The graph numbers its own nodes consecutively from here, as it reaches them. */
  firstNode: number;
  /** The cost of passing a structure of the line network; very large, but finite, when it blocks the boat. */
  getStructureCost(structure: number): number;
}

export interface OpenWater {
  readonly componentCount: number;
  /** The nodes of the line network at which a boat can enter open water. */
  readonly joinNodes: ArrayLike<number>;
  /** The component that each of the `joinNodes` enters. */
  readonly joinComponents: ArrayLike<number>;
  /** Returns the nearest position of each component within `maxGapM` of `point`. */
  snapPoint(point: LatLng, maxGapM: number): WaterSnap[];
  createGraph(options: WaterGraphOptions): WaterGraph;
}
