export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const sizes = {
  minTouchTarget: 44,
  minTouchTargetUnderway: 56,
  buttonHeight: 52,
  inputHeight: 48,
  listRowMinHeight: 52,
  headerHeight: 48,
  tabBarHeight: 56,
  searchBarHeight: 48,
  mapButton: 48,
  marker: 30,
  icon: { badge: 16, small: 18, medium: 20, standard: 24, large: 30 },
  routeWidth: 5,
  routeWidthUnderway: 10,
  routeCasingWidth: 2,

  iconTile: 44,
  maxContentWidth: 640,
  sidePanelWidth: 390,
};

export const shadows = {
  card: {
    shadowColor: '#111827',
    shadowOpacity: 0.04,
    shadowRadius: 2,
    shadowOffset: { width: 0, height: 1 },
    elevation: 1,
  },
  floating: {
    shadowColor: '#111827',
    shadowOpacity: 0.18,
    shadowRadius: 10,
    shadowOffset: { width: 0, height: 2 },
    elevation: 4,
  },
  sheet: {
    shadowColor: '#111827',
    shadowOpacity: 0.14,
    shadowRadius: 16,
    shadowOffset: { width: 0, height: -2 },
    elevation: 8,
  },
} as const;

/** The limits of the system's text size. Text that shares a fixed space, such as the map, is `limited`. */
export const MAX_FONT_SCALE = { standard: 2, limited: 1.3 } as const;

export const typeScale = {
  display: { fontSize: 44, lineHeight: 48, fontWeight: '700', letterSpacing: -1.2 },
  metric: { fontSize: 32, lineHeight: 36, fontWeight: '700', letterSpacing: -0.8 },
  largeTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.15 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', letterSpacing: -0.15 },
  subheadStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: -0.05 },
  subhead: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: -0.05 },
  footnoteStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: 0 },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 0 },
  attribution: { fontSize: 10, lineHeight: 13, fontWeight: '500', letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typeScale;

/** Large styles grow less, as the platforms' own do. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  metric: 1.4,
  largeTitle: 1.5,
  title: 1.8,
};
