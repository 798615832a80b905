import { parseRequest } from '@keelway/domain/api';
import { MAX_TILE_ZOOM, TILE_PALETTE_NAMES } from '@keelway/domain/places';
import { z } from 'zod';

const TILE_PATH_PATTERN = /\/(?<paletteName>\w+)\/(?<zoom>\d+)\/(?<x>\d+)\/(?<y>\d+)\.png$/;

const tileRequestSchema = z
  .object(
    {
      paletteName: z.enum(TILE_PALETTE_NAMES),
      zoom: z.coerce.number().max(MAX_TILE_ZOOM),
      x: z.coerce.number(),
      y: z.coerce.number(),
    },
    { error: 'the path must end in /PALETTE/ZOOM/X/Y.png' },
  )
  .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom, { error: 'x and y must be less than 2 ** zoom' });
export type TileRequest = z.infer<typeof tileRequestSchema>;

/** Throws INVALID_REQUEST when `urlPath` names no tile. */
export function parseTilePath(urlPath: string): TileRequest {
  return parseRequest(tileRequestSchema, TILE_PATH_PATTERN.exec(urlPath)?.groups);
}
