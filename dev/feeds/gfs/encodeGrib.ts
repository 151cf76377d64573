/** Writes GRIB2 as GFS does: template 5.3, complex packing with second-order differencing. */
import type { GlobalField } from '@thirty-west/server/weather/grib/globalField';

export interface GribOptions {
  /** Values are rounded to this many decimal places. */
  decimalScale: number;
  /** Pads the data section so that the message has exactly this length. */
  messageBytes?: number;
}

/** An integer at `offset` within its section. */
type SectionField = [offset: number, byteCount: number, value: number];

const GROUP_LENGTH = 32;
const GROUP_REFERENCE_BITS = 24;
const GROUP_WIDTH_BITS = 8;
const DESCRIPTOR_BYTES = 4;
const HEADER_BYTES = 16;
const END_MARKER = Buffer.from('7777');

function writeSigned(target: Buffer, [offset, byteCount, value]: SectionField): void {
  const signBit = value < 0 ? 2 ** (byteCount * 8 - 1) : 0;
  target.writeUIntBE(signBit + Math.abs(value), offset, byteCount);
}

function createSection(number: number, length: number, fields: SectionField[] = []): Buffer {
  const section = Buffer.alloc(length);
  section.writeUInt32BE(length, 0);
  section.writeUInt8(number, 4);
  for (const field of fields) writeSigned(section, field);
  return section;
}

function createGridSection({ columnCount, rowCount }: GlobalField): Buffer {
  return createSection(3, 72, [
    [6, 4, columnCount * rowCount],
    [30, 4, columnCount],
    [34, 4, rowCount],
    [46, 4, 90e6],
    [55, 4, -90e6],
    [59, 4, Math.round(360e6 - 360e6 / columnCount)],
  ]);
}

function createPackingSection(valueCount: number, reference: number, decimalScale: number): Buffer {
  const section = createSection(5, 49, [
    [5, 4, valueCount],
    [9, 2, 3],
    [17, 2, decimalScale],
    [19, 1, GROUP_REFERENCE_BITS],
    [31, 4, Math.ceil(valueCount / GROUP_LENGTH)],
    [36, 1, GROUP_WIDTH_BITS],
    [37, 4, GROUP_LENGTH],
    [42, 4, valueCount % GROUP_LENGTH || GROUP_LENGTH],
    [47, 1, 2],
    [48, 1, DESCRIPTOR_BYTES],
  ]);
  section.writeFloatBE(reference, 11);
  return section;
}

function findRange(integers: Int32Array): { min: number; max: number } {
  let min = integers[0]!;
  let max = min;
  for (let index = 1; index < integers.length; index++) {
    min = Math.min(min, integers[index]!);
    max = Math.max(max, integers[index]!);
  }
  return { min, max };
}

/** Each group's reference, then each group's width, then the offsets within the groups. */
function packGroups(differences: Int32Array, minDifference: number): Buffer {
  const groupCount = Math.ceil(differences.length / GROUP_LENGTH);
  const referenceBytes = GROUP_REFERENCE_BITS / 8;
  const references = Buffer.alloc(groupCount * referenceBytes);
  const widths = Buffer.alloc(groupCount);
  const offsets = new DataView(new ArrayBuffer(differences.byteLength + 4));

  let bitOffset = 0;
  for (let group = 0; group < groupCount; group++) {
    const members = differences.subarray(group * GROUP_LENGTH, (group + 1) * GROUP_LENGTH);
    const { min, max } = findRange(members);
    const widthBits = 32 - Math.clz32(max - min);
    references.writeUIntBE(min - minDifference, group * referenceBytes, referenceBytes);
    widths[group] = widthBits;
    for (let index = 0; index < members.length; index++, bitOffset += widthBits) {
      const bits = (members[index]! - min) << (32 - widthBits - (bitOffset & 7));
      offsets.setInt32(bitOffset >>> 3, offsets.getInt32(bitOffset >>> 3) | bits);
    }
  }
  return Buffer.concat([
    references,
    widths,
    Buffer.from(offsets.buffer, 0, Math.ceil(bitOffset / 8)),
  ]);
}

function packValues(
  values: Float32Array,
  decimalScale: number,
): { reference: number; data: Buffer } {
  const factor = 10 ** decimalScale;
  const integers = new Int32Array(values.length);
  const differences = new Int32Array(values.length);
  for (let index = 0; index < values.length; index++) {
    integers[index] = Math.round(values[index]! * factor);
    if (index < 2) continue;
    differences[index] = integers[index]! - 2 * integers[index - 1]! + integers[index - 2]!;
  }

  const reference = findRange(integers).min;
  const minDifference = findRange(differences).min;
  const descriptors = Buffer.alloc(3 * DESCRIPTOR_BYTES);
  [integers[0]! - reference, integers[1]! - reference, minDifference].forEach((value, index) =>
    writeSigned(descriptors, [index * DESCRIPTOR_BYTES, DESCRIPTOR_BYTES, value]),
  );
  return { reference, data: Buffer.concat([descriptors, packGroups(differences, minDifference)]) };
}

/** The identification and product sections stay empty, because readers select by the index. */
export function encodeGrib(field: GlobalField, options: GribOptions): Buffer<ArrayBuffer> {
  const { reference, data } = packValues(field.values, options.decimalScale);
  const sections = Buffer.concat([
    createSection(1, 21),
    createGridSection(field),
    createSection(4, 34),
    createPackingSection(field.values.length, reference, options.decimalScale),
    createSection(6, 6, [[5, 1, 255]]),
  ]);
  const otherBytes = HEADER_BYTES + sections.length + END_MARKER.length;
  const messageBytes = options.messageBytes ?? otherBytes + 5 + data.length;
  const dataSection = createSection(7, messageBytes - otherBytes);
  dataSection.set(data, 5);

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('GRIB');
  header.writeUInt8(2, 7);
  header.writeBigUInt64BE(BigInt(messageBytes), 8);
  return Buffer.concat([header, sections, dataSection, END_MARKER]);
}
