import { BOAT_LIMITS } from '@keelway/domain/boat';

import { isProhibitedArea } from '../tags/access';
import { HAZARD_TYPES } from '../tags/chartTags';
import { parseLengthM } from '../tags/quantities';
import type { TagReader } from '../tags/TagReader';

const HARMLESS_HAZARD_CATEGORIES = ['non-dangerous', 'distributed_remains', 'foul_ground'];
/** A hazard with more water above it than this is safe for every boat, in a swell too. */
const SAFE_HAZARD_DEPTH_M = 2 * BOAT_LIMITS.maxDraftM;

/** `unclassified` is a water area without a `water` tag, which may be a lake or a river. */
export function classifyWaterArea(reader: TagReader): 'open' | 'unclassified' | null {
  if (reader.hasKeyword('seamark:type', 'fairway')) {
    return 'open';
  }
  if (!reader.hasKeyword('natural', 'water') || reader.hasKey('waterway') || reader.isSet('intermittent')) {
    return null;
  }
  if (!reader.hasKey('water')) {
    return 'unclassified';
  }
  return reader.hasKeyword('water', 'lake', 'reservoir', 'lagoon', 'harbour') ? 'open' : null;
}

export function isBreakwater(reader: TagReader): boolean {
  return reader.hasKeyword('man_made', 'breakwater', 'groyne');
}

/** A rock, wreck or obstruction is dangerous unless its tags say otherwise. */
export function isDangerousHazard(reader: TagReader): boolean {
  const type = HAZARD_TYPES.find(hazardType => reader.hasKeyword('seamark:type', hazardType));
  if (type === undefined) {
    return reader.hasKeyword('natural', 'reef', 'shoal');
  }
  const depthM = reader.getLeastValue([`seamark:${type}:depth`, 'depth'], parseLengthM) ?? 0;
  return depthM <= SAFE_HAZARD_DEPTH_M && !reader.hasKeyword(`seamark:${type}:category`, ...HARMLESS_HAZARD_CATEGORIES);
}

export function isExcludedArea(reader: TagReader): boolean {
  return isProhibitedArea(reader) || reader.hasKeyword('wetland', 'tidalflat');
}
