import { EARTH_RADIUS_M } from '@keelway/domain/geo';

import { getIsometricLatitude, GRID_SIZE, type GridPoint } from '../../format/mesh/grid';
import type { Join } from '../../format/mesh/openWaterFile';
import type { MeshPoint, WaterMesh } from '../../format/mesh/WaterMesh';
import { reserveArray } from '../../format/reserveArray';
import { COORDINATE_SCALE } from '../../format/waterwayLayout';
import type { Waterways } from '../../format/Waterways';
import { getPortal, type Portal, STAND_OFF_M } from '../portal';

export const MAX_VERTEX_COUNT = 3_000_000;

/** A portal has one sample up to `singleM` of usable length, and else two and one more for each `spacingM`. */
const FINE_SAMPLING = { singleM: STAND_OFF_M, spacingM: 1500, maxCount: 6 };
const COARSE_SAMPLING = { singleM: 8000, spacingM: 30_000, maxCount: 3 };
type Sampling = typeof FINE_SAMPLING;

/** The extra cost in a narrow gap, as a fraction of the distance: this much at half the width that has room. */
const NARROW_SURCHARGE = 0.15;
const MAX_NARROW_SURCHARGE = 1;

const RADIUS_M = EARTH_RADIUS_M;
const RADIANS_PER_UNIT = (2 * Math.PI) / GRID_SIZE;
const RADIANS_PER_COORDINATE = Math.PI / 180 / COORDINATE_SCALE;

/** A node of the line network, a point on open water (a join or an end of the leg), or a sample of a portal. */
export const VertexKind = { node: 0, point: 1, sample: 2 } as const;

export interface WaterPoint {
  point: MeshPoint;
  join: Join | null;
}

function listSampleFractions(
  { lengthM, minFraction, maxFraction, isRightOnShore, isLeftOnShore }: Portal,
  sampling: Sampling,
): number[] {
  const usableM = (maxFraction - minFraction) * lengthM;
  if (usableM < sampling.singleM) {
    return [(minFraction + maxFraction) / 2];
  }
  const count = Math.min(sampling.maxCount, Math.round(usableM / sampling.spacingM) + 2);
  // Routes turn near the shore, so a sample sits there; at an open corner, the next portal continues the spacing.
  const first = isRightOnShore ? minFraction : (maxFraction - minFraction) / (2 * count);
  const last = isLeftOnShore ? maxFraction : 1 - (maxFraction - minFraction) / (2 * count);
  const fractions = [];
  for (let index = 0; index < count; index += 1) {
    fractions.push(first + ((last - first) * index) / (count - 1));
  }
  return fractions;
}

/** The vertices that one search has met, numbered in that order. The samples of a portal are consecutive. */
export class Vertices {
  count = 0;
  readonly kinds = reserveArray(Uint8Array, MAX_VERTEX_COUNT);
  /** The node, the index into `points`, or the halfedge. */
  readonly subjects = reserveArray(Int32Array, MAX_VERTEX_COUNT);
  /** For a sample: its position on the halfedge, the size of its portal's group, and the surcharge of a narrow gap. */
  readonly fractions = reserveArray(Float32Array, MAX_VERTEX_COUNT);
  readonly sampleCounts = reserveArray(Uint8Array, MAX_VERTEX_COUNT);
  readonly surcharges = reserveArray(Float32Array, MAX_VERTEX_COUNT);
  readonly points: WaterPoint[] = [];
  /** x, y and z of each vertex on the unit sphere. */
  private readonly vectors = reserveArray(Float64Array, 3 * MAX_VERTEX_COUNT);
  // An element of these arrays is valid only if the vertex that it names has that subject, so they need no clearing.
  private readonly verticesByNode: Int32Array;
  private readonly verticesByHalfedge: Int32Array;
  private readonly verticesByJoin = new Map<Join, number>();
  private sampling = FINE_SAMPLING;

  constructor(
    private readonly mesh: WaterMesh,
    private readonly waterways: Waterways,
  ) {
    this.verticesByNode = new Int32Array(waterways.nodeCount);
    this.verticesByHalfedge = reserveArray(Int32Array, 4 * mesh.triangleCount);
  }

  clear(isCoarse: boolean): void {
    this.sampling = isCoarse ? COARSE_SAMPLING : FINE_SAMPLING;
    this.count = 0;
    this.points.length = 0;
    this.verticesByJoin.clear();
  }

  getNodeVertex(node: number): number {
    if (!this.hasSubject(this.verticesByNode[node], VertexKind.node, node)) {
      const { nodeCoordinates } = this.waterways.sections;
      const lat = nodeCoordinates[2 * node + 1] * RADIANS_PER_COORDINATE;
      const lon = nodeCoordinates[2 * node] * RADIANS_PER_COORDINATE;
      this.verticesByNode[node] = this.addVertex(VertexKind.node, node, lon, Math.sin(lat), Math.cos(lat));
    }
    return this.verticesByNode[node];
  }

  getJoinVertex(join: Join): number {
    const vertex = this.verticesByJoin.get(join) ?? this.addPoint(join.point, join);
    this.verticesByJoin.set(join, vertex);
    return vertex;
  }

  addPoint(point: MeshPoint, join: Join | null = null): number {
    return this.addGridVertex(VertexKind.point, this.points.push({ point, join }) - 1, point.x, point.y);
  }

  /** Returns the first sample of the portal between `halfedge` and `twin`. */
  getFirstSample(halfedge: number, twin: number): number {
    const subject = Math.min(halfedge, twin);
    if (!this.hasSubject(this.verticesByHalfedge[subject], VertexKind.sample, subject)) {
      this.verticesByHalfedge[subject] = this.count;
      this.addSamples(subject);
    }
    return this.verticesByHalfedge[subject];
  }

  /** Returns the position of a point or a sample. */
  getGridPoint(vertex: number): GridPoint {
    const subject = this.subjects[vertex];
    if (this.kinds[vertex] === VertexKind.point) {
      return this.points[subject].point;
    }
    const start = this.mesh.getStart(subject);
    const end = this.mesh.getEnd(subject);
    const fraction = this.fractions[vertex];
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  }

  /** The great-circle distance, from the chord and the first two terms of the arcsine's series. */
  getDistanceM(first: number, second: number): number {
    const { vectors } = this;
    const deltaX = vectors[3 * first] - vectors[3 * second];
    const deltaY = vectors[3 * first + 1] - vectors[3 * second + 1];
    const deltaZ = vectors[3 * first + 2] - vectors[3 * second + 2];
    const squaredChord = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
    return RADIUS_M * Math.sqrt(squaredChord) * (1 + squaredChord / 24);
  }

  private hasSubject(vertex: number, kind: number, subject: number): boolean {
    return vertex < this.count && this.subjects[vertex] === subject && this.kinds[vertex] === kind;
  }

  private addSamples(halfedge: number): void {
    const portal = getPortal(this.mesh, halfedge);
    const { right, left, lengthM, isNarrow } = portal;
    const surcharge = isNarrow
      ? Math.min(MAX_NARROW_SURCHARGE, NARROW_SURCHARGE * ((2 * STAND_OFF_M) / lengthM - 1))
      : 0;
    const fractions = listSampleFractions(portal, this.sampling);
    for (const fraction of fractions) {
      const x = right.x + (left.x - right.x) * fraction;
      const vertex = this.addGridVertex(VertexKind.sample, halfedge, x, right.y + (left.y - right.y) * fraction);
      this.fractions[vertex] = fraction;
      this.sampleCounts[vertex] = fractions.length;
      this.surcharges[vertex] = surcharge;
    }
  }

  private addGridVertex(kind: number, subject: number, x: number, y: number): number {
    const exponential = Math.exp(getIsometricLatitude(y));
    const cosine = 2 / (exponential + 1 / exponential);
    return this.addVertex(kind, subject, x * RADIANS_PER_UNIT - Math.PI, exponential * cosine - 1, cosine);
  }

  private addVertex(kind: number, subject: number, lon: number, latSine: number, latCosine: number): number {
    const vertex = this.count;
    this.count += 1;
    this.kinds[vertex] = kind;
    this.subjects[vertex] = subject;
    this.surcharges[vertex] = 0;
    this.vectors[3 * vertex] = latCosine * Math.cos(lon);
    this.vectors[3 * vertex + 1] = latCosine * Math.sin(lon);
    this.vectors[3 * vertex + 2] = latSine;
    return vertex;
  }
}
