import { getDistanceM, type LatLng } from '@keelway/domain/geo';
import type { StructureModel } from '@keelway/router/format';
import type { LineString, Point } from 'geojson';

import { convertToLatLng, getAreaRings, getCenter } from '../geometry/positions';
import { ATTACHMENT_RADIUS_M, type ChainIndex } from '../graph/ChainIndex';
import { ChainItems } from '../graph/ChainItems';
import {
  type ChainLocation,
  getAttributesAt,
  getLocationPoint,
  isOnBranch,
  listCoincidentLocations,
  OFFSET_TOLERANCE_M,
} from '../graph/chains';
import type { Placement } from '../graph/edges';
import { hasTextConflict } from '../tags/lockTags';
import { mergeOverheadTags, type OverheadTags } from '../tags/overheadTags';

/** A bridge or cable as it is mapped; an area is given as its outline. */
export interface OverheadFeature {
  geometry: Point | LineString;
  tags: OverheadTags;
  /** The line is itself a waterway, so it continues the lines that it touches with its ends. */
  isAqueduct: boolean;
}

/** A mapped bridge or cable and the structure that it is part of, which has no extents if it is over no line. */
export interface Overhead {
  geometry: Point | LineString;
  structure: StructureModel;
}

/** Road lines within this distance along the water, such as two carriageways, are one bridge. */
const SAME_BRIDGE_RADIUS_M = 25;
/** Beyond this distance, a second road line that is not tagged as movable is not part of an opening bridge. */
const SAME_DECK_RADIUS_M = 10;
/** The two sides of a bridge's outline are at most this far apart. */
const MAX_OUTLINE_WIDTH_M = 100;

/** One structure over one chain, and the features that describe it. */
interface Crossing extends ChainLocation {
  tags: OverheadTags;
  features: OverheadFeature[];
}

interface Neighbor {
  crossing: Crossing;
  distanceM: number;
}

function isMovable({ spans }: OverheadTags): boolean {
  return spans.some(span => span.type !== 'fixed');
}

function locateLine(index: ChainIndex, { geometry, isAqueduct }: OverheadFeature, path: number[][]): ChainLocation[] {
  const locations = index.findCrossings([path]);
  if (isAqueduct) {
    const vertices = path.map(convertToLatLng);
    const isOwnVertex = (point: LatLng): boolean =>
      vertices.some(vertex => getDistanceM(vertex, point) <= OFFSET_TOLERANCE_M);
    return locations.filter(
      location => !getAttributesAt(location).isAqueduct && !isOwnVertex(getLocationPoint(location)),
    );
  }
  const isOutline = getAreaRings(geometry) !== null;
  const isOtherSide = (location: ChainLocation, index: number): boolean =>
    locations
      .slice(0, index)
      .some(
        other => other.chain === location.chain && Math.abs(other.offsetM - location.offsetM) <= MAX_OUTLINE_WIDTH_M,
      );
  return isOutline ? locations.filter((location, index) => !isOtherSide(location, index)) : locations;
}

function findCrossings(index: ChainIndex, feature: OverheadFeature): Crossing[] {
  const { geometry, tags } = feature;
  const locations = geometry.type === 'Point' ? [] : locateLine(index, feature, geometry.coordinates);
  if (locations.length === 0 && (tags.isSeamark || geometry.type === 'Point')) {
    const nearest = index.findNearest(getCenter(geometry), ATTACHMENT_RADIUS_M);
    locations.push(...(nearest ? [nearest] : []));
  }
  return locations.map(location => ({ ...location, tags, features: [feature] }));
}

/** Merges the features that describe the same structure. */
class CrossingSet {
  readonly crossings: Crossing[] = [];
  /** A crossing on a junction is listed on each of its chains. */
  private readonly entries = new ChainItems<ChainLocation & { crossing: Crossing }>();

  /** Returns the crossings within the radius of one bridge, nearest first, that a boat at `location` cannot avoid. */
  findNeighbors(location: ChainLocation): Neighbor[] {
    const radiusM = isOnBranch(location) ? OFFSET_TOLERANCE_M : SAME_BRIDGE_RADIUS_M;
    return this.entries
      .getItems(location.chain)
      .filter(({ offsetM }) => Math.abs(offsetM - location.offsetM) <= radiusM)
      .map(({ crossing, offsetM }) => ({ crossing, distanceM: Math.abs(offsetM - location.offsetM) }))
      .sort((first, second) => first.distanceM - second.distanceM);
  }

  addCrossing(crossing: Crossing, isSameStructure: (crossing: Crossing, neighbor: Neighbor) => boolean): void {
    const existing = this.findNeighbors(crossing).find(
      neighbor => neighbor.crossing.tags.kind === crossing.tags.kind && isSameStructure(crossing, neighbor),
    )?.crossing;
    if (existing) {
      existing.tags = mergeOverheadTags(existing.tags, crossing.tags);
      existing.features.push(...crossing.features);
      return;
    }
    this.crossings.push(crossing);
    listCoincidentLocations(crossing).forEach(({ chain, offsetM }) =>
      this.entries.addItem({ chain, offsetM, crossing }),
    );
  }
}

/** Seamarks are separate structures in series, unless one repeats another or is the point on another's line. */
function isSameSeamark({ tags, features }: Crossing, { crossing, distanceM }: Neighbor): boolean {
  if (hasTextConflict(tags.name, crossing.tags.name) || tags.spans.length !== crossing.tags.spans.length) {
    return false;
  }
  const isPointAndLine = features[0].geometry.type !== crossing.features[0].geometry.type;
  return distanceM <= OFFSET_TOLERANCE_M || (isPointAndLine && distanceM <= SAME_DECK_RADIUS_M);
}

function isSameRoadBridge({ tags }: Crossing, { crossing, distanceM }: Neighbor): boolean {
  if (!crossing.tags.isSeamark) {
    return isMovable(tags) === isMovable(crossing.tags);
  }
  // The road over an opening bridge often has only `bridge=yes`, but a further one may be a fixed bridge beside it.
  const isFurtherRoad = crossing.features.some(feature => !feature.tags.isSeamark) && distanceM > SAME_DECK_RADIUS_M;
  return !(isMovable(crossing.tags) && !isMovable(tags) && isFurtherRoad);
}

function createStructure({ kind, name, spans, hours, vhf }: OverheadTags, position: LatLng): StructureModel {
  return {
    limits: { kind, spans, chamberLengthM: null, chamberWidthM: null },
    name,
    position,
    hours,
    vhf,
    extents: [],
  };
}

/** Attaches the bridges and cables to the chains beneath them. `overheads` has one entry for each of `features`. */
export function placeOverheads(
  index: ChainIndex,
  features: OverheadFeature[],
): { placements: Placement[]; overheads: Overhead[] } {
  const crossings = features.flatMap(feature => findCrossings(index, feature));
  const set = new CrossingSet();
  crossings.filter(({ tags }) => tags.isSeamark).forEach(crossing => set.addCrossing(crossing, isSameSeamark));
  crossings
    .filter(({ tags }) => !tags.isSeamark)
    .map(crossing => ({
      crossing,
      seamarkDistanceM: set.findNeighbors(crossing)[0]?.distanceM ?? SAME_BRIDGE_RADIUS_M,
    }))
    .sort((first, second) => first.seamarkDistanceM - second.seamarkDistanceM)
    .forEach(({ crossing }) => set.addCrossing(crossing, isSameRoadBridge));

  const structuresByFeature = new Map<OverheadFeature, StructureModel>();
  const placements = set.crossings.map(crossing => {
    const structure = createStructure(crossing.tags, getLocationPoint(crossing));
    crossing.features.forEach(feature => structuresByFeature.set(feature, structure));
    return { chain: crossing.chain, startM: crossing.offsetM, endM: crossing.offsetM, structure };
  });
  const overheads = features.map(feature => ({
    geometry: feature.geometry,
    structure: structuresByFeature.get(feature) ?? createStructure(feature.tags, getCenter(feature.geometry)),
  }));
  return { placements, overheads };
}
