import type { EdgeFacts } from '@keelway/router/format';

import { readExplicitAccess } from './access';
import { isFairway } from './chartTags';
import { hasDepthFigure, hasHeightLimit, readMaxLengthM, readMaxWidthM, readVerticalLimits } from './limitTags';
import { isLock, isLockNegated, type LockTags, readLockTags } from './lockTags';
import { getLeast, parseFlowKmh, parseLengthM, parseSpeedLimitKmh } from './quantities';
import type { TagReader } from './TagReader';
import { GATE_WATERWAYS } from './utilityTags';

/** A structure that covers a whole line. */
export interface Cover {
  kind: 'tunnel' | 'bridge';
  name: string | null;
  clearanceM: number | null;
}

/** Everything that a waterway line's tags say. Directions are relative to the order of its coordinates. */
export interface LineAttributes {
  name: string | null;
  facts: EdgeFacts;
  /** No boat passes in either direction, as in a culvert. */
  isBarrier: boolean;
  /** A river or canal, as opposed to a way across wider water, such as a fairway. */
  isChannel: boolean;
  isAqueduct: boolean;
  isLockNegated: boolean;
  lock: LockTags | null;
  cover: Cover | null;
}

const NAVIGABLE_WATERWAYS = ['river', 'canal', 'fairway', 'tidal_channel', 'link', 'flowline'];
/** `waterway` values that are obstacles, outlines or facilities, whatever their access tags say. */
const NON_LINE_WATERWAYS = [
  ...['weir', 'dam', 'waterfall', 'lock_gate', ...GATE_WATERWAYS],
  ...['riverbank', 'boatyard', 'fuel', 'water_point', 'sanitary_dump_station'],
];
const FLOODED_TUNNELS = ['culvert', 'siphon', 'flooded', 'pipe'];
const DIRECTIONS_BY_ONEWAY = new Map<string, EdgeFacts['direction']>([
  ['yes', 'forward'],
  ['true', 'forward'],
  ['1', 'forward'],
  ['-1', 'backward'],
  ['reverse', 'backward'],
  ['no', 'both'],
]);

function parseCemtClass(text: string): string | null {
  return /^(0|(i{1,3}|iv|vi{0,2})\s?[abc]?)$/.test(text) ? text : null;
}

function getStrongerFlow(first: number | null, second: number | null): number | null {
  return first === null || Math.abs(second ?? 0) > Math.abs(first) ? second : first;
}

function readCover(reader: TagReader, clearanceM: number | null): Cover | null {
  if (reader.isSet('tunnel') || reader.isSet('covered') || reader.hasKeyword('location', 'underground')) {
    return { kind: 'tunnel', name: reader.getText('tunnel:name', 'name'), clearanceM };
  }
  // A height limit that does not parse still says that something is overhead.
  return clearanceM === null && hasHeightLimit(reader)
    ? { kind: 'bridge', name: reader.getText('name'), clearanceM }
    : null;
}

function isCulvert(reader: TagReader): boolean {
  const isBoatAllowed = reader.hasKeyword('boat', 'yes', 'designated') && !reader.hasKeyword('boat', 'no');
  const isFlooded = reader.hasKeyword('tunnel', ...FLOODED_TUNNELS) || reader.hasKeyword('culvert', 'yes');
  return isFlooded && !isBoatAllowed && !isLock(reader);
}

/** Returns whether the tags say only that this is a lock. With `highway`, it is the path across one. */
function isUntypedLock(reader: TagReader): boolean {
  const hasLineType = reader.hasKey('waterway') || reader.hasKey('highway');
  return reader.hasKeyword('waterway', 'lock') || (isLock(reader) && !hasLineType);
}

/** Returns whether a closed line with these tags is the outline of an area and not a ring canal. */
export function isAreaOutline(reader: TagReader): boolean {
  return (
    reader.hasKeyword('area', 'yes') ||
    reader.hasKeyword('natural', 'water') ||
    reader.hasKeyword('seamark:type', 'fairway') ||
    reader.hasKeyword('waterway', 'dock') ||
    isUntypedLock(reader)
  );
}

/** Returns null if the tags do not describe a line of the network. */
export function readLineAttributes(reader: TagReader): LineAttributes | null {
  const isNavigableType = reader.hasKeyword('waterway', ...NAVIGABLE_WATERWAYS) || isUntypedLock(reader);
  if ((!isNavigableType && !reader.hasKey('waterway')) || reader.hasKeyword('waterway', ...NON_LINE_WATERWAYS)) {
    return null;
  }
  const access = readExplicitAccess(reader);
  if (!isNavigableType && access.motorboat !== 'allowed' && access.canoe !== 'allowed') {
    return null;
  }

  const cemtClasses = reader.parseValues('cemt', parseCemtClass);
  const hasCemtClass = cemtClasses.length > 0 && !cemtClasses.includes(null);
  const untaggedAccess = isNavigableType ? 'unknown' : 'denied';
  const defaultAccess = hasCemtClass || isFairway(reader) ? 'allowed' : untaggedAccess;
  const { maxDraftM, clearanceM } = readVerticalLimits(reader);
  const cover = readCover(reader, clearanceM);
  const lock = isLock(reader) || reader.hasKeyword('waterway', 'lock') ? readLockTags(reader) : null;
  const flowKmh = reader.parseValues('flow_speed', parseFlowKmh).reduce(getStrongerFlow, null);
  const directions = reader.parseValues('oneway:boat', text => DIRECTIONS_BY_ONEWAY.get(text) ?? null);

  return {
    name: reader.getText('name'),
    facts: {
      motorboatAccess: access.motorboat ?? defaultAccess,
      canoeAccess: access.canoe ?? defaultAccess,
      maxDraftM,
      // A figure that does not parse, such as `~1.2`, may be less than the class admits.
      hasCemtDepth: hasCemtClass && !cemtClasses.includes('0') && (maxDraftM !== null || !hasDepthFigure(reader)),
      maxWidthM: lock ? null : getLeast(readMaxWidthM(reader), reader.getLeastValue(['width'], parseLengthM)),
      maxLengthM: lock ? null : readMaxLengthM(reader),
      clearanceM: cover ? null : clearanceM,
      flowKmh: flowKmh ?? 0,
      flowSource: flowKmh === null ? 'none' : 'mapped',
      speedLimitKmh: reader.getLeastValue(['maxspeed'], parseSpeedLimitKmh),
      direction: directions.find(direction => direction !== null && direction !== 'both') ?? 'both',
      isTidal: reader.hasKeyword('tidal', 'yes'),
    },
    isBarrier: isCulvert(reader),
    isChannel: reader.hasKeyword('waterway', 'river', 'canal'),
    isAqueduct: reader.isSet('bridge'),
    isLockNegated: isLockNegated(reader),
    lock,
    cover,
  };
}
