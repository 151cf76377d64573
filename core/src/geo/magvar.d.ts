declare module 'magvar' {
  /** Declination in degrees, east positive. */
  export function magvar(lat: number, lon: number, altitudeKm: number, decimalYear: number): number;
}
