import type { Position } from 'geojson';

import type { LineAttributes } from '../tags/lineTags';
import { mergeAttributes, reverseAttributes } from './attributes';
import { PairTable } from './PairTable';
import { VertexTable } from './VertexTable';

/**
 * The waterway lines as straight segments between shared vertices. A segment that several lines draw, as in
 * overlapping extracts, is stored once.
 */
export class SegmentGraph {
  readonly vertices = new VertexTable();
  /** Each segment is the pair of its lower and its higher vertex index. */
  private readonly segments = new PairTable();
  /** Relative to the direction from the lower to the higher vertex. */
  private readonly segmentAttributes: LineAttributes[] = [];
  private readonly attributesByKey = new Map<string, LineAttributes>();
  private readonly reversedAttributes = new Map<LineAttributes, LineAttributes>();

  get segmentCount(): number {
    return this.segments.size;
  }

  addLine(coordinates: Position[], lineAttributes: LineAttributes): void {
    const attributes = this.internAttributes(lineAttributes);
    const vertices = coordinates.map(position => this.vertices.addVertex(position));
    for (let index = 1; index < vertices.length; index += 1) {
      const from = vertices[index - 1];
      const to = vertices[index];
      if (from < to) {
        this.addSegment(from, to, attributes);
      } else if (to < from) {
        this.addSegment(to, from, this.getReversed(attributes));
      }
    }
  }

  // An arc is a segment in one direction: `2 * segment` leaves its lower vertex, and `arc ^ 1` is the reverse.

  getArcTail(arc: number): number {
    return arc & 1 ? this.segments.getSecond(arc >> 1) : this.segments.getFirst(arc >> 1);
  }

  /** Successive arcs of one line have the same object. */
  getArcAttributes(arc: number): LineAttributes {
    const attributes = this.segmentAttributes[arc >> 1];
    return arc & 1 ? this.getReversed(attributes) : attributes;
  }

  private addSegment(lowVertex: number, highVertex: number, attributes: LineAttributes): void {
    const segment = this.segments.addPair(lowVertex, highVertex);
    const existing = this.segmentAttributes.at(segment) ?? attributes;
    this.segmentAttributes[segment] =
      existing === attributes ? attributes : this.internAttributes(mergeAttributes(existing, attributes));
  }

  private internAttributes(attributes: LineAttributes): LineAttributes {
    const key = JSON.stringify(attributes);
    const interned = this.attributesByKey.get(key) ?? attributes;
    this.attributesByKey.set(key, interned);
    return interned;
  }

  private getReversed(attributes: LineAttributes): LineAttributes {
    let reversed = this.reversedAttributes.get(attributes);
    if (reversed === undefined) {
      reversed = reverseAttributes(attributes);
      this.reversedAttributes.set(attributes, reversed).set(reversed, attributes);
    }
    return reversed;
  }
}
