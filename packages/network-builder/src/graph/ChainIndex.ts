import { type Bounds, getBounds, type LatLng, padBounds, projectOntoSegment } from '@keelway/domain/geo';
import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { getFlatBounds, getFlatPoint } from '../geometry/flatCoordinates';
import { areBoundsIntersecting, convertToLatLng, getPathBounds, isInsideRings, listPaths } from '../geometry/positions';
import { findIntersection } from '../geometry/segments';
import type { SimpleGeometry } from '../input/sourceFeature';
import { ChainItems } from './ChainItems';
import {
  type Chain,
  type ChainLocation,
  type ChainRange,
  getJunction,
  getLocationPoint,
  getRangeMiddle,
  OFFSET_TOLERANCE_M,
} from './chains';

/** A bridge, cable or lock point attaches to the nearest line within this distance. */
export const ATTACHMENT_RADIUS_M = 25;
/** A weir, gate or sill this close to a line is on it. One farther away is taken to be in the bank. */
export const ON_LINE_RADIUS_M = 2;

/** The index has one box for each run of up to this many segments. */
const CHUNK_SEGMENT_COUNT = 16;

type SegmentVisitor = (chain: Chain, segment: number, from: LatLng, to: LatLng) => void;

function createLocation(chain: Chain, segment: number, fraction: number): ChainLocation {
  const { offsetsM } = chain;
  return { chain, offsetM: offsetsM[segment] + fraction * (offsetsM[segment + 1] - offsetsM[segment]) };
}

function isSameLocation(first: ChainLocation, second: ChainLocation): boolean {
  const junction = getJunction(first);
  return junction
    ? junction === getJunction(second)
    : first.chain === second.chain && Math.abs(first.offsetM - second.offsetM) <= OFFSET_TOLERANCE_M;
}

/** Finds where points, lines and areas meet the chains. */
export class ChainIndex {
  private readonly chunks: { chain: Chain; firstSegment: number; endSegment: number }[] = [];
  private readonly tree: Flatbush | null = null;

  constructor(readonly chains: readonly Chain[]) {
    for (const chain of chains) {
      const segmentCount = chain.offsetsM.length - 1;
      for (let firstSegment = 0; firstSegment < segmentCount; firstSegment += CHUNK_SEGMENT_COUNT) {
        this.chunks.push({
          chain,
          firstSegment,
          endSegment: Math.min(firstSegment + CHUNK_SEGMENT_COUNT, segmentCount),
        });
      }
    }
    if (this.chunks.length === 0) {
      return;
    }
    this.tree = new Flatbush(this.chunks.length);
    for (const { chain, firstSegment, endSegment } of this.chunks) {
      const bounds = getFlatBounds(chain.coordinates, firstSegment, endSegment + 1);
      this.tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
    }
    this.tree.finish();
  }

  /** Returns false only if no chain touches `bounds`. */
  hasChainNear(bounds: Bounds): boolean {
    const { west, south, east, north } = padBounds(bounds, OFFSET_TOLERANCE_M);
    return this.tree !== null && this.tree.search(west, south, east, north).length > 0;
  }

  /** Returns the nearest location within `radiusM` of `point`; null if there is none. */
  findNearest(point: LatLng, radiusM: number): ChainLocation | null {
    let nearest: ChainLocation | null = null;
    let nearestDistanceM = radiusM;
    this.visitSegments(padBounds(getBounds([point]), radiusM), (chain, segment, from, to) => {
      const { fraction, offsetM: distanceM } = projectOntoSegment(point, from, to);
      if (distanceM <= nearestDistanceM) {
        nearest = createLocation(chain, segment, fraction);
        nearestDistanceM = distanceM;
      }
    });
    return nearest;
  }

  /** Returns each location at which one of `paths` crosses or touches a chain. A junction is listed once. */
  findCrossings(paths: Position[][]): ChainLocation[] {
    const crossings: ChainLocation[] = [];
    for (const points of paths.map(path => path.map(convertToLatLng))) {
      for (let index = 1; index < points.length; index += 1) {
        const [start, end] = [points[index - 1], points[index]];
        this.visitSegments(padBounds(getBounds([start, end]), OFFSET_TOLERANCE_M), (chain, segment, from, to) => {
          const fraction = findIntersection(from, to, start, end);
          const location = fraction === null ? null : createLocation(chain, segment, fraction);
          if (location && !crossings.some(crossing => isSameLocation(crossing, location))) {
            crossings.push(location);
          }
        });
      }
    }
    return crossings;
  }

  /** Returns the nearest location within `radiusM` of a point, or the crossings of any other geometry. */
  locateGeometry(geometry: SimpleGeometry, radiusM: number): ChainLocation[] {
    if (geometry.type !== 'Point') {
      return this.findCrossings(listPaths(geometry));
    }
    const location = this.findNearest(convertToLatLng(geometry.coordinates), radiusM);
    return location === null ? [] : [location];
  }

  /** Returns the parts of the chains that lie inside the polygon `rings`. */
  findRangesInside(rings: Position[][]): ChainRange[] {
    const chains = new Set<Chain>();
    this.visitSegments(getPathBounds(rings[0]), chain => chains.add(chain));
    const crossings = new ChainItems(chains.size === 0 ? [] : this.findCrossings(rings));
    return [...chains].flatMap(chain => {
      const offsetsM = [0, ...crossings.getItems(chain).map(crossing => crossing.offsetM), chain.lengthM];
      offsetsM.sort((first, second) => first - second);
      return offsetsM
        .slice(1)
        .map((endM, index) => ({ chain, startM: offsetsM[index], endM }))
        .filter(range => range.endM - range.startM > OFFSET_TOLERANCE_M)
        .filter(range => isInsideRings(getLocationPoint(getRangeMiddle(range)), rings));
    });
  }

  /** Visits each segment whose box intersects `bounds`. */
  private visitSegments(bounds: Bounds, visit: SegmentVisitor): void {
    for (const chunkIndex of this.tree?.search(bounds.west, bounds.south, bounds.east, bounds.north) ?? []) {
      const { chain, firstSegment, endSegment } = this.chunks[chunkIndex];
      for (let segment = firstSegment; segment < endSegment; segment += 1) {
        if (areBoundsIntersecting(getFlatBounds(chain.coordinates, segment, segment + 2), bounds)) {
          visit(chain, segment, getFlatPoint(chain.coordinates, segment), getFlatPoint(chain.coordinates, segment + 1));
        }
      }
    }
  }
}
