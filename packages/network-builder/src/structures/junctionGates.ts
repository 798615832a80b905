import { type ChainLocation, type ChainRange, getDeflectionDeg, type Junction } from '../graph/chains';

/** Two stop gates may lie on either side of a junction too, so gates pair across one only over a short distance. */
const MAX_SPACING_M = 100;

/** Chambers that meet at a junction continue each other if the course changes by less than this. */
export const MAX_DEFLECTION_DEG = 45;

/** A gate, and the part of its chain between it and a junction. */
interface Arm<Gate> {
  gate: Gate;
  range: ChainRange;
  chainEnd: ChainLocation;
}

function getLengthM({ range }: Arm<unknown>): number {
  return range.endM - range.startM;
}

/** Returns the pairs of `gates` that bound one chamber with a junction inside it, as where a side channel joins. */
export function pairGatesAcrossJunctions<Gate extends ChainLocation>(gates: readonly Gate[]): [Arm<Gate>, Arm<Gate>][] {
  const armsByJunction = new Map<Junction, Arm<Gate>[]>();
  const pairs: [Arm<Gate>, Arm<Gate>][] = [];
  for (const gate of gates) {
    const { chain, offsetM } = gate;
    const isNearStart = offsetM < chain.lengthM / 2;
    const junction = isNearStart ? chain.start : chain.end;
    const range = isNearStart ? { chain, startM: 0, endM: offsetM } : { chain, startM: offsetM, endM: chain.lengthM };
    const arm = { gate, range, chainEnd: { chain, offsetM: isNearStart ? 0 : chain.lengthM } };
    const arms = armsByJunction.get(junction) ?? [];
    const opposite = arms.find(
      other =>
        Math.min(getLengthM(arm), getLengthM(other)) > 0 &&
        getLengthM(arm) + getLengthM(other) <= MAX_SPACING_M &&
        getDeflectionDeg(arm.chainEnd, other.chainEnd) < MAX_DEFLECTION_DEG,
    );
    if (opposite) {
      pairs.push([opposite, arm]);
    }
    armsByJunction.set(junction, opposite ? arms.filter(other => other !== opposite) : [...arms, arm]);
  }
  return pairs;
}
