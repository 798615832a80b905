import type { EdgeFacts } from '@keelway/router/format';

import { mergeAccess } from '../tags/access';
import type { Cover, LineAttributes } from '../tags/lineTags';
import { mergeLockTags } from '../tags/lockTags';
import { getLeast } from '../tags/quantities';

const OPPOSITE_DIRECTIONS = { both: 'both', forward: 'backward', backward: 'forward' } as const;
const FLOW_SOURCE_RANKS = { none: 0, typical: 1, mapped: 2 };

/** Returns the attributes of the same line drawn in the opposite direction. */
export function reverseAttributes(attributes: LineAttributes): LineAttributes {
  const { flowKmh, direction } = attributes.facts;
  if (flowKmh === 0 && direction === 'both') {
    return attributes;
  }
  const facts = { ...attributes.facts, flowKmh: 0 - flowKmh, direction: OPPOSITE_DIRECTIONS[direction] };
  return { ...attributes, facts };
}

function mergeFacts(first: EdgeFacts, second: EdgeFacts): EdgeFacts {
  const rankDifference = FLOW_SOURCE_RANKS[first.flowSource] - FLOW_SOURCE_RANKS[second.flowSource];
  const { flowKmh, flowSource } =
    (rankDifference || Math.abs(first.flowKmh) - Math.abs(second.flowKmh)) >= 0 ? first : second;
  return {
    motorboatAccess: mergeAccess(first.motorboatAccess, second.motorboatAccess),
    canoeAccess: mergeAccess(first.canoeAccess, second.canoeAccess),
    maxDraftM: getLeast(first.maxDraftM, second.maxDraftM),
    hasCemtDepth: first.hasCemtDepth || second.hasCemtDepth,
    maxWidthM: getLeast(first.maxWidthM, second.maxWidthM),
    maxLengthM: getLeast(first.maxLengthM, second.maxLengthM),
    clearanceM: getLeast(first.clearanceM, second.clearanceM),
    flowKmh,
    flowSource,
    speedLimitKmh: getLeast(first.speedLimitKmh, second.speedLimitKmh),
    direction: first.direction === 'both' ? second.direction : first.direction,
    isTidal: first.isTidal || second.isTidal,
  };
}

function mergeCovers(first: Cover, second: Cover): Cover {
  return { ...first, clearanceM: getLeast(first.clearanceM, second.clearanceM) };
}

function mergeOptional<Value>(
  first: Value | null,
  second: Value | null,
  mergeValues: (first: Value, second: Value) => Value,
): Value | null {
  return first !== null && second !== null ? mergeValues(first, second) : (first ?? second);
}

/** Combines two lines that are drawn over the same segment in the same direction; the stricter value wins. */
export function mergeAttributes(first: LineAttributes, second: LineAttributes): LineAttributes {
  const directions = [first.facts.direction, second.facts.direction];
  const hasOpposingDirections = directions.includes('forward') && directions.includes('backward');
  return {
    name: first.name ?? second.name,
    facts: mergeFacts(first.facts, second.facts),
    isBarrier: first.isBarrier || second.isBarrier || hasOpposingDirections,
    isChannel: first.isChannel || second.isChannel,
    isAqueduct: first.isAqueduct && second.isAqueduct,
    isLockNegated: first.isLockNegated && second.isLockNegated,
    lock: mergeOptional(first.lock, second.lock, mergeLockTags),
    cover: mergeOptional(first.cover, second.cover, mergeCovers),
  };
}
