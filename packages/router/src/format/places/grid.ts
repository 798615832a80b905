import { type Bounds, type LatLng, projectToMercator, unprojectFromMercator } from '@keelway/domain/geo';
import Flatbush from 'flatbush';

/** Places are indexed on an integer Web Mercator grid of this width, whose unit is under 4 cm. */
export const GRID_SIZE = 2 ** 30;

type GridPoint = [x: number, y: number];
export type GridBox = [minX: number, minY: number, maxX: number, maxY: number];

export function projectToGrid(position: LatLng): GridPoint {
  const { x, y } = projectToMercator(position);
  return [Math.round(x * GRID_SIZE), Math.round(y * GRID_SIZE)];
}

export function unprojectFromGrid(x: number, y: number): LatLng {
  return unprojectFromMercator({ x: x / GRID_SIZE, y: y / GRID_SIZE });
}

export function projectBoundsToGrid({ west, south, east, north }: Bounds): GridBox {
  return [...projectToGrid({ lat: north, lon: west }), ...projectToGrid({ lat: south, lon: east })];
}

/** Returns a serialized flatbush index, which is empty without `boxes`. */
export function encodeSpatialIndex(boxes: readonly GridBox[]): Uint8Array {
  if (boxes.length === 0) {
    return new Uint8Array();
  }
  const index = new Flatbush(boxes.length, undefined, Int32Array);
  boxes.forEach(box => index.add(...box));
  index.finish();
  return new Uint8Array(index.data);
}

export function decodeSpatialIndex(section: Uint8Array): Flatbush | null {
  return section.length === 0 ? null : Flatbush.from(section.buffer, section.byteOffset);
}
