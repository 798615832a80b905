import { isDeepStrictEqual } from 'node:util';

import { findEdgeIndex, slicePolyline } from '@keelway/domain/geo';
import type { EdgeFacts, EdgeModel, StructureModel, WaterwayModel } from '@keelway/router/format';

import { flattenPoints, listFlatPoints } from '../geometry/flatCoordinates';
import { ChainItems } from './ChainItems';
import {
  type Chain,
  type ChainLocation,
  type ChainRange,
  getAttributesAt,
  getRangeDistanceM,
  type Junction,
  listCoincidentLocations,
  OFFSET_TOLERANCE_M,
} from './chains';
import { restrictFacts, type Restriction } from './restrictions';

/** A range that `structure` occupies. A structure may have several. */
export interface Placement extends ChainRange {
  structure: StructureModel;
}

interface ChainFeatures {
  placements: Placement[];
  restrictions: Restriction[];
  /** Where a barrier cuts a chain. A cut at a chain's end has exactly the offset of that end. */
  cuts: ChainLocation[];
}

interface Piece {
  startM: number;
  endM: number;
  name: string | null;
  facts: EdgeFacts;
}

/** Splits a chain at its cuts and wherever its name or facts change, and leaves out its culverts. */
function splitChain(chain: Chain, cutOffsetsM: Set<number>, restrictions: readonly Restriction[]): Piece[] {
  const boundaries = [...chain.stretches, ...restrictions].flatMap(range => [range.startM, range.endM]);
  const offsetsM = [...new Set([...boundaries, ...cutOffsetsM])].sort((first, second) => first - second);
  const pieces: Piece[] = [];
  offsetsM.slice(1).forEach((endM, index) => {
    const startM = offsetsM[index];
    const attributes = getAttributesAt({ chain, offsetM: startM });
    if (attributes.isBarrier) {
      return;
    }
    const facts = restrictions
      .filter(restriction => restriction.startM <= startM && endM <= restriction.endM)
      .reduce(restrictFacts, attributes.facts);
    const previous = pieces.at(-1);
    const isJoined = previous?.endM === startM && !cutOffsetsM.has(startM);
    if (isJoined && previous.name === attributes.name && isDeepStrictEqual(previous.facts, facts)) {
      previous.endM = endM;
    } else {
      pieces.push({ startM, endM, name: attributes.name, facts });
    }
  });
  return pieces;
}

function getCoordinates({ coordinates, offsetsM, lengthM }: Chain, { startM, endM }: Piece): Float64Array {
  if (startM === 0 && endM === lengthM) {
    return coordinates;
  }
  const firstIndex = findEdgeIndex(offsetsM, startM);
  const endIndex = findEdgeIndex(offsetsM, endM) + 2;
  const points = listFlatPoints(coordinates.subarray(2 * firstIndex, 2 * endIndex));
  const slice = slicePolyline(points, offsetsM.subarray(firstIndex, endIndex), startM, endM);
  // A piece that ends on a vertex has that vertex twice.
  const isEndRepeated = slice.length > 2 && isDeepStrictEqual(slice.at(-1), slice.at(-2));
  return flattenPoints(isEndRepeated ? slice.slice(0, -1) : slice);
}

/** A point on a junction is put on each of its chains, because a culvert or a cut may disconnect any one of them. */
function spreadOverJunction(placement: Placement): Placement[] {
  const { chain, startM, endM, structure } = placement;
  return startM < endM
    ? [placement]
    : listCoincidentLocations({ chain, offsetM: startM }).map(({ chain, offsetM }) => ({
        chain,
        startM: offsetM,
        endM: offsetM,
        structure,
      }));
}

/** Returns the pieces that a placement is on: each one that a range overlaps, or the first that has a point. */
function findOccupiedPieces(pieces: Piece[], { startM, endM }: Placement): Piece[] {
  const overlapping = pieces.filter(piece => Math.min(endM, piece.endM) > Math.max(startM, piece.startM));
  return overlapping.length > 0
    ? overlapping
    : pieces.filter(piece => getRangeDistanceM(piece, startM) <= OFFSET_TOLERANCE_M).slice(0, 1);
}

/** Turns the chains into edges, and fills in the `extents` of each placed structure. */
export function buildWaterwayModel(chains: readonly Chain[], features: ChainFeatures): WaterwayModel {
  const placements = new ChainItems(features.placements.flatMap(spreadOverJunction));
  const restrictions = new ChainItems(features.restrictions);
  const cuts = new ChainItems(features.cuts);
  const edges: EdgeModel[] = [];
  const structures = new Set<StructureModel>();
  const nodesByJunction = new Map<Junction, number>();
  let nodeCount = 0;

  function createNode(): number {
    nodeCount += 1;
    return nodeCount - 1;
  }

  function getNode(chain: Chain, offsetM: number, isCut: boolean): number {
    if (isCut || (offsetM > 0 && offsetM < chain.lengthM)) {
      return createNode();
    }
    const junction = offsetM === 0 ? chain.start : chain.end;
    const node = nodesByJunction.get(junction) ?? createNode();
    nodesByJunction.set(junction, node);
    return node;
  }

  for (const chain of chains) {
    const cutOffsetsM = new Set(cuts.getItems(chain).map(cut => cut.offsetM));
    const pieces = splitChain(chain, cutOffsetsM, restrictions.getItems(chain));
    const firstEdgeIndex = edges.length;
    pieces.forEach((piece, index) => {
      const { startM, endM, name, facts } = piece;
      const isJoined = pieces[index - 1]?.endM === startM && !cutOffsetsM.has(startM);
      const fromNode = isJoined ? edges[edges.length - 1].toNode : getNode(chain, startM, cutOffsetsM.has(startM));
      const toNode = getNode(chain, endM, cutOffsetsM.has(endM));
      edges.push({ fromNode, toNode, coordinates: getCoordinates(chain, piece), name, facts });
    });

    for (const placement of placements.getItems(chain)) {
      for (const piece of findOccupiedPieces(pieces, placement)) {
        const getEdgeOffsetM = (offsetM: number): number =>
          Math.min(Math.max(offsetM, piece.startM), piece.endM) - piece.startM;
        placement.structure.extents.push({
          edgeIndex: firstEdgeIndex + pieces.indexOf(piece),
          startM: getEdgeOffsetM(placement.startM),
          endM: getEdgeOffsetM(placement.endM),
        });
        structures.add(placement.structure);
      }
    }
  }
  return { nodeCount, edges, structures: [...structures] };
}
