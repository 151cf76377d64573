import { describe, expect, test } from 'vitest';

import { encodeRouteGraph } from '../graph/encodeRouteGraph.ts';
import { readPath } from '../graph/readPath.ts';
import { convertToUnitVector } from '../unitVector.ts';
import { decodeRouteGraph, EDGE_DIRECTIONS } from './graphFormat.ts';
import { startSearch } from './search.ts';

/** A, B, C and D run east along the equator. The way from A to D through N is 2 nm longer. */
const POSITIONS = {
  A: { lat: 0, lon: 0 },
  B: { lat: 0, lon: 2 },
  C: { lat: 0, lon: 4 },
  D: { lat: 0, lon: 6 },
  N: { lat: 0.3, lon: 3 },
};
const IDENTS = Object.keys(POSITIONS);
const WEST = { lat: 0, lon: -0.5 };
const EAST = { lat: 0, lon: 7 };

/** Each airway is one-way, along the idents of its `path`. */
function encodeAirways(airways) {
  return encodeRouteGraph(
    IDENTS.map((ident, node) => ({
      point: { ident, kind: 'FIX', ...POSITIONS[ident] },
      neighbours: [...IDENTS.keys()].filter((other) => other !== node),
      edges: airways
        .filter(({ path }) => path.slice(0, -1).includes(ident))
        .map(({ path, ...edge }) => ({
          target: IDENTS.indexOf(path[path.indexOf(ident) + 1]),
          minAltFt: 0,
          maxAltFt: 60_000,
          ...edge,
        })),
    })),
  );
}

function findPathTexts(
  airways,
  { origin = WEST, targets = [EAST], direction = 'OUTBOUND', flightLevel = 350 } = {},
) {
  const graph = decodeRouteGraph(encodeAirways(airways));
  const paths = startSearch(graph, {
    origin: convertToUnitVector(origin),
    targets: targets.map(convertToUnitVector),
    direction: EDGE_DIRECTIONS[direction],
    flightLevel,
    costModel: {
      directFactor: 1.5,
      directPenaltyNm: 20,
      joinPenaltyNm: 8,
      allowsSharpTurns: false,
    },
  }).runSlice();
  return paths.map((path) =>
    readPath(graph, path)
      .map(({ via, ident }) => `${via ?? 'DCT'} ${ident}`)
      .join(' '),
  );
}

describe('startSearch', () => {
  test('flies direct when there is no airway', () => {
    expect(findPathTexts([])).toEqual(['']);
  });

  test.each([
    [179, ''],
    [180, 'DCT A J1 D'],
    [450, 'DCT A J1 D'],
    [451, ''],
  ])('respects a band of FL180 to FL450 at FL%i', (flightLevel, expected) => {
    const airways = [{ airway: 'J1', path: 'AD', minAltFt: 18_000, maxAltFt: 45_000 }];
    expect(findPathTexts(airways, { flightLevel })).toEqual([expected]);
  });

  test('finds a high airway that is listed after a low one', () => {
    const airways = [
      { airway: 'V1', path: 'AD', maxAltFt: 18_000 },
      { airway: 'J1', path: 'AD' },
    ];
    expect(findPathTexts(airways)).toEqual(['DCT A J1 D']);
  });

  test('stays on one airway when changing saves less than the penalty', () => {
    const airways = [
      { airway: 'J1', path: 'AB' },
      { airway: 'J2', path: 'BCD' },
      { airway: 'J3', path: 'AND' },
    ];
    expect(findPathTexts(airways)).toEqual(['DCT A J3 N J3 D']);
  });

  test('names shared segments after the airway that covers them all', () => {
    const airways = [
      { airway: 'J1', path: 'ABC' },
      { airway: 'J2', path: 'ABCD' },
      { airway: 'J3', path: 'BCD' },
    ];
    expect(findPathTexts(airways)).toEqual(['DCT A J2 B J2 C J2 D']);
  });

  test('closes a gap between airways with a direct leg', () => {
    const airways = [
      { airway: 'J1', path: 'AB' },
      { airway: 'J2', path: 'CD' },
    ];
    expect(findPathTexts(airways)).toEqual(['DCT A J1 B DCT C J2 D']);
  });

  test('does not fly backward to join an airway, even where that is cheaper', () => {
    expect(findPathTexts([{ airway: 'J1', path: 'AD' }], { origin: { lat: 0, lon: 0.1 } })).toEqual(
      [''],
    );
  });

  test.each([
    ['OUTBOUND', WEST, EAST, 'DCT A J1 D'],
    ['OUTBOUND', EAST, WEST, ''],
    ['INBOUND', WEST, EAST, ''],
    ['INBOUND', EAST, WEST, 'DCT D J1 A'],
  ])(
    'flies an eastbound airway only eastward, searching %s from %o',
    (direction, origin, target, expected) => {
      expect(
        findPathTexts([{ airway: 'J1', path: 'AD' }], { origin, targets: [target], direction }),
      ).toEqual([expected]);
    },
  );

  test('finds a path to each of several targets', () => {
    const targets = [POSITIONS.B, EAST, { lat: 0, lon: -3 }];
    expect(findPathTexts([{ airway: 'J1', path: 'ABCD' }], { targets })).toEqual([
      'DCT A J1 B',
      'DCT A J1 B J1 C J1 D',
      '',
    ]);
  });
});

describe('decodeRouteGraph', () => {
  test('rejects another format version', () => {
    const buffer = encodeAirways([]);
    new Uint32Array(buffer, 0, 1).set([99]);
    expect(() => decodeRouteGraph(buffer)).toThrow(/Got route graph version 99, expected \d/);
  });
});
