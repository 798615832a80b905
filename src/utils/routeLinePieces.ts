import {
  type Bounds,
  createLineSimplifier,
  getPointAtDistance,
  getRouteLine,
  isWithinBounds,
  type LatLng,
} from '@keelway/domain/geo';
import type { RouteResponse } from '@keelway/domain/route';

/** The casing repeats every vertex and each piece adds two, which keeps the total under 2,000 points. */
const MAX_VERTEX_COUNT = 750;
const MAX_RANGE_COUNT_PER_STYLE = 40;

export type LineStyle = 'waterway' | 'openWater' | 'blocked' | 'traveled';

interface LinePiece {
  style: LineStyle;
  points: LatLng[];
}

interface Range {
  startM: number;
  endM: number;
}

interface RouteLineModel {
  points: LatLng[];
  /** `metersPerPoint` sets the length over which a blocking structure is marked. The line up to `traveledM` is behind the boat. */
  getPieces(
    bounds: Bounds,
    zoom: number,
    metersPerPoint: number,
    traveledM?: number,
  ): { casing: LatLng[]; pieces: LinePiece[] };
}

const OBSTACLE_MARK_LENGTH_POINTS = 22;

/** Joins ranges that are at most `gapM` apart, doubling `gapM` until few enough remain. */
function mergeRanges(ranges: readonly Range[], gapM: number): Range[] {
  const merged: Range[] = [];
  for (const range of [...ranges].sort((first, second) => first.startM - second.startM)) {
    const last = merged.at(-1);
    if (last && range.startM - last.endM <= gapM) {
      last.endM = Math.max(last.endM, range.endM);
    } else {
      merged.push({ ...range });
    }
  }
  return merged.length > MAX_RANGE_COUNT_PER_STYLE ? mergeRanges(merged, gapM * 2) : merged;
}

function containsDistance(ranges: readonly Range[], distanceM: number): boolean {
  return ranges.some(range => range.startM <= distanceM && distanceM <= range.endM);
}

export function createRouteLineModel(response: RouteResponse): RouteLineModel {
  const { points, distancesM } = getRouteLine(response.encodedGeometry);
  const lengthM = distancesM[points.length - 1];
  // The rounded geometry is slightly longer or shorter than `distanceKm`.
  const metersPerKm = response.distanceKm > 0 ? lengthM / response.distanceKm : 0;
  const simplifier = createLineSimplifier(points);

  function toRange({ startKm, endKm }: { startKm: number; endKm: number }, marginM: number): Range {
    return {
      startM: Math.max(0, startKm * metersPerKm - marginM),
      endM: Math.min(lengthM, endKm * metersPerKm + marginM),
    };
  }

  return {
    points,
    getPieces(bounds, zoom, metersPerPoint, traveledM = 0) {
      const indexes = simplifier.selectIndexes(bounds, zoom, MAX_VERTEX_COUNT);
      const blockedRanges = mergeRanges(
        response.warnings
          .filter(
            warning =>
              warning.isBlocking && (warning.endKm > warning.startKm || isWithinBounds(warning.position, bounds)),
          )
          .map(warning =>
            toRange(warning, warning.endKm > warning.startKm ? 0 : OBSTACLE_MARK_LENGTH_POINTS * metersPerPoint),
          ),
        metersPerPoint,
      );
      const openWaterRanges = mergeRanges(
        response.segments.filter(segment => segment.kind === 'openWater').map(segment => toRange(segment, 0)),
        metersPerPoint,
      );
      const cutsM = [
        ...new Set([
          0,
          lengthM,
          Math.min(traveledM, lengthM),
          ...[...blockedRanges, ...openWaterRanges].flatMap(range => [range.startM, range.endM]),
        ]),
      ].sort((first, second) => first - second);

      function getStyle(distanceM: number): LineStyle {
        if (distanceM < traveledM) {
          return 'traveled';
        }
        if (containsDistance(blockedRanges, distanceM)) {
          return 'blocked';
        }
        return containsDistance(openWaterRanges, distanceM) ? 'openWater' : 'waterway';
      }

      const pieces = cutsM.slice(1).map((endM, cutIndex) => {
        const startM = cutsM[cutIndex];
        const innerIndexes = indexes.filter(index => distancesM[index] > startM && distancesM[index] < endM);
        return {
          style: getStyle((startM + endM) / 2),
          points: [
            getPointAtDistance(points, distancesM, startM),
            ...innerIndexes.map(index => points[index]),
            getPointAtDistance(points, distancesM, endM),
          ],
        };
      });
      return { casing: indexes.map(index => points[index]), pieces };
    },
  };
}
