import { findEdgeIndex, getCumulativeDistancesM, type LatLng, METERS_PER_KM } from '@keelway/domain/geo';

import type { Waterways } from '../format/Waterways';
import { getStepLengthM, type Step } from '../search/steps';
import type { Path } from '../snap/connectStops';
import { getStepPosition } from './stepGeometry';

/** A step with its distances from the start of the route. */
export interface TrackStep<Kind extends Step = Step> {
  step: Kind;
  legIndex: number;
  startM: number;
  endM: number;
}

/** Converts to kilometres in whole metres, the precision that responses carry. */
export function toRouteKm(distanceM: number): number {
  return Math.round(distanceM) / METERS_PER_KM;
}

function measureStepM(step: Step): number {
  return step.kind === 'line' ? getStepLengthM(step) : getCumulativeDistancesM(step.points)[step.points.length - 1];
}

/** Returns whether `next` goes back along the edge by which `previous` came. */
export function isReversal(previous: Step, next: Step): boolean {
  return (
    previous.kind === 'line' &&
    next.kind === 'line' &&
    previous.edge === next.edge &&
    previous.toM === next.fromM &&
    previous.toM > previous.fromM !== next.toM > next.fromM
  );
}

/** A path measured from its start. */
export class Track {
  readonly steps: TrackStep[] = [];
  readonly stopDistancesM = [0];
  readonly lengthM: number;
  private readonly stepBoundsM: Float64Array;

  constructor(
    readonly waterways: Waterways,
    readonly path: Path,
  ) {
    let distanceM = 0;
    path.legs.forEach(({ steps }, legIndex) => {
      for (const step of steps) {
        const startM = distanceM;
        distanceM += measureStepM(step);
        this.steps.push({ step, legIndex, startM, endM: distanceM });
      }
      this.stopDistancesM.push(distanceM);
    });
    this.lengthM = distanceM;
    this.stepBoundsM = Float64Array.from([...this.steps.map(step => step.startM), distanceM]);
  }

  getPosition(distanceKm: number): LatLng {
    if (this.steps.length === 0) {
      return this.path.snaps[0].position;
    }
    const distanceM = distanceKm * METERS_PER_KM;
    const { step, startM } = this.steps[findEdgeIndex(this.stepBoundsM, distanceM)];
    return getStepPosition(this.waterways, step, distanceM - startM);
  }

  getStepName(step: Step): string | null {
    return step.kind === 'line' ? this.waterways.getEdgeName(step.edge) : null;
  }

  /** Returns the name of the water on which the boat leaves a stop, or reaches the last one. */
  getStopName(stopIndex: number): string | null {
    const trackStep = this.steps.find(({ legIndex }) => legIndex >= stopIndex) ?? this.steps.at(-1);
    return trackStep === undefined ? null : this.getStepName(trackStep.step);
  }
}
