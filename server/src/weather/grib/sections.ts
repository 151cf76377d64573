import { assertGribValue, GribError } from './gribError.ts';

const HEADER_BYTES = 16;
const MARKER_BYTES = 4;
/** A section starts with its length (4 bytes) and its number (1 byte). */
export const SECTION_HEADER_BYTES = 5;

/** Returns section `number` of one whole GRIB2 `message`, checked to hold at least `minBytes`. */
export function readSection(message: Buffer, number: number, minBytes: number): Buffer {
  const end = message.length - MARKER_BYTES;
  if (end < HEADER_BYTES) throw new GribError(`A message of ${message.length} bytes is too short`);
  assertGribValue('start marker', message.toString('latin1', 0, MARKER_BYTES), 'GRIB');
  assertGribValue('edition', message[7], 2);
  assertGribValue('message length', message.length, Number(message.readBigUInt64BE(8)));
  assertGribValue('end marker', message.toString('latin1', end), '7777');

  let offset = HEADER_BYTES;
  while (offset + SECTION_HEADER_BYTES <= end) {
    const length = message.readUInt32BE(offset);
    if (length < SECTION_HEADER_BYTES || offset + length > end) break;
    if (message[offset + 4] === number && length >= minBytes) {
      return message.subarray(offset, offset + length);
    }
    offset += length;
  }
  throw new GribError(`Section ${number} is missing or shorter than ${minBytes} bytes`);
}

/** GRIB2 stores a signed integer as a sign bit and a magnitude, not as two's complement. */
export function readSigned(bytes: Buffer, offset: number, byteCount: number): number {
  const signBit = 2 ** (byteCount * 8 - 1);
  const value = bytes.readUIntBE(offset, byteCount);
  return value < signBit ? value : signBit - value;
}
