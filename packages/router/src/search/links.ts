import type { Waterways } from '../format/Waterways';
import type { SearchCosts } from './CostModel';
import { getStepLengthM, type Leg, type LineStep } from './steps';

/** A position on the line network. */
export interface EdgePosition {
  edge: number;
  offsetM: number;
}

/** The part of an edge between a position and one of the edge's nodes; no steps if the position is on the node. */
export interface Link extends Leg<LineStep> {
  node: number;
}

function createPartialLeg(costs: SearchCosts, edge: number, fromM: number, toM: number): Leg<LineStep> {
  const step: LineStep = { kind: 'line', edge, fromM, toM };
  return { cost: costs.getStepCost(step), steps: getStepLengthM(step) > 0 ? [step] : [] };
}

/** Lists the permitted ways from `position` to its edge's nodes (`outbound`), or from those nodes to it. */
export function listLinks(
  { sections }: Waterways,
  costs: SearchCosts,
  { edge, offsetM }: EdgePosition,
  direction: 'outbound' | 'inbound',
): Link[] {
  const edgeEnds = [
    { node: sections.arcHeads[2 * edge + 1], endM: 0 },
    { node: sections.arcHeads[2 * edge], endM: sections.edgeLengthsM[edge] },
  ];
  return edgeEnds
    .map(({ node, endM }) => {
      const { cost, steps } =
        direction === 'outbound'
          ? createPartialLeg(costs, edge, offsetM, endM)
          : createPartialLeg(costs, edge, endM, offsetM);
      return { node, cost, steps };
    })
    .filter(link => link.cost < Infinity);
}

/** Returns the leg that stays on the edge of both positions; null if their edges differ or it is one-way. */
export function findDirectLeg(costs: SearchCosts, from: EdgePosition, to: EdgePosition): Leg<LineStep> | null {
  const leg = from.edge === to.edge ? createPartialLeg(costs, from.edge, from.offsetM, to.offsetM) : null;
  return leg !== null && leg.cost < Infinity ? leg : null;
}
