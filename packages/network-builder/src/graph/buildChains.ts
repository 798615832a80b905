import { getCumulativeDistancesM } from '@keelway/domain/geo';

import { flattenPoints } from '../geometry/flatCoordinates';
import type { Chain, Junction, Stretch } from './chains';
import type { SegmentGraph } from './SegmentGraph';

function listStretches(graph: SegmentGraph, arcs: number[], offsetsM: Float64Array): Stretch[] {
  const stretches: Stretch[] = [];
  arcs.forEach((arc, index) => {
    const attributes = graph.getArcAttributes(arc);
    const previous = stretches.at(-1);
    if (previous?.attributes === attributes) {
      previous.endM = offsetsM[index + 1];
    } else {
      stretches.push({ startM: offsetsM[index], endM: offsetsM[index + 1], attributes });
    }
  });
  return stretches;
}

/** Joins the segments into chains through every vertex that has exactly two. */
export function buildChains(graph: SegmentGraph): Chain[] {
  const arcCount = 2 * graph.segmentCount;
  const degrees = new Uint32Array(graph.vertices.size);
  // At a vertex of degree 2, the sum of its outgoing arcs minus one of them is the other.
  const arcSums = new Uint32Array(graph.vertices.size);
  for (let arc = 0; arc < arcCount; arc += 1) {
    degrees[graph.getArcTail(arc)] += 1;
    arcSums[graph.getArcTail(arc)] += arc;
  }

  const isSegmentUsed = new Uint8Array(graph.segmentCount);
  const junctionsByVertex = new Map<number, Junction>();
  const chains: Chain[] = [];

  function getVertexJunction(vertex: number): Junction {
    const junction = junctionsByVertex.get(vertex) ?? { chainEnds: [] };
    junctionsByVertex.set(vertex, junction);
    return junction;
  }

  function addChain(firstArc: number): void {
    const startVertex = graph.getArcTail(firstArc);
    const arcs = [firstArc];
    let endVertex = graph.getArcTail(firstArc ^ 1);
    while (degrees[endVertex] === 2 && endVertex !== startVertex) {
      const arc = arcSums[endVertex] - (arcs[arcs.length - 1] ^ 1);
      arcs.push(arc);
      endVertex = graph.getArcTail(arc ^ 1);
    }
    arcs.forEach(arc => (isSegmentUsed[arc >> 1] = 1));
    const points = [
      ...arcs.map(arc => graph.vertices.getPoint(graph.getArcTail(arc))),
      graph.vertices.getPoint(endVertex),
    ];
    const offsetsM = getCumulativeDistancesM(points);
    const chain = {
      coordinates: flattenPoints(points),
      offsetsM,
      lengthM: offsetsM[arcs.length],
      stretches: listStretches(graph, arcs, offsetsM),
      start: getVertexJunction(startVertex),
      end: getVertexJunction(endVertex),
    };
    chain.start.chainEnds.push({ chain, offsetM: 0 });
    chain.end.chainEnds.push({ chain, offsetM: chain.lengthM });
    chains.push(chain);
  }

  for (let arc = 0; arc < arcCount; arc += 1) {
    if (!isSegmentUsed[arc >> 1] && degrees[graph.getArcTail(arc)] !== 2) {
      addChain(arc);
    }
  }
  // The remaining segments form rings that have no junction.
  for (let segment = 0; segment < graph.segmentCount; segment += 1) {
    if (!isSegmentUsed[segment]) {
      addChain(2 * segment);
    }
  }
  return chains;
}
