import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { readFms, readPln } from '../support/planReaders.ts';
import { resolveSamplePath } from './samplePath.ts';

const readSample = (fileName: string) => readFileSync(resolveSamplePath('plans', fileName), 'utf8');

describe('the readers that judge our exports', () => {
  it.each([
    ['msfs2020-sim-EDDH-EDDF.pln', 'EDDH', 25],
    ['msfs2020-simbrief-KEYW-KMIA.pln', 'KEYW', 11],
    ['msfs2020-lnm-KEYW-KHWO.pln', 'KEYW', 10],
    ['msfs2020-noicao-EGOV-loop.pln', 'EGOV', 16],
    ['msfs2024-lnm-KEYW-KHWO.pln', 'KEYW', 8],
    ['msfs2024-sim-EDDF-EDDM.pln', 'EDDF', 4],
    ['msfs2024-simbrief-EKRK-EGLC.pln', 'EKRK', 7],
    ['fsx-lnm-oceanic-KJFK-EGCC.pln', 'KJFK', 20],
    ['xp11-lnm-KEYW-KHWO.fms', 'KEYW', 10],
    ['xp11-airways-EGCC-EDDF.fms', 'EGCC', 17],
    ['xp11-lnm-EGOV-loop.fms', 'EGOV', 16],
  ])('read %s', (fileName, dep, pointCount) => {
    const plan = (fileName.endsWith('.pln') ? readPln : readFms)(readSample(fileName));
    expect([plan.dep, plan.points.length]).toEqual([dep, pointCount]);
  });

  it('agree on the positions of one route in both formats', () => {
    const plnPoints = readPln(readSample('msfs2020-lnm-KEYW-KHWO.pln')).points;
    const fmsPoints = readFms(readSample('xp11-lnm-KEYW-KHWO.fms')).points;
    expect(plnPoints).toMatchObject(
      fmsPoints.map(({ lat, lon }) => ({
        lat: expect.closeTo(lat, 3),
        lon: expect.closeTo(lon, 3),
      })),
    );
  });

  it('refuse a wrong row count', () => {
    expect(() => readFms(readSample('xp11-badcount-ENHD-loop.fms'))).toThrow('NUMENR');
  });
});
