import { type Bounds, decodePolyline, getBounds, getDistanceM, type LatLng } from '@keelway/domain/geo';
import type { ChartTile } from '@keelway/domain/offlinePack';
import type { Poi } from '@keelway/domain/places';

import type { MapViewport } from '../services/map';
import { getMetersPerPoint, growBounds } from './mapCamera';

/** Each shape is a native view, so only the largest are drawn. */
const MAX_SHAPE_COUNT_PER_KIND = 150;
const MIN_SHAPE_SIZE_POINTS = 4;
const MIN_VERTEX_SPACING_POINTS = 1.5;
/** The data has no widths, so every waterway is drawn as a typical canal. */
const WATERWAY_WIDTH_M = 60;
const WATERWAY_WIDTH_RANGE_POINTS = { min: 2, max: 28 };

/** A polygon's rings, or a single line. */
interface ChartShape {
  key: string;
  rings: LatLng[][];
}

interface IndexedShape extends ChartShape {
  bounds: Bounds;
  sizeM: number;
}

interface ChartShapes {
  tiles: ChartShape[];
  waters: ChartShape[];
  waterways: ChartShape[];
  waterwayWidth: number;
}

/** The route's own markers already show its locks and bridges. */
export function isServicePoi({ type }: Poi): boolean {
  return type !== 'lock' && type !== 'bridge';
}

function indexShapes(kind: string, shapes: LatLng[][][]): IndexedShape[] {
  return shapes
    .map((rings, index) => {
      const bounds = getBounds(rings[0]);
      const sizeM = getDistanceM({ lat: bounds.south, lon: bounds.west }, { lat: bounds.north, lon: bounds.east });
      return { key: `${kind}-${index}`, rings, bounds, sizeM };
    })
    .sort((first, second) => second.sizeM - first.sizeM);
}

function isIntersecting(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east && first.east >= second.west && first.south <= second.north && first.north >= second.south
  );
}

function thinPoints(points: LatLng[], spacingM: number): LatLng[] {
  const keptPoints = [points[0]];
  for (let index = 1; index < points.length; index += 1) {
    if (index === points.length - 1 || getDistanceM(keptPoints[keptPoints.length - 1], points[index]) >= spacingM) {
      keptPoints.push(points[index]);
    }
  }
  return keptPoints;
}

function getCorners({ west, south, east, north }: Bounds): LatLng[] {
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
  ];
}

/** Decodes a pack's chart once; `selectShapes` returns what is worth drawing around a viewport. */
export function createChartModel(chartTiles: readonly ChartTile[]): {
  selectShapes(viewport: MapViewport): ChartShapes;
} {
  const tiles = indexShapes(
    'tile',
    chartTiles.map(tile => [getCorners(tile.bounds)]),
  );
  const waters = indexShapes(
    'water',
    chartTiles.flatMap(tile => tile.waterPolygons.map(rings => rings.map(decodePolyline))),
  );
  const waterways = indexShapes(
    'waterway',
    chartTiles.flatMap(tile => tile.waterways.map(line => [decodePolyline(line)])),
  );

  return {
    selectShapes(viewport) {
      const bounds = growBounds(viewport.bounds, 0.25);
      const metersPerPoint = getMetersPerPoint(viewport);
      const spacingM = MIN_VERTEX_SPACING_POINTS * metersPerPoint;
      const selectVisible = (shapes: IndexedShape[]): ChartShape[] =>
        shapes
          .filter(
            shape => shape.sizeM >= MIN_SHAPE_SIZE_POINTS * metersPerPoint && isIntersecting(shape.bounds, bounds),
          )
          .slice(0, MAX_SHAPE_COUNT_PER_KIND)
          .map(({ key, rings }) => ({
            key,
            // Thinning reduces an island that is smaller than a point to two vertices.
            rings: rings
              .map(ring => thinPoints(ring, spacingM))
              .filter((ring, index) => index === 0 || ring.length > 2),
          }));
      const { min, max } = WATERWAY_WIDTH_RANGE_POINTS;
      return {
        tiles: selectVisible(tiles),
        waters: selectVisible(waters),
        waterways: selectVisible(waterways),
        waterwayWidth: Math.min(max, Math.max(min, WATERWAY_WIDTH_M / metersPerPoint)),
      };
    },
  };
}
