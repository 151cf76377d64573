/** Data representation template 5.3: complex packing with spatial differencing. */
import { BitReader } from './bitReader.ts';
import { assertGribValue, GribError } from './gribError.ts';
import { readSigned } from './sections.ts';

export const COMPLEX_PACKING_TEMPLATE = 3;
export const COMPLEX_PACKING_SECTION_BYTES = 49;

interface Packing {
  reference: number;
  binaryScale: number;
  decimalScale: number;
  groupCount: number;
  groupReferenceBits: number;
  groupWidthBase: number;
  groupWidthBits: number;
  groupLengthBase: number;
  groupLengthStep: number;
  groupLengthBits: number;
  lastGroupLength: number;
  differencingOrder: number;
  descriptorBytes: number;
}

function readPacking(section: Buffer): Packing {
  assertGribValue('missing-value mode', section.readUInt8(22), 0);
  return {
    reference: section.readFloatBE(11),
    binaryScale: readSigned(section, 15, 2),
    decimalScale: readSigned(section, 17, 2),
    groupReferenceBits: section.readUInt8(19),
    groupCount: section.readUInt32BE(31),
    groupWidthBase: section.readUInt8(35),
    groupWidthBits: section.readUInt8(36),
    groupLengthBase: section.readUInt32BE(37),
    groupLengthStep: section.readUInt8(41),
    lastGroupLength: section.readUInt32BE(42),
    groupLengthBits: section.readUInt8(46),
    differencingOrder: section.readUInt8(47),
    descriptorBytes: section.readUInt8(48),
  };
}

/** Each integer is its group's reference plus an offset of the group's width. */
function unpackGroups(packing: Packing, reader: BitReader, valueCount: number): Int32Array {
  const { groupCount } = packing;
  if (groupCount > valueCount) {
    throw new GribError(`Expected at most ${valueCount} groups, got ${groupCount}`);
  }
  const references = reader.readList(groupCount, packing.groupReferenceBits);
  const widths = reader.readList(groupCount, packing.groupWidthBits);
  const lengths = reader.readList(groupCount, packing.groupLengthBits);

  const integers = new Int32Array(valueCount);
  let start = 0;
  for (let group = 0; group < groupCount; group++) {
    const length =
      group === groupCount - 1
        ? packing.lastGroupLength
        : packing.groupLengthBase + lengths[group]! * packing.groupLengthStep;
    const end = start + length;
    if (end > valueCount) throw new GribError(`The groups hold more than ${valueCount} values`);
    integers.fill(references[group]!, start, end);
    reader.addTo(integers, packing.groupWidthBase + widths[group]!, start, end);
    start = end;
  }
  assertGribValue('total group length', start, valueCount);
  return integers;
}

/** The data starts with the first one or two integers and the smallest difference. */
function unpackIntegers(packing: Packing, data: Buffer, valueCount: number): Int32Array {
  const { differencingOrder: order, descriptorBytes } = packing;
  const groupsOffset = (order + 1) * descriptorBytes;
  if (order !== 1 && order !== 2) {
    throw new GribError(`Expected differencing of order 1 or 2, got ${order}`);
  }
  if (descriptorBytes < 1 || descriptorBytes > 4 || groupsOffset > data.length) {
    throw new GribError(`Cannot read descriptors of ${descriptorBytes} bytes`);
  }

  const integers = unpackGroups(packing, new BitReader(data.subarray(groupsOffset)), valueCount);
  for (let index = 0; index < order; index++) {
    integers[index] = data.readUIntBE(index * descriptorBytes, descriptorBytes);
  }
  const minDifference = readSigned(data, order * descriptorBytes, descriptorBytes);
  for (let index = order; index < valueCount; index++) {
    const previous = integers[index - 1]!;
    const predicted = order === 1 ? previous : 2 * previous - integers[index - 2]!;
    integers[index]! += minDifference + predicted;
  }
  return integers;
}

export function unpackValues(
  packingSection: Buffer,
  data: Buffer,
  valueCount: number,
): Float32Array {
  const packing = readPacking(packingSection);
  // A constant field has no groups: every value is the reference.
  const integers =
    packing.groupCount === 0
      ? new Int32Array(valueCount)
      : unpackIntegers(packing, data, valueCount);

  const base = packing.reference / 10 ** packing.decimalScale;
  const step = 2 ** packing.binaryScale / 10 ** packing.decimalScale;
  const values = new Float32Array(valueCount);
  for (let index = 0; index < valueCount; index++) {
    values[index] = base + integers[index]! * step;
    if (!Number.isFinite(values[index])) throw new GribError(`Value ${index} is not finite`);
  }
  return values;
}
