import { getGridBox, type GridPoint } from '@keelway/router/format';
import Flatbush from 'flatbush';

/** A spatial index over the bounding boxes of `items`, which may be empty. */
export class BoxIndex<Item> {
  private readonly index: Flatbush | null = null;

  constructor(
    private readonly items: readonly Item[],
    getPoints: (item: Item) => readonly GridPoint[],
  ) {
    if (items.length > 0) {
      this.index = new Flatbush(items.length);
      for (const item of items) {
        const { minX, minY, maxX, maxY } = getGridBox(getPoints(item));
        this.index.add(minX, minY, maxX, maxY);
      }
      this.index.finish();
    }
  }

  /** Returns the items whose box is within `marginM` of the box of `points`. */
  findNear(points: readonly GridPoint[], marginM = 0): Item[] {
    const { minX, minY, maxX, maxY } = getGridBox(points, marginM);
    return (this.index?.search(minX, minY, maxX, maxY) ?? []).map(index => this.items[index]);
  }
}
