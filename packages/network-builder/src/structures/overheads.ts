import type { LatLng } from '@keelway/domain/geo';
import type { StructureModel } from '@keelway/router/format';

import { getCenter } from '../geometry/positions';
import type { ChainIndex } from '../graph/ChainIndex';
import { ChainItems } from '../graph/ChainItems';
import {
  type ChainLocation,
  getLocationPoint,
  isOnBranch,
  listCoincidentLocations,
  OFFSET_TOLERANCE_M,
} from '../graph/chains';
import type { Placement } from '../graph/edges';
import { mergeOverheadTags } from '../tags/overheadTags';
import { type Crossing, findOverheadCrossings } from './overheadCrossings';
import { createOverheadStructure, isGatePoint, type OverheadFeature } from './OverheadFeature';
import { isSameStructure, SAME_BRIDGE_RADIUS_M } from './sameStructure';

/** A bridge or cable point and the structure that it is part of, which has no extents if it is over no line. */
export interface OverheadPoint {
  position: LatLng;
  structure: StructureModel;
}

interface Neighbor {
  crossing: Crossing;
  distanceM: number;
}

/** Merges the crossings that describe the same structure. */
class CrossingSet {
  readonly crossings: Crossing[] = [];
  /** A crossing on a junction is listed on each of its chains. */
  private readonly entries = new ChainItems<ChainLocation & { crossing: Crossing }>();

  /** Returns the nearby crossings of the same kind, nearest first, that a boat at `added` cannot avoid. */
  findNeighbors(added: Crossing): Neighbor[] {
    const radiusM = isOnBranch(added) ? OFFSET_TOLERANCE_M : Math.max(SAME_BRIDGE_RADIUS_M, added.halfLengthM);
    return this.entries
      .getItems(added.chain)
      .filter(
        ({ offsetM, crossing }) =>
          Math.abs(offsetM - added.offsetM) <= radiusM && crossing.tags.kind === added.tags.kind,
      )
      .map(({ crossing, offsetM }) => ({ crossing, distanceM: Math.abs(offsetM - added.offsetM) }))
      .sort((first, second) => first.distanceM - second.distanceM);
  }

  addCrossing(added: Crossing): void {
    const existing = this.findNeighbors(added).find(({ crossing, distanceM }) =>
      isSameStructure(added, crossing, distanceM),
    )?.crossing;
    if (existing) {
      existing.tags = mergeOverheadTags(existing.tags, added.tags);
      existing.features.push(...added.features);
      return;
    }
    this.crossings.push(added);
    listCoincidentLocations(added).forEach(({ chain, offsetM }) =>
      this.entries.addItem({ chain, offsetM, crossing: added }),
    );
  }
}

function mergeCrossings(crossings: Crossing[]): Crossing[] {
  const set = new CrossingSet();
  crossings.filter(({ tags }) => tags.isSeamark).forEach(crossing => set.addCrossing(crossing));
  crossings
    .filter(({ tags }) => !tags.isSeamark)
    .map(crossing => ({
      crossing,
      isOutline: crossing.halfLengthM > 0,
      seamarkDistanceM: set.findNeighbors(crossing).at(0)?.distanceM ?? SAME_BRIDGE_RADIUS_M,
    }))
    .sort(
      (first, second) =>
        Number(first.isOutline) - Number(second.isOutline) || first.seamarkDistanceM - second.seamarkDistanceM,
    )
    .forEach(({ crossing }) => set.addCrossing(crossing));
  return set.crossings;
}

/** Attaches the bridges and cables to the chains beneath them. `points` has no gates, which span no open water. */
export function placeOverheads(
  index: ChainIndex,
  features: readonly OverheadFeature[],
): { placements: Placement[]; points: OverheadPoint[] } {
  const structuresByFeature = new Map<OverheadFeature, StructureModel>();
  const placements = mergeCrossings(features.flatMap(feature => findOverheadCrossings(index, feature))).map(
    crossing => {
      const structure = createOverheadStructure(crossing.tags, getLocationPoint(crossing));
      crossing.features.forEach(feature => structuresByFeature.set(feature, structure));
      return { chain: crossing.chain, startM: crossing.offsetM, endM: crossing.offsetM, structure };
    },
  );
  const points = features
    .filter(feature => feature.shape === 'point' && !isGatePoint(feature))
    .map(feature => {
      const position = getCenter(feature.getGeometry());
      return {
        position,
        structure: structuresByFeature.get(feature) ?? createOverheadStructure(feature.tags, position),
      };
    });
  return { placements, points };
}
