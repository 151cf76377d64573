import { expect, test } from 'vitest';

import { isEastbound, listCruiseAltitudesFt } from './cruiseLevels.ts';

const london = { lat: 51.5, lon: 0 };
const berlin = { lat: 52.4, lon: 13.5 };
const DIRECTIONS = { east: { dep: london, dest: berlin }, west: { dep: berlin, dest: london } };

test.each([
  ['IFR', 'east', [39_000, 41_000, 45_000, 49_000]],
  ['IFR', 'west', [40_000, 43_000, 47_000, 51_000]],
  ['VFR', 'east', [11_500, 13_500, 15_500, 17_500]],
  ['VFR', 'west', [10_500, 12_500, 14_500, 16_500]],
])('lists the highest %s altitudes to the %s', (rules, direction, expected) => {
  const request = { ...DIRECTIONS[direction], rules, aircraft: { ceilingFt: 51_000 } };
  expect(listCruiseAltitudesFt(request).slice(-4)).toEqual(expected);
});

test('runs from 1,000 ft to the ceiling', () => {
  const request = { ...DIRECTIONS.east, rules: 'IFR', aircraft: { ceilingFt: 6900 } };
  expect(listCruiseAltitudesFt(request)).toEqual([1000, 3000, 5000]);
});

test('a true course of 008° from Seattle is westbound, because the variation is 15° east', () => {
  expect(isEastbound({ lat: 47.4, lon: -122.3 }, { lat: 48.4, lon: -122.1 })).toBe(false);
});
