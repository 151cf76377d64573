import { computeBoxWidthDeg, type BoundingBox } from '../geo/index.ts';

/** The forecast's pressure levels from the lowest up, with their standard-atmosphere altitudes. */
export const WIND_LEVELS = [
  { pressureHpa: 850, altitudeFt: 4_781 },
  { pressureHpa: 700, altitudeFt: 9_882 },
  { pressureHpa: 500, altitudeFt: 18_289 },
  { pressureHpa: 400, altitudeFt: 23_574 },
  { pressureHpa: 300, altitudeFt: 30_065 },
  { pressureHpa: 250, altitudeFt: 33_999 },
  { pressureHpa: 200, altitudeFt: 38_662 },
  { pressureHpa: 150, altitudeFt: 44_647 },
] as const;

/** Forecast times are multiples of this interval. */
export const WIND_STEP_HOURS = 3;

/** A component is one signed byte in this unit, which covers ±254 kt to within 1 kt. */
export const KT_PER_WIND_UNIT = 2;

/** A grid point holds its east component, then its north component. */
export const BYTES_PER_WIND_POINT = 2;

export interface GridSize {
  rowCount: number;
  columnCount: number;
}

/** The size of the 1° grid over `box`, whose edges are whole degrees and are all included. */
export function measureWindGrid(box: BoundingBox): GridSize {
  return { rowCount: box.north - box.south + 1, columnCount: computeBoxWidthDeg(box) + 1 };
}

/** The size of one level of `box` at one time. */
export function countWindLayerBytes(box: BoundingBox): number {
  const { rowCount, columnCount } = measureWindGrid(box);
  return rowCount * columnCount * BYTES_PER_WIND_POINT;
}
