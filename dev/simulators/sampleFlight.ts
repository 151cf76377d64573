import { getAircraft } from '@thirty-west/core/aircraft';
import { computeFlightProfile, type FlightInput } from '@thirty-west/core/flight';
import {
  computeDistanceNm,
  computeTrueCourseDeg,
  offsetPosition,
  type Position,
} from '@thirty-west/core/geo';
import type { FlightPlan } from '@thirty-west/core/plan';
import { sampleProfile } from '@thirty-west/core/profile';
import type { AircraftState } from '@thirty-west/core/simulator';
import { secondsInHour } from 'date-fns/constants';

import { createNodeRouteFinder } from '../node/createNodeRouteFinder.ts';
import { openNavDatabase } from '../node/openNavDatabase.ts';

const LONDON_TO_PARIS = { dep: 'EGLL', dest: 'LFPG', aircraftId: 'A320' };
const SEA_LEVEL_SPEED_KT = 170;
const SPEED_GAIN_KT_PER_FT = 0.01;

/** The route that the app generates for these inputs, so that the aircraft flies a developer's plan. */
export async function planSampleFlight({
  dep: depIcao,
  dest: destIcao,
  aircraftId,
}: Pick<FlightPlan, 'dep' | 'dest' | 'aircraftId'>): Promise<FlightInput> {
  const navDatabase = openNavDatabase();
  const routeFinder = createNodeRouteFinder(navDatabase);
  const dep = await navDatabase.getAirport(depIcao);
  const dest = await navDatabase.getAirport(destIcao);
  if (!dep || !dest) throw new Error(`Unknown depIcao ${depIcao} or destIcao ${destIcao}`);

  const request = { dep, dest, rules: 'IFR', aircraft: getAircraft(aircraftId) } as const;
  const cruiseFt = await routeFinder.computeDefaultCruiseFt(request);
  const waypoints = await routeFinder.findRoute({ ...request, routeType: 'AIRWAY', cruiseFt });
  return { aircraftId, cruiseFt, airports: { dep, dest, alternate: null }, waypoints, winds: null };
}

/** The aircraft's state for each second from take-off to landing. */
export function listFlightStates(flight: FlightInput): AircraftState[] {
  const { cruiseKtas } = getAircraft(flight.aircraftId);
  const profile = computeFlightProfile(flight);

  const states: AircraftState[] = [];
  let position: Position = flight.airports.dep;
  let flownNm = 0;
  for (const waypoint of flight.waypoints) {
    while (computeDistanceNm(position, waypoint) > cruiseKtas / secondsInHour) {
      const altFt = sampleProfile(profile, flownNm).altitudeFt;
      const hdgDeg = computeTrueCourseDeg(position, waypoint);
      const gsKt = Math.min(SEA_LEVEL_SPEED_KT + altFt * SPEED_GAIN_KT_PER_FT, cruiseKtas);
      states.push({ lat: position.lat, lon: position.lon, altFt, hdgDeg, gsKt });
      position = offsetPosition(position, hdgDeg, gsKt / secondsInHour);
      flownNm += gsKt / secondsInHour;
    }
  }
  return states;
}

/** Flies EGLL to LFPG in real time, from mid-flight and then repeatedly. Returns the stop function. */
export async function playSampleFlight(
  onState: (state: AircraftState) => void,
): Promise<() => void> {
  const states = listFlightStates(await planSampleFlight(LONDON_TO_PARIS));
  let index = Math.floor(states.length / 3);
  const timer = setInterval(() => {
    onState(states[index] as AircraftState);
    index = (index + 1) % states.length;
  }, 1000);
  return () => clearInterval(timer);
}
