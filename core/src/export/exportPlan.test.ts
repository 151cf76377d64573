import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createAirport, createFix, createFlightPlan } from '../../../test/support/planFixtures.ts';
import { readFms, readPln } from '../../../test/support/planReaders.ts';
import { createCoordinatePoint } from '../route/index.ts';
import { EXPORT_TARGETS } from '../settings/index.ts';
import { exportPlan } from './index.ts';

const exportContent = (plan, target) => exportPlan(plan, target, '2013.10').content;
const readExport = (plan, target) =>
  (target === 'xplane' ? readFms : readPln)(exportContent(plan, target));
const listEnrouteNames = (enroute) =>
  readExport(createFlightPlan({ enroute }), 'msfs2024').points.map(({ name }) => name);

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

describe.each(EXPORT_TARGETS)('an export for %s', (target) => {
  function expectSamePoints([dep, dest, ...positions]) {
    const plan = createFlightPlan({
      dep: createAirport('AAAA', { ...dep, elevationFt: -11 }),
      dest: createAirport('BBBB', dest),
      enroute: positions.map((position, index) => createFix(`FIX${index}`, position)),
    });
    const waypoints = target === 'msfs2024' ? plan.waypoints.slice(1, -1) : plan.waypoints;
    expect(readExport(plan, target)).toMatchObject({
      dep: 'AAAA',
      dest: 'BBBB',
      points: waypoints.map(({ ident, lat, lon, altFt }) => ({
        name: ident,
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
        altFt: expect.closeTo(altFt),
      })),
    });
  }

  it('keeps the points in order in all four hemispheres', () => {
    expectSamePoints(
      [
        [51.5, -0.5],
        [-33.9, 151.2],
        [40, -73],
        [-23, -46],
        [-26, 28],
        [35, 139],
      ].map(([lat, lon]) => ({ lat, lon })),
    );
  });

  it('keeps the points in order across 180°', () => {
    expectSamePoints([170, -170, 179.5, 180, -179.5].map((lon) => ({ lat: 42, lon })));
  });

  it('keeps any points in order', () => {
    fc.assert(
      fc.property(fc.array(positionArbitrary, { minLength: 2, maxLength: 12 }), expectSamePoints),
    );
  });
});

describe('point names', () => {
  it('spells whole-degree coordinates as ARINC 424 does', () => {
    const positions = [
      { lat: 55, lon: -30 },
      { lat: 40, lon: -170 },
      { lat: 40, lon: 170 },
    ];
    expect(listEnrouteNames(positions.map(createCoordinatePoint))).toEqual([
      '5530N',
      '40N70',
      '40E70',
    ]);
  });

  it('numbers a half-degree coordinate', () => {
    expect(listEnrouteNames([createCoordinatePoint({ lat: 55.5, lon: -20 })])).toEqual(['WP1']);
  });

  it('numbers repeated and unsuitable names', () => {
    const enroute = ['ABB', 'ABB', 'TOOLONG', 'A<"B', 'AAAA'].map((ident) => createFix(ident));
    expect(listEnrouteNames(enroute)).toEqual(['ABB', 'WP1', 'WP2', 'WP3', 'WP4']);
  });

  it('skips a number that a real fix uses', () => {
    expect(listEnrouteNames([createFix('TOOLONG'), createFix('WP1')])).toEqual(['WP2', 'WP1']);
  });
});

describe('a .pln file', () => {
  it.each([
    ['msfs2020', 11],
    ['msfs2024', 12],
  ])('for %s carries its version, rules and altitude', (target, majorVersion) => {
    const plan = createFlightPlan({ rules: 'VFR', cruiseFt: 6500 });
    expect(readExport(plan, target)).toMatchObject({ majorVersion, rules: 'VFR', cruiseFt: 6500 });
  });

  it('has a byte order mark and only CRLF line ends', () => {
    expect(exportContent(createFlightPlan(), 'msfs2020')).toMatch(/^\uFEFF([^\r\n]+\r\n)+$/);
  });

  it('writes literal quotes and carries rounded seconds', () => {
    const plan = createFlightPlan({
      dep: createAirport('AAAA', { lat: 51.9999999, lon: -0.461389, elevationFt: 83 }),
    });
    expect(exportContent(plan, 'msfs2020')).toContain(
      `<DepartureLLA>N52° 0' 0.00",W0° 27' 41.00",+000083.00<`,
    );
  });

  it('keeps an airport name as ASCII text', () => {
    const plan = createFlightPlan({
      dep: createAirport('AAAA', { name: 'El Tiétar – R&D </Title>' }),
    });
    expect(readExport(plan, 'msfs2020').depName).toBe('El Tietar R&D </Title>');
  });
});

describe('an .fms file', () => {
  it('has the layout of version 1100', () => {
    const plan = createFlightPlan({
      dest: createAirport('BBBB', { lon: 20, elevationFt: 83 }),
      enroute: [createFix('MIDDL', { lon: 10 })],
    });
    expect(exportPlan(plan, 'xplane', '2013.10')).toMatchObject({
      fileName: 'AAAABBBB.fms',
      content: [
        'I',
        '1100 Version',
        'CYCLE 1310',
        'ADEP AAAA',
        'ADES BBBB',
        'NUMENR 3',
        '1 AAAA ADEP 0.000000 0.000000 0.000000',
        '28 MIDDL DRCT 35000.000000 0.000000 10.000000',
        '1 BBBB ADES 83.000000 0.000000 20.000000',
        '',
      ].join('\n'),
    });
  });
});
