import type { BoatProfile } from '@keelway/domain/boat';
import { METERS_PER_KM } from '@keelway/domain/geo';
import { assessCurrent, assessStructure, assessWaterway, type Violation } from '@keelway/domain/navigability';
import type { DataGapKind } from '@keelway/domain/route';
import { getTravelMin, LOCK_DURATION_MIN, OPENING_WAIT_MIN } from '@keelway/domain/timing';

import type { Waterways } from '../format/Waterways';

// A cost is in minutes: the travel time plus penalties, which steer the search and never enter a duration.

/** Exceeds the cost of any route without an obstacle, so a search minimises blocking obstacles first. */
export const BLOCKING_COST = 1e10;

/** An edge that only continues an obstacle is no new one, but must still cost more than any passable route. */
export const CONTINUED_BLOCKING_COST = BLOCKING_COST / 100;

/** Makes a kilometre of slow headway cost more than any detour. */
const SLOW_HEADWAY_COST_PER_M = 100;

/** The fraction of the travel time that a data gap on a stretch adds. */
const GAP_SURCHARGES: Partial<Record<DataGapKind, number>> = { depth: 0.1, access: 0.25 };

const UNKNOWN_LOCK_SIZE_COST = 5;

/** The cost of an unknown height follows a power law through these points, and is capped at the second. */
const LOW_BOAT = { airDraftM: 2, cost: 5 };
const TALL_BOAT = { airDraftM: 10, cost: 180 };

const PASSAGE_COSTS = { under: 0, open: OPENING_WAIT_MIN, lock: LOCK_DURATION_MIN };

export function getUnknownClearanceCost(airDraftM: number): number {
  const exponent = Math.log(TALL_BOAT.cost / LOW_BOAT.cost) / Math.log(TALL_BOAT.airDraftM / LOW_BOAT.airDraftM);
  return Math.min(TALL_BOAT.cost, LOW_BOAT.cost * (airDraftM / LOW_BOAT.airDraftM) ** exponent);
}

/** Prices the network's fact and limit records for one boat, each on first use. */
export class BoatCosts {
  /** Whether any record priced so far blocks the boat or has an unknown height. */
  hasMetObstacle = false;

  // Indexed by `2 * factIndex + isBackward`; NaN until priced.
  private readonly costsPerM: Float64Array;
  private readonly entryCosts: Float64Array;
  // Indexed by fact record: why it blocks the boat in both directions, or null.
  private readonly blockingReasons: (Violation['reason'] | null)[];
  // Indexed by limit record; NaN until priced.
  private readonly structureCosts: Float64Array;
  private readonly unknownClearanceCost: number;

  constructor(
    private readonly waterways: Waterways,
    readonly boat: BoatProfile,
  ) {
    this.costsPerM = new Float64Array(2 * waterways.factRecords.recordCount).fill(NaN);
    this.entryCosts = new Float64Array(this.costsPerM.length);
    this.blockingReasons = new Array(waterways.factRecords.recordCount);
    this.structureCosts = new Float64Array(waterways.limitRecords.recordCount).fill(NaN);
    this.unknownClearanceCost = getUnknownClearanceCost(boat.airDraftM);
  }

  /** Returns the cost of `lengthM` along `arc` without its structures; `Infinity` against a one-way rule. */
  getWaterCost(arc: number, lengthM: number, startsAtNode: boolean): number {
    const index = 2 * this.getPricedFactIndex(arc >> 1) + (arc & 1);
    const isContinuation = startsAtNode && this.entryCosts[index] === BLOCKING_COST && this.continuesObstacle(arc);
    return (isContinuation ? CONTINUED_BLOCKING_COST : this.entryCosts[index]) + lengthM * this.costsPerM[index];
  }

  getStructureCost(structure: number): number {
    const limitIndex = this.waterways.sections.structureLimits[structure];
    if (Number.isNaN(this.structureCosts[limitIndex])) {
      this.priceLimits(limitIndex);
    }
    return this.structureCosts[limitIndex];
  }

  private getPricedFactIndex(edge: number): number {
    const factIndex = this.waterways.sections.edgeFacts[edge];
    if (Number.isNaN(this.costsPerM[2 * factIndex])) {
      this.priceFacts(factIndex);
    }
    return factIndex;
  }

  /** Whether every edge that leads to `arc`, dead ends aside, blocks the boat for the same reason as `arc` does. */
  private continuesObstacle(arc: number): boolean {
    const { arcHeads, nodeArcStarts, nodeArcs, nodeExits } = this.waterways.sections;
    const tail = arcHeads[arc ^ 1];
    const reason = this.blockingReasons[this.getPricedFactIndex(arc >> 1)];
    let approachCount = 0;
    for (let slot = nodeArcStarts[tail]; slot < nodeArcStarts[tail + 1]; slot += 1) {
      const otherArc = nodeArcs[slot];
      if (otherArc !== arc && nodeExits[arcHeads[otherArc]] !== tail) {
        if (reason === null || this.blockingReasons[this.getPricedFactIndex(otherArc >> 1)] !== reason) {
          return false;
        }
        approachCount += 1;
      }
    }
    return approachCount > 0;
  }

  private priceFacts(factIndex: number): void {
    const facts = this.waterways.factRecords.getRecord(factIndex);
    const { violations, gaps } = assessWaterway(facts, this.boat);
    const surcharge = gaps.reduce((sum, gap) => sum + (GAP_SURCHARGES[gap] ?? 0), 0);
    for (const isBackward of [false, true]) {
      const index = 2 * factIndex + Number(isBackward);
      const flowKmh = isBackward ? -facts.flowKmh : facts.flowKmh;
      const { headway, effectiveSpeedKmh } = assessCurrent(this.boat.cruiseKmh, facts.speedLimitKmh, flowKmh);
      const travelCost = headway === 'none' ? 0 : getTravelMin(1 / METERS_PER_KM, effectiveSpeedKmh) * (1 + surcharge);
      const isHeldBack = headway === 'none' || (headway === 'slow' && flowKmh < 0);
      const isBlocked = violations.length > 0 || headway === 'none';
      const isForbidden = facts.direction === (isBackward ? 'forward' : 'backward');
      this.costsPerM[index] = travelCost + (isHeldBack ? SLOW_HEADWAY_COST_PER_M : 0);
      this.entryCosts[index] = isForbidden ? Infinity : Number(isBlocked) * BLOCKING_COST;
    }
    this.blockingReasons[factIndex] = violations[0]?.reason ?? null;
    this.hasMetObstacle ||= violations.length > 0;
  }

  private priceLimits(limitIndex: number): void {
    const { fit, passage, gaps } = assessStructure(this.waterways.limitRecords.getRecord(limitIndex), this.boat);
    this.structureCosts[limitIndex] =
      PASSAGE_COSTS[passage] +
      (fit === 'blocked' ? BLOCKING_COST : 0) +
      (gaps.includes('clearance') ? this.unknownClearanceCost : 0) +
      (gaps.includes('lockSize') ? UNKNOWN_LOCK_SIZE_COST : 0);
    this.hasMetObstacle ||= fit === 'blocked' || gaps.includes('clearance');
  }
}
