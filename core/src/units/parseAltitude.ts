import { FT_PER_FLIGHT_LEVEL, METRES_PER_FT } from './constants.ts';
import type { Units } from './convert.ts';

const FLIGHT_LEVEL_PATTERN = /^FL?(\d{2,3})$/;
const ALTITUDE_PATTERN = /^(\d{1,6}|\d{1,3}[,.]\d{3})(FT|M)?$/;

/** A whole number of metres is within 2 ft of the altitude that it was rounded from. */
const METRIC_ROUNDING_FT = 10;

/** Reads "FL350", "6,500" or "2000 m". A bare number is in the display unit. Null if unreadable. */
export function parseAltitudeFt(text: string, { altUnit }: Units): number | null {
  const compactText = text.replace(/\s/g, '').toUpperCase();
  const [, level] = FLIGHT_LEVEL_PATTERN.exec(compactText) ?? [];
  if (level) return Number(level) * FT_PER_FLIGHT_LEVEL;

  const [, digits, unit = altUnit.toUpperCase()] = ALTITUDE_PATTERN.exec(compactText) ?? [];
  if (!digits) return null;
  const altitude = Number(digits.replace(/\D/, ''));
  if (unit === 'FT') return altitude;
  return Math.round(altitude / METRES_PER_FT / METRIC_ROUNDING_FT) * METRIC_ROUNDING_FT;
}
