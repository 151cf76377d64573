import { describe, expect, it } from 'vitest';

import { createLayoutRecord } from './layoutRecord.ts';

const RUNWAY = '100 45 1 0 0 0 0 0 9 (0,0) 100 0 0 0 0 0 27 (2000,0) 0 0 0 0 0 0';
/** Lines and signs alone do not make a ground layout. */
const STAND = '15 (9,9) 0 1';

/** In `lines`, "(x,y)" stands for the position x metres east and y metres south of the origin. */
function parseLayout(...lines: string[]) {
  const rows = [RUNWAY, ...lines].map((line) =>
    line.replace(/\((\d+),(\d+)\)/g, (_, x, y) => `${-y / 111_195} ${x / 111_195}`).split(' '),
  );
  return createLayoutRecord({ ident: 'AAAA', rows });
}

const parseGround = (...lines: string[]) => parseLayout(...lines).ground;

describe('createLayoutRecord', () => {
  it('measures a runway in feet', () => {
    const ends = [{ ident: '09', displacedThresholdFt: 328 }, { ident: '27' }];
    expect(parseLayout()).toMatchObject({
      runways: [{ lengthFt: 6_562, widthFt: 148, surface: 'asphalt', ends }],
      ground: null,
    });
  });

  it('closes a pavement and keeps its hole in the same path', () => {
    const outline = ['111 (10,10)', '111 (60,10)', '113 (60,60)'];
    const hole = ['111 (40,20)', '111 (50,20)', '113 (50,30)'];
    expect(parseGround('110 1', ...outline, ...hole).pavedAreas).toEqual([
      'm20 20l100 0l0 100l-100-100m60 20l20 0l0 20l-20-20',
    ]);
  });

  it('keeps an outline in one piece across a repeated node', () => {
    const { pavedAreas } = parseGround(
      '110 1',
      '111 (10,10)',
      '111 (60,10)',
      '111 (60,10)',
      '113 (60,60)',
    );
    expect(pavedAreas).toEqual(['m20 20l100 0l0 100l-100-100']);
  });

  it('mirrors the control point for the curve that arrives at a node', () => {
    const { centerlines } = parseGround(
      '120',
      '112 (10,10) (20,10) 1',
      '116 (30,30) (30,40)',
      STAND,
    );
    expect(centerlines).toBe('m20 20c20 0 40 20 40 40');
  });

  it('reads the size of an old taxiway rectangle in feet', () => {
    const { bounds } = parseGround('10 (500,200) xxx 90 1000 0 0 100 111111 1');
    expect(bounds).toEqual({ x: 348, y: 185, width: 304, height: 30 });
  });

  it('does not fill the boundary', () => {
    expect(parseGround('130', '111 (0,0)', '111 (90,0)', '113 (90,90)')).toBeNull();
  });

  it("puts a sign's location name on the centreline that runs past it", () => {
    const northSouthLine = ['120', '111 (130,0) 1', '115 (130,300)'];
    const nearerCrossingLine = ['120', '111 (0,90) 1', '115 (300,90)'];
    const sign = '20 (100,100) 0 0 2 {@Y,^l}C{@L}A4{@R}09-27';
    const { taxiwayNames } = parseGround(...northSouthLine, ...nearerCrossingLine, sign, STAND);
    expect(taxiwayNames).toEqual([{ x: 130, y: 100, name: 'A4' }]);
  });

  it.each([
    ['Gate_B_13 (heavy)', 'B13'],
    ['West Cargo 2', 'West Cargo 2'],
    ['New Ramp Start 7', ''],
  ])('labels the stand "%s" as "%s"', (sourceName, name) => {
    expect(parseGround(`15 (50,60) 0 ${sourceName}`).stands).toEqual([{ x: 50, y: 60, name }]);
  });

  it('does not take a start position on the runway for a stand', () => {
    expect(parseGround('15 (50,0) 90 Hold Short Rwy 09')).toBeNull();
  });
});
