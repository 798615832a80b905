import { NO_NODE } from '../format/waterwayLayout';
import type { Waterways } from '../format/Waterways';
import { BlockFilter } from './BlockFilter';
import { CONTINUED_BLOCKING_COST } from './BoatCosts';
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
    outboundLinks.forEach(link => this.seedFrontier(forward, backward, link));
    inboundLinks.forEach(link => this.seedFrontier(backward, forward, link));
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

  private seedFrontier(frontier: Frontier, opposite: Frontier, { node, cost }: Link): void {
    if (this.reachNode(frontier, opposite, node, cost, NO_ARC)) {
      frontier.queue.push(node, cost);
    }
  }

  /** Returns whether this way to `node` is the cheapest so far. */
  private reachNode(frontier: Frontier, opposite: Frontier, node: number, cost: number, parentArc: number): boolean {
    if (!frontier.relaxNode(node, cost, parentArc)) {
      return false;
    }
    if (cost + opposite.costs[node] < this.bestCost) {
      this.bestCost = cost + opposite.costs[node];
      this.meetingNode = node;
    }
    return true;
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
        this.followArcs(frontier, opposite, costs, reversal, arc);
      }
    }
  }

  /** Follows `firstArc` up to the next junction or obstacle. Most nodes offer no choice, and need not be queued. */
  private followArcs(
    frontier: Frontier,
    opposite: Frontier,
    costs: SearchCosts,
    reversal: 0 | 1,
    firstArc: number,
  ): void {
    const { arcHeads } = this.waterways.sections;
    let cost = frontier.costs[arcHeads[firstArc ^ 1]];
    for (let arc = firstArc; arc !== NO_ARC;) {
      const head = arcHeads[arc];
      const arcCost = costs.getArcCost(arc ^ reversal);
      cost += arcCost;
      if (!this.reachNode(frontier, opposite, head, cost, arc)) {
        return;
      }
      arc = arcCost < CONTINUED_BLOCKING_COST ? this.findOnlyOnwardArc(arc) : NO_ARC;
      if (arc === NO_ARC) {
        frontier.queue.push(head, cost);
      }
    }
  }

  /** Returns the arc by which the search can go on after `arc`; `NO_ARC` unless there is exactly one. */
  private findOnlyOnwardArc(arc: number): number {
    const { nodeArcStarts, nodeArcs, arcHeads } = this.waterways.sections;
    const node = arcHeads[arc];
    let onwardArc = NO_ARC;
    for (let slot = nodeArcStarts[node]; slot < nodeArcStarts[node + 1]; slot += 1) {
      if (nodeArcs[slot] !== (arc ^ 1) && this.blockFilter.admitsNode(arcHeads[nodeArcs[slot]])) {
        if (onwardArc !== NO_ARC) {
          return NO_ARC;
        }
        onwardArc = nodeArcs[slot];
      }
    }
    return onwardArc;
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
