import { describe, expect, it } from 'vitest';

import { createAirport, createFix, createFlightPlan } from '../../../test/support/planFixtures.ts';
import { applyWinds, flightPlanSchema, keepSavedWinds } from './index.ts';

describe('buildFlightPlan', () => {
  it('gives each waypoint its altitude on the profile', () => {
    const plan = createFlightPlan({
      dest: createAirport('BBBB', { lon: 20, elevationFt: 83 }),
      enroute: [createFix('CLIMB', { lon: 1 }), createFix('LEVEL', { lon: 10 })],
    });
    expect(plan.waypoints.map(({ altFt }) => altFt)).toEqual([0, 15_798, 35_000, 83]);
  });

  it('survives storage as JSON', () => {
    const plan = createFlightPlan({ enroute: [createFix('FIX')] });
    expect(flightPlanSchema.parse(JSON.parse(JSON.stringify(plan)))).toEqual(plan);
  });
});

describe('keepSavedWinds', () => {
  const winds = {
    issuedAt: '2027-01-08T06:00:00.000Z',
    legs: [{ tailwindKt: 60, crosswindKt: 0 }],
  };
  const savedPlan = applyWinds(createFlightPlan(), winds);

  it('keeps the wind when only the alternate changed', () => {
    expect(
      keepSavedWinds(createFlightPlan({ alternate: createAirport('CCCC') }), savedPlan).winds,
    ).toBe(winds);
  });

  it.each([
    { cruiseFt: 25_000 },
    { distanceNm: 900 },
    { manualDepartAt: '2027-01-09T06:00:00.000Z' },
  ])('drops the wind after the change %j', (changes) => {
    expect(keepSavedWinds(createFlightPlan(changes), savedPlan).winds).toBeNull();
  });
});
