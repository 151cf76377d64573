/** Gaps and fixed sizes in points; also the suffixes of classes such as `p-lg` and `h-target`. */
export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  card: 14,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** The smallest touch target. */
  target: 44,
  button: 48,
  row: 52,
  disc: 72,
};

export const MAX_WIDTHS = { dialog: 310, tabBar: 440, column: 640 };

export const ICON_SIZES = { xs: 13, sm: 15, md: 18, lg: 20, xl: 22, xxl: 30 };

export const RADII = { small: 8, control: 12, card: 16, sheet: 24, full: 999 };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPE_SCALE = {
  headline: { fontSize: 26, lineHeight: 34 },
  code: { fontSize: 22, lineHeight: 29 },
  title: { fontSize: 17, lineHeight: 23 },
  value: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 14, lineHeight: 20 },
  detail: { fontSize: 13, lineHeight: 18 },
  hint: { fontSize: 12, lineHeight: 16 },
  tiny: { fontSize: 11, lineHeight: 14 },
};
