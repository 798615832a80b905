import type { BoatProfile } from '@keelway/domain/boat';
import type { LatLng } from '@keelway/domain/geo';

import { buildDraft, type RouteDraft } from '../assembly/draft';
import { Track } from '../assembly/Track';
import type { Network } from '../network';
import type { NoticeIndex } from '../notices/NoticeIndex';
import { BoatCosts } from '../search/BoatCosts';
import { ClosedParts, CostModel } from '../search/CostModel';
import type { Leg } from '../search/steps';
import { connectStops, type Path } from '../snap/connectStops';
import { listSnapCandidates, type Snap } from '../snap/snapCandidates';
import { type MetClosure, type TimedRoute, timeDraft } from './timeDraft';

/** The most paths that one request tries in order to get round closures. */
const MAX_ATTEMPT_COUNT = 30;

/** The dimensions of a boat that nothing is too small for. */
const NEGLIGIBLE_SIZE = { lengthM: 0.01, beamM: 0.01, draftM: 0.01, airDraftM: 0.01 };

/** Returns whether the closure was not yet among the closed parts. */
function addClosure(closedParts: ClosedParts, { subject }: MetClosure): boolean {
  return typeof subject === 'number' ? closedParts.addStructure(subject) : closedParts.addStretch(subject);
}

/** Runs the searches of one request. */
export class RoutePlanner {
  private readonly boatCosts: BoatCosts;

  constructor(
    private readonly network: Network,
    private readonly boat: BoatProfile,
    private readonly noticeIndex: NoticeIndex,
  ) {
    this.boatCosts = new BoatCosts(network.waterways, boat);
  }

  /** Snaps the stops and finds the cheapest path, whatever the time. Throws POINT_OFF_WATERWAY or NO_ROUTE. */
  findPath(stops: readonly LatLng[]): Path {
    const costs = new CostModel(this.network.waterways, this.boatCosts);
    const candidatesByStop = stops.map(stop => listSnapCandidates(this.network, stop));
    return connectStops(candidatesByStop, (from, to) => this.findLeg(from, to, costs));
  }

  /** Times `path`, and searches again for as long as that meets new closures. Returns every route that it tried. */
  tryRoutes(path: Path, departureMs: number): TimedRoute[] {
    const closedPartsByLeg = path.legs.map(() => new ClosedParts());
    let latest = timeDraft(this.buildDraft(path), departureMs);
    const attempts = [latest];
    while (attempts.length < MAX_ATTEMPT_COUNT) {
      const previousPath = latest.draft.track.path;
      const { closures } = latest;
      const legs = previousPath.legs.map((leg, legIndex) => {
        const closedParts = closedPartsByLeg[legIndex];
        const newClosures = closures.filter(
          closure => closure.legIndexes.includes(legIndex) && addClosure(closedParts, closure),
        );
        const costs = new CostModel(this.network.waterways, this.boatCosts, closedParts);
        return newClosures.length > 0 ? this.replaceLeg(previousPath, legIndex, costs) : leg;
      });
      if (legs.every((leg, legIndex) => leg === previousPath.legs[legIndex])) {
        break;
      }
      latest = timeDraft(this.buildDraft({ snaps: path.snaps, legs }), departureMs);
      attempts.push(latest);
    }
    return attempts;
  }

  /** Returns the way between the stops of `path` that this boat would take if its size were no obstacle. */
  findDirectRoute({ draft }: TimedRoute): RouteDraft {
    if (!this.boatCosts.hasMetObstacle) {
      return draft;
    }
    const { waterways } = this.network;
    const { path } = draft.track;
    const costs = new CostModel(waterways, new BoatCosts(waterways, { ...this.boat, ...NEGLIGIBLE_SIZE }));
    return this.buildDraft({ ...path, legs: path.legs.map((_, legIndex) => this.replaceLeg(path, legIndex, costs)) });
  }

  private findLeg(from: Snap, to: Snap, costs: CostModel): Leg | null {
    const { lineSearch, openWater } = this.network;
    const lineLeg = 'edge' in from && 'edge' in to ? lineSearch.findLeg(from, to, costs) : null;
    return openWater === null ? lineLeg : openWater.findLeg(from, to, this.boat, costs, lineLeg);
  }

  private replaceLeg({ snaps, legs }: Path, legIndex: number, costs: CostModel): Leg {
    return this.findLeg(snaps[legIndex], snaps[legIndex + 1], costs) ?? legs[legIndex];
  }

  private buildDraft(path: Path): RouteDraft {
    return buildDraft(new Track(this.network.waterways, path), this.boat, this.noticeIndex);
  }
}
