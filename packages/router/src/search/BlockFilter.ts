import { NO_NODE } from '../format/waterwayLayout';
import type { Waterways } from '../format/Waterways';

const EVERY_SEARCH_ID = 2 ** 32 - 1;

/**
 * Keeps a search out of the blocks that lead to none of its targets, such as tributaries and harbours. A path could
 * leave such a block only by the node at which it entered, so the filter is exact for every boat.
 */
export class BlockFilter {
  private readonly nodeBlocks: Uint32Array;
  private readonly blockExits: Int32Array;
  /** A block may be entered while its element is at least `searchId`. */
  private readonly admittedSearchIds: Uint32Array;
  private searchId = 0;

  /** @param permanentNodes The nodes that every search may reach. */
  constructor({ sections }: Waterways, permanentNodes: Iterable<number> = []) {
    this.nodeBlocks = sections.nodeBlocks;
    this.blockExits = sections.blockExits;
    this.admittedSearchIds = new Uint32Array(sections.blockExits.length);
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
    return this.admittedSearchIds[this.nodeBlocks[node]] >= this.searchId;
  }

  /** Admits the block of `leaf` and those between it and the root of its tree. */
  private admitBranch(leaf: number, searchId: number): void {
    const { nodeBlocks, blockExits, admittedSearchIds } = this;
    for (let node = leaf; node !== NO_NODE; node = blockExits[nodeBlocks[node]]) {
      if (admittedSearchIds[nodeBlocks[node]] >= searchId) {
        return;
      }
      admittedSearchIds[nodeBlocks[node]] = searchId;
    }
  }
}
