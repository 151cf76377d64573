import { computeMagneticCourseDeg, type Position } from '../geo/index.ts';
import type { CruiseAltitudeRequest } from './routeFinder.ts';

export const MIN_CRUISE_FT = 1000;
export const MAX_VFR_CRUISE_FT = 17_500;
const VFR_OFFSET_FT = 500;
/** Opposite directions are 1,000 ft apart up to this level and 2,000 ft apart above it. */
const TOP_OF_RVSM_FT = 41_000;

/** Whether the initial magnetic course is from 000° to 179°. */
export function isEastbound(dep: Position, dest: Position): boolean {
  return computeMagneticCourseDeg(dep, dest) < 180;
}

export function getMaxCruiseFt({
  aircraft,
  rules,
}: Pick<CruiseAltitudeRequest, 'aircraft' | 'rules'>): number {
  return rules === 'VFR' ? Math.min(aircraft.ceilingFt, MAX_VFR_CRUISE_FT) : aircraft.ceilingFt;
}

/** The altitudes of the semicircular rule for this direction, these rules and this ceiling, ascending. */
export function listCruiseAltitudesFt(request: CruiseAltitudeRequest): number[] {
  const offsetFt = request.rules === 'VFR' ? VFR_OFFSET_FT : 0;
  const maxCruiseFt = getMaxCruiseFt(request);
  const altitudesFt: number[] = [];
  let altitudeFt = MIN_CRUISE_FT + offsetFt;
  while (altitudeFt <= maxCruiseFt) {
    altitudesFt.push(altitudeFt);
    altitudeFt += altitudeFt < TOP_OF_RVSM_FT ? 1000 : 2000;
  }
  // The directions alternate, and the lowest altitude is eastbound.
  const parity = isEastbound(request.dep, request.dest) ? 0 : 1;
  return altitudesFt.filter((_, index) => index % 2 === parity);
}
