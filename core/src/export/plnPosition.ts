import type { ExportPoint } from './exportPoints.ts';

const CENTISECONDS_PER_MINUTE = 60 * 100;
const CENTISECONDS_PER_DEGREE = 60 * CENTISECONDS_PER_MINUTE;

function formatAngle(angle: number, positiveLetter: string, negativeLetter: string): string {
  // Rounding before splitting keeps the seconds below 60.
  const centiseconds = Math.round(Math.abs(angle) * CENTISECONDS_PER_DEGREE);
  const degrees = Math.floor(centiseconds / CENTISECONDS_PER_DEGREE);
  const minutes = Math.floor((centiseconds % CENTISECONDS_PER_DEGREE) / CENTISECONDS_PER_MINUTE);
  const seconds = (centiseconds % CENTISECONDS_PER_MINUTE) / 100;
  return `${angle < 0 ? negativeLetter : positiveLetter}${degrees}° ${minutes}' ${seconds.toFixed(2)}"`;
}

/** `N51° 28' 39.00",W0° 27' 41.00",+000083.00` */
export function formatPlnPosition({ lat, lon, altFt }: ExportPoint): string {
  const altitude = (altFt < 0 ? '-' : '+') + Math.abs(altFt).toFixed(2).padStart(9, '0');
  return [formatAngle(lat, 'N', 'S'), formatAngle(lon, 'E', 'W'), altitude].join(',');
}
