import { z } from 'zod';

export const AIRCRAFT_CATEGORIES = ['piston', 'turboprop', 'jet', 'airliner'] as const;
export type AircraftCategory = (typeof AIRCRAFT_CATEGORIES)[number];

const positive = z.number().positive();

/** Climb and descent figures are means over the whole phase. */
export const aircraftTypeSchema = z.object({
  /** The ICAO type designator. */
  id: z.string(),
  name: z.string(),
  category: z.enum(AIRCRAFT_CATEGORIES),
  cruiseKtas: positive,
  cruiseMach: positive.nullable(),
  typicalCruiseFt: positive,
  climbFpm: positive,
  climbKtas: positive,
  descentFpm: positive,
  descentKtas: positive,
  ceilingFt: positive,
  burnClimbKgh: positive,
  burnCruiseKgh: positive,
  burnDescentKgh: positive,
  taxiKg: positive,
  maxFuelKg: positive,
  maxRangeNm: positive,
  oewKg: positive,
  mtowKg: positive,
  maxPayloadKg: positive,
  /** The mass at which the burns hold. */
  refMassKg: positive,
});
export type AircraftType = z.infer<typeof aircraftTypeSchema>;
