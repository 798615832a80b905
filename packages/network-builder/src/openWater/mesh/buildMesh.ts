import { getTileBox, unprojectFromGrid, type WritableMesh } from '@keelway/router/format';
import { difference, FillRule, type Path64, union } from 'clipper2-ts';

import { BuildError, getErrorMessage } from '../../BuildError';
import { connectMesh } from './connectMesh';
import { isOnTileBorder, TileBorders } from './TileBorders';
import type { TiledRings } from './TiledRings';
import { type TileMesh, triangulateTile } from './triangulate';

const MAX_ATTEMPT_COUNT = 8;

export interface MeshSource {
  sea: TiledRings;
  lakes: TiledRings;
  exclusions: TiledRings;
}

function getOutline({ sea, lakes, exclusions }: MeshSource, tileKey: number): Path64[] {
  const water = [...sea.getPaths(tileKey), ...lakes.getPaths(tileKey)];
  return difference(water, exclusions.getPaths(tileKey), FillRule.Positive);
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
