import Flatbush from 'flatbush';

import { DisjointSets } from '../format/DisjointSets';
import { getGridDistanceM, getUnitsPerMeter, type GridPoint } from '../format/mesh/grid';
import type { Join } from '../format/mesh/openWaterFile';
import type { Waterways } from '../format/Waterways';

/** Looks up joins, and the components that lines and water bodies form through them. */
export class JoinIndex {
  readonly joinsByNode = new Map<number, Join>();
  readonly joinsByTriangle = new Map<number, Join[]>();
  /** Its elements are the line components, followed by the water bodies up to the last that has a join. */
  private readonly components: DisjointSets;
  private readonly joinedBodyCount: number;
  private readonly joinedComponents: Set<number>;
  private readonly spatialIndex: Flatbush | null = null;

  constructor(
    private readonly waterways: Waterways,
    private readonly joins: readonly Join[],
  ) {
    const { nodeCount, sections } = waterways;
    this.joinedBodyCount = joins.reduce((count, join) => Math.max(count, join.body + 1), 0);
    this.components = new DisjointSets(nodeCount + this.joinedBodyCount);
    this.spatialIndex = joins.length === 0 ? null : new Flatbush(joins.length);
    for (const join of joins) {
      const { node, point, body } = join;
      this.joinsByNode.set(node, join);
      this.joinsByTriangle.set(point.triangle, [...(this.joinsByTriangle.get(point.triangle) ?? []), join]);
      this.components.mergeSets(sections.nodeComponents[node], nodeCount + body);
      this.spatialIndex?.add(point.x, point.y);
    }
    this.spatialIndex?.finish();
    this.joinedComponents = new Set(joins.map(join => this.getBodyComponent(join.body)));
  }

  /** Maps a component of the line network alone to its component with open water. */
  getLineComponent(lineComponent: number): number {
    return this.components.findRoot(lineComponent);
  }

  getBodyComponent(body: number): number {
    const element = this.waterways.nodeCount + body;
    return body < this.joinedBodyCount ? this.components.findRoot(element) : element;
  }

  hasJoins(component: number): boolean {
    return this.joinedComponents.has(component);
  }

  /** Returns the distance to the nearest join, or `maxDistanceM` if none is nearer. */
  getJoinDistanceM(point: GridPoint, maxDistanceM: number): number {
    const [index] = this.spatialIndex?.neighbors(point.x, point.y, 1, maxDistanceM * getUnitsPerMeter(point.y)) ?? [];
    return index === undefined ? maxDistanceM : getGridDistanceM(point, this.joins[index].point);
  }
}
