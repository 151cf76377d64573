import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createField } from '../../../../dev/feeds/gfs/createField.ts';
import { encodeGrib } from '../../../../dev/feeds/gfs/encodeGrib.ts';
import { decodeGrib } from './decodeGrib.ts';
import { GribError } from './gribError.ts';
import { readSection } from './sections.ts';

function createMessage() {
  return encodeGrib(
    createField((lon) => (lat) => 40 * Math.sin(lat * lon), 30),
    { decimalScale: 1 },
  );
}

function isDecodedOrRejected(message) {
  try {
    return decodeGrib(message).values.every(Number.isFinite);
  } catch (error) {
    return error instanceof GribError;
  }
}

describe('decodeGrib', () => {
  it('returns the values that were encoded, at any decimal scale', () => {
    const integerLists = fc.array(fc.integer({ min: -50_000, max: 50_000 }), {
      minLength: 84,
      maxLength: 84,
    });
    fc.assert(
      fc.property(integerLists, fc.integer({ min: -2, max: 5 }), (integers, decimalScale) => {
        const values = Float32Array.from(integers, (integer) => integer / 10 ** decimalScale);
        const decoded = decodeGrib(
          encodeGrib({ columnCount: 12, rowCount: 7, values }, { decimalScale }),
        );
        const decodedIntegers = Int32Array.from(decoded.values, (value) =>
          Math.round(value * 10 ** decimalScale),
        );
        expect([...decodedIntegers]).toEqual(integers);
      }),
    );
  });

  it.each([
    ['Expected packing template 3, got 42', 5, 10, 42],
    ['Expected missing-value mode 0, got 1', 5, 22, 1],
    ['Expected bitmap indicator 255, got 0', 6, 5, 0],
    ['Expected scanning mode 0, got 64', 3, 71, 64],
    ['A grid of 16777228 × 7 points is not supported', 3, 30, 1],
  ])('reports "%s"', (expectedMessage, sectionNumber, offset, value) => {
    const message = createMessage();
    readSection(message, sectionNumber, 0)[offset] = value;
    expect(() => decodeGrib(message)).toThrow(expectedMessage);
  });

  it('rejects an HTML page', () => {
    expect(() => decodeGrib(Buffer.from('<html><body>Not found</body></html>'))).toThrow(
      'start marker',
    );
  });

  it('rejects every truncation of a message', () => {
    const message = createMessage();
    for (let length = 0; length < message.length; length++) {
      expect(() => decodeGrib(message.subarray(0, length))).toThrow(GribError);
    }
  });

  it('returns finite values or throws a GribError for any corrupted bytes', () => {
    const original = createMessage();
    const edits = fc.array(fc.tuple(fc.noBias(fc.nat(original.length - 1)), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });
    fc.assert(
      fc.property(edits, (byteEdits) => {
        const message = Buffer.from(original);
        for (const [offset, value] of byteEdits) message[offset] = value;
        return isDecodedOrRejected(message);
      }),
      { numRuns: 10_000 },
    );
  });
});
