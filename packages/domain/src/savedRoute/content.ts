import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { latLngSchema } from '../geo';
import { MAX_VIA_COUNT, routeResponseSchema } from '../route';

/** Leaves room for a chunk's other fields in Firestore's 1 MiB document. */
const MAX_CHUNK_BYTES = 900_000;
const MAX_STOP_NAME_LENGTH = 500;

/** The large part of a saved route, which is read only when the route is opened. */
export const routeContentSchema = z.object({
  /** The start, the via points and the destination. */
  stops: z
    .array(z.object({ name: z.string().max(MAX_STOP_NAME_LENGTH).nullable(), position: latLngSchema }))
    .min(2)
    .max(MAX_VIA_COUNT + 2),
  response: routeResponseSchema,
});
export type RouteContent = z.infer<typeof routeContentSchema>;

/** Returns `content` as gzipped JSON, split into chunks that each fit a Firestore document. */
export function encodeRouteContent(content: RouteContent): Uint8Array[] {
  const bytes = gzipSync(strToU8(JSON.stringify(content)), { mtime: 0 });
  return Array.from({ length: Math.ceil(bytes.length / MAX_CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES),
  );
}

/** Reverses `encodeRouteContent`; throws when a chunk is missing or corrupt. */
export function decodeRouteContent(chunks: readonly Uint8Array[]): RouteContent {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return routeContentSchema.parse(JSON.parse(strFromU8(gunzipSync(bytes))));
}
