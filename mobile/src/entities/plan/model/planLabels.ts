import type { AircraftType } from '@thirty-west/core/aircraft';
import type { AirportSummary } from '@thirty-west/core/navdata';
import { formatTrackName } from '@thirty-west/core/oceanic';
import type { FlightPlan } from '@thirty-west/core/plan';
import type { RoutePoint, RouteType } from '@thirty-west/core/route';
import { formatDistance, formatFuelFlow, formatSpeed, type Units } from '@thirty-west/core/units';

const IFR_ROUTE_LABELS: Record<RouteType, string> = {
  AIRWAY: 'Airways',
  DIRECT: 'Direct',
  OCEANIC: 'Off the tracks',
};

/** "NAT V", "Airways" or "VFR" */
export function formatRouteLabel({ track, rules, routeType }: FlightPlan): string {
  if (track) return formatTrackName(track);
  return rules === 'VFR' ? 'VFR' : IFR_ROUTE_LABELS[routeType];
}

/** How the leg that ends at `point` is flown: "J62", "NAT V" or "Direct". */
export function formatVia({ via }: RoutePoint): string {
  return via?.replace(/^(NAT(?=[A-Z]$)|PACOTS)/, '$1 ') ?? 'Direct';
}

export function formatAirportCity({ city, name }: AirportSummary): string {
  return city ?? name;
}

/** "484 kt · 7,350 nm · 7,400 kg/h" */
export function formatAircraftFigures(aircraft: AircraftType, units: Units): string {
  return [
    formatSpeed(aircraft.cruiseKtas, units),
    formatDistance(aircraft.maxRangeNm, units),
    formatFuelFlow(aircraft.burnCruiseKgh, units),
  ].join(' · ');
}
