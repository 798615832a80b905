const EMPTY_SLOT = -1;
const INITIAL_SLOT_COUNT = 1024;

/**
 * Gives each distinct pair of 32-bit integers a consecutive index. It is a hash table with linear probing, because a
 * `Map` holds at most 2^24 entries, which is fewer than the vertices of a continent.
 */
export class PairTable {
  size = 0;
  private slots = new Int32Array(INITIAL_SLOT_COUNT).fill(EMPTY_SLOT);
  /** Has room for half as many pairs as there are slots. */
  private pairs = new Int32Array(INITIAL_SLOT_COUNT);

  /** Returns the index of the pair, and adds it if it is new. */
  addPair(first: number, second: number): number {
    if (2 * this.size === this.slots.length) {
      this.doubleCapacity();
    }
    const slot = this.findSlot(first, second);
    if (this.slots[slot] === EMPTY_SLOT) {
      this.slots[slot] = this.size;
      this.pairs[2 * this.size] = first;
      this.pairs[2 * this.size + 1] = second;
      this.size += 1;
    }
    return this.slots[slot];
  }

  getFirst(index: number): number {
    return this.pairs[2 * index];
  }

  getSecond(index: number): number {
    return this.pairs[2 * index + 1];
  }

  private findSlot(first: number, second: number): number {
    const mask = this.slots.length - 1;
    const hash = Math.imul(Math.imul(first, 0x9e3779b1) ^ second, 0x85ebca6b);
    for (let slot = (hash ^ (hash >>> 15)) & mask; ; slot = (slot + 1) & mask) {
      const index = this.slots[slot];
      if (index === EMPTY_SLOT || (this.getFirst(index) === first && this.getSecond(index) === second)) {
        return slot;
      }
    }
  }

  private doubleCapacity(): void {
    const pairs = new Int32Array(2 * this.pairs.length);
    pairs.set(this.pairs);
    this.pairs = pairs;
    this.slots = new Int32Array(pairs.length).fill(EMPTY_SLOT);
    for (let index = 0; index < this.size; index += 1) {
      this.slots[this.findSlot(this.getFirst(index), this.getSecond(index))] = index;
    }
  }
}
