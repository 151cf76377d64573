import { describe, expect, it } from 'vitest';

import {
  formatCourse,
  formatCruiseAltitude,
  formatDistance,
  formatMass,
  formatSpeed,
  parseAltitudeFt,
} from './index.ts';

const DEFAULT_UNITS = { massUnit: 'kg', distUnit: 'nm', altUnit: 'ft' } as const;
const OTHER_UNITS = { massUnit: 'lb', distUnit: 'km', altUnit: 'm' } as const;

describe('formatting', () => {
  it.each([
    [formatMass, 1000, '1,000 kg', '2,205 lb'],
    [formatDistance, 1000, '1,000 nm', '1,852 km'],
    [formatDistance, -0.2, '0 nm', '0 km'],
    [formatSpeed, 484, '484 kt', '896 km/h'],
    [formatCruiseAltitude, 35_000, 'FL350', '10,668 m'],
    [formatCruiseAltitude, 17_500, '17,500 ft', '5,334 m'],
  ])('%o formats %d in both unit systems', (formatValue, value, ...expectedTexts) => {
    expect([DEFAULT_UNITS, OTHER_UNITS].map((units) => formatValue(value, units))).toEqual(
      expectedTexts,
    );
  });

  it('writes north as 360°', () => {
    expect([0.2, 359.8, 93].map(formatCourse)).toEqual(['360°', '360°', '093°']);
  });
});

describe('parseAltitudeFt', () => {
  it.each(['FL350', ' fl 350 ', 'F350', '35000', '35,000 ft', '35.000', '35 000', '10668m'])(
    'reads %j',
    (text) => {
      expect(parseAltitudeFt(text, DEFAULT_UNITS)).toBe(35_000);
    },
  );

  it('reads a bare number in the display unit', () => {
    expect(parseAltitudeFt('1,981', OTHER_UNITS)).toBe(6500);
  });

  it.each(['', 'high', '-5000', '35.5', 'FL'])('rejects %j', (text) => {
    expect(parseAltitudeFt(text, DEFAULT_UNITS)).toBeNull();
  });
});
