import type { LatLng } from '@keelway/domain/geo';

import type { Waterways } from '../format/Waterways';

/** Travel along one edge, between two offsets from its first point; backward when `toM < fromM`. */
export interface LineStep {
  kind: 'line';
  edge: number;
  fromM: number;
  toM: number;
}

/** One steered course over open water; inner points only follow the rhumb line. */
export interface OpenWaterStep {
  kind: 'openWater';
  points: LatLng[];
  isTidal: boolean;
  /** Set if the water is closed to the type of the request's boat. */
  isAccessDenied?: boolean;
}

export type Step = LineStep | OpenWaterStep;

/** The way from one stop to the next. It has no steps if both are at the same position. */
export interface Leg<LegStep extends Step = Step> {
  cost: number;
  steps: LegStep[];
}

export function createArcStep({ sections }: Waterways, arc: number): LineStep {
  const edge = arc >> 1;
  const lengthM = sections.edgeLengthsM[edge];
  const fromM = arc & 1 ? lengthM : 0;
  return { kind: 'line', edge, fromM, toM: lengthM - fromM };
}

/** Returns the arc that the step follows. */
export function getStepArc({ edge, fromM, toM }: LineStep): number {
  return 2 * edge + Number(toM < fromM);
}

export function startsAtNode({ sections }: Waterways, { edge, fromM }: LineStep): boolean {
  return fromM === 0 || fromM === sections.edgeLengthsM[edge];
}

export function getStepLengthM({ fromM, toM }: LineStep): number {
  return Math.abs(toM - fromM);
}

/** Returns the length of the step that lies between two offsets on its edge; negative for a gap between them. */
export function getOverlapM({ fromM, toM }: LineStep, startM: number, endM: number): number {
  return Math.min(Math.max(fromM, toM), endM) - Math.max(Math.min(fromM, toM), startM);
}
