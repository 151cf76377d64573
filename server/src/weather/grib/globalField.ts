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

/** Interpolates `field` bilinearly: one row for each of `lats`, one column for each of `lons`. */
export function resampleField(field: GlobalField, lats: number[], lons: number[]): Float32Array {
  const { columnCount, rowCount, values } = field;
  const { wests, easts, fractions } = findColumnPairs(columnCount, lons);
  const samples = new Float32Array(lats.length * lons.length);

  let sampleIndex = 0;
  for (const lat of lats) {
    const y = ((90 - lat) * (rowCount - 1)) / 180;
    const row = Math.min(Math.floor(y), rowCount - 2);
    const southward = y - row;
    const northOffset = row * columnCount;
    const southOffset = northOffset + columnCount;
    for (let lonIndex = 0; lonIndex < wests.length; lonIndex++) {
      const west = wests[lonIndex]!;
      const east = easts[lonIndex]!;
      const eastward = fractions[lonIndex]!;
      const northWest = values[northOffset + west]!;
      const southWest = values[southOffset + west]!;
      const northern = northWest + (values[northOffset + east]! - northWest) * eastward;
      const southern = southWest + (values[southOffset + east]! - southWest) * eastward;
      samples[sampleIndex++] = northern + (southern - northern) * southward;
    }
  }
  return samples;
}
