import { DisjointSets, type StructureModel } from '@keelway/router/format';

import {
  type ChainLocation,
  getDeflectionDeg,
  getJunction,
  getLocationPoint,
  getRangeMiddle,
  type Junction,
} from '../graph/chains';
import type { Placement } from '../graph/edges';
import { isDistinctLock, mergeLockTags } from '../tags/lockTags';
import type { Chamber } from './chambers';
import { MAX_DEFLECTION_DEG } from './junctionGates';

interface ChamberEnd {
  chamberIndex: number;
  chainEnd: ChainLocation;
}

function listEndJunctions({ chain, startM, endM }: Chamber): (Junction | null)[] {
  return [startM, endM].map(offsetM => getJunction({ chain, offsetM }));
}

function groupChamberEnds(chambers: Chamber[]): ChamberEnd[][] {
  const endsByJunction = new Map<Junction, ChamberEnd[]>();
  chambers.forEach((chamber, chamberIndex) => {
    const { chain } = chamber;
    for (const junction of listEndJunctions(chamber).filter(end => end !== null)) {
      const chainEnd = { chain, offsetM: junction === chain.start ? 0 : chain.lengthM };
      endsByJunction.set(junction, [...(endsByJunction.get(junction) ?? []), { chamberIndex, chainEnd }]);
    }
  });
  return [...endsByJunction.values()];
}

function isParallel(first: Chamber, second: Chamber): boolean {
  const junctions = listEndJunctions(second);
  return first.startM < first.endM && listEndJunctions(first).every(end => end !== null && junctions.includes(end));
}

/** Groups the chambers that a junction divides into one lock. Parallel chambers stay apart, each with its size. */
function groupChambers(chambers: Chamber[]): Chamber[][] {
  const sets = new DisjointSets(chambers.length);
  for (const ends of groupChamberEnds(chambers)) {
    for (const [first, second] of ends.flatMap((end, index) => ends.slice(0, index).map(other => [end, other]))) {
      const [firstChamber, secondChamber] = [chambers[first.chamberIndex], chambers[second.chamberIndex]];
      if (
        getDeflectionDeg(first.chainEnd, second.chainEnd) < MAX_DEFLECTION_DEG &&
        !isParallel(firstChamber, secondChamber) &&
        !isDistinctLock(firstChamber.tags, secondChamber.tags)
      ) {
        sets.mergeSets(first.chamberIndex, second.chamberIndex);
      }
    }
  }
  const groups = chambers.map((): Chamber[] => []);
  chambers.forEach((chamber, index) => groups[sets.findRoot(index)].push(chamber));
  return groups.filter(group => group.length > 0);
}

/** Returns the chamber's `name` tag, unless it only repeats the name of the waterway around it. */
function getOwnName({ chain, tags: { featureName } }: Chamber): string | null {
  const isWaterwayName = chain.stretches.some(({ attributes }) => !attributes.lock && attributes.name === featureName);
  return isWaterwayName ? null : featureName;
}

function createLock(chambers: Chamber[]): StructureModel {
  const { lockName, lockRef, chamberLengthM, chamberWidthM, hours, vhf } = chambers
    .map(chamber => chamber.tags)
    .reduce(mergeLockTags);
  return {
    limits: { kind: 'lock', spans: [], chamberLengthM, chamberWidthM },
    name: lockName ?? chambers.map(getOwnName).find(name => name !== null) ?? lockRef,
    position: getLocationPoint(getRangeMiddle(chambers[0])),
    hours,
    vhf,
    extents: [],
  };
}

export function placeLocks(chambers: Chamber[]): Placement[] {
  return groupChambers(chambers).flatMap(group => {
    const structure = createLock(group);
    return group.map(({ chain, startM, endM }) => ({ chain, startM, endM, structure }));
  });
}
