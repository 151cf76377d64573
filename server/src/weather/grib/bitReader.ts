import { GribError } from './gribError.ts';

/** The most bits that one 32-bit read holds at any bit offset. GFS uses about half of that. */
const MAX_WIDTH_BITS = 25;

/** Reads runs of big-endian unsigned integers that are not aligned to bytes. */
export class BitReader {
  private bitOffset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  /** Adds one integer of `widthBits` to each element of `target` from `start` up to `end`. */
  addTo(target: Int32Array, widthBits: number, start: number, end: number): void {
    const { bytes } = this;
    let { bitOffset } = this;
    this.bitOffset += widthBits * (end - start);
    if (widthBits > MAX_WIDTH_BITS) {
      throw new GribError(`Expected a width of at most ${MAX_WIDTH_BITS} bits, got ${widthBits}`);
    }
    if (this.bitOffset > bytes.length * 8) throw new GribError('The data section is truncated');
    if (widthBits === 0) return;

    for (let index = start; index < end; index++, bitOffset += widthBits) {
      const byte = bitOffset >>> 3;
      // A byte past the end is undefined, which the shift turns into 0.
      const word =
        (bytes[byte]! << 24) |
        (bytes[byte + 1]! << 16) |
        (bytes[byte + 2]! << 8) |
        bytes[byte + 3]!;
      target[index]! += (word << (bitOffset & 7)) >>> (32 - widthBits);
    }
  }

  /** Reads `count` integers, then skips the padding up to the next byte. */
  readList(count: number, widthBits: number): Int32Array {
    const values = new Int32Array(count);
    this.addTo(values, widthBits, 0, count);
    this.bitOffset = Math.ceil(this.bitOffset / 8) * 8;
    return values;
  }
}
