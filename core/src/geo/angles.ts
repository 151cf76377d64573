export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Maps an angle to [0, 360). */
export function normalizeCourse(courseDeg: number): number {
  return ((courseDeg % 360) + 360) % 360;
}

/** Maps a longitude, or a difference of two angles, to [-180, 180). */
export function normalizeLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : normalizeCourse(lon + 180) - 180;
}

/** The smaller of the two turns from one course to the other, 0 to 180. */
export function computeAngleBetweenDeg(firstDeg: number, secondDeg: number): number {
  return Math.abs(normalizeLongitude(secondDeg - firstDeg));
}
