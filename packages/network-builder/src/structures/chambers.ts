import { getAreaRings } from '../geometry/positions';
import { ATTACHMENT_RADIUS_M, type ChainIndex } from '../graph/ChainIndex';
import { ChainItems } from '../graph/ChainItems';
import {
  type Chain,
  type ChainLocation,
  type ChainRange,
  createRangeAround,
  getAttributesAt,
  getRangeDistanceM,
  getRangeMiddle,
  isOnBranch,
  listCoincidentLocations,
  OFFSET_TOLERANCE_M,
} from '../graph/chains';
import { NO_LIMITS, restrictLocation, type Restriction } from '../graph/restrictions';
import { isDistinctLock, type LockTags, mergeLockTags } from '../tags/lockTags';
import { pairGatesAcrossJunctions } from './junctionGates';
import type { LockFeature, LockFeatures } from './LockFeatures';

/** The part of a lock that is on one chain. A lock point has `startM === endM`. */
export interface Chamber extends ChainRange {
  tags: LockTags;
}

interface LocatedGate extends ChainLocation {
  tags: LockTags;
}

/** A gate or lock point this close to a chamber's end belongs to it, and gates this close together are one gate. */
const GATE_TOLERANCE_M = 10;
/** Slightly more than the largest chambers, which are 500 m long. */
const MAX_GATE_SPACING_M = 550;
/** Two gates that both have `lock=yes` may be two locks of a flight, so they pair only over a short distance. */
const MAX_TAGGED_GATE_SPACING_M = 100;

function isPoint({ startM, endM }: ChainRange): boolean {
  return startM === endM;
}

/** Finds the chambers in lock lines, lock points, lock areas and pairs of gates, in that order of precedence. */
export class ChamberFinder {
  readonly chambers = new ChainItems<Chamber>();
  /** Where a barrier does not cut, because it crosses a lock. */
  readonly lockRanges: ChainRange[] = [];
  readonly restrictions: Restriction[] = [];
  unattachedPointCount = 0;
  /** The lock points that are a gate and have no second gate yet. */
  private readonly unpairedGates = new Set<Chamber>();

  constructor(
    private readonly index: ChainIndex,
    features: LockFeatures,
  ) {
    index.chains.forEach(chain => this.addLockLines(chain));
    features.points.filter(point => !point.isGate).forEach(point => this.addLockPoint(point));
    features.areas.forEach(area => this.addLockArea(area));
    features.points.filter(point => point.isGate).forEach(point => this.addLockPoint(point));
    this.addGatePairs(features.gates);
  }

  private addLockLines(chain: Chain): void {
    for (const { startM, endM, attributes } of chain.stretches) {
      if (attributes.lock === null) {
        continue;
      }
      this.lockRanges.push({ chain, startM, endM });
      const previous = this.chambers.getItems(chain).at(-1);
      if (previous?.endM === startM && !isDistinctLock(previous.tags, attributes.lock)) {
        previous.endM = endM;
        previous.tags = mergeLockTags(previous.tags, attributes.lock);
      } else {
        this.chambers.addItem({ chain, startM, endM, tags: attributes.lock });
      }
    }
  }

  private addLockPoint({ geometry, tags, limits, isGate }: LockFeature): void {
    const location = this.index.locateGeometry(geometry, ATTACHMENT_RADIUS_M).at(0);
    if (location === undefined) {
      this.unattachedPointCount += 1;
      return;
    }
    this.restrictions.push(...restrictLocation(location, limits));
    const existing = this.findChamberAt(location) ?? (isGate ? this.takeUnpairedGate(location, tags) : undefined);
    if (existing) {
      existing.tags = mergeLockTags(existing.tags, tags);
      return;
    }
    const chamber = { ...createRangeAround(location, 0), tags };
    this.chambers.addItem(chamber);
    if (isGate) {
      this.unpairedGates.add(chamber);
    }
    // On a junction, the surroundings of the point include the first metres of the weir stream.
    this.lockRanges.push(createRangeAround(location, isOnBranch(location) ? 0 : ATTACHMENT_RADIUS_M));
  }

  private takeUnpairedGate({ chain, offsetM }: ChainLocation, tags: LockTags): Chamber | undefined {
    const gate = this.chambers
      .getItems(chain)
      .filter(chamber => this.unpairedGates.has(chamber) && !isDistinctLock(chamber.tags, tags))
      .find(chamber => getRangeDistanceM(chamber, offsetM) <= MAX_TAGGED_GATE_SPACING_M);
    if (gate) {
      this.unpairedGates.delete(gate);
    }
    return gate;
  }

  private addLockArea({ geometry, tags, limits }: LockFeature): void {
    const rings = getAreaRings(geometry);
    for (const range of rings ? this.index.findRangesInside(rings) : []) {
      if (this.addOutline(range, tags)) {
        this.lockRanges.push(range);
        this.restrictions.push({ ...range, limits });
      }
    }
  }

  private addGatePairs(gates: LockFeature[]): void {
    const freeGates = new ChainItems<LocatedGate>();
    const pairedTags = new Set<LockTags>();
    for (const { geometry, tags, limits } of gates) {
      for (const location of this.index.locateGeometry(geometry, ATTACHMENT_RADIUS_M)) {
        this.restrictions.push(...restrictLocation(location, limits));
        const chamber = this.findChamberAt(location);
        if (chamber && !isPoint(chamber)) {
          chamber.tags = mergeLockTags(chamber.tags, tags);
        } else {
          listCoincidentLocations(location).forEach(coincident => freeGates.addItem({ ...coincident, tags }));
        }
      }
    }

    for (const chainGates of freeGates.listGroups()) {
      const distinctGates = chainGates
        .toSorted((first, second) => first.offsetM - second.offsetM)
        .filter((gate, index, sorted) => index === 0 || gate.offsetM - sorted[index - 1].offsetM > GATE_TOLERANCE_M);
      for (let index = 1; index < distinctGates.length; index += 1) {
        const pair = distinctGates.slice(index - 1, index + 1);
        const range = { chain: pair[0].chain, startM: pair[0].offsetM, endM: pair[1].offsetM };
        const isPair = range.endM - range.startM <= MAX_GATE_SPACING_M && !isDistinctLock(pair[0].tags, pair[1].tags);
        if (isPair && this.addOutline(range, mergeLockTags(pair[0].tags, pair[1].tags))) {
          // A gate on a junction is also on the weir stream that leaves there, whose weir must still cut.
          this.lockRanges.push(...(pair.some(isOnBranch) ? [] : [range]));
          pair.forEach(gate => pairedTags.add(gate.tags));
          index += 1;
        }
      }
    }

    const listUnpairedGates = (): LocatedGate[] =>
      freeGates
        .listGroups()
        .flat()
        .filter(gate => !pairedTags.has(gate.tags));
    for (const { gate, range } of pairGatesAcrossJunctions(listUnpairedGates()).flat()) {
      if (this.addOutline(range, gate.tags)) {
        pairedTags.add(gate.tags);
      }
    }
    // A gate that bounds no chamber, such as a flood gate, still limits the width.
    listUnpairedGates().forEach(gate =>
      this.restrictions.push(...restrictLocation(gate, { ...NO_LIMITS, maxWidthM: gate.tags.chamberWidthM })),
    );
  }

  /** Adds the chamber that an area or a pair of gates outlines, unless it is known. Returns whether it is a lock. */
  private addOutline(range: ChainRange, tags: LockTags): boolean {
    const overlapping = this.chambers.getItems(range.chain).filter(chamber => {
      const overlapM = Math.min(chamber.endM, range.endM) - Math.max(chamber.startM, range.startM);
      return isPoint(chamber) ? overlapM >= -GATE_TOLERANCE_M : overlapM > OFFSET_TOLERANCE_M;
    });
    if (overlapping.length === 0) {
      if (getAttributesAt(getRangeMiddle(range)).isLockNegated) {
        return false;
      }
      this.chambers.addItem({ ...range, tags });
    }
    overlapping.forEach(chamber => (chamber.tags = mergeLockTags(chamber.tags, tags)));
    return true;
  }

  /** Two lock points are separate locks however close they are, as in a staircase, unless they coincide. */
  private findChamberAt(location: ChainLocation): Chamber | undefined {
    const candidates = listCoincidentLocations(location).flatMap(({ chain, offsetM }) =>
      this.chambers.getItems(chain).map(chamber => ({ chamber, distanceM: getRangeDistanceM(chamber, offsetM) })),
    );
    return candidates
      .filter(({ chamber, distanceM }) => distanceM <= (isPoint(chamber) ? OFFSET_TOLERANCE_M : GATE_TOLERANCE_M))
      .sort((first, second) => first.distanceM - second.distanceM)[0]?.chamber;
  }
}
