import { getGridBox, type GridPoint, listTileKeys } from '@keelway/router/format';

import type { Chord } from './Chord';
import { MAX_BRIDGE_ARM_M } from './wall';

/** The chords by the tile of their first span. Unlike a `BoxIndex`, it can be searched while it grows. */
export class ChordIndex {
  private readonly chordsByTile = new Map<number, Chord[]>();

  addChord(chord: Chord): void {
    const [tileKey] = listTileKeys(getGridBox([chord.origin]));
    const chords = this.chordsByTile.get(tileKey) ?? [];
    chords.push(chord);
    this.chordsByTile.set(tileKey, chords);
  }

  /** Returns at least the chords that `point` may be a span of. */
  findNear(point: GridPoint): Chord[] {
    const tileKeys = listTileKeys(getGridBox([point], 2 * MAX_BRIDGE_ARM_M));
    return tileKeys.flatMap(tileKey => this.chordsByTile.get(tileKey) ?? []);
  }

  listChords(): Chord[] {
    return [...this.chordsByTile.values()].flat();
  }
}
