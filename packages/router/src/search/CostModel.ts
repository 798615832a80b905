import { OFFSET_TOLERANCE_M } from '../format/waterwayLayout';
import type { Waterways } from '../format/Waterways';
import { BLOCKING_COST, type BoatCosts } from './BoatCosts';
import { createArcStep, getOverlapM, getStepArc, getStepLengthM, type LineStep, startsAtNode } from './steps';

/** What a search minimises. `Infinity` forbids a direction. */
export interface SearchCosts {
  getArcCost(arc: number): number;
  /** Prices part of an edge; a step without length is free. */
  getStepCost(step: LineStep): number;
}

/** The structures and stretches that a timing pass has found closed, to be treated as blocking obstacles. */
export class ClosedParts {
  readonly structures = new Set<number>();
  readonly stretchesByEdge = new Map<number, Set<LineStep>>();

  /** Returns whether the structure is new. */
  addStructure(structure: number): boolean {
    const isNew = !this.structures.has(structure);
    this.structures.add(structure);
    return isNew;
  }

  /** Returns whether any of the steps is new. */
  addStretch(steps: readonly LineStep[]): boolean {
    const newSteps = steps.filter(step => !this.stretchesByEdge.get(step.edge)?.has(step));
    for (const step of newSteps) {
      this.stretchesByEdge.set(step.edge, (this.stretchesByEdge.get(step.edge) ?? new Set<LineStep>()).add(step));
    }
    return newSteps.length > 0;
  }

  isEmpty(): boolean {
    return this.structures.size === 0 && this.stretchesByEdge.size === 0;
  }
}

/** The costs of one boat on one leg. Create a new model after changing `closedParts`. */
export class CostModel implements SearchCosts {
  private readonly hasClosedParts: boolean;

  constructor(
    private readonly waterways: Waterways,
    readonly boatCosts: BoatCosts,
    private readonly closedParts = new ClosedParts(),
  ) {
    this.hasClosedParts = !closedParts.isEmpty();
  }

  getArcCost(arc: number): number {
    const { edgeLengthsM, edgeExtentStarts } = this.waterways.sections;
    const edge = arc >> 1;
    let cost = this.boatCosts.getWaterCost(arc, edgeLengthsM[edge], true);
    for (let extent = edgeExtentStarts[edge]; extent < edgeExtentStarts[edge + 1]; extent += 1) {
      cost += this.getExtentCost(extent);
    }
    return this.hasClosedParts && this.closedParts.stretchesByEdge.has(edge)
      ? cost + this.getClosedStretchCost(createArcStep(this.waterways, arc))
      : cost;
  }

  getStepCost(step: LineStep): number {
    if (getStepLengthM(step) <= OFFSET_TOLERANCE_M) {
      return 0;
    }
    const { edgeExtentStarts } = this.waterways.sections;
    let cost = this.boatCosts.getWaterCost(getStepArc(step), getStepLengthM(step), startsAtNode(this.waterways, step));
    for (let extent = edgeExtentStarts[step.edge]; extent < edgeExtentStarts[step.edge + 1]; extent += 1) {
      cost += this.isExtentPassed(step, extent) ? this.getExtentCost(extent) : 0;
    }
    return cost + this.getClosedStretchCost(step);
  }

  /** A point at which a step stops inside an edge is not passed; one on a node is, as it is by a whole arc. */
  private isExtentPassed(step: LineStep, extent: number): boolean {
    const { extentStartsM, extentEndsM, edgeLengthsM } = this.waterways.sections;
    const startM = extentStartsM[extent];
    const overlapM = getOverlapM(step, startM, extentEndsM[extent]);
    if (extentEndsM[extent] > startM) {
      return overlapM > OFFSET_TOLERANCE_M;
    }
    const isOnNode = startM === 0 || startM === edgeLengthsM[step.edge];
    const isAtStop = Math.min(Math.abs(step.fromM - startM), Math.abs(step.toM - startM)) <= OFFSET_TOLERANCE_M;
    return overlapM >= 0 && (isOnNode || !isAtStop);
  }

  private getExtentCost(extent: number): number {
    const { extentStructures, extentShares } = this.waterways.sections;
    const structure = extentStructures[extent];
    const closureCost = this.hasClosedParts && this.closedParts.structures.has(structure) ? BLOCKING_COST : 0;
    return extentShares[extent] * (this.boatCosts.getStructureCost(structure) + closureCost);
  }

  private getClosedStretchCost(step: LineStep): number {
    const stretches = [...(this.closedParts.stretchesByEdge.get(step.edge) ?? [])];
    const isClosed = stretches.some(
      ({ fromM, toM }) => getOverlapM(step, Math.min(fromM, toM), Math.max(fromM, toM)) > OFFSET_TOLERANCE_M,
    );
    return isClosed ? BLOCKING_COST : 0;
  }
}
