import { getBearingDeg, getTurnAngleDeg, METERS_PER_KM, normalizeBearingDeg } from '@keelway/domain/geo';
import type { Maneuver, ManeuverType } from '@keelway/domain/route';

import type { Waterways } from '../format/Waterways';
import { createArcStep, getStepArc, type LineStep, startsAtNode, type Step } from '../search/steps';
import { getStepPosition } from './stepGeometry';
import { isReversal, toRouteKm, type Track, type TrackStep } from './Track';

/** Courses on lines are measured over this distance, which hides small kinks in the data. */
const COURSE_BASELINE_M = 60;
const MIN_TURN_ANGLE_DEG = 45;
const MIN_TURN_AROUND_ANGLE_DEG = 160;
/** A branch is mistakable for the route unless it deviates this much more from straight ahead. */
const FORK_MARGIN_DEG = 25;
/** A shorter edge with a name of its own, such as a lock chamber, is no new waterway. */
const MIN_NAMED_LENGTH_M = 250;

interface ManeuverDraft extends Pick<Maneuver, 'type' | 'courseDeg' | 'name'> {
  distanceM: number;
}

function reverseStep(step: Step): Step {
  return step.kind === 'line'
    ? { ...step, fromM: step.toM, toM: step.fromM }
    : { ...step, points: step.points.toReversed() };
}

function getInitialCourseDeg(waterways: Waterways, step: Step): number {
  return getBearingDeg(getStepPosition(waterways, step, 0), getStepPosition(waterways, step, COURSE_BASELINE_M));
}

function getFinalCourseDeg(waterways: Waterways, step: Step): number {
  return normalizeBearingDeg(getInitialCourseDeg(waterways, reverseStep(step)) + 180);
}

/** Lists the arcs that leave the node between two steps, besides those of the steps. */
function listBranchArcs(waterways: Waterways, previous: Step, next: LineStep): number[] {
  const { sections } = waterways;
  const nextArc = getStepArc(next);
  const node = sections.arcHeads[nextArc ^ 1];
  const backArc = previous.kind === 'line' ? getStepArc(previous) ^ 1 : null;
  const arcs = sections.nodeArcs.subarray(sections.nodeArcStarts[node], sections.nodeArcStarts[node + 1]);
  return startsAtNode(waterways, next) ? [...arcs].filter(arc => arc !== nextArc && arc !== backArc) : [];
}

/** Decides what to announce where the route enters `next`; null if the way on is obvious. */
function classifyTransition(
  waterways: Waterways,
  previous: Step,
  next: LineStep,
  isNewWaterway: boolean,
): ManeuverType | null {
  const branchArcs = listBranchArcs(waterways, previous, next);
  if (branchArcs.length === 0) {
    return isNewWaterway ? 'continue' : null;
  }
  const courseDeg = getFinalCourseDeg(waterways, previous);
  const angleDeg = getTurnAngleDeg(courseDeg, getInitialCourseDeg(waterways, next));
  const [rivalAngleDeg] = branchArcs
    .map(arc => getTurnAngleDeg(courseDeg, getInitialCourseDeg(waterways, createArcStep(waterways, arc))))
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  const isAmbiguous = Math.abs(rivalAngleDeg) < Math.abs(angleDeg) + FORK_MARGIN_DEG;
  if (Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG && (isAmbiguous || isNewWaterway)) {
    return angleDeg < 0 ? 'turnLeft' : 'turnRight';
  }
  if (isAmbiguous) {
    return angleDeg < rivalAngleDeg ? 'keepLeft' : 'keepRight';
  }
  return isNewWaterway ? 'continue' : null;
}

function isTurnAround(waterways: Waterways, previous: Step, next: Step): boolean {
  const angleDeg = getTurnAngleDeg(getFinalCourseDeg(waterways, previous), getInitialCourseDeg(waterways, next));
  return isReversal(previous, next) || (next.kind === 'openWater' && Math.abs(angleDeg) >= MIN_TURN_AROUND_ANGLE_DEG);
}

function isOpenWater(waterways: Waterways, step: Step): boolean {
  return step.kind === 'openWater' || waterways.getEdgeFacts(step.edge).isOpenWater === true;
}

/** Returns the manoeuvre between two steps, apart from reaching a via point. `currentName` was announced last. */
function findManeuverType(
  track: Track,
  previous: TrackStep,
  next: TrackStep,
  currentName: string | null,
): ManeuverType | null {
  const { waterways } = track;
  const { step } = next;
  const isAtVia = previous.legIndex !== next.legIndex;
  if (isAtVia && isTurnAround(waterways, previous.step, step)) {
    return 'turnAround';
  }
  if (step.kind === 'openWater' || isOpenWater(waterways, step)) {
    return isAtVia ? null : 'steerCourse';
  }
  const name = track.getStepName(step);
  const isRenamed = name !== null && name !== currentName && next.endM - next.startM >= MIN_NAMED_LENGTH_M;
  return classifyTransition(waterways, previous.step, step, isRenamed || isOpenWater(waterways, previous.step));
}

function listManeuverDrafts(track: Track): ManeuverDraft[] {
  const { waterways, steps, stopDistancesM } = track;
  const lastStep = steps.at(-1)?.step;
  const finalCourseDeg = lastStep === undefined ? 0 : getFinalCourseDeg(waterways, lastStep);
  const drafts: ManeuverDraft[] = [];
  let nextStopIndex = 0;

  /** Adds the manoeuvres of the stops up to `lastStopIndex` that have none yet. */
  function addStops(lastStopIndex: number, courseDeg: number): void {
    for (; nextStopIndex <= lastStopIndex; nextStopIndex += 1) {
      const viaOrEnd = nextStopIndex === stopDistancesM.length - 1 ? 'arrive' : 'reachVia';
      const type = nextStopIndex === 0 ? 'depart' : viaOrEnd;
      drafts.push({
        type,
        distanceM: stopDistancesM[nextStopIndex],
        courseDeg,
        name: track.getStopName(nextStopIndex),
      });
    }
  }

  steps.forEach((trackStep, index) => {
    const { step, legIndex, startM } = trackStep;
    const type =
      index === 0 ? null : findManeuverType(track, steps[index - 1], trackStep, drafts[drafts.length - 1].name);
    if (type !== null || nextStopIndex <= legIndex) {
      const courseDeg = getInitialCourseDeg(waterways, step);
      addStops(legIndex, courseDeg);
      if (type !== null) {
        drafts.push({ type, distanceM: startM, courseDeg, name: track.getStepName(step) });
      }
    }
  });
  addStops(stopDistancesM.length - 1, finalCourseDeg);
  return drafts;
}

export function buildManeuvers(track: Track): Maneuver[] {
  return listManeuverDrafts(track).map(({ type, distanceM, courseDeg, name }, index, drafts) => ({
    type,
    position: track.getPosition(distanceM / METERS_PER_KM),
    distanceKm: toRouteKm(distanceM),
    lengthKm: toRouteKm((drafts[index + 1]?.distanceM ?? distanceM) - distanceM),
    courseDeg: normalizeBearingDeg(Math.round(courseDeg)),
    name,
  }));
}
