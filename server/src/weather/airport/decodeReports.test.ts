import { describe, expect, it } from 'vitest';

import { decodeMetars, decodeTafs } from './decodeReports.ts';

const ENTRY = { icaoId: 'EGLL', obsTime: 1_800_000_000, rawOb: 'METAR EGLL' };

function decodeEntry(fields) {
  return decodeMetars([{ ...ENTRY, ...fields }]).get('EGLL');
}

describe('decodeMetars', () => {
  it('gives null for each field that the report omits', () => {
    expect(decodeEntry({})).toEqual({
      raw: 'METAR EGLL',
      observedAt: '2027-01-15T08:00:00.000Z',
      flightCategory: null,
      wind: null,
      visibility: null,
      clouds: [],
      temperatureC: null,
      dewpointC: null,
      pressureHpa: null,
    });
  });

  it.each([
    [
      { wdir: 360, wspd: 15, wgst: 25 },
      { directionDeg: 360, speedKt: 15, gustKt: 25 },
    ],
    [
      { wdir: 'VRB', wspd: 3 },
      { directionDeg: null, speedKt: 3, gustKt: null },
    ],
    [
      { wdir: 0, wspd: 0 },
      { directionDeg: null, speedKt: 0, gustKt: null },
    ],
  ])('decodes the wind %o', (fields, expected) => {
    expect(decodeEntry(fields).wind).toEqual(expected);
  });

  it.each([
    ['10+', { statuteMiles: 10, isLowerBound: true }],
    [0.25, { statuteMiles: 0.25, isLowerBound: false }],
    ['', null],
    [null, null],
  ])('decodes the visibility %o', (visib, expected) => {
    expect(decodeEntry({ visib }).visibility).toEqual(expected);
  });

  it('does not count CAVOK as a cloud layer', () => {
    expect(decodeEntry({ clouds: [{ cover: 'CAVOK' }] }).clouds).toEqual([]);
  });

  it('takes the newest report whatever the order', () => {
    const newer = { ...ENTRY, obsTime: ENTRY.obsTime + 600, rawOb: 'SPECI EGLL' };
    expect(decodeMetars([newer, ENTRY]).get('EGLL').raw).toBe('SPECI EGLL');
  });

  it('skips one malformed entry', () => {
    expect([...decodeMetars([{ icaoId: 'LFPG' }, ENTRY]).keys()]).toEqual(['EGLL']);
  });

  it('throws when no entry has the expected shape', () => {
    expect(() => decodeMetars([{ station: 'EGLL' }])).toThrow('icaoId');
  });
});

describe('decodeTafs', () => {
  it('takes the latest issue whatever the order', () => {
    const tafs = decodeTafs([
      { icaoId: 'EGLL', issueTime: '2027-01-08T12:30:00.000Z', rawTAF: 'TAF AMD EGLL' },
      { icaoId: 'EGLL', issueTime: '2027-01-08T11:00:00.000Z', rawTAF: 'TAF EGLL' },
    ]);
    expect(tafs.get('EGLL').raw).toBe('TAF AMD EGLL');
  });
});
