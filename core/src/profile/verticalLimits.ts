import type { AircraftType } from '../aircraft/index.ts';
import { MINUTES_PER_HOUR } from '../units/index.ts';
import type { LegWind } from '../wind/index.ts';
import { computeGroundSpeedKt } from './groundSpeed.ts';

export interface ProfileLeg {
  distanceNm: number;
  wind: LegWind | undefined;
}

export interface ProfileInput {
  aircraft: AircraftType;
  cruiseFt: number;
  depElevationFt: number;
  destElevationFt: number;
  legs: ProfileLeg[];
}

export interface VerticalLimits {
  distanceNm: number;
  /** Below the cruise altitude when climb and descent meet before it. */
  peakFt: number;
  topOfClimbNm: number;
  topOfDescentNm: number;
}

const BISECTION_STEP_COUNT = 40;

/** The distance flown in `durationMin` from the start of `legs`, in still air past their end. */
function computeReachNm(legs: ProfileLeg[], trueAirspeedKt: number, durationMin: number): number {
  let reachNm = 0;
  let remainingHours = durationMin / MINUTES_PER_HOUR;
  for (const { distanceNm, wind } of legs) {
    const groundSpeedKt = computeGroundSpeedKt(trueAirspeedKt, wind);
    if (remainingHours * groundSpeedKt <= distanceNm)
      return reachNm + remainingHours * groundSpeedKt;
    reachNm += distanceNm;
    remainingHours -= distanceNm / groundSpeedKt;
  }
  return reachNm + remainingHours * trueAirspeedKt;
}

export function computeVerticalLimits(input: ProfileInput): VerticalLimits {
  const { aircraft, legs, depElevationFt, destElevationFt } = input;
  const reversedLegs = [...legs].reverse();
  const distanceNm = legs.reduce((sum, leg) => sum + leg.distanceNm, 0);
  const computeClimbNm = (altitudeFt: number): number =>
    computeReachNm(legs, aircraft.climbKtas, (altitudeFt - depElevationFt) / aircraft.climbFpm);
  const computeDescentNm = (altitudeFt: number): number =>
    computeReachNm(
      reversedLegs,
      aircraft.descentKtas,
      (altitudeFt - destElevationFt) / aircraft.descentFpm,
    );
  const isReachable = (altitudeFt: number): boolean =>
    computeClimbNm(altitudeFt) <= distanceNm - computeDescentNm(altitudeFt);

  let lowFt = Math.max(depElevationFt, destElevationFt);
  let highFt = Math.max(input.cruiseFt, lowFt);
  if (isReachable(highFt)) {
    const topOfDescentNm = distanceNm - computeDescentNm(highFt);
    return { distanceNm, peakFt: highFt, topOfClimbNm: computeClimbNm(highFt), topOfDescentNm };
  }

  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middleFt = (lowFt + highFt) / 2;
    if (isReachable(middleFt)) lowFt = middleFt;
    else highFt = middleFt;
  }
  const peakNm = Math.min(computeClimbNm(lowFt), distanceNm);
  return { distanceNm, peakFt: lowFt, topOfClimbNm: peakNm, topOfDescentNm: peakNm };
}
