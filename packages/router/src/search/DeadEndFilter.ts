import { NO_NODE } from '../format/waterwayLayout';
import type { Waterways } from '../format/Waterways';

const EVERY_SEARCH_ID = 2 ** 32 - 1;

/** Keeps a search out of the dead-end trees that hold none of its targets, which is exact for every boat. */
export class DeadEndFilter {
  private readonly nodeExits: Int32Array;
  /** A dead-end node may be entered while its element is at least `searchId`. */
  private readonly admittedSearchIds: Uint32Array;
  private searchId = 0;

  /** @param permanentNodes The nodes that every search may reach. */
  constructor({ nodeCount, sections }: Waterways, permanentNodes: Iterable<number> = []) {
    this.nodeExits = sections.nodeExits;
    this.admittedSearchIds = new Uint32Array(nodeCount);
    for (const node of permanentNodes) {
      this.admitBranch(node, EVERY_SEARCH_ID);
    }
  }

  /** Replaces the previous search's endpoints with the nodes of `links`. */
  startSearch(links: readonly { node: number }[]): void {
    this.searchId += 1;
    links.forEach(link => this.admitBranch(link.node, this.searchId));
  }

  admitsNode(node: number): boolean {
    return this.nodeExits[node] === NO_NODE || this.admittedSearchIds[node] >= this.searchId;
  }

  /** Admits `leaf` and the nodes between it and the root of its tree. */
  private admitBranch(leaf: number, searchId: number): void {
    for (let node = leaf; node !== NO_NODE && this.admittedSearchIds[node] < searchId; node = this.nodeExits[node]) {
      this.admittedSearchIds[node] = searchId;
    }
  }
}
