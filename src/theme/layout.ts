const TABLET_MIN_SIDE = 600;
const COMPACT_MAX_HEIGHT = 680;
const TABLET_TEXT_SCALE = 1.125;

export interface Layout {
  /** True on tablets and on phones in landscape, where map screens show a side panel instead of a sheet. */
  isWide: boolean;
  /** True in portrait on a small phone or with large text, where overlays must leave room for the map. */
  isCompact: boolean;
  textScale: number;
}

export function getLayout(width: number, height: number, fontScale: number): Layout {
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isWide = isTablet || width > height;
  return {
    isWide,
    isCompact: !isWide && height / fontScale < COMPACT_MAX_HEIGHT,
    textScale: isTablet ? TABLET_TEXT_SCALE : 1,
  };
}
