import { normalizeLongitude } from '@thirty-west/core/geo';
import type { GlobalField } from '@thirty-west/server/weather/grib/globalField';

/** Takes the longitude first, so that work which depends only on it is done once a column. */
export type FieldModel = (lon: number) => (lat: number) => number;

export function countFieldPoints(stepDeg: number): number {
  return (360 / stepDeg) * (180 / stepDeg + 1);
}

export function createField(model: FieldModel, stepDeg: number): GlobalField {
  const columnCount = 360 / stepDeg;
  const rowCount = 180 / stepDeg + 1;
  const values = new Float32Array(countFieldPoints(stepDeg));
  for (let column = 0; column < columnCount; column++) {
    const computeValue = model(normalizeLongitude(column * stepDeg));
    for (let row = 0; row < rowCount; row++) {
      values[row * columnCount + column] = computeValue(90 - row * stepDeg);
    }
  }
  return { columnCount, rowCount, values };
}
