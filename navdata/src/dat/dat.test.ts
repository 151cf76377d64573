import { describe, expect, test } from 'vitest';

import { iterateAptAirports, parseAptFrequencies } from './aptDat.ts';
import { parseAirwaySegments, parseFixes, parseNavaids } from './enrouteDat.ts';

function createDatText(version, ...lines) {
  return ['I', `${version} Version - data cycle 2013.10`, '', ...lines, '99', ''].join('\r\n');
}

describe('any .dat file', () => {
  test('may have CRLF, blank lines and leading spaces', () => {
    expect(parseFixes(createDatText(600, '', '  12.5 -004.25 ALPHA'))).toMatchObject([
      { ident: 'ALPHA', lat: 12.5, lon: -4.25 },
    ]);
  });

  test('is rejected in another version', () => {
    expect(() => parseFixes(createDatText(1100))).toThrow('Got .dat version 1100, expected 600');
  });

  test('is rejected without its end marker', () => {
    expect(() => parseFixes('I\n600 Version\n1 2 ALPHA')).toThrow('truncated');
  });

  test('is rejected with a malformed number', () => {
    expect(() => parseFixes(createDatText(600, '1 east ALPHA'))).toThrow(
      'Field 1 of "1 east ALPHA" is not a number',
    );
  });
});

describe('nav.dat', () => {
  test('gives a VOR in MHz and an NDB in kHz', () => {
    const text = createDatText(
      810,
      '3 1 2 0 11235 130 0 NHL NORTH HILL VOR-DME',
      '2 1 2 0 350 25 0 NH NORTH HILL NDB',
    );
    expect(parseNavaids(text).navaids).toMatchObject([
      { ident: 'NHL', kind: 'VOR', name: 'North Hill', freq: 112.35 },
      { ident: 'NH', kind: 'NDB', name: 'North Hill', freq: 350 },
    ]);
  });

  test('omits test stations', () => {
    expect(parseNavaids(createDatText(810, '2 1 2 0 350 25 0 ZZ ZZZ TEST NDB')).navaids).toEqual(
      [],
    );
  });
});

describe('awy.dat', () => {
  test('gives the band in feet', () => {
    const text = createDatText(640, 'ALPHA 1 2 BRAVO 3 4 2 245 460 UN1');
    expect(parseAirwaySegments(text)).toMatchObject([
      { isHigh: true, minAltFt: 24_500, maxAltFt: 46_000 },
    ]);
  });

  test('keeps the names that follow a remark with a space', () => {
    const text = createDatText(640, 'ALPHA 1 2 BRAVO 3 4 1 30 180 V1-NO T-V2');
    expect(parseAirwaySegments(text)).toMatchObject([{ names: ['V1', 'V2'] }]);
  });
});

describe('apt.dat', () => {
  test('does not give the rows of a heliport to the airport before it', () => {
    const text = createDatText(
      1000,
      '1 10 0 0 XAAA Field',
      '54 11810 TWR',
      '17 10 0 0 XHHH Pad',
      '54 11920 TWR',
    );
    expect([...iterateAptAirports(text)]).toEqual([
      { ident: 'XAAA', rows: [['54', '11810', 'TWR']] },
    ]);
  });

  test.each([
    ['11810', 118.1],
    ['11812', 118.125],
    ['11815', 118.15],
    ['11817', 118.175],
  ])('reads the frequency %s as %f MHz', (field, mhz) => {
    expect(parseAptFrequencies({ rows: [['54', field, 'TWR']] })).toEqual([{ type: 'Tower', mhz }]);
  });
});
