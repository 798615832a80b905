import FlatQueue from 'flatqueue';

import type { WaterMesh } from '../../format/mesh/WaterMesh';
import { reserveArray } from '../../format/reserveArray';
import type { Waterways } from '../../format/Waterways';
import { BlockFilter } from '../../search/BlockFilter';
import type { JoinIndex } from '../JoinIndex';
import { MAX_VERTEX_COUNT, Vertices } from './Vertices';

/** The labels and the queue of one search direction. */
export class Labels {
  readonly costs = reserveArray(Float64Array, MAX_VERTEX_COUNT);
  readonly parents = reserveArray(Int32Array, MAX_VERTEX_COUNT);
  /** The arc or the triangle by which the search got from the parent to the vertex. */
  readonly passages = reserveArray(Int32Array, MAX_VERTEX_COUNT);
  readonly isSettled = reserveArray(Uint8Array, MAX_VERTEX_COUNT);
  readonly queue = new FlatQueue<number>();

  /** `reversal` is 1 for the backward search, in which the boat travels each arc in reverse. */
  constructor(readonly reversal: 0 | 1) {}
}

/** The state that searches share; its arrays are too large to allocate for each. */
export class SearchSpace {
  readonly vertices: Vertices;
  readonly blockFilter: BlockFilter;
  readonly forward = new Labels(0);
  readonly backward = new Labels(1);
  readonly potentials = reserveArray(Float64Array, MAX_VERTEX_COUNT);

  constructor(
    readonly mesh: WaterMesh,
    readonly waterways: Waterways,
    readonly joins: JoinIndex,
  ) {
    this.vertices = new Vertices(mesh, waterways);
    this.blockFilter = new BlockFilter(waterways, joins.joinsByNode.keys());
  }
}
