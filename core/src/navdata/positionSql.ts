import type { BoundingBox } from '../geo/index.ts';

/** Positions are stored as integer millionths of a degree, which take half the bytes of a float. */
export function convertToMicrodegrees(degrees: number): number {
  return Math.round(degrees * 1e6);
}

export const POSITION_COLUMNS = 'lat_e6 / 1e6 AS lat, lon_e6 / 1e6 AS lon';

/** A condition on the columns `lat_e6` and `lon_e6`. */
export function createBoxCondition({ south, north, west, east }: BoundingBox): {
  sql: string;
  params: number[];
} {
  const lonOperator = west <= east ? 'AND' : 'OR';
  return {
    sql: `lat_e6 BETWEEN ? AND ? AND (lon_e6 >= ? ${lonOperator} lon_e6 <= ?)`,
    params: [south, north, west, east].map(convertToMicrodegrees),
  };
}
