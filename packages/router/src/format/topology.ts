import { buildBlockSections } from './blocks';
import { DisjointSets } from './DisjointSets';
import type { WaterwayModel } from './model';
import { NO_NODE, type WaterwaySections } from './waterwayLayout';

export type Topology = Pick<
  WaterwaySections,
  'nodeComponents' | 'nodeExits' | 'nodeBlocks' | 'blockExits' | 'nodeArcStarts' | 'nodeArcs' | 'arcHeads'
>;

/** Returns the running totals of `counts`, starting with 0. */
export function getRangeStarts(counts: ArrayLike<number>): Uint32Array {
  const starts = new Uint32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index += 1) {
    starts[index + 1] = starts[index] + counts[index];
  }
  return starts;
}

function labelComponents({ nodeCount, edges }: WaterwayModel): Uint32Array {
  const sets = new DisjointSets(nodeCount);
  edges.forEach(edge => sets.mergeSets(edge.fromNode, edge.toNode));
  return new Uint32Array(nodeCount).map((_, node) => sets.findRoot(node));
}

/** Removes nodes with one edge until none is left, and records the neighbour that each had last. */
function findDeadEndExits(nodeArcStarts: Uint32Array, nodeArcs: Uint32Array, arcHeads: Uint32Array): Int32Array {
  const degrees = nodeArcStarts.subarray(1).map((end, node) => end - nodeArcStarts[node]);
  const exits = new Int32Array(degrees.length).fill(NO_NODE);
  for (let leaf = 0; leaf < degrees.length; leaf += 1) {
    for (let node = leaf; degrees[node] === 1; node = exits[node]) {
      const neighbours = nodeArcs.subarray(nodeArcStarts[node], nodeArcStarts[node + 1]).map(arc => arcHeads[arc]);
      [exits[node]] = neighbours.filter(neighbour => degrees[neighbour] > 0);
      degrees[node] = 0;
      degrees[exits[node]] -= 1;
    }
  }
  return exits;
}

export function buildTopology(model: WaterwayModel): Topology {
  const arcHeads = new Uint32Array(2 * model.edges.length);
  const degrees = new Uint32Array(model.nodeCount);
  model.edges.forEach(({ fromNode, toNode }, edge) => {
    if (Math.max(fromNode, toNode) >= model.nodeCount) {
      throw new Error(`Edge ${edge} joins nodes ${fromNode} and ${toNode}, but nodeCount is ${model.nodeCount}`);
    }
    arcHeads[2 * edge] = toNode;
    arcHeads[2 * edge + 1] = fromNode;
    degrees[fromNode] += 1;
    degrees[toNode] += 1;
  });

  const nodeArcStarts = getRangeStarts(degrees);
  const nextSlots = nodeArcStarts.slice();
  const nodeArcs = new Uint32Array(arcHeads.length);
  for (let arc = 0; arc < arcHeads.length; arc += 1) {
    const tail = arcHeads[arc ^ 1];
    nodeArcs[nextSlots[tail]] = arc;
    nextSlots[tail] += 1;
  }
  const nodeExits = findDeadEndExits(nodeArcStarts, nodeArcs, arcHeads);
  const adjacency = { nodeArcStarts, nodeArcs, arcHeads };
  return { ...adjacency, ...buildBlockSections(adjacency), nodeComponents: labelComponents(model), nodeExits };
}
