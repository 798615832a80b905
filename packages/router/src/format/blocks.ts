import { NO_NODE, type WaterwaySections } from './waterwayLayout';

type Adjacency = Pick<WaterwaySections, 'nodeArcStarts' | 'nodeArcs' | 'arcHeads'>;
type BlockSections = Pick<WaterwaySections, 'nodeBlocks' | 'blockExits'>;

/** A depth-first forest. */
interface Forest {
  /** The nodes in the order of their discovery. */
  preorder: number[];
  parents: Int32Array;
  /** Each node's index in `preorder`. */
  ranks: Int32Array;
}

const UNRANKED = -1;

/** Searches from each of `roots` that an earlier root has not reached. */
function buildForest({ nodeArcStarts, nodeArcs, arcHeads }: Adjacency, roots: Iterable<number>): Forest {
  const nodeCount = nodeArcStarts.length - 1;
  const preorder: number[] = [];
  const parents = new Int32Array(nodeCount).fill(NO_NODE);
  const ranks = new Int32Array(nodeCount).fill(UNRANKED);
  for (const root of roots) {
    const stack = [root];
    for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
      if (ranks[node] !== UNRANKED) {
        continue;
      }
      ranks[node] = preorder.push(node) - 1;
      for (let slot = nodeArcStarts[node]; slot < nodeArcStarts[node + 1]; slot += 1) {
        const head = arcHeads[nodeArcs[slot]];
        if (ranks[head] === UNRANKED) {
          parents[head] = node;
          stack.push(head);
        }
      }
    }
  }
  return { preorder, parents, ranks };
}

/** Returns Tarjan's lowpoints: for each node, the lowest rank that one edge from its subtree reaches. */
function findLowpoints({ nodeArcStarts, nodeArcs, arcHeads }: Adjacency, forest: Forest): Int32Array {
  const { preorder, parents, ranks } = forest;
  const lowpoints = ranks.slice();
  for (const node of preorder.toReversed()) {
    for (let slot = nodeArcStarts[node]; slot < nodeArcStarts[node + 1]; slot += 1) {
      const head = arcHeads[nodeArcs[slot]];
      lowpoints[node] = Math.min(lowpoints[node], parents[head] === node ? lowpoints[head] : ranks[head]);
    }
  }
  return lowpoints;
}

function labelBlocks(adjacency: Adjacency, roots: Iterable<number>): BlockSections {
  const forest = buildForest(adjacency, roots);
  const lowpoints = findLowpoints(adjacency, forest);
  const nodeBlocks = new Uint32Array(forest.preorder.length);
  const blockExits: number[] = [];
  for (const node of forest.preorder) {
    const parent = forest.parents[node];
    const startsBlock = parent === NO_NODE || lowpoints[node] >= forest.ranks[parent];
    nodeBlocks[node] = startsBlock ? blockExits.push(parent) - 1 : nodeBlocks[parent];
  }
  return { nodeBlocks, blockExits: Int32Array.from(blockExits) };
}

/** Splits the network into biconnected blocks, as a tree for each component that is rooted in its largest block. */
export function buildBlockSections(adjacency: Adjacency): BlockSections {
  const nodes = Array.from({ length: adjacency.nodeArcStarts.length - 1 }, (_, node) => node);
  const { nodeBlocks, blockExits } = labelBlocks(adjacency, nodes);
  const blockSizes = new Uint32Array(blockExits.length);
  nodeBlocks.forEach(block => (blockSizes[block] += 1));
  nodes.sort((first, second) => blockSizes[nodeBlocks[second]] - blockSizes[nodeBlocks[first]]);
  return labelBlocks(adjacency, nodes);
}
