import { describe, expect, it } from 'vitest';

import { AIRCRAFT_TYPES, searchAircraft } from './index.ts';

describe('the catalogue', () => {
  it('has 120 types with distinct ids', () => {
    expect(new Set(AIRCRAFT_TYPES.map(({ id }) => id)).size).toBe(120);
  });
});

describe('searchAircraft', () => {
  it.each([
    ['b77w', 'B77W'],
    [' 777-300er  BOEING ', 'B77W'],
    ['pilatus pc12', 'PC12'],
    ['skyhawk', 'C172'],
  ])('finds %j', (text, expectedId) => {
    expect(searchAircraft(text).map(({ id }) => id)).toEqual([expectedId]);
  });

  it('returns every type for empty text', () => {
    expect(searchAircraft(' ')).toEqual(AIRCRAFT_TYPES);
  });
});
