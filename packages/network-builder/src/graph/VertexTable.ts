import type { LatLng } from '@keelway/domain/geo';
import type { Position } from 'geojson';

import { PairTable } from './PairTable';

/** Positions that are equal at OpenStreetMap's precision of 1e-7 degrees are one vertex. */
const VERTEX_SCALE = 1e7;

/** Gives each distinct position a consecutive index. */
export class VertexTable {
  private readonly pairs = new PairTable();

  get size(): number {
    return this.pairs.size;
  }

  /** Returns the index of the position, and adds it if it is new. */
  addVertex(position: Position): number {
    return this.pairs.addPair(Math.round(position[0] * VERTEX_SCALE), Math.round(position[1] * VERTEX_SCALE));
  }

  getPoint(vertex: number): LatLng {
    return { lat: this.pairs.getSecond(vertex) / VERTEX_SCALE, lon: this.pairs.getFirst(vertex) / VERTEX_SCALE };
  }
}
