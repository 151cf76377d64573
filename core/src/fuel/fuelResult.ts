import type { AircraftType } from '../aircraft/index.ts';
import type { Settings } from '../settings/index.ts';
import { MINUTES_PER_HOUR } from '../units/index.ts';

export type ReservePolicy = Pick<Settings, 'contingencyPct' | 'reserveMin'>;

export interface FuelResult {
  taxiKg: number;
  tripKg: number;
  contingencyKg: number;
  alternateKg: number;
  reserveKg: number;
  totalKg: number;
  eteMin: number;
}

interface FuelInput {
  aircraft: AircraftType;
  tripKg: number;
  eteMin: number;
  /** The direct distance from the destination to the alternate; 0 without one. */
  alternateNm: number;
}

export function computeFuelResult(input: FuelInput, policy: ReservePolicy): FuelResult {
  const { aircraft, tripKg, eteMin, alternateNm } = input;
  const { taxiKg, burnCruiseKgh, cruiseKtas } = aircraft;
  const contingencyKg = (tripKg * policy.contingencyPct) / 100;
  const alternateKg = (alternateNm / cruiseKtas) * burnCruiseKgh;
  const reserveKg = (burnCruiseKgh * policy.reserveMin) / MINUTES_PER_HOUR;
  const totalKg = taxiKg + tripKg + contingencyKg + alternateKg + reserveKg;
  return { taxiKg, tripKg, contingencyKg, alternateKg, reserveKg, totalKg, eteMin };
}
