import { z } from 'zod';

import type { Endpoint } from '../api';
import { instantSchema } from '../time';

/** The deployed name of the HTTP function that serves the nautical overlay. */
export const TILE_FUNCTION_NAME = 'getTile';
export const MIN_TILE_ZOOM = 8;
export const MAX_TILE_ZOOM = 20;
/** Pixels per point of a tile image, which keeps symbols sharp on a phone. */
export const TILE_PIXEL_RATIO = 2;

export const TILE_PALETTE_NAMES = ['light', 'dark', 'night'] as const;
export type TilePaletteName = (typeof TILE_PALETTE_NAMES)[number];

export const createTileTokenEndpoint = {
  name: 'createTileToken',
  requestSchema: z.object({}),
  responseSchema: z.object({
    token: z.string(),
    expiresAt: instantSchema,
    /** The attributions that the network's sources require. */
    credits: z.array(z.string()),
    isSampleData: z.boolean(),
  }),
} satisfies Endpoint;

/** Returns the path and query of a tile URL, with the `{z}`, `{x}` and `{y}` placeholders that map views fill in. */
export function getTilePathTemplate(token: string, paletteName: TilePaletteName): string {
  return `${TILE_FUNCTION_NAME}/${paletteName}/{z}/{x}/{y}.png?token=${token}`;
}
