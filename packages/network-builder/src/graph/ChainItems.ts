import type { Chain } from './chains';

/** Groups items by the chain that they are on. */
export class ChainItems<Item extends { chain: Chain }> {
  private readonly itemsByChain = new Map<Chain, Item[]>();

  constructor(items: Iterable<Item> = []) {
    for (const item of items) {
      this.addItem(item);
    }
  }

  addItem(item: Item): void {
    const items = this.itemsByChain.get(item.chain) ?? [];
    items.push(item);
    this.itemsByChain.set(item.chain, items);
  }

  getItems(chain: Chain): readonly Item[] {
    return this.itemsByChain.get(chain) ?? [];
  }

  /** Returns the items of each chain that has any. */
  listGroups(): (readonly Item[])[] {
    return [...this.itemsByChain.values()];
  }
}
