import { NO_NODE } from '../format/waterwayLayout';
import type { Waterways } from '../format/Waterways';
import { BlockFilter } from './BlockFilter';
import type { SearchCosts } from './CostModel';
import { Frontier, NO_ARC } from './Frontier';
import { type EdgePosition, findDirectLeg, type Link, listLinks } from './links';
import { createArcStep, type Leg, type LineStep } from './steps';

/** Bidirectional Dijkstra on the line network, which enters only the blocks that lead to an endpoint. */
export class LineSearch {
  private readonly forward: Frontier;
  private readonly backward: Frontier;
  private readonly blockFilter: BlockFilter;
  private bestCost = Infinity;
  private meetingNode = NO_NODE;

  constructor(private readonly waterways: Waterways) {
    this.forward = new Frontier(waterways);
    this.backward = new Frontier(waterways);
    this.blockFilter = new BlockFilter(waterways);
  }

  /** Returns the cheapest leg, or null if the positions are unconnected or one-way rules separate them. */
  findLeg(from: EdgePosition, to: EdgePosition, costs: SearchCosts): Leg<LineStep> | null {
    const { forward, backward } = this;
    const directLeg = findDirectLeg(costs, from, to);
    const outboundLinks = listLinks(this.waterways, costs, from, 'outbound');
    const inboundLinks = listLinks(this.waterways, costs, to, 'inbound');
    this.blockFilter.startSearch([...outboundLinks, ...inboundLinks]);
    this.bestCost = directLeg?.cost ?? Infinity;
    this.meetingNode = NO_NODE;
    forward.clear();
    backward.clear();
    outboundLinks.forEach(({ node, cost }) => this.reachNode(forward, backward, node, cost, NO_ARC));
    inboundLinks.forEach(({ node, cost }) => this.reachNode(backward, forward, node, cost, NO_ARC));
    this.settleNodes(costs);
    return this.meetingNode === NO_NODE ? directLeg : this.buildLeg(outboundLinks, inboundLinks);
  }

  /** Advances the smaller frontier until no path can be cheaper than the best one so far. */
  private settleNodes(costs: SearchCosts): void {
    const { forward, backward } = this;
    while (forward.getMinCost() + backward.getMinCost() < this.bestCost) {
      if (forward.queue.length <= backward.queue.length) {
        this.settleNextNode(forward, backward, costs, 0);
      } else {
        this.settleNextNode(backward, forward, costs, 1);
      }
    }
  }

  private reachNode(frontier: Frontier, opposite: Frontier, node: number, cost: number, parentArc: number): void {
    if (frontier.relaxNode(node, cost, parentArc) && cost + opposite.costs[node] < this.bestCost) {
      this.bestCost = cost + opposite.costs[node];
      this.meetingNode = node;
    }
  }

  /** `reversal` is 1 for the backward search, in which the boat travels each arc in reverse. */
  private settleNextNode(frontier: Frontier, opposite: Frontier, costs: SearchCosts, reversal: 0 | 1): void {
    const { nodeArcStarts, nodeArcs, arcHeads } = this.waterways.sections;
    const cost = frontier.getMinCost();
    const node = frontier.queue.pop();
    if (node === undefined || cost > frontier.costs[node]) {
      return;
    }
    for (let slot = nodeArcStarts[node]; slot < nodeArcStarts[node + 1]; slot += 1) {
      const arc = nodeArcs[slot];
      const head = arcHeads[arc];
      if (this.blockFilter.admitsNode(head) && frontier.costs[head] > cost) {
        this.reachNode(frontier, opposite, head, cost + costs.getArcCost(arc ^ reversal), arc);
      }
    }
  }

  /** Follows the parents from the meeting node; returns their arcs and the link at which the frontier started. */
  private traceBack(frontier: Frontier, links: Link[]): { arcs: number[]; link: Link } {
    const arcs = [];
    let node = this.meetingNode;
    for (let arc = frontier.parentArcs[node]; arc !== NO_ARC; arc = frontier.parentArcs[node]) {
      arcs.push(arc);
      node = this.waterways.sections.arcHeads[arc ^ 1];
    }
    // Both links of a loop edge lead to the same node.
    const [link] = links.filter(candidate => candidate.node === node && candidate.cost === frontier.costs[node]);
    return { arcs, link };
  }

  private buildLeg(outboundLinks: Link[], inboundLinks: Link[]): Leg<LineStep> {
    const firstHalf = this.traceBack(this.forward, outboundLinks);
    const secondHalf = this.traceBack(this.backward, inboundLinks);
    const arcs = [...firstHalf.arcs.reverse(), ...secondHalf.arcs.map(arc => arc ^ 1)];
    return {
      cost: this.bestCost,
      steps: [
        ...firstHalf.link.steps,
        ...arcs.map(arc => createArcStep(this.waterways, arc)),
        ...secondHalf.link.steps,
      ],
    };
  }
}
