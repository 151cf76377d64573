import { getAircraft } from '@thirty-west/core/aircraft';
import {
  computeDistanceNm,
  computeLegDistancesNm,
  computeTrueCourseDeg,
  offsetPosition,
  type Position,
} from '@thirty-west/core/geo';
import { computeProfile, sampleProfile } from '@thirty-west/core/profile';
import type { AircraftState } from '@thirty-west/core/simulator';
import { secondsInHour } from 'date-fns/constants';

const LOW_ALTITUDE_SPEED_KT = 170;
const SPEED_GAIN_KT_PER_FT = 0.01;

interface SampleFlight {
  aircraftId: string;
  cruiseFt: number;
  depElevationFt: number;
  destElevationFt: number;
  route: [Position, ...Position[]];
}

/** The route that the app generates for these inputs, so that the aircraft flies a developer's plan. */
const EGLL_TO_LFPG: SampleFlight = {
  aircraftId: 'A320',
  cruiseFt: 25_000,
  depElevationFt: 83,
  destElevationFt: 392,
  route: [
    { lat: 51.4706, lon: -0.4619 },
    { lat: 49.0097, lon: 2.5478 },
  ],
};

/** The aircraft's state for each second from take-off to landing. */
export function listFlightStates({
  aircraftId,
  route,
  ...altitudes
}: SampleFlight): AircraftState[] {
  const aircraft = getAircraft(aircraftId);
  const legs = computeLegDistancesNm(route).map((distanceNm) => ({ distanceNm, wind: undefined }));
  const profile = computeProfile({ aircraft, legs, ...altitudes });

  const states: AircraftState[] = [];
  let [position] = route;
  let flownNm = 0;
  for (const waypoint of route) {
    while (computeDistanceNm(position, waypoint) > aircraft.cruiseKtas / secondsInHour) {
      const altFt = sampleProfile(profile, flownNm).altitudeFt;
      const hdgDeg = computeTrueCourseDeg(position, waypoint);
      const gsKt = Math.min(
        LOW_ALTITUDE_SPEED_KT + altFt * SPEED_GAIN_KT_PER_FT,
        aircraft.cruiseKtas,
      );
      states.push({ lat: position.lat, lon: position.lon, altFt, hdgDeg, gsKt });
      position = offsetPosition(position, hdgDeg, gsKt / secondsInHour);
      flownNm += gsKt / secondsInHour;
    }
  }
  return states;
}

/** Flies London to Paris in real time, from cruise and then repeatedly. Returns the stop function. */
export function playSampleFlight(onState: (state: AircraftState) => void): () => void {
  const states = listFlightStates(EGLL_TO_LFPG);
  let index = Math.floor(states.length / 3);
  const timer = setInterval(() => {
    onState(states[index] as AircraftState);
    index = (index + 1) % states.length;
  }, 1000);
  return () => clearInterval(timer);
}
