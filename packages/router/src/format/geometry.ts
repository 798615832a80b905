import { getHaversineM } from '@keelway/domain/geo';
import Flatbush from 'flatbush';

import type { EdgeModel, WaterwayModel } from './model';
import { getRangeStarts } from './topology';
import { CHUNK_SEGMENT_COUNT, COORDINATE_SCALE, type WaterwaySections } from './waterwayLayout';

type PointSections = Pick<
  WaterwaySections,
  'nodeCoordinates' | 'edgeLengthsM' | 'edgePointStarts' | 'pointCoordinates'
>;
type ChunkSections = Pick<WaterwaySections, 'chunkEdges' | 'chunkFirstPoints' | 'chunkIndex'>;

export function measureEdgeM({ coordinates }: EdgeModel): number {
  let lengthM = 0;
  for (let index = 2; index < coordinates.length; index += 2) {
    lengthM += getHaversineM(
      coordinates[index - 1],
      coordinates[index - 2],
      coordinates[index + 1],
      coordinates[index],
    );
  }
  return lengthM;
}

export function buildPointSections({ nodeCount, edges }: WaterwayModel): PointSections {
  const edgePointStarts = getRangeStarts(edges.map(edge => edge.coordinates.length / 2));
  const pointCoordinates = new Int32Array(2 * edgePointStarts[edges.length]);
  const nodeCoordinates = new Int32Array(2 * nodeCount);
  edges.forEach(({ fromNode, toNode, coordinates }, edge) => {
    const start = 2 * edgePointStarts[edge];
    const end = start + coordinates.length;
    for (let index = start; index < end; index += 1) {
      pointCoordinates[index] = Math.round(coordinates[index - start] * COORDINATE_SCALE);
    }
    nodeCoordinates.set(pointCoordinates.subarray(start, start + 2), 2 * fromNode);
    nodeCoordinates.set(pointCoordinates.subarray(end - 2, end), 2 * toNode);
  });
  return { nodeCoordinates, edgeLengthsM: Float32Array.from(edges, measureEdgeM), edgePointStarts, pointCoordinates };
}

export function buildChunkSections({ edgePointStarts, pointCoordinates }: PointSections): ChunkSections {
  const edges: number[] = [];
  const firstPoints: number[] = [];
  for (let edge = 0; edge < edgePointStarts.length - 1; edge += 1) {
    for (let point = edgePointStarts[edge]; point < edgePointStarts[edge + 1] - 1; point += CHUNK_SEGMENT_COUNT) {
      edges.push(edge);
      firstPoints.push(point);
    }
  }
  const chunks = { chunkEdges: Uint32Array.from(edges), chunkFirstPoints: Uint32Array.from(firstPoints) };
  if (edges.length === 0) {
    return { ...chunks, chunkIndex: new Uint8Array() };
  }

  const index = new Flatbush(edges.length, undefined, Int32Array);
  firstPoints.forEach((firstPoint, chunk) => {
    const lastPoint = Math.min(firstPoint + CHUNK_SEGMENT_COUNT, edgePointStarts[edges[chunk] + 1] - 1);
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let point = firstPoint; point <= lastPoint; point += 1) {
      west = Math.min(west, pointCoordinates[2 * point]);
      east = Math.max(east, pointCoordinates[2 * point]);
      south = Math.min(south, pointCoordinates[2 * point + 1]);
      north = Math.max(north, pointCoordinates[2 * point + 1]);
    }
    index.add(west, south, east, north);
  });
  index.finish();
  return { ...chunks, chunkIndex: new Uint8Array(index.data) };
}
