import { getExposureFactor } from './exposure';
import type { Hop, MixedQuery, SearchLimits, SearchResult, Terminal } from './query';
import type { Labels, SearchSpace } from './SearchSpace';
import { MAX_VERTEX_COUNT, VertexKind, type Vertices, type WaterPoint } from './Vertices';

/** The parent of a vertex at which a search starts, and the passage between a node and its join. */
const NONE = -1;

/** Changing between a line and open water costs as much as this distance, so routes do not cut every bend. */
export const TRANSFER_DISTANCE_M = 150;
/** A narrow gap's surcharge applies to this much of the way on each side of it. */
const MAX_NARROW_LENGTH_M = 400;
/** A coarse search may leave the trunk within this distance of its own end of the leg. */
const OFF_TRUNK_RADIUS_M = 30_000;
/** Makes water that is closed to the boat cost more than any detour. */
const DENIED_ACCESS_FACTOR = 10_000;
/** Exceeds the number of vertices that one expansion can add. */
const VERTEX_RESERVE = 100_000;

const { node: NODE, sample: SAMPLE } = VertexKind;

/**
 * One bidirectional A* over the line network and the mesh, with averaged potentials. Searching from both ends keeps
 * it from flooding the sea when one end lies behind a blocking obstacle.
 */
export class MixedSearch {
  private readonly vertices: Vertices;
  /** The vertices of `from` and `to`, with the triangle of each that is on open water. */
  private readonly terminals: { vertex: number; triangle: number }[];
  private labeledCount = 0;
  private bestCost: number;
  private meetingVertex = NONE;

  constructor(
    private readonly space: SearchSpace,
    private readonly query: MixedQuery,
    private readonly limits: SearchLimits,
  ) {
    this.vertices = space.vertices;
    this.vertices.clear(limits.isCoarse);
    this.bestCost = query.maxCost;
    this.terminals = [query.from, query.to].map(({ position, water }) => {
      const point = water?.point ?? { x: position.x, y: position.y, triangle: NONE };
      return { vertex: this.vertices.addPoint(point), triangle: point.triangle };
    });
  }

  run(): SearchResult {
    const { forward, backward } = this.space;
    const maxVertexCount = Math.min(this.limits.maxVertexCount, MAX_VERTEX_COUNT - VERTEX_RESERVE);
    this.space.blockFilter.startSearch([...this.query.from.links, ...this.query.to.links]);
    this.seed(forward, this.query.from);
    this.seed(backward, this.query.to);
    let isComplete = true;
    while (
      isComplete &&
      (forward.queue.peekValue() ?? Infinity) + (backward.queue.peekValue() ?? Infinity) < this.bestCost
    ) {
      this.settleNextVertex(forward.queue.length <= backward.queue.length ? forward : backward);
      isComplete = this.vertices.count < maxVertexCount;
    }
    return { isComplete, cost: this.bestCost, hops: this.meetingVertex === NONE ? [] : this.listHops() };
  }

  private seed(labels: Labels, { links, water }: Terminal): void {
    labels.queue.clear();
    for (const { node, cost } of links) {
      this.relax(labels, this.vertices.getNodeVertex(node), cost, NONE, NONE);
    }
    if (water !== null) {
      this.relax(labels, this.terminals[labels.reversal].vertex, water.cost, NONE, NONE);
    }
  }

  private labelNewVertices(): void {
    const { forward, backward, potentials } = this.space;
    const [start, end] = this.terminals;
    for (; this.labeledCount < this.vertices.count; this.labeledCount += 1) {
      const vertex = this.labeledCount;
      const differenceM =
        this.vertices.getDistanceM(vertex, end.vertex) - this.vertices.getDistanceM(vertex, start.vertex);
      potentials[vertex] = (differenceM * this.limits.estimatePerM) / 2;
      forward.costs[vertex] = backward.costs[vertex] = Infinity;
      forward.isSettled[vertex] = backward.isSettled[vertex] = 0;
    }
  }

  private relax(labels: Labels, vertex: number, cost: number, parent: number, passage: number): void {
    if (vertex >= this.labeledCount) {
      this.labelNewVertices();
    }
    if (cost >= labels.costs[vertex] || labels.isSettled[vertex] === 1) {
      return;
    }
    const { forward, backward, potentials } = this.space;
    labels.costs[vertex] = cost;
    labels.parents[vertex] = parent;
    labels.passages[vertex] = passage;
    labels.queue.push(vertex, labels === forward ? cost + potentials[vertex] : cost - potentials[vertex]);
    const totalCost = forward.costs[vertex] + backward.costs[vertex];
    if (totalCost < this.bestCost) {
      this.bestCost = totalCost;
      this.meetingVertex = vertex;
    }
  }

  private settleNextVertex(labels: Labels): void {
    const vertex = labels.queue.pop();
    if (vertex === undefined || labels.isSettled[vertex] === 1) {
      return;
    }
    labels.isSettled[vertex] = 1;
    const kind = this.vertices.kinds[vertex];
    const subject = this.vertices.subjects[vertex];
    if (kind === SAMPLE) {
      this.leaveSample(labels, vertex, subject);
    } else if (kind === NODE) {
      this.leaveNode(labels, vertex, subject);
    } else {
      this.leavePoint(labels, vertex, this.vertices.points[subject]);
    }
  }

  /** A shortest path never turns back at a portal, but a rowing boat does, to follow the shore of a bay. */
  private leaveSample(labels: Labels, vertex: number, halfedge: number): void {
    const passage = labels.passages[vertex];
    this.crossTriangle(labels, vertex, (passage === halfedge >> 2 ? this.space.mesh.getTwin(halfedge) : halfedge) >> 2);
    if (this.query.isRowing) {
      this.crossTriangle(labels, vertex, passage);
    }
  }

  /** A path that reaches a join over water takes the line there, and one that reaches it by line takes the water. */
  private leavePoint(labels: Labels, vertex: number, { point, join }: WaterPoint): void {
    if (labels.passages[vertex] === NONE) {
      this.space.mesh.loadTriangle(point.triangle);
      this.crossTriangle(labels, vertex, point.triangle);
    } else if (join !== null) {
      this.transfer(labels, vertex, this.vertices.getNodeVertex(join.node));
    }
  }

  private leaveNode(labels: Labels, vertex: number, node: number): void {
    const { nodeArcStarts, nodeArcs, arcHeads } = this.space.waterways.sections;
    for (let slot = nodeArcStarts[node]; slot < nodeArcStarts[node + 1]; slot += 1) {
      const head = arcHeads[nodeArcs[slot]];
      if (this.space.blockFilter.admitsNode(head)) {
        const arc = nodeArcs[slot] ^ labels.reversal;
        const cost = labels.costs[vertex] + this.query.lineCosts.getArcCost(arc);
        this.relax(labels, this.vertices.getNodeVertex(head), cost, vertex, arc);
      }
    }
    const join = this.space.joins.joinsByNode.get(node);
    if (join !== undefined) {
      this.transfer(labels, vertex, this.vertices.getJoinVertex(join));
    }
  }

  private transfer(labels: Labels, from: number, to: number): void {
    this.relax(labels, to, labels.costs[from] + TRANSFER_DISTANCE_M * this.query.waterCostPerM, from, NONE);
  }

  private crossTriangle(labels: Labels, from: number, triangle: number): void {
    const { vertices } = this;
    const { mesh, joins } = this.space;
    const ownHalfedge = vertices.kinds[from] === SAMPLE ? vertices.subjects[from] : NONE;
    const staysOnTrunk =
      this.limits.isCoarse &&
      mesh.isTrunk(triangle) &&
      vertices.getDistanceM(from, this.terminals[labels.reversal].vertex) > OFF_TRUNK_RADIUS_M;
    for (let halfedge = 4 * triangle; halfedge < 4 * triangle + 3; halfedge += 1) {
      const twin = mesh.isShore(halfedge) ? NONE : mesh.getTwin(halfedge);
      if (
        twin !== NONE &&
        halfedge !== ownHalfedge &&
        twin !== ownHalfedge &&
        (!staysOnTrunk || mesh.isTrunk(twin >> 2))
      ) {
        const first = vertices.getFirstSample(halfedge, twin);
        for (let sample = first; sample < first + vertices.sampleCounts[first]; sample += 1) {
          this.relaxOverWater(labels, from, sample, triangle);
        }
      }
    }
    const triangleJoins = joins.joinsByTriangle.get(triangle);
    if (triangleJoins !== undefined) {
      triangleJoins.forEach(join => this.relaxOverWater(labels, from, vertices.getJoinVertex(join), triangle));
    }
    const goal = this.terminals[1 - labels.reversal];
    if (goal.triangle === triangle) {
      this.relaxOverWater(labels, from, goal.vertex, triangle);
    }
  }

  private relaxOverWater(labels: Labels, from: number, to: number, triangle: number): void {
    const { vertices, query } = this;
    const { mesh } = this.space;
    const lengthM = vertices.getDistanceM(from, to);
    const surcharge = (vertices.surcharges[from] + vertices.surcharges[to]) / 2;
    const exposureFactor = query.isRowing
      ? getExposureFactor(mesh, triangle, vertices.getGridPoint(from), vertices.getGridPoint(to))
      : 1;
    const factor = mesh.deniesAccess(triangle, query.isRowing) ? DENIED_ACCESS_FACTOR : exposureFactor;
    const weightedM = lengthM * factor + Math.min(lengthM, MAX_NARROW_LENGTH_M) * surcharge;
    this.relax(labels, to, labels.costs[from] + weightedM * query.waterCostPerM, from, triangle);
  }

  private listHops(): Hop[] {
    const { forward, backward } = this.space;
    const hops = [];
    for (let vertex = this.meetingVertex; vertex !== NONE; vertex = forward.parents[vertex]) {
      hops.push({ vertex, passage: forward.passages[vertex] });
    }
    hops.reverse();
    for (let vertex = this.meetingVertex; backward.parents[vertex] !== NONE; vertex = backward.parents[vertex]) {
      hops.push({ vertex: backward.parents[vertex], passage: backward.passages[vertex] });
    }
    return hops;
  }
}
