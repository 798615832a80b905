/** Union-find over the integers from 0 to `size - 1`. */
export class DisjointSets {
  private readonly parents: Uint32Array;

  constructor(size: number) {
    this.parents = new Uint32Array(size);
    for (let element = 0; element < size; element += 1) {
      this.parents[element] = element;
    }
  }

  findRoot(element: number): number {
    let current = element;
    while (this.parents[current] !== current) {
      this.parents[current] = this.parents[this.parents[current]];
      current = this.parents[current];
    }
    return current;
  }

  mergeSets(first: number, second: number): void {
    this.parents[this.findRoot(first)] = this.findRoot(second);
  }
}
