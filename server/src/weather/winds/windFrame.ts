import { normalizeCourse } from '@thirty-west/core/geo';
import { KT_PER_METRE_PER_SECOND } from '@thirty-west/core/units';
import {
  BYTES_PER_WIND_POINT,
  countWindRequestBytes,
  KT_PER_WIND_UNIT,
  measureWindGrid,
  WIND_LEVELS,
  type WindGrid,
  type WindRequest,
} from '@thirty-west/core/wind';

import type { GfsFile } from '../gfs/gfsFeed.ts';
import { decodeGrib } from '../grib/decodeGrib.ts';
import { resampleField } from '../grib/globalField.ts';

/** The global wind at 1° on every level at one time. */
export interface WindFrame {
  validAt: Date;
  issuedAt: Date;
  /** Signed bytes ordered by level, row from 90°S, column from 0°, then east and north. */
  components: Buffer;
}

const LATS = Array.from({ length: 181 }, (_, row) => row - 90);
const LONS = Array.from({ length: 360 }, (_, column) => column);
const ROW_BYTES = LONS.length * BYTES_PER_WIND_POINT;
const LEVEL_BYTES = LATS.length * ROW_BYTES;

const COMPONENT_NAMES = ['UGRD', 'VGRD'];
const UNITS_PER_METRE_PER_SECOND = KT_PER_METRE_PER_SECOND / KT_PER_WIND_UNIT;
const MAX_UNITS = 127;

function writeComponent(speedsMps: Float32Array, target: Buffer, offset: number): void {
  for (let point = 0; point < speedsMps.length; point++) {
    const units = Math.round(speedsMps[point]! * UNITS_PER_METRE_PER_SECOND);
    target[offset + point * BYTES_PER_WIND_POINT] = Math.max(
      -MAX_UNITS,
      Math.min(units, MAX_UNITS),
    );
  }
}

/** Fetches one field at a time, which bounds memory and lets requests run in between. */
export async function fetchWindFrame(file: GfsFile): Promise<WindFrame> {
  const components = Buffer.alloc(WIND_LEVELS.length * LEVEL_BYTES);
  for (const [level, { pressureHpa }] of WIND_LEVELS.entries()) {
    for (const [component, name] of COMPONENT_NAMES.entries()) {
      const field = decodeGrib(await file.fetchMessage(`${name}:${pressureHpa} mb`));
      writeComponent(resampleField(field, LATS, LONS), components, level * LEVEL_BYTES + component);
    }
  }
  return { validAt: file.validAt, issuedAt: file.issuedAt, components };
}

/** Cuts the box and levels of `request` out of each of `frames`. */
export function cropWindFrames(frames: WindFrame[], request: WindRequest): WindGrid {
  const { south, west, north, east, minLevel, maxLevel } = request;
  const croppedRowBytes = measureWindGrid(request).columnCount * BYTES_PER_WIND_POINT;
  const westOffset = normalizeCourse(west) * BYTES_PER_WIND_POINT;
  // A box that spans 0° continues at the start of the frame's row.
  const wrappedBytes = Math.max(0, westOffset + croppedRowBytes - ROW_BYTES);
  const eastOffset = westOffset + croppedRowBytes - wrappedBytes;

  const bytes = new Uint8Array(countWindRequestBytes({ ...request, timeCount: frames.length }));
  let offset = 0;
  for (const { components } of frames) {
    for (let level = minLevel; level <= maxLevel; level++) {
      for (let lat = south; lat <= north; lat++) {
        const rowOffset = level * LEVEL_BYTES + (lat + 90) * ROW_BYTES;
        offset += components.copy(bytes, offset, rowOffset + westOffset, rowOffset + eastOffset);
        offset += components.copy(bytes, offset, rowOffset, rowOffset + wrappedBytes);
      }
    }
  }
  return {
    issuedAtMs: Math.min(...frames.map(({ issuedAt }) => issuedAt.getTime())),
    box: { south, west, north, east },
    minLevel,
    maxLevel,
    timesMs: frames.map(({ validAt }) => validAt.getTime()),
    components: new Int8Array(bytes.buffer),
  };
}
