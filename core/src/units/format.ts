import { FT_PER_FLIGHT_LEVEL } from './constants.ts';
import { convertAltitude, convertDistance, convertMass, type Units } from './convert.ts';

/** The highest transition altitude in common use; cruise altitudes from here are flight levels. */
export const TRANSITION_ALTITUDE_FT = 18_000;

const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** "51,850" */
export function formatInteger(value: number): string {
  // Adding 0 turns -0 into 0.
  return integerFormat.format(Math.round(value) + 0);
}

export function formatMass(massKg: number, units: Units): string {
  return `${formatInteger(convertMass(massKg, units))} ${units.massUnit}`;
}

export function formatFuelFlow(flowKgh: number, units: Units): string {
  return `${formatMass(flowKgh, units)}/h`;
}

export function formatDistance(distanceNm: number, units: Units): string {
  return `${formatInteger(convertDistance(distanceNm, units))} ${units.distUnit}`;
}

/** Also used for elevations and runway lengths. */
export function formatAltitude(altitudeFt: number, units: Units): string {
  return `${formatInteger(convertAltitude(altitudeFt, units))} ${units.altUnit}`;
}

/** "FL350" */
export function formatFlightLevel(altitudeFt: number): string {
  return `FL${String(Math.round(altitudeFt / FT_PER_FLIGHT_LEVEL)).padStart(3, '0')}`;
}

/** "FL350" from the transition altitude up, otherwise "6,500 ft". Metres are always "10,668 m". */
export function formatCruiseAltitude(altitudeFt: number, units: Units): string {
  return units.altUnit === 'ft' && altitudeFt >= TRANSITION_ALTITUDE_FT
    ? formatFlightLevel(altitudeFt)
    : formatAltitude(altitudeFt, units);
}

export function formatSpeed(speedKt: number, units: Units): string {
  const unit = units.distUnit === 'nm' ? 'kt' : 'km/h';
  return `${formatInteger(convertDistance(speedKt, units))} ${unit}`;
}

/** "093°". North is 360, as pilots say it. */
export function formatCourse(courseDeg: number): string {
  return `${String(Math.round(courseDeg) % 360 || 360).padStart(3, '0')}°`;
}
