import { getTileBox, getUnitsPerMeter, unprojectFromGrid, type WritableMesh } from '@keelway/router/format';
import { difference, FillRule, type Path64, ramerDouglasPeucker, union } from 'clipper2-ts';

import { BuildError, getErrorMessage } from '../../BuildError';
import { connectMesh } from './connectMesh';
import { isOnTileBorder, TileBorders } from './TileBorders';
import type { TiledRings } from './TiledRings';
import { type TileMesh, triangulateTile } from './triangulate';

const MAX_ATTEMPT_COUNT = 8;
/** A tile with more vertices is simplified, which bounds the mesh of a surveyed coastline. */
const MAX_EXACT_VERTEX_COUNT = 100_000;
const SIMPLIFICATION_M = 5;

export interface MeshSource {
  sea: TiledRings;
  lakes: TiledRings;
  land: TiledRings;
  /** Rocks, wrecks, shoals, tidal flats and prohibited areas: no route enters them, but they are no shore. */
  hazards: TiledRings;
  /** Obstacles that are too thin to be simplified. */
  walls: TiledRings;
}

/** Keeps the vertices on tile borders, which the neighbouring tiles share. */
function simplifyRing(ring: Path64, tolerance: number): Path64 {
  const fixedIndexes = ring.flatMap((point, index) =>
    index === 0 || index === ring.length >> 1 || isOnTileBorder(point) ? index : [],
  );
  const closedRing = [...ring, ring[0]];
  const simplified = fixedIndexes.flatMap((start, position) => {
    const end = fixedIndexes[position + 1] ?? ring.length;
    return ramerDouglasPeucker(closedRing.slice(start, end + 1), tolerance).slice(0, -1);
  });
  // A rock that is smaller than the tolerance must not vanish.
  return simplified.length < 4 ? ring : simplified;
}

function getOutline({ sea, lakes, land, hazards, walls }: MeshSource, tileKey: number): Path64[] {
  const water = [...sea.getPaths(tileKey), ...lakes.getPaths(tileKey)];
  const exclusions = [...land.getPaths(tileKey), ...hazards.getPaths(tileKey)];
  const wallPaths = walls.getPaths(tileKey);
  if (water.reduce((count, ring) => count + ring.length, 0) <= MAX_EXACT_VERTEX_COUNT) {
    return difference(water, [...exclusions, ...wallPaths], FillRule.Positive);
  }
  const tolerance = SIMPLIFICATION_M * getUnitsPerMeter(getTileBox(tileKey).minY);
  const outline = difference(water, exclusions, FillRule.Positive);
  return difference(
    outline.map(ring => simplifyRing(ring, tolerance)),
    wallPaths,
    FillRule.Positive,
  );
}

/** Moves each vertex by up to `attempt` units, which separates edges that rounding made touch or cross. */
function jitterOutline(tileKey: number, outline: Path64[], attempt: number): Path64[] {
  const { minX, minY, maxX, maxY } = getTileBox(tileKey);
  const jitter = (value: number, seed: number, min: number, max: number): number => {
    const offset = ((Math.imul(value ^ seed, 0x9e3779b1) >>> 16) % (2 * attempt + 1)) - attempt;
    return Math.min(max - 1, Math.max(min + 1, value + offset));
  };
  const rings = outline.map(ring =>
    ring.map(({ x, y }) =>
      isOnTileBorder({ x, y }) ? { x, y } : { x: jitter(x, y >> 1, minX, maxX), y: jitter(y, x >> 1, minY, maxY) },
    ),
  );
  return union(rings, FillRule.Positive);
}

function triangulateWithRetries(tileKey: number, outline: Path64[], borders: TileBorders): TileMesh {
  for (let attempt = 0; ; attempt += 1) {
    const rings = attempt === 0 ? outline : jitterOutline(tileKey, outline, attempt);
    try {
      return triangulateTile(
        tileKey,
        rings.map(ring => borders.conformRing(ring)),
      );
    } catch (cause) {
      if (attempt + 1 === MAX_ATTEMPT_COUNT) {
        const { minX, minY } = getTileBox(tileKey);
        const { lat, lon } = unprojectFromGrid({ x: minX, y: minY });
        const corner = `lat ${lat.toFixed(3)}, lon ${lon.toFixed(3)}`;
        throw new BuildError(
          `Cannot triangulate the open-water tile north-east of ${corner}: ${getErrorMessage(cause)}`,
          { cause },
        );
      }
    }
  }
}

/** Triangulates the water of `tileKeys`. Throws if a tile fails, because a lost tile would be routed as land. */
export function buildMesh(
  source: MeshSource,
  tileKeys: readonly number[],
  onProgress?: (fraction: number) => void,
): WritableMesh {
  const borders = new TileBorders();
  const outlines = tileKeys.map((tileKey, index) => {
    onProgress?.(index / tileKeys.length / 2);
    const outline = getOutline(source, tileKey);
    outline.forEach(ring => borders.addRing(ring));
    return outline;
  });
  const tilesByKey = new Map<number, TileMesh>();
  tileKeys.forEach((tileKey, index) => {
    tilesByKey.set(tileKey, triangulateWithRetries(tileKey, outlines[index], borders));
    onProgress?.((1 + index / tileKeys.length) / 2);
  });
  return connectMesh(tilesByKey);
}
