import { BOAT_TYPES } from '@keelway/domain/boat';
import fc from 'fast-check';

import { createBridge, createLine, createLock, createNetwork } from '../../__tests__/testNetwork';
import { BoatCosts } from '../BoatCosts';
import { CostModel } from '../CostModel';

const GRID_SIZE = 5;
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 600 };

const gridPoint = fc.tuple(fc.nat(GRID_SIZE - 1), fc.nat(GRID_SIZE - 1));

/** An offset beyond the end of its edge puts the structure on the node. */
const structure = fc
  .tuple(fc.constantFrom(0, 0.2, 0.4, 99), fc.nat(4))
  .map(
    ([atKm, kind]) =>
      [
        createBridge(atKm, { clearanceM: 3 }),
        createBridge(atKm, { clearanceM: 2, type: 'opening' }),
        createBridge(atKm),
        createLock(atKm, atKm + 0.1, { widthM: 3 }),
        createLock(atKm, atKm),
      ][kind],
  );

/** Equal ends give loops, and repeated ends give parallel edges. */
const line = fc
  .record({
    from: gridPoint,
    to: gridPoint,
    bendKm: fc.constantFrom(0.3, 0.5, 2),
    maxDraftM: fc.constantFrom(3, 3, 1.2, null),
    flowKmh: fc.constantFrom(0, 0, 3, -5),
    speedLimitKmh: fc.constantFrom(null, 6),
    direction: fc.constantFrom('both', 'both', 'both', 'both', 'forward', 'backward'),
    motorboatAccess: fc.constantFrom('allowed', 'allowed', 'unknown', 'denied'),
    structures: fc.array(structure, { maxLength: 2 }),
  })
  .map(({ from, to, bendKm, ...options }) => createLine([from, [from[0] + bendKm, to[1] + bendKm], to], options));

const boat = fc.record({
  type: fc.constantFrom(...BOAT_TYPES),
  lengthM: fc.constant(10),
  beamM: fc.constantFrom(1, 4),
  draftM: fc.constantFrom(0.2, 1.5),
  airDraftM: fc.constantFrom(1, 2.5, 15),
  cruiseKmh: fc.constantFrom(4, 6, 20),
});

const stop = fc.record({ edge: fc.nat(), fraction: fc.constantFrom(0, 0.25, 0.6, 1) });

const scenario = fc.record({
  lines: fc.array(line, { minLength: 1, maxLength: 45, size: 'max' }),
  boat,
  from: stop,
  to: stop,
});

/** Lists every way along an edge between its nodes and the stops on it, as [tail, head, cost]. */
function listWeightedArcs({ sections, edgeCount }, costs, from, to) {
  return Array.from({ length: edgeCount }).flatMap((_, edge) => {
    const ends = [
      { node: sections.arcHeads[2 * edge + 1], offsetM: 0 },
      { node: sections.arcHeads[2 * edge], offsetM: sections.edgeLengthsM[edge] },
    ];
    const tails = from.edge === edge ? [...ends, { node: 'from', offsetM: from.offsetM }] : ends;
    const heads = to.edge === edge ? [...ends, { node: 'to', offsetM: to.offsetM }] : ends;
    return tails.flatMap(tail =>
      heads.map(head => [
        tail.node,
        head.node,
        costs.getStepCost({ kind: 'line', edge, fromM: tail.offsetM, toM: head.offsetM }),
      ]),
    );
  });
}

function runPlainDijkstra(arcs) {
  const openCosts = new Map([['from', 0]]);
  const settledNodes = new Set();
  while (openCosts.size > 0) {
    const [node, cost] = [...openCosts].sort((first, second) => first[1] - second[1])[0];
    if (node === 'to') {
      return cost;
    }
    openCosts.delete(node);
    settledNodes.add(node);
    for (const [tail, head, arcCost] of arcs) {
      if (tail === node && !settledNodes.has(head) && cost + arcCost < (openCosts.get(head) ?? Infinity)) {
        openCosts.set(head, cost + arcCost);
      }
    }
  }
  return null;
}

function searchScenario({ lines, boat: profile, ...stops }) {
  const { waterways, lineSearch } = createNetwork(lines);
  const costs = new CostModel(waterways, new BoatCosts(waterways, profile));
  const [from, to] = [stops.from, stops.to].map(({ edge, fraction }) => ({
    edge: edge % lines.length,
    offsetM: fraction * waterways.sections.edgeLengthsM[edge % lines.length],
  }));
  // An earlier search must leave nothing behind in the shared arrays.
  lineSearch.findLeg(to, from, costs);
  return { leg: lineSearch.findLeg(from, to, costs), costs, arcs: listWeightedArcs(waterways, costs, from, to) };
}

test("on random networks and boats, the search's cost equals a plain Dijkstra's", () => {
  fc.assert(
    fc.property(scenario, input => {
      const { leg, arcs } = searchScenario(input);
      const expectedCost = runPlainDijkstra(arcs);
      expect(leg?.cost ?? null).toEqual(expectedCost === null ? null : expect.closeTo(expectedCost, 3));
    }),
    PROPERTY_OPTIONS,
  );
});

test("on random networks and boats, a leg's steps add up to its cost", () => {
  fc.assert(
    fc.property(scenario, input => {
      const { leg, costs } = searchScenario(input);
      fc.pre(leg !== null);
      expect(leg.steps.reduce((sum, step) => sum + costs.getStepCost(step), 0)).toBeCloseTo(leg.cost, 3);
    }),
    PROPERTY_OPTIONS,
  );
});
