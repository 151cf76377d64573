import { millisecondsInHour } from 'date-fns/constants';

import { computeFlightProfile, type FlightInput } from '../flight/index.ts';
import {
  computeDistanceNm,
  computeTrueCourseDeg,
  listLegs,
  offsetPosition,
  RADIANS_PER_DEGREE,
  type Position,
} from '../geo/index.ts';
import { computeGroundSpeedKt } from '../profile/index.ts';
import { MINUTES_PER_HOUR } from '../units/index.ts';
import type { LegWind, RouteWinds, WindForecast, WindVector } from './wind.ts';

/** About one sample for each cell of the 1° grid. */
const MAX_STEP_NM = 60;

/** A short part of one leg, described at its midpoint. */
interface RouteStep {
  legIndex: number;
  position: Position;
  trueCourseDeg: number;
  altitudeFt: number;
  distanceNm: number;
  trueAirspeedKt: number;
}

/** Altitudes come from the still-air profile: wind moves the top of climb by only a few miles. */
function listRouteSteps(input: FlightInput): RouteStep[] {
  let routeNm = 0;
  const legs = listLegs(input.waypoints).map(([from, to]) => {
    const startNm = routeNm;
    routeNm += computeDistanceNm(from, to);
    return { from, to, startNm, courseDeg: computeTrueCourseDeg(from, to) };
  });

  return computeFlightProfile({ ...input, winds: null }).segments.flatMap((segment) => {
    const { legIndex, startNm, endNm, startAltFt, endAltFt, durationMin } = segment;
    const leg = legs[legIndex]!;
    const segmentNm = endNm - startNm;
    const stepCount = Math.ceil(segmentNm / MAX_STEP_NM);
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      const fraction = (stepIndex + 0.5) / stepCount;
      const alongLegNm = startNm + segmentNm * fraction - leg.startNm;
      const position = offsetPosition(leg.from, leg.courseDeg, alongLegNm);
      return {
        legIndex,
        position,
        trueCourseDeg: computeTrueCourseDeg(position, leg.to),
        altitudeFt: startAltFt + (endAltFt - startAltFt) * fraction,
        distanceNm: segmentNm / stepCount,
        trueAirspeedKt: (segmentNm / durationMin) * MINUTES_PER_HOUR,
      };
    });
  });
}

/** A positive `crosswindKt` blows from the left of the course. */
export function resolveWind({ eastKt, northKt }: WindVector, trueCourseDeg: number): LegWind {
  const sin = Math.sin(trueCourseDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(trueCourseDeg * RADIANS_PER_DEGREE);
  return { tailwindKt: eastKt * sin + northKt * cos, crosswindKt: eastKt * cos - northKt * sin };
}

interface TimedWind {
  wind: LegWind;
  hours: number;
}

/** Crosswind from either side costs speed, so its magnitude is a root mean square. */
function averageWinds(samples: TimedWind[]): LegWind {
  const totalHours = samples.reduce((sum, { hours }) => sum + hours, 0);
  const computeMean = (getValue: (wind: LegWind) => number): number =>
    samples.reduce((mean, { wind, hours }) => mean + (getValue(wind) * hours) / totalHours, 0);
  const side = computeMean(({ crosswindKt }) => crosswindKt) < 0 ? -1 : 1;
  return {
    tailwindKt: computeMean(({ tailwindKt }) => tailwindKt),
    crosswindKt: side * Math.sqrt(computeMean(({ crosswindKt }) => crosswindKt ** 2)),
  };
}

/**
 * Flies the route through `forecast` and returns the mean wind on each leg, or null if any part
 * of the flight lies outside the forecast's area or hours. `input.winds` is ignored.
 */
export function computeRouteWinds(
  input: FlightInput,
  departAt: Date,
  forecast: WindForecast,
): RouteWinds | null {
  const samplesByLeg = input.waypoints.slice(1).map((): TimedWind[] => []);
  let timeMs = departAt.getTime();
  for (const step of listRouteSteps(input)) {
    const vector = forecast.sampleWind(step.position, step.altitudeFt, timeMs);
    if (!vector) return null;
    const wind = resolveWind(vector, step.trueCourseDeg);
    const hours = step.distanceNm / computeGroundSpeedKt(step.trueAirspeedKt, wind);
    samplesByLeg[step.legIndex]?.push({ wind, hours });
    timeMs += hours * millisecondsInHour;
  }
  return { issuedAt: forecast.issuedAt, legs: samplesByLeg.map(averageWinds) };
}
