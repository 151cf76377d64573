import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { HEATHROW_LINE, HEATHROW_SAMPLE } from '../../../test/support/simulatorFixtures.ts';
import { formatSampleLine, parseSampleFrame } from './protocol.ts';

function createLine(changes: object) {
  return JSON.stringify({ ...JSON.parse(HEATHROW_LINE), ...changes });
}

describe('formatSampleLine', () => {
  it('writes the documented line', () => {
    expect(formatSampleLine(HEATHROW_SAMPLE)).toBe(HEATHROW_LINE);
  });
});

describe('parseSampleFrame', () => {
  it('reads the documented line', () => {
    expect(parseSampleFrame(HEATHROW_LINE)).toEqual([HEATHROW_SAMPLE]);
  });

  it('reads every line of a frame, whatever its line ends', () => {
    const frame = `${createLine({ alt: 1 })}\r\n\n${createLine({ alt: 2 })}\n${createLine({ alt: 3 })}`;
    expect(parseSampleFrame(frame).map(({ altFt }) => altFt)).toEqual([1, 2, 3]);
  });

  it('ignores unknown fields', () => {
    expect(parseSampleFrame(createLine({ pitch: 3 }))).toEqual([HEATHROW_SAMPLE]);
  });

  it.each([
    ['truncated JSON', '{"t":"pos","lat":51'],
    ['a JSON value that is not an object', 'null'],
    ['an unknown type', createLine({ t: 'fuel' })],
    ['a missing field', createLine({ gs: undefined })],
    ['a number in quotes', createLine({ lat: '51.47' })],
    ['a latitude out of range', createLine({ lat: 90.1 })],
    ['a longitude out of range', createLine({ lon: -181 })],
    ['an altitude out of range', createLine({ alt: 1e9 })],
    ['a heading out of range', createLine({ hdg: 361 })],
    ['a negative speed', createLine({ gs: -1 })],
    ['a time that no Date can hold', createLine({ ts: 1e300 })],
  ])('skips %s and keeps the next line', (_name, invalidLine) => {
    expect(parseSampleFrame(`${invalidLine}\n${HEATHROW_LINE}`)).toEqual([HEATHROW_SAMPLE]);
  });

  it('finds no sample in arbitrary text or JSON', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), (frame) => {
        expect(parseSampleFrame(frame)).toEqual([]);
      }),
    );
  });
});
