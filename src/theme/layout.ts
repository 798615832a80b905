const TABLET_MIN_SIDE = 600;
const TABLET_TEXT_SCALE = 1.125;

export interface Layout {
  /** True on tablets and on phones in landscape, where map screens show a side panel instead of a sheet. */
  isWide: boolean;
  textScale: number;
}

export function getLayout(width: number, height: number): Layout {
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  return { isWide: isTablet || width > height, textScale: isTablet ? TABLET_TEXT_SCALE : 1 };
}
