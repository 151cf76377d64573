import type { AircraftType } from '../aircraft/index.ts';
import {
  FLIGHT_PHASES,
  sumDurationMin,
  type FlightPhase,
  type FlownSegment,
} from '../profile/index.ts';
import { MINUTES_PER_HOUR } from '../units/index.ts';

/** The share of the maximum payload that the catalogue's burns assume. */
export const LOAD_FACTOR = 0.7;

export type PhaseBurnsKgh = Record<FlightPhase, number>;

export interface PhaseFuel {
  phase: FlightPhase;
  durationMin: number;
  fuelKg: number;
}

export interface TripFuel {
  burnsKgh: PhaseBurnsKgh;
  phases: PhaseFuel[];
  fuelKg: number;
  payloadKg: number;
}

export function sumFuelKg(segments: readonly FlownSegment[], burnsKgh: PhaseBurnsKgh): number {
  return segments.reduce(
    (sum, { phase, durationMin }) => sum + (durationMin / MINUTES_PER_HOUR) * burnsKgh[phase],
    0,
  );
}

function scaleBurns(aircraft: AircraftType, factor: number): PhaseBurnsKgh {
  return {
    climb: aircraft.burnClimbKgh * factor,
    cruise: aircraft.burnCruiseKgh * factor,
    descent: aircraft.burnDescentKgh * factor,
  };
}

/**
 * An airliner's burn is proportional to its mean mass: the landing mass plus half the trip fuel.
 * The trip fuel itself scales with the factor, which this closed form solves for.
 */
function computeWeightFactor(
  aircraft: AircraftType,
  payloadKg: number,
  tableFuelKg: number,
): number {
  if (aircraft.category !== 'airliner') return 1;
  const oneHourFuelKg = aircraft.burnCruiseKgh;
  const landingMassKg = aircraft.oewKg + payloadKg + oneHourFuelKg;
  return landingMassKg / (aircraft.refMassKg - Math.min(tableFuelKg, aircraft.maxFuelKg) / 2);
}

export function computeTripFuel(
  aircraft: AircraftType,
  segments: readonly FlownSegment[],
): TripFuel {
  const payloadKg = aircraft.maxPayloadKg * LOAD_FACTOR;
  const tableFuelKg = sumFuelKg(segments, scaleBurns(aircraft, 1));
  const burnsKgh = scaleBurns(aircraft, computeWeightFactor(aircraft, payloadKg, tableFuelKg));
  const phases = FLIGHT_PHASES.map((phase) => {
    const phaseSegments = segments.filter((segment) => segment.phase === phase);
    return {
      phase,
      durationMin: sumDurationMin(phaseSegments),
      fuelKg: sumFuelKg(phaseSegments, burnsKgh),
    };
  });
  return { burnsKgh, phases, fuelKg: sumFuelKg(segments, burnsKgh), payloadKg };
}
