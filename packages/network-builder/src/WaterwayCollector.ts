import { isDeepStrictEqual } from 'node:util';

import type { Bounds } from '@keelway/domain/geo';
import type { LineString, Position } from 'geojson';
import { clipPolyline } from 'lineclip';

import { applyTypicalFlow } from './flow/typicalFlow';
import { getAreaRings, getPathBounds } from './geometry/positions';
import { SegmentGraph } from './graph/SegmentGraph';
import { VertexTable } from './graph/VertexTable';
import { isClosedLine, type SimpleGeometry } from './input/sourceFeature';
import { type LimitSite, readLimitSite } from './structures/limitSites';
import { LockFeatures } from './structures/LockFeatures';
import { type OverheadFeature, readOverheadFeatures } from './structures/OverheadFeature';
import { isProhibitedArea } from './tags/access';
import { isAreaOutline, readLineAttributes } from './tags/lineTags';
import type { TagReader } from './tags/TagReader';

/** Keeps, from the stream of features, the lines and everything that stands on or across them. */
export class WaterwayCollector {
  readonly graph = new SegmentGraph();
  readonly locks = new LockFeatures();
  readonly limitSites: LimitSite[] = [];
  readonly overheads: OverheadFeature[] = [];
  /** Weirs, dams and waterfalls. */
  readonly barriers: SimpleGeometry[] = [];
  /** The rings of each area that no boat may enter. */
  readonly prohibitedAreas: Position[][][] = [];
  private readonly overheadCorners = new VertexTable();
  /** By the index, in `overheadCorners`, of the south-west corner of their bounds. */
  private readonly overheadsByCorner: OverheadFeature[][] = [];

  constructor(private readonly bounds: Bounds) {}

  addFeature(reader: TagReader, geometry: SimpleGeometry): void {
    const isWaterway = geometry.type === 'LineString' && this.addLine(reader, geometry);
    const isLock = this.locks.addFeature(reader, geometry, isWaterway);
    const limitSite = isLock ? null : readLimitSite(reader, geometry);
    if (limitSite) {
      this.limitSites.push(limitSite);
    }
    readOverheadFeatures(reader, geometry, isWaterway).forEach(feature => this.addDistinctOverhead(feature));
    if (reader.hasKeyword('waterway', 'weir', 'dam', 'waterfall')) {
      this.barriers.push(geometry);
    }
    const prohibitedRings = isProhibitedArea(reader) ? getAreaRings(geometry) : null;
    if (prohibitedRings) {
      this.prohibitedAreas.push(prohibitedRings);
    }
  }

  /** Returns whether the feature is a line of the network. */
  private addLine(reader: TagReader, { coordinates }: LineString): boolean {
    const attributes = isClosedLine(coordinates) && isAreaOutline(reader) ? null : readLineAttributes(reader);
    if (attributes === null) {
      return false;
    }
    this.clipLine(coordinates)
      .flatMap(clipped => applyTypicalFlow(reader, { coordinates: clipped, attributes }))
      .forEach(part => this.graph.addLine(part.coordinates, part.attributes));
    return true;
  }

  private clipLine(coordinates: Position[]): Position[][] {
    const { west, south, east, north } = this.bounds;
    const box = getPathBounds(coordinates);
    if (box.west >= west && box.south >= south && box.east <= east && box.north <= north) {
      return [coordinates];
    }
    return clipPolyline(
      coordinates.map(([lon, lat]) => [lon, lat]),
      [west, south, east, north],
    );
  }

  /** Overlapping extracts repeat features. */
  private addDistinctOverhead(feature: OverheadFeature): void {
    const { west, south } = feature.getBounds();
    const corner = this.overheadCorners.addVertex([west, south]);
    const neighbors = this.overheadsByCorner.at(corner) ?? [];
    if (!neighbors.some(neighbor => isDeepStrictEqual(neighbor, feature))) {
      this.overheadsByCorner[corner] = [...neighbors, feature];
      this.overheads.push(feature);
    }
  }
}
