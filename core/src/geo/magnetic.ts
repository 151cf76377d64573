import { magvar } from 'magvar';

import { normalizeCourse } from './angles.ts';
import { computeTrueCourseDeg } from './greatCircle.ts';
import type { Position } from './position.ts';

/** The middle of WMM2025's five years, so that a saved plan's courses do not drift by the day. */
const MODEL_YEAR = 2027.5;

/** East variation is positive. */
export function computeMagneticVariationDeg({ lat, lon }: Position): number {
  return magvar(lat, lon, 0, MODEL_YEAR);
}

/** The initial great-circle course, corrected by the variation at `from`. */
export function computeMagneticCourseDeg(from: Position, to: Position): number {
  return normalizeCourse(computeTrueCourseDeg(from, to) - computeMagneticVariationDeg(from));
}
