import {
  COMPLEX_PACKING_SECTION_BYTES,
  COMPLEX_PACKING_TEMPLATE,
  unpackValues,
} from './complexPacking.ts';
import type { GlobalField } from './globalField.ts';
import { assertGribValue, GribError } from './gribError.ts';
import { readSection, readSigned, SECTION_HEADER_BYTES } from './sections.ts';

const SECTIONS = { grid: 3, packing: 5, bitmap: 6, data: 7 };
/** About twice the 0.25° grid. */
const MAX_POINT_COUNT = 2_000_000;
const MICRODEGREES_PER_DEGREE = 1e6;
const NO_BITMAP = 255;

function readGridSize(message: Buffer): Omit<GlobalField, 'values'> {
  const section = readSection(message, SECTIONS.grid, 72);
  const readDegrees = (offset: number): number =>
    readSigned(section, offset, 4) / MICRODEGREES_PER_DEGREE;
  assertGribValue('grid template', section.readUInt16BE(12), 0);
  assertGribValue('scanning mode', section.readUInt8(71), 0);

  const columnCount = section.readUInt32BE(30);
  const rowCount = section.readUInt32BE(34);
  if (columnCount < 2 || rowCount < 2 || columnCount * rowCount > MAX_POINT_COUNT) {
    throw new GribError(`A grid of ${columnCount} × ${rowCount} points is not supported`);
  }
  assertGribValue('first latitude', readDegrees(46), 90);
  assertGribValue('first longitude', readDegrees(50), 0);
  assertGribValue('last latitude', readDegrees(55), -90);
  assertGribValue('longitude span', Math.round(readDegrees(59) + 360 / columnCount), 360);
  return { columnCount, rowCount };
}

/** Decodes one GRIB2 message as GFS writes it. Throws a `GribError` for anything else. */
export function decodeGrib(message: Buffer): GlobalField {
  const { columnCount, rowCount } = readGridSize(message);
  const valueCount = columnCount * rowCount;
  const packingHeader = readSection(message, SECTIONS.packing, 11);
  assertGribValue('packing template', packingHeader.readUInt16BE(9), COMPLEX_PACKING_TEMPLATE);
  assertGribValue('bitmap indicator', readSection(message, SECTIONS.bitmap, 6)[5], NO_BITMAP);
  assertGribValue('value count', packingHeader.readUInt32BE(5), valueCount);

  const packing = readSection(message, SECTIONS.packing, COMPLEX_PACKING_SECTION_BYTES);
  const data = readSection(message, SECTIONS.data, 0).subarray(SECTION_HEADER_BYTES);
  return { columnCount, rowCount, values: unpackValues(packing, data, valueCount) };
}
