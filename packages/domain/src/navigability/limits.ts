import { z } from 'zod';

import { STRUCTURE_KINDS } from '../route';

// A null value is unknown, never unlimited.

/** One passage through a bridge; a cable or tunnel has one fixed span. */
const spanSchema = z.object({
  /** `lift` rises horizontally, so its height is limited even when open; `opening` is every other movable span. */
  type: z.enum(['fixed', 'opening', 'lift']),
  /** The height of a fixed span, or of a movable span while closed. */
  clearanceM: z.number().nullable(),
  /** An `opening` span without this value has no height limit when open. */
  openClearanceM: z.number().nullable(),
  widthM: z.number().nullable(),
});
export type Span = z.infer<typeof spanSchema>;

/** The dimensions of a structure. A lock uses the chamber fields and has no spans; other kinds use `spans` only. */
export const structureLimitsSchema = z.object({
  kind: z.enum(STRUCTURE_KINDS),
  spans: z.array(spanSchema),
  chamberLengthM: z.number().nullable(),
  chamberWidthM: z.number().nullable(),
});
export type StructureLimits = z.infer<typeof structureLimitsSchema>;

export type Access = 'allowed' | 'denied' | 'unknown';

/** The limits of a stretch of water. */
export interface WaterwayLimits {
  /** Applies to motorboats and sailboats. */
  motorboatAccess: Access;
  /** Applies to rowing boats. */
  canoeAccess: Access;
  maxDraftM: number | null;
  /** The stretch has CEMT class I or higher, which confirms the depth for shallow boats. */
  hasCemtDepth: boolean;
  maxWidthM: number | null;
  maxLengthM: number | null;
  /** A height limit of the waterway itself. */
  clearanceM: number | null;
}
