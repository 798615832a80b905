import FlatQueue from 'flatqueue';

import type { Waterways } from '../format/Waterways';

/** The parent of a node at which a search starts. */
export const NO_ARC = -1;

/** The labels and queue of one search direction. Its arrays are reused, and cleared by the nodes that were reached. */
export class Frontier {
  /** `Infinity` for a node that has not been reached. */
  readonly costs: Float64Array;
  /** The arc by which the search reached each node. */
  readonly parentArcs: Int32Array;
  readonly queue: FlatQueue<number>;
  private readonly reachedNodes: Uint32Array;
  private reachedCount = 0;

  constructor({ nodeCount, edgeCount }: Waterways) {
    // A search queues the two ends of its first edge, and then each arc at most once.
    this.queue = new FlatQueue(2 + 2 * edgeCount);
    this.costs = new Float64Array(nodeCount).fill(Infinity);
    this.parentArcs = new Int32Array(nodeCount);
    this.reachedNodes = new Uint32Array(nodeCount);
  }

  clear(): void {
    for (let index = 0; index < this.reachedCount; index += 1) {
      this.costs[this.reachedNodes[index]] = Infinity;
    }
    this.reachedCount = 0;
    this.queue.clear();
  }

  /** Records a way to `node`; returns whether it is the cheapest so far. */
  relaxNode(node: number, cost: number, parentArc: number): boolean {
    if (cost >= this.costs[node]) {
      return false;
    }
    if (this.costs[node] === Infinity) {
      this.reachedNodes[this.reachedCount] = node;
      this.reachedCount += 1;
    }
    this.costs[node] = cost;
    this.parentArcs[node] = parentArc;
    return true;
  }

  /** Returns a lower bound on the cost of the nodes that remain to be settled. */
  getMinCost(): number {
    return this.queue.length > 0 ? this.queue.values[0] : Infinity;
  }
}
