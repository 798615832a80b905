import { type ChainIndex, ON_LINE_RADIUS_M } from '../graph/ChainIndex';
import { type LocalLimits, NO_LIMITS, restrictLocation, type Restriction } from '../graph/restrictions';
import type { SimpleGeometry } from '../input/sourceFeature';
import { readBridgeTags } from '../tags/bridgeTags';
import { hasLimitKey, readMaxWidthM, readVerticalLimits } from '../tags/limitTags';
import { readPoiTypes } from '../tags/poiTags';
import type { TagReader } from '../tags/TagReader';
import { GATE_WATERWAYS } from '../tags/utilityTags';

/** A point with its own height, depth or width, such as a sill, or a gate that has one. */
export interface LimitSite {
  geometry: SimpleGeometry;
  limits: LocalLimits;
}

/** The limits of a road, a bridge's deck or a berth are not those of the waterway. */
function limitsOtherTraffic(reader: TagReader): boolean {
  return reader.hasKey('highway') || readBridgeTags(reader) !== null || readPoiTypes(reader).length > 0;
}

/** Returns null unless the feature may limit a line that it is on. Locks and their gates are read elsewhere. */
export function readLimitSite(reader: TagReader, geometry: SimpleGeometry): LimitSite | null {
  const isSite = geometry.type === 'Point' || reader.hasKeyword('waterway', ...GATE_WATERWAYS);
  if (!isSite || !hasLimitKey(reader) || limitsOtherTraffic(reader)) {
    return null;
  }
  return { geometry, limits: { ...NO_LIMITS, ...readVerticalLimits(reader), maxWidthM: readMaxWidthM(reader) } };
}

export function placeLimitSites(index: ChainIndex, sites: readonly LimitSite[]): Restriction[] {
  return sites.flatMap(({ geometry, limits }) =>
    index.locateGeometry(geometry, ON_LINE_RADIUS_M).flatMap(location => restrictLocation(location, limits)),
  );
}
