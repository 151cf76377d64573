import { computeFlight } from '@thirty-west/core/flight';
import type { Position } from '@thirty-west/core/geo';
import type { FlightPlan } from '@thirty-west/core/plan';
import type { Settings } from '@thirty-west/core/settings';
import { formatDuration, formatUtcDay } from '@thirty-west/core/time';
import { formatDistance } from '@thirty-west/core/units';

import { formatAirportCity, formatRouteLabel, type PlanHeadingProps } from '@/entities/plan';

export interface PlanCardModel {
  route: readonly Position[];
  routeLabel: string;
  heading: PlanHeadingProps;
  details: string;
  updatedDay: string;
}

export function createPlanCardModel(
  plan: FlightPlan,
  settings: Settings,
  now: Date,
): PlanCardModel {
  const { aircraft, profile, fuel } = computeFlight(plan, settings);
  return {
    route: plan.waypoints,
    routeLabel: formatRouteLabel(plan),
    heading: {
      dep: plan.dep,
      dest: plan.dest,
      depCaption: formatAirportCity(plan.airports.dep),
      middleCaption: formatDuration(fuel.eteMin),
      destCaption: formatAirportCity(plan.airports.dest),
    },
    details: `${aircraft.name} · ${formatDistance(profile.distanceNm, settings)}`,
    updatedDay: formatUtcDay(plan.updatedAt, now),
  };
}
