import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';

import { createFlightPlan } from '../../../test/support/planFixtures.ts';
import { clearPastDeparture, retimePlan } from './index.ts';

const manualDepartAt = '2027-01-08T22:00:00.000Z';
const savedPlan = createFlightPlan({ manualDepartAt });
const nextDay = addHours(manualDepartAt, 24);

describe('clearPastDeparture', () => {
  it('clears a saved time that has passed', () => {
    expect(clearPastDeparture({ manualDepartAt }, savedPlan, nextDay).manualDepartAt).toBeNull();
  });

  it('keeps a saved time in the future', () => {
    const now = addHours(manualDepartAt, -1);
    expect(clearPastDeparture({ manualDepartAt }, savedPlan, now)).toEqual({ manualDepartAt });
  });

  it('keeps a past time that the pilot has just entered', () => {
    expect(clearPastDeparture({ manualDepartAt }, null, nextDay)).toEqual({ manualDepartAt });
  });
});

describe('retimePlan', () => {
  const eteMin = 120;

  it('keeps the set time of a flight in progress', () => {
    const now = addHours(manualDepartAt, 1);
    expect(retimePlan(savedPlan, eteMin, now).departAt).toBe(manualDepartAt);
  });

  it('moves a flight that has landed to now', () => {
    expect(retimePlan(savedPlan, eteMin, nextDay)).toMatchObject({
      departAt: nextDay.toISOString(),
      isDepartureManual: false,
    });
  });
});
