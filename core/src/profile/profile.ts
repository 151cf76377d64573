import { MINUTES_PER_HOUR } from '../units/index.ts';
import { computeGroundSpeedKt } from './groundSpeed.ts';
import {
  computeVerticalLimits,
  type ProfileInput,
  type ProfileLeg,
  type VerticalLimits,
} from './verticalLimits.ts';

export const FLIGHT_PHASES = ['climb', 'cruise', 'descent'] as const;
export type FlightPhase = (typeof FLIGHT_PHASES)[number];

/** The part of one leg that is flown in one phase. */
export interface FlownSegment {
  phase: FlightPhase;
  legIndex: number;
  startNm: number;
  endNm: number;
  startAltFt: number;
  endAltFt: number;
  durationMin: number;
}

export interface Profile extends VerticalLimits {
  /** In flying order. Time, fuel and every waypoint's altitude derive from this list. */
  segments: FlownSegment[];
}

interface PhaseSpan extends Omit<FlownSegment, 'legIndex' | 'durationMin'> {
  trueAirspeedKt: number;
  /** Null in cruise. */
  verticalSpeedFpm: number | null;
}

type LegPart = Pick<FlownSegment, 'legIndex' | 'startNm' | 'endNm' | 'durationMin'>;

function intersectLegs(legs: ProfileLeg[], span: PhaseSpan): LegPart[] {
  const parts: LegPart[] = [];
  let legStartNm = 0;
  legs.forEach(({ distanceNm, wind }, legIndex) => {
    const startNm = Math.max(legStartNm, span.startNm);
    const endNm = Math.min(legStartNm + distanceNm, span.endNm);
    legStartNm += distanceNm;
    if (endNm <= startNm) return;
    const hours = (endNm - startNm) / computeGroundSpeedKt(span.trueAirspeedKt, wind);
    parts.push({ legIndex, startNm, endNm, durationMin: hours * MINUTES_PER_HOUR });
  });
  return parts;
}

function flyPhase(legs: ProfileLeg[], span: PhaseSpan): FlownSegment[] {
  const { phase, startNm, endNm, startAltFt, endAltFt, verticalSpeedFpm } = span;
  const parts = intersectLegs(legs, span);
  const alongRouteMin = sumDurationMin(parts);
  const heightFt = endAltFt - startAltFt;
  // The two differ only when the route is too short for the airports' difference in elevation,
  // and the aircraft must circle to gain or lose the height.
  const phaseMin = verticalSpeedFpm ? Math.abs(heightFt) / verticalSpeedFpm : alongRouteMin;
  if (parts.length === 0 && phaseMin > 0) {
    const legIndex = phase === 'climb' ? 0 : legs.length - 1;
    return [{ phase, legIndex, startNm, endNm, startAltFt, endAltFt, durationMin: phaseMin }];
  }

  let elapsedMin = 0;
  return parts.map((part) => {
    const startFraction = elapsedMin / alongRouteMin;
    elapsedMin += part.durationMin;
    return {
      ...part,
      phase,
      startAltFt: startAltFt + heightFt * startFraction,
      endAltFt: startAltFt + heightFt * (elapsedMin / alongRouteMin),
      durationMin: phaseMin * (part.durationMin / alongRouteMin),
    };
  });
}

export function sumDurationMin(segments: readonly { durationMin: number }[]): number {
  return segments.reduce((sum, { durationMin }) => sum + durationMin, 0);
}

export function computeProfile(input: ProfileInput): Profile {
  const { aircraft, legs, depElevationFt, destElevationFt } = input;
  const limits = computeVerticalLimits(input);
  const { distanceNm, peakFt, topOfClimbNm, topOfDescentNm } = limits;
  const spans: PhaseSpan[] = [
    {
      phase: 'climb',
      startNm: 0,
      endNm: topOfClimbNm,
      startAltFt: depElevationFt,
      endAltFt: peakFt,
      trueAirspeedKt: aircraft.climbKtas,
      verticalSpeedFpm: aircraft.climbFpm,
    },
    {
      phase: 'cruise',
      startNm: topOfClimbNm,
      endNm: topOfDescentNm,
      startAltFt: peakFt,
      endAltFt: peakFt,
      trueAirspeedKt: aircraft.cruiseKtas,
      verticalSpeedFpm: null,
    },
    {
      phase: 'descent',
      startNm: topOfDescentNm,
      endNm: distanceNm,
      startAltFt: peakFt,
      endAltFt: destElevationFt,
      trueAirspeedKt: aircraft.descentKtas,
      verticalSpeedFpm: aircraft.descentFpm,
    },
  ];
  return { ...limits, segments: spans.flatMap((span) => flyPhase(legs, span)) };
}

export interface ProfileSample {
  altitudeFt: number;
  elapsedMin: number;
}

/** The altitude and the time since take-off at `distanceNm` along the route. */
export function sampleProfile({ segments, peakFt }: Profile, distanceNm: number): ProfileSample {
  let elapsedMin = 0;
  for (const { startNm, endNm, startAltFt, endAltFt, durationMin } of segments) {
    if (distanceNm < endNm) {
      const fraction = (distanceNm - startNm) / (endNm - startNm);
      return {
        altitudeFt: startAltFt + (endAltFt - startAltFt) * fraction,
        elapsedMin: elapsedMin + durationMin * fraction,
      };
    }
    elapsedMin += durationMin;
  }
  return { altitudeFt: segments.at(-1)?.endAltFt ?? peakFt, elapsedMin };
}
