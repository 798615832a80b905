import { getDistanceM } from '@keelway/domain/geo';
import type { Position } from 'geojson';

import { convertToLatLng, getCenter, listPaths } from '../geometry/positions';
import { ATTACHMENT_RADIUS_M, type ChainIndex, ON_LINE_RADIUS_M } from '../graph/ChainIndex';
import {
  type ChainLocation,
  getAttributesAt,
  getLocationPoint,
  getRangeMiddle,
  OFFSET_TOLERANCE_M,
} from '../graph/chains';
import type { OverheadTags } from '../tags/overheadTags';
import { isGatePoint, type OverheadFeature } from './OverheadFeature';

/** One structure over one chain, and the features that describe it. */
export interface Crossing extends ChainLocation {
  /** Half the length of chain that an outline covers; 0 for any other shape. */
  halfLengthM: number;
  tags: OverheadTags;
  features: OverheadFeature[];
}

type CrossingRange = Pick<Crossing, 'chain' | 'offsetM' | 'halfLengthM'>;

function isAqueductEnd(location: ChainLocation, path: Position[]): boolean {
  const point = getLocationPoint(location);
  return (
    getAttributesAt(location).isAqueduct ||
    path.some(position => getDistanceM(convertToLatLng(position), point) <= OFFSET_TOLERANCE_M)
  );
}

function findIntersections(index: ChainIndex, feature: OverheadFeature): CrossingRange[] {
  const paths = listPaths(feature.getGeometry());
  if (feature.shape === 'outline') {
    return index
      .findRangesInside(paths)
      .map(range => ({ ...getRangeMiddle(range), halfLengthM: (range.endM - range.startM) / 2 }));
  }
  return index
    .findCrossings(paths)
    .filter(location => feature.shape !== 'aqueduct' || !isAqueductEnd(location, paths[0]))
    .map(location => ({ ...location, halfLengthM: 0 }));
}

function findAttachment(index: ChainIndex, feature: OverheadFeature): CrossingRange[] {
  if (feature.shape !== 'point' && !feature.tags.isSeamark) {
    return [];
  }
  // A gate beside the line is a sluice in the bank.
  const nearest = index.findNearest(
    getCenter(feature.getGeometry()),
    isGatePoint(feature) ? ON_LINE_RADIUS_M : ATTACHMENT_RADIUS_M,
  );
  return nearest === null ? [] : [{ ...nearest, halfLengthM: 0 }];
}

/** A power line that crosses a canal tunnel is above the hill, and not above the boat. */
function isAboveTunnel(location: ChainLocation, { tags }: OverheadFeature): boolean {
  return tags.kind === 'cable' && !tags.isSeamark && getAttributesAt(location).cover?.kind === 'tunnel';
}

/** Returns where `feature` is over the chains. A point, or a seamark that crosses none, attaches to the nearest. */
export function findOverheadCrossings(index: ChainIndex, feature: OverheadFeature): Crossing[] {
  const intersections =
    feature.shape === 'point' || !index.hasChainNear(feature.getBounds()) ? [] : findIntersections(index, feature);
  return (intersections.length > 0 ? intersections : findAttachment(index, feature))
    .filter(range => !isAboveTunnel(range, feature))
    .map(({ chain, offsetM, halfLengthM }) => ({
      chain,
      offsetM,
      halfLengthM,
      tags: feature.tags,
      features: [feature],
    }));
}
