import { RADIANS_PER_DEGREE } from '../geo/index.ts';
import type { Runway } from '../navdata/index.ts';
import type { SurfaceWind } from './airportWeather.ts';

/** In whole knots. */
export interface RunwayWind {
  headwindKt: number;
  /** Positive from the right. */
  crosswindKt: number;
}

/** Null if either direction is unknown. Runway headings and METAR winds are both in degrees true. */
export function computeRunwayWind(
  { headingDeg }: Runway,
  wind: SurfaceWind | null,
): RunwayWind | null {
  if (headingDeg === null || !wind || wind.directionDeg === null) return null;
  const angleRad = (wind.directionDeg - headingDeg) * RADIANS_PER_DEGREE;
  return {
    headwindKt: Math.round(wind.speedKt * Math.cos(angleRad)),
    crosswindKt: Math.round(wind.speedKt * Math.sin(angleRad)),
  };
}
