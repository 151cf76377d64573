const { LIGHT_PALETTE } = require('./src/shared/theme/palette');
const {
  FONT_FAMILIES,
  MAX_WIDTHS,
  RADII,
  SPACING,
  TYPE_SCALE,
} = require('./src/shared/theme/tokens');

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, convert(value, name)]));
const formatPx = (value) => `${value}px`;

/** The tokens replace Tailwind's scales, so a class outside the design system does not exist. */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(LIGHT_PALETTE, (_, name) => `var(--color-${name})`),
    },
    spacing: { 0: '0px', ...mapValues(SPACING, formatPx) },
    maxWidth: { full: '100%', ...mapValues(MAX_WIDTHS, formatPx) },
    borderRadius: mapValues(RADII, formatPx),
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    fontSize: mapValues(TYPE_SCALE, ({ fontSize, lineHeight }) =>
      [fontSize, lineHeight].map(formatPx),
    ),
  },
};
