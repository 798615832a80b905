import { z } from 'zod';

/** A client-generated Firestore document id. The alphabet excludes path separators and reserved names. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** The Firestore paths that the app and the functions share; firestore.rules matches the same ones. */
export const FIRESTORE_PATHS = {
  user: (uid: string) => `users/${uid}`,
  boats: (uid: string) => `users/${uid}/boats`,
  routes: (uid: string) => `users/${uid}/routes`,
  routeChunks: (uid: string, routeId: string) => `users/${uid}/routes/${routeId}/chunks`,
  entitlement: (uid: string) => `entitlements/${uid}`,
};

/** The `formatVersion` of every Firestore document. */
const DOCUMENT_FORMAT_VERSION = 1;

/** The field that every stored document carries beside its record's own fields. */
const documentFormatSchema = z.object({ formatVersion: z.literal(DOCUMENT_FORMAT_VERSION) });

export function toDocument<T extends object>(record: T): T & z.infer<typeof documentFormatSchema> {
  return { ...record, formatVersion: DOCUMENT_FORMAT_VERSION };
}

/** Returns the record in a stored document; throws when the format version or a field is invalid. */
export function parseDocument<Schema extends z.ZodType>(recordSchema: Schema, document: unknown): z.output<Schema> {
  documentFormatSchema.parse(document);
  return recordSchema.parse(document);
}
