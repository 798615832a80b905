import { buildTopology } from '../topology';
import { NO_NODE } from '../waterwayLayout';

// A triangle (0, 1, 2) hangs by the edge 2-3 from a larger ring (3 to 7), and node 8 is a dead end of that ring.
const EDGES = [
  [0, 1],
  [1, 2],
  [2, 0],
  [2, 3],
  [3, 4],
  [4, 5],
  [5, 6],
  [6, 7],
  [7, 3],
  [5, 8],
];

const { nodeBlocks, blockExits } = buildTopology({
  nodeCount: 9,
  edges: EDGES.map(([fromNode, toNode]) => ({ fromNode, toNode })),
});

function listExits(node) {
  const exit = blockExits[nodeBlocks[node]];
  return exit === NO_NODE ? [] : [exit, ...listExits(exit)];
}

test('the nodes of a ring share a block', () => {
  expect(nodeBlocks[0]).toBe(nodeBlocks[1]);
});

test('a dead end is a block of its own', () => {
  expect(nodeBlocks.filter(block => block === nodeBlocks[8])).toHaveLength(1);
});

test('the exits of a small block lead through its cut nodes to the largest block', () => {
  expect(listExits(0).slice(0, 2)).toEqual([2, 3]);
});
