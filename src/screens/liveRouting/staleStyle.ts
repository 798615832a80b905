/** Greys a figure that depends on an outdated position. Opacity does so in the red night palette too. */
export const STALE_STYLE = { opacity: 0.6 } as const;
