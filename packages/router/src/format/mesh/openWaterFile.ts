import { existsSync, fstatSync, openSync, readSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { reserveArray } from '../reserveArray';
import { readSectionFile, writeSectionFile } from '../sections';
import { type MeshPoint, RECORD_LENGTH, WaterMesh } from './WaterMesh';

const INDEX_FILE_NAME = 'open-water.bin';
/** The bare triangle records, which are read one tile at a time. */
const MESH_FILE_NAME = 'open-water-mesh.bin';

const RECORD_BYTE_LENGTH = RECORD_LENGTH * Int32Array.BYTES_PER_ELEMENT;

const INDEX_LAYOUT = {
  tileStarts: Uint32Array,
  /** The node, triangle, x and y of each join. */
  joins: Float64Array,
  /** The water body of each join, so that components are known without reading a tile. */
  joinBodies: Uint32Array,
};
const JOIN_LENGTH = 4;

/** A node of the line network at which a route may change between a line and open water. */
export interface Join {
  node: number;
  /** The node's position, or the nearest point of the water when the line ends just short of it. */
  point: MeshPoint;
  body: number;
}

export interface OpenWaterModel {
  mesh: WaterMesh;
  joins: readonly Join[];
}

/** Writes nothing for a network without open water. */
export function writeOpenWater(networkDirectory: string, { mesh, joins }: OpenWaterModel): void {
  if (mesh.triangleCount === 0) {
    return;
  }
  writeFileSync(path.join(networkDirectory, MESH_FILE_NAME), mesh.records);
  writeSectionFile(path.join(networkDirectory, INDEX_FILE_NAME), {
    tileStarts: mesh.tileStarts,
    joins: Float64Array.from(joins.flatMap(({ node, point }) => [node, point.triangle, point.x, point.y])),
    joinBodies: Uint32Array.from(joins, join => join.body),
  });
}

/** The file stays open, so a rebuild that replaces the directory cannot mix tiles of two networks. */
function openMesh(filePath: string, tileStarts: Uint32Array): WaterMesh {
  const descriptor = openSync(filePath, 'r');
  const triangleCount = tileStarts[tileStarts.length - 1];
  const { size } = fstatSync(descriptor);
  if (size !== triangleCount * RECORD_BYTE_LENGTH) {
    throw new Error(`${filePath} has ${size} bytes, expected ${triangleCount * RECORD_BYTE_LENGTH}`);
  }
  const records = reserveArray(Int32Array, triangleCount * RECORD_LENGTH);
  return new WaterMesh(records, tileStarts, (firstTriangle, endTriangle) => {
    const byteOffset = firstTriangle * RECORD_BYTE_LENGTH;
    readSync(descriptor, records, byteOffset, (endTriangle - firstTriangle) * RECORD_BYTE_LENGTH, byteOffset);
  });
}

/** Returns null for a network without open water. */
export function readOpenWater(networkDirectory: string): OpenWaterModel | null {
  const indexPath = path.join(networkDirectory, INDEX_FILE_NAME);
  if (!existsSync(indexPath)) {
    return null;
  }
  const { tileStarts, joins, joinBodies } = readSectionFile(indexPath, INDEX_LAYOUT);
  return {
    mesh: openMesh(path.join(networkDirectory, MESH_FILE_NAME), tileStarts),
    joins: Array.from(joinBodies, (body, index) => {
      const [node, triangle, x, y] = joins.subarray(index * JOIN_LENGTH);
      return { node: node | 0, point: { x, y, triangle: triangle | 0 }, body };
    }),
  };
}
