import { KG_PER_LB, METRES_PER_FT, METRES_PER_NM } from './constants.ts';

export const MASS_UNITS = ['kg', 'lb'] as const;
export const DISTANCE_UNITS = ['nm', 'km'] as const;
export const ALTITUDE_UNITS = ['ft', 'm'] as const;

/** The display units. Everything is stored and computed in kg, nm and ft. */
export interface Units {
  massUnit: (typeof MASS_UNITS)[number];
  distUnit: (typeof DISTANCE_UNITS)[number];
  altUnit: (typeof ALTITUDE_UNITS)[number];
}

export function convertMass(massKg: number, { massUnit }: Units): number {
  return massUnit === 'kg' ? massKg : massKg / KG_PER_LB;
}

export function convertDistance(distanceNm: number, { distUnit }: Units): number {
  return distUnit === 'nm' ? distanceNm : (distanceNm * METRES_PER_NM) / 1000;
}

export function convertAltitude(altitudeFt: number, { altUnit }: Units): number {
  return altUnit === 'ft' ? altitudeFt : altitudeFt * METRES_PER_FT;
}

/** The inverse of `convertAltitude`, for a value typed in the display unit. */
export function convertAltitudeToFt(altitude: number, { altUnit }: Units): number {
  return altUnit === 'ft' ? altitude : altitude / METRES_PER_FT;
}
