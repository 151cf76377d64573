import type { Position } from './position.ts';

interface AngleText {
  degrees: string;
  minutes: string;
  hemisphere: string;
}

function splitAngle(angle: number, axis: 'lat' | 'lon', minuteDecimals: number): AngleText {
  // Rounding before splitting keeps the minutes below 60.
  const totalMinutes = Number((Math.abs(angle) * 60).toFixed(minuteDecimals));
  const [positive, negative] = axis === 'lat' ? ['N', 'S'] : ['E', 'W'];
  const minutes = totalMinutes % 60;
  return {
    degrees: String(Math.floor(totalMinutes / 60)).padStart(axis === 'lat' ? 2 : 3, '0'),
    minutes: `${minutes < 10 ? '0' : ''}${minutes.toFixed(minuteDecimals)}`,
    hemisphere: angle < 0 && totalMinutes > 0 ? negative : positive,
  };
}

/** The ICAO flight plan spelling: "47N050W" on whole degrees, otherwise "5430N02000W". */
export function formatIcaoCoordinate({ lat, lon }: Position): string {
  const angles = [splitAngle(lat, 'lat', 0), splitAngle(lon, 'lon', 0)];
  const isWholeDegree = angles.every(({ minutes }) => minutes === '00');
  return angles
    .map(
      ({ degrees, minutes, hemisphere }) => degrees + (isWholeDegree ? '' : minutes) + hemisphere,
    )
    .join('');
}

/** "N51°28.2′ W000°27.7′" */
export function formatPosition({ lat, lon }: Position): string {
  return [splitAngle(lat, 'lat', 1), splitAngle(lon, 'lon', 1)]
    .map(({ degrees, minutes, hemisphere }) => `${hemisphere}${degrees}°${minutes}′`)
    .join(' ');
}

/** The five-character ARINC 424 name ("5530N", "40E70"), or null unless on whole degrees. */
export function formatArincCoordinate({ lat, lon }: Position): string | null {
  if (!Number.isInteger(lat) || !Number.isInteger(lon)) return null;
  const [westLetter, eastLetter] = lat >= 0 ? ['N', 'E'] : ['W', 'S'];
  const quadrant = lon < 0 ? westLetter : eastLetter;
  const latDigits = String(Math.abs(lat)).padStart(2, '0');
  const lonDigits = String(Math.abs(lon) % 100).padStart(2, '0');
  return Math.abs(lon) < 100 ? latDigits + lonDigits + quadrant : latDigits + quadrant + lonDigits;
}
