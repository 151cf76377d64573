import type { Position } from '../geo/index.ts';
import { BYTES_PER_WIND_POINT, KT_PER_WIND_UNIT, measureWindGrid, WIND_LEVELS } from './grid.ts';
import type { WindForecast, WindVector } from './wind.ts';
import { decodeWindGrid, type WindGrid } from './windGrid.ts';

/** Below the lowest level the wind weakens, to this fraction of it at sea level. */
const SEA_LEVEL_WIND_FRACTION = 0.5;

/** The fractional index of `value` in the ascending `axis`, clamped to its ends. */
function findAxisIndex(axis: readonly number[], value: number): number {
  if (value <= axis[0]!) return 0;
  for (let index = 1; index < axis.length; index++) {
    const upper = axis[index]!;
    if (value < upper) return index - (upper - value) / (upper - axis[index - 1]!);
  }
  return axis.length - 1;
}

/** Interpolates linearly in position, altitude and time. */
export function createWindForecast(grid: WindGrid): WindForecast {
  const { box, timesMs, components } = grid;
  const { rowCount, columnCount } = measureWindGrid(box);
  const rowBytes = columnCount * BYTES_PER_WIND_POINT;
  const layerBytes = rowCount * rowBytes;
  const levels = WIND_LEVELS.slice(grid.minLevel, grid.maxLevel + 1);
  const altitudesFt = levels.map(({ altitudeFt }) => altitudeFt);

  function interpolateCell(offset: number, eastward: number, northward: number): number {
    const southWest = components[offset]!;
    const northWest = components[offset + rowBytes]!;
    const southEast = components[offset + BYTES_PER_WIND_POINT]!;
    const northEast = components[offset + rowBytes + BYTES_PER_WIND_POINT]!;
    const southern = southWest + (southEast - southWest) * eastward;
    const northern = northWest + (northEast - northWest) * eastward;
    return southern + (northern - southern) * northward;
  }

  function sampleWind(position: Position, altitudeFt: number, timeMs: number): WindVector | null {
    const y = position.lat - box.south;
    const x = (position.lon - box.west + 720) % 360;
    const isInArea = y >= 0 && y <= rowCount - 1 && x <= columnCount - 1;
    const isInPeriod = timeMs >= timesMs[0]! && timeMs <= timesMs[timesMs.length - 1]!;
    if (!isInArea || !isInPeriod) return null;

    const row = Math.min(Math.floor(y), rowCount - 2);
    const column = Math.min(Math.floor(x), columnCount - 2);
    const cellOffset = row * rowBytes + column * BYTES_PER_WIND_POINT;
    const timeIndex = findAxisIndex(timesMs, timeMs);
    const levelIndex = findAxisIndex(altitudesFt, altitudeFt);

    let east = 0;
    let north = 0;
    for (let time = Math.floor(timeIndex); time <= Math.ceil(timeIndex); time++) {
      for (let level = Math.floor(levelIndex); level <= Math.ceil(levelIndex); level++) {
        const weight = (1 - Math.abs(timeIndex - time)) * (1 - Math.abs(levelIndex - level));
        const offset = (time * levels.length + level) * layerBytes + cellOffset;
        east += weight * interpolateCell(offset, x - column, y - row);
        north += weight * interpolateCell(offset + 1, x - column, y - row);
      }
    }
    const depthFraction = Math.max(0, 1 - altitudeFt / altitudesFt[0]!);
    const ktPerUnit = KT_PER_WIND_UNIT * (1 - depthFraction * (1 - SEA_LEVEL_WIND_FRACTION));
    return { eastKt: east * ktPerUnit, northKt: north * ktPerUnit };
  }

  return { issuedAt: new Date(grid.issuedAtMs).toISOString(), sampleWind };
}

/** Decodes the body of `GET /weather/winds`; throws if it is anything else. */
export function decodeWindForecast(buffer: ArrayBuffer): WindForecast {
  return createWindForecast(decodeWindGrid(buffer));
}
