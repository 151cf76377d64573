import type { LegWind } from '../wind/index.ts';

/** Keeps time and fuel finite when the wind is faster than the aircraft. */
const MIN_GROUND_SPEED_RATIO = 0.1;

/** Solves the wind triangle: the aircraft crabs into the crosswind, then the tailwind is added. */
export function computeGroundSpeedKt(trueAirspeedKt: number, wind: LegWind | undefined): number {
  if (!wind) return trueAirspeedKt;
  const alongCourseKt = Math.sqrt(Math.max(0, trueAirspeedKt ** 2 - wind.crosswindKt ** 2));
  return Math.max(alongCourseKt + wind.tailwindKt, trueAirspeedKt * MIN_GROUND_SPEED_RATIO);
}
