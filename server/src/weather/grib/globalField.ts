import { normalizeCourse } from '@thirty-west/core/geo';

/** A regular grid whose rows run from 90°N to 90°S and whose columns run east from 0°. */
export interface GlobalField {
  columnCount: number;
  rowCount: number;
  values: Float32Array;
}

/** Interpolates `field` bilinearly: one row for each of `lats`, one column for each of `lons`. */
export function resampleField(field: GlobalField, lats: number[], lons: number[]): Float32Array {
  const { columnCount, rowCount, values } = field;
  const xs = Float64Array.from(lons.map((lon) => (normalizeCourse(lon) * columnCount) / 360));
  const samples = new Float32Array(lats.length * lons.length);

  let sampleIndex = 0;
  for (const lat of lats) {
    const y = ((90 - lat) * (rowCount - 1)) / 180;
    const row = Math.min(Math.floor(y), rowCount - 2);
    const northOffset = row * columnCount;
    const southOffset = northOffset + columnCount;
    for (let lonIndex = 0; lonIndex < xs.length; lonIndex++) {
      const x = xs[lonIndex]!;
      const west = Math.floor(x);
      const east = west + 1 === columnCount ? 0 : west + 1;
      const northWest = values[northOffset + west]!;
      const southWest = values[southOffset + west]!;
      const northern = northWest + (values[northOffset + east]! - northWest) * (x - west);
      const southern = southWest + (values[southOffset + east]! - southWest) * (x - west);
      samples[sampleIndex++] = northern + (southern - northern) * (y - row);
    }
  }
  return samples;
}
