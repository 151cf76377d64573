import { computeMagneticCourseDeg, computeTrueCourseDeg } from '@thirty-west/core/geo';
import { formatCourse, formatInteger, METRES_PER_FT } from '@thirty-west/core/units';

import type { RunwayEnd, RunwayRecord } from '../data/records.ts';

/** Magnetic, except near the magnetic pole, where a "T" marks runways numbered by true north. */
export function formatHeading(end: RunwayEnd, farEnd: RunwayEnd): string {
  return end.ident.endsWith('T')
    ? `${formatCourse(computeTrueCourseDeg(end, farEnd))}T`
    : formatCourse(computeMagneticCourseDeg(end, farEnd));
}

/** "12,799 × 164 ft" */
export function formatDimensions({ lengthFt, widthFt }: RunwayRecord, unit: 'ft' | 'm'): string {
  const factor = unit === 'm' ? METRES_PER_FT : 1;
  return `${formatInteger(lengthFt * factor)} × ${formatInteger(widthFt * factor)} ${unit}`;
}
