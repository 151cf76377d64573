import { getAircraft } from '../aircraft/index.ts';
import { listLegs } from '../geo/index.ts';
import type { FlightPlan } from '../plan/index.ts';
import { FT_PER_FLIGHT_LEVEL, TRANSITION_ALTITUDE_FT } from '../units/index.ts';

function formatDigits(value: number, digitCount: number): string {
  return String(Math.round(value)).padStart(digitCount, '0');
}

/** "N0448F350", or "N0116A065" below the transition altitude. */
function formatSpeedAndLevel({ aircraftId, cruiseFt }: FlightPlan): string {
  const levelPrefix = cruiseFt >= TRANSITION_ALTITUDE_FT ? 'F' : 'A';
  const level = levelPrefix + formatDigits(cruiseFt / FT_PER_FLIGHT_LEVEL, 3);
  return `N${formatDigits(getAircraft(aircraftId).cruiseKtas, 4)}${level}`;
}

/** Item 15 of an ICAO flight plan: speed and level, then the route between the airports. */
export function formatRouteText(plan: FlightPlan): string {
  const tokens = [formatSpeedAndLevel(plan)];
  listLegs(plan.waypoints).forEach(([from, to], legIndex) => {
    const next = plan.waypoints[legIndex + 2];
    const continuesOnAirway = to.via !== null && to.via === next?.via;
    if (continuesOnAirway) return;
    // ICAO omits DCT between two coordinates.
    const isImpliedDirect =
      to.via === null && from.kind === 'COORDINATE' && to.kind === 'COORDINATE';
    if (!isImpliedDirect) tokens.push(to.via ?? 'DCT');
    if (next) tokens.push(to.ident);
  });
  return tokens.join(' ');
}
