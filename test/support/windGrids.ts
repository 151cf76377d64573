import { normalizeLongitude } from '@thirty-west/core/geo';
import {
  KT_PER_WIND_UNIT,
  measureWindGrid,
  WIND_LEVELS,
  type WindGrid,
  type WindVector,
} from '@thirty-west/core/wind';

type WindModel = (point: {
  lat: number;
  lon: number;
  pressureHpa: number;
  timeMs: number;
}) => WindVector;

/** A grid with every level, filled from `computeWind`. */
export function createWindGrid(
  { box, timesMs }: Pick<WindGrid, 'box' | 'timesMs'>,
  computeWind: WindModel,
): WindGrid {
  const { columnCount } = measureWindGrid(box);
  const speedsKt: number[] = [];
  for (const timeMs of timesMs) {
    for (const { pressureHpa } of WIND_LEVELS) {
      for (let lat = box.south; lat <= box.north; lat++) {
        for (let column = 0; column < columnCount; column++) {
          const lon = normalizeLongitude(box.west + column);
          const { eastKt, northKt } = computeWind({ lat, lon, pressureHpa, timeMs });
          speedsKt.push(eastKt, northKt);
        }
      }
    }
  }
  const components = Int8Array.from(speedsKt, (speedKt) => Math.round(speedKt / KT_PER_WIND_UNIT));
  return {
    issuedAtMs: timesMs[0],
    box,
    minLevel: 0,
    maxLevel: WIND_LEVELS.length - 1,
    timesMs,
    components,
  };
}
