import { getAircraft, type AircraftType } from '../aircraft/index.ts';
import {
  computeFuelResult,
  computeTripFuel,
  type FuelResult,
  type ReservePolicy,
  type TripFuel,
} from '../fuel/index.ts';
import { computeDistanceNm, computeLegDistancesNm } from '../geo/index.ts';
import type { AirportSummary } from '../navdata/index.ts';
import { computeProfile, sumDurationMin, type Profile } from '../profile/index.ts';
import type { RoutePoint } from '../route/index.ts';
import type { RouteWinds } from '../wind/index.ts';

/** The inputs that determine how a plan is flown. A `FlightPlan` satisfies it. */
export interface FlightInput {
  aircraftId: string;
  cruiseFt: number;
  airports: { dep: AirportSummary; dest: AirportSummary; alternate: AirportSummary | null };
  waypoints: readonly RoutePoint[];
  winds: RouteWinds | null;
}

/** Everything that is derived from a plan. Never stored. */
export interface Flight {
  aircraft: AircraftType;
  waypoints: readonly RoutePoint[];
  profile: Profile;
  trip: TripFuel;
  fuel: FuelResult;
  /** Weighted by time; null in still air. */
  meanTailwindKt: number | null;
}

export function computeFlightProfile(input: FlightInput): Profile {
  const { aircraftId, cruiseFt, airports, waypoints, winds } = input;
  return computeProfile({
    aircraft: getAircraft(aircraftId),
    cruiseFt,
    depElevationFt: airports.dep.elevationFt,
    destElevationFt: airports.dest.elevationFt,
    legs: computeLegDistancesNm(waypoints).map((distanceNm, legIndex) => ({
      distanceNm,
      wind: winds?.legs[legIndex],
    })),
  });
}

function computeMeanTailwindKt({ segments }: Profile, winds: RouteWinds): number {
  const totalMin = sumDurationMin(segments);
  return segments.reduce(
    (mean, { legIndex, durationMin }) =>
      mean + ((winds.legs[legIndex]?.tailwindKt ?? 0) * durationMin) / totalMin,
    0,
  );
}

export function computeFlight(input: FlightInput, policy: ReservePolicy): Flight {
  const { dest, alternate } = input.airports;
  const aircraft = getAircraft(input.aircraftId);
  const profile = computeFlightProfile(input);
  const trip = computeTripFuel(aircraft, profile.segments);
  const eteMin = sumDurationMin(profile.segments);
  const alternateNm = alternate ? computeDistanceNm(dest, alternate) : 0;
  return {
    aircraft,
    waypoints: input.waypoints,
    profile,
    trip,
    fuel: computeFuelResult({ aircraft, tripKg: trip.fuelKg, eteMin, alternateNm }, policy),
    meanTailwindKt: input.winds && computeMeanTailwindKt(profile, input.winds),
  };
}
