import { normalizeCourse } from '@thirty-west/core/geo';

/** A regular grid whose rows run from 90°N to 90°S and whose columns run east from 0°. */
export interface GlobalField {
  columnCount: number;
  rowCount: number;
  values: Float32Array;
}

/** For each longitude, the columns on either side and its fraction of the way between them. */
interface ColumnPairs {
  wests: Int32Array;
  easts: Int32Array;
  fractions: Float64Array;
}

function findColumnPairs(columnCount: number, lons: number[]): ColumnPairs {
  const xs = lons.map((lon) => (normalizeCourse(lon) * columnCount) / 360);
  return {
    wests: new Int32Array(xs),
    easts: new Int32Array(xs.map((x) => (Math.floor(x) + 1) % columnCount)),
    fractions: new Float64Array(xs.map((x) => x - Math.floor(x))),
  };
}

function interpolateRow(row: Float32Array, pairs: ColumnPairs, target: Float64Array): void {
  const { wests, easts, fractions } = pairs;
  for (let index = 0; index < target.length; index++) {
    const west = row[wests[index]!]!;
    target[index] = west + (row[easts[index]!]! - west) * fractions[index]!;
  }
}

function blendRows(
  north: Float64Array,
  south: Float64Array,
  fraction: number,
  target: Float32Array,
): void {
  for (let index = 0; index < north.length; index++) {
    target[index] = north[index]! + (south[index]! - north[index]!) * fraction;
  }
}

/** Interpolates `field` bilinearly: one row for each of `lats`, one column for each of `lons`. */
export function resampleField(field: GlobalField, lats: number[], lons: number[]): Float32Array {
  const { columnCount, rowCount, values } = field;
  const pairs = findColumnPairs(columnCount, lons);
  const samples = new Float32Array(lats.length * lons.length);
  const north = new Float64Array(lons.length);
  const south = new Float64Array(lons.length);

  let northRow = -1;
  lats.forEach((lat, latIndex) => {
    const y = ((90 - lat) * (rowCount - 1)) / 180;
    const row = Math.min(Math.floor(y), rowCount - 2);
    // In a tile, many consecutive latitudes lie between the same two rows.
    if (row !== northRow) {
      northRow = row;
      interpolateRow(values.subarray(row * columnCount), pairs, north);
      interpolateRow(values.subarray((row + 1) * columnCount), pairs, south);
    }
    blendRows(north, south, y - row, samples.subarray(latIndex * lons.length));
  });
  return samples;
}
