import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  formatArincCoordinate,
  formatIcaoCoordinate,
  formatPosition,
  parseCoordinate,
  parseCoordinateToken,
} from './index.ts';

describe('parseCoordinateToken', () => {
  it.each([
    ['54/20', 54, -20],
    ['5430/20', 54.5, -20],
    ['54N020W', 54, -20],
    ['5430N02000W', 54.5, -20],
    ['5420N', 54, -20],
    ['H5420', 54.5, -20],
    ['N5420', 54.5, -20],
    ['42N180E', 42, 180],
    ['41N60', 41, -160],
    ['41E60', 41, 160],
    ['5275W', -52, -75],
    ['60S30', -60, 130],
    ['42N80', 42, -180],
  ])('reads %s', (token, lat, lon) => {
    expect(parseCoordinateToken(token)).toEqual({ lat, lon });
  });

  it.each(['MALOT', '91N020W', '5460/20', '42N81', '350', ''])('rejects "%s"', (token) => {
    expect(parseCoordinateToken(token)).toBeNull();
  });
});

describe('parseCoordinate', () => {
  it.each([
    '51.5, -0.25',
    ' 51.5\t−0.25\r\n',
    'n51 30 w0 15',
    'N51°30.0′ W000°15.0′',
    `51°30'00"N 0°15'00"W`,
    '51.5N 0.25W',
    'n5130.0w00015.0',
    '5130n 00015w',
  ])('reads %j', (text) => {
    expect(parseCoordinate(text)).toEqual({ lat: 51.5, lon: -0.25 });
  });

  it.each(['51,5 0,25', '95, 10', '51.5', 'N51 61 W0 15'])('rejects %j', (text) => {
    expect(parseCoordinate(text)).toBeNull();
  });
});

describe('coordinate formatting', () => {
  const wholeDegreeArbitrary = fc.record(
    { lat: fc.integer({ min: -90, max: 90 }), lon: fc.integer({ min: -180, max: 180 }) },
    { noNullPrototype: true },
  );

  it.each([formatIcaoCoordinate, formatArincCoordinate])(
    'round-trips through $name',
    (formatCoordinate) => {
      fc.assert(
        fc.property(wholeDegreeArbitrary, (position) => {
          expect(parseCoordinateToken(formatCoordinate(position))).toEqual(position);
        }),
      );
    },
  );

  it('gives a half degree no ARINC name', () => {
    expect(formatArincCoordinate({ lat: 55.5, lon: -20 })).toBeNull();
  });

  it('carries rounded minutes into the degrees', () => {
    expect(formatPosition({ lat: 51.9999, lon: -0.9999 })).toBe('N52°00.0′ W001°00.0′');
  });
});
