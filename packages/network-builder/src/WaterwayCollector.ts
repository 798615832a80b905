import { isDeepStrictEqual } from 'node:util';

import type { Bounds } from '@keelway/domain/geo';
import type { LineString, Position } from 'geojson';
import { clipPolyline } from 'lineclip';

import { applyTypicalFlow } from './flow/typicalFlow';
import { getAreaRings, getCenter, listPaths } from './geometry/positions';
import { NO_LIMITS } from './graph/restrictions';
import { SegmentGraph } from './graph/SegmentGraph';
import { isClosedLine, type SimpleGeometry } from './input/sourceFeature';
import type { LockFeature, LockFeatures } from './structures/chambers';
import type { OverheadFeature } from './structures/overheads';
import { isProhibitedArea, readBoatAccess, readExplicitAccess } from './tags/access';
import { isAreaOutline, readLineAttributes, readVerticalLimits } from './tags/lineTags';
import { isLock, isLockNegated, readLockTags } from './tags/lockTags';
import { isSeamarkBridge, readBridgeTags, readCableTags, readPipelineTags } from './tags/overheadTags';
import type { TagReader } from './tags/TagReader';

function readLockFeature(reader: TagReader, geometry: SimpleGeometry): LockFeature {
  const isGate = reader.hasKeyword('waterway', 'lock_gate');
  // The `name` of a plain gate, such as "Upper gate", is not that of the lock.
  const tags = { ...readLockTags(reader), ...(isGate && !isLock(reader) && { featureName: null }) };
  // The `access` of a gate is that of the walkway on top of it.
  const { motorboat, canoe } = isGate ? readBoatAccess(reader) : readExplicitAccess(reader);
  const access = { deniesMotorboats: motorboat === 'denied', deniesCanoes: canoe === 'denied' };
  return { geometry, tags, limits: { ...NO_LIMITS, ...readVerticalLimits(reader), ...access }, isGate };
}

/** Returns whether the tags describe a lock, provided that the feature is a point or an area. */
function isLockSite(reader: TagReader): boolean {
  const isLockBasin = reader.hasKeyword('water', 'lock') || reader.hasKeyword('waterway', 'lock');
  return isLock(reader) || (isLockBasin && !isLockNegated(reader));
}

/** Keeps, from the stream of features, the lines and everything that stands on or across them. */
export class WaterwayCollector {
  readonly graph = new SegmentGraph();
  readonly locks: LockFeatures = { points: [], areas: [], gates: [] };
  readonly overheads: OverheadFeature[] = [];
  /** Weirs, dams and waterfalls. */
  readonly barriers: SimpleGeometry[] = [];
  /** The rings of each area that no boat may enter. */
  readonly prohibitedAreas: Position[][][] = [];
  /** By the longitude of their first position. */
  private readonly overheadsByLongitude = new Map<number, OverheadFeature[]>();

  constructor(private readonly bounds: Bounds) {}

  addFeature(reader: TagReader, geometry: SimpleGeometry): void {
    const isLine = geometry.type === 'LineString' && this.addLine(reader, geometry);
    this.addLock(reader, geometry, isLine);
    this.addOverhead(reader, geometry, isLine);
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
    return clipPolyline(
      coordinates.map(([lon, lat]) => [lon, lat]),
      [west, south, east, north],
    );
  }

  private addLock(reader: TagReader, geometry: SimpleGeometry, isLine: boolean): void {
    if (reader.hasKeyword('waterway', 'lock_gate') && !isLockNegated(reader)) {
      this.locks.gates.push(readLockFeature(reader, geometry));
    }
    if (geometry.type === 'Point' && isLockSite(reader)) {
      this.locks.points.push(readLockFeature(reader, geometry));
    } else if (!isLine && isLockSite(reader) && getAreaRings(geometry)) {
      this.locks.areas.push(readLockFeature(reader, geometry));
    }
  }

  private addOverhead(reader: TagReader, geometry: SimpleGeometry, isLine: boolean): void {
    const tags = readCableTags(reader) ?? readPipelineTags(reader) ?? readBridgeTags(reader);
    if (tags === null) {
      return;
    }
    if (geometry.type === 'Point' || (isLine && isSeamarkBridge(reader) && !reader.isSet('bridge'))) {
      // On a waterway line, the seamark tags describe the bridge above that line.
      const { lat, lon } = getCenter(geometry);
      this.addDistinctOverhead({ geometry: { type: 'Point', coordinates: [lon, lat] }, tags, isAqueduct: false });
    } else {
      const [coordinates] = listPaths(geometry);
      this.addDistinctOverhead({ geometry: { type: 'LineString', coordinates }, tags, isAqueduct: isLine });
    }
  }

  /** Overlapping extracts repeat features. */
  private addDistinctOverhead(feature: OverheadFeature): void {
    const [[start]] = listPaths(feature.geometry);
    const neighbors = this.overheadsByLongitude.get(start[0]) ?? [];
    if (!neighbors.some(neighbor => isDeepStrictEqual(neighbor, feature))) {
      this.overheadsByLongitude.set(start[0], [...neighbors, feature]);
      this.overheads.push(feature);
    }
  }
}
