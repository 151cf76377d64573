import { getAircraft } from '../aircraft/index.ts';
import { listLegs } from '../geo/index.ts';
import { detachTrack, findOceanSpan } from '../oceanic/index.ts';
import type { FlightPlan } from '../plan/index.ts';
import { FT_PER_FLIGHT_LEVEL, TRANSITION_ALTITUDE_FT } from '../units/index.ts';

function formatDigits(value: number, digitCount: number): string {
  return String(Math.round(value)).padStart(digitCount, '0');
}

/** "F350", or "A065" below the transition altitude. */
function formatLevel({ cruiseFt }: FlightPlan): string {
  const prefix = cruiseFt >= TRANSITION_ALTITUDE_FT ? 'F' : 'A';
  return prefix + formatDigits(cruiseFt / FT_PER_FLIGHT_LEVEL, 3);
}

/** "N0448F350" */
function formatSpeedAndLevel(plan: FlightPlan): string {
  return `N${formatDigits(getAircraft(plan.aircraftId).cruiseKtas, 4)}${formatLevel(plan)}`;
}

/** By waypoint index: a jet changes to Mach at the oceanic entry, and back at the exit. */
function createSpeedChanges(plan: FlightPlan): Partial<Record<number, string>> {
  const { cruiseMach } = getAircraft(plan.aircraftId);
  const span = plan.routeType === 'OCEANIC' ? findOceanSpan(plan.waypoints, plan.track) : null;
  if (!span || cruiseMach === null) return {};
  return {
    [span.entryIndex]: `M${formatDigits(cruiseMach * 100, 3)}${formatLevel(plan)}`,
    [span.exitIndex]: formatSpeedAndLevel(plan),
  };
}

/** Item 15 of an ICAO flight plan: speed and level, then the route between the airports. */
export function formatRouteText(plan: FlightPlan): string {
  // Only NAT tracks have a route designator; a Pacific track is filed point by point.
  const waypoints =
    plan.track?.system === 'PACOTS' ? detachTrack(plan.waypoints, plan.track) : plan.waypoints;
  const speedChanges = createSpeedChanges(plan);
  // An airport in mid-ocean is itself the entry.
  const tokens = [speedChanges[0] ?? formatSpeedAndLevel(plan)];
  listLegs(waypoints).forEach(([from, to], legIndex) => {
    const next = waypoints[legIndex + 2];
    const continuesOnAirway = to.via !== null && to.via === next?.via;
    const speedChange = speedChanges[legIndex + 1];
    if (continuesOnAirway && !speedChange) return;
    // ICAO omits DCT between two coordinates.
    const isImpliedDirect =
      to.via === null && from.kind === 'COORDINATE' && to.kind === 'COORDINATE';
    if (!isImpliedDirect) tokens.push(to.via ?? 'DCT');
    if (next) tokens.push(speedChange ? `${to.ident}/${speedChange}` : to.ident);
  });
  return tokens.join(' ');
}
