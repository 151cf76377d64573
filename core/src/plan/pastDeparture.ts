import { addMinutes } from 'date-fns/addMinutes';
import { isBefore } from 'date-fns/isBefore';

import type { FlightPlan } from './flightPlan.ts';
import type { PlanInputs } from './validateDraft.ts';

/**
 * A saved flight that is planned again departs now once its departure time has passed.
 * A past time that the pilot entered during this edit is deliberate, and stays.
 */
export function clearPastDeparture<Inputs extends Pick<PlanInputs, 'manualDepartAt'>>(
  inputs: Inputs,
  savedPlan: FlightPlan | null,
  now: Date,
): Inputs {
  const { manualDepartAt } = inputs;
  const isOutdated = manualDepartAt === savedPlan?.departAt && isBefore(manualDepartAt, now);
  return isOutdated ? { ...inputs, manualDepartAt: null } : inputs;
}

/** Times `plan` for a new forecast. It departs now, unless it has a set time and is yet to land. */
export function retimePlan(plan: FlightPlan, eteMin: number, now: Date): FlightPlan {
  const updatedAt = now.toISOString();
  return plan.isDepartureManual && isBefore(now, addMinutes(plan.departAt, eteMin))
    ? { ...plan, updatedAt }
    : { ...plan, updatedAt, departAt: updatedAt, isDepartureManual: false };
}
