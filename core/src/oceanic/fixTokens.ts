import { parseCoordinateToken } from '../geo/index.ts';

export type FixTokenKind = 'COORDINATE' | 'NAME' | 'AIRWAY' | 'INVALID';

/** Classifies one element of a track's `fixes`. */
export function classifyFixToken(token: string): FixTokenKind {
  if (/^[A-Z]{2,5}$/.test(token)) return 'NAME';
  // Before airways, because the half-degree spelling H5420 also has an airway's shape.
  if (parseCoordinateToken(token)) return 'COORDINATE';
  return /^[A-Z]{1,3}\d{1,3}[A-Z]?$/.test(token) ? 'AIRWAY' : 'INVALID';
}
