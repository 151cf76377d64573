import { z } from 'zod';

import type { BoundingBox } from '../geo/index.ts';
import { countWindLayerBytes, WIND_LEVELS } from './grid.ts';

/** The content of a `GET /weather/winds` response. */
export interface WindGrid {
  issuedAtMs: number;
  box: BoundingBox;
  /** Indexes into `WIND_LEVELS`. */
  minLevel: number;
  maxLevel: number;
  /** Ascending. */
  timesMs: number[];
  /** Ordered by time, level, row from the south, column from the west, then component. */
  components: Int8Array;
}

const FORMAT_VERSION = 1;
const FIELD_BYTES = Float64Array.BYTES_PER_ELEMENT;

const levelSchema = z.int().min(0).lt(WIND_LEVELS.length);
/** Version, issue time, south, west, north, east, minLevel, maxLevel and the number of times. */
const headerSchema = z.tuple([
  z.literal(FORMAT_VERSION),
  z.int(),
  z.int(),
  z.int(),
  z.int(),
  z.int(),
  levelSchema,
  levelSchema,
  z.int().positive(),
]);
const HEADER_FIELD_COUNT = headerSchema.def.items.length;

/** Writes the header and the times as little-endian doubles, then the components. */
export function encodeWindGrid(grid: WindGrid): Uint8Array<ArrayBuffer> {
  const { issuedAtMs, box, minLevel, maxLevel, timesMs, components } = grid;
  const edges = [box.south, box.west, box.north, box.east];
  const header = [FORMAT_VERSION, issuedAtMs, ...edges, minLevel, maxLevel, timesMs.length];
  const fields = [...header, ...timesMs];

  const bytes = new Uint8Array(fields.length * FIELD_BYTES + components.length);
  const view = new DataView(bytes.buffer);
  fields.forEach((field, index) => view.setFloat64(index * FIELD_BYTES, field, true));
  bytes.set(components, fields.length * FIELD_BYTES);
  return bytes;
}

/** Throws unless `buffer` is one whole grid. The components are a view of it, not a copy. */
export function decodeWindGrid(buffer: ArrayBuffer): WindGrid {
  const view = new DataView(buffer);
  const readFields = (start: number, length: number): number[] =>
    Array.from({ length }, (_, index) => view.getFloat64((start + index) * FIELD_BYTES, true));

  const hasHeader = buffer.byteLength >= HEADER_FIELD_COUNT * FIELD_BYTES;
  const header = hasHeader && headerSchema.safeParse(readFields(0, HEADER_FIELD_COUNT)).data;
  if (!header) throw new Error(`Expected a wind grid of format version ${FORMAT_VERSION}`);

  const [, issuedAtMs, south, west, north, east, minLevel, maxLevel, timeCount] = header;
  const box = { south, west, north, east };
  const componentOffset = (HEADER_FIELD_COUNT + timeCount) * FIELD_BYTES;
  const layerCount = timeCount * (maxLevel - minLevel + 1);
  const expectedBytes = componentOffset + layerCount * countWindLayerBytes(box);
  if (buffer.byteLength !== expectedBytes) {
    throw new Error(`Expected a wind grid of ${expectedBytes} bytes, got ${buffer.byteLength}`);
  }
  const timesMs = readFields(HEADER_FIELD_COUNT, timeCount);
  const components = new Int8Array(buffer, componentOffset);
  return { issuedAtMs, box, minLevel, maxLevel, timesMs, components };
}
