import type { CostModel } from './kernel/types.ts';

const LONG_HAUL_DIRECT_FACTOR = 1.12;
const MAX_DIRECT_FACTOR = 2;
/** Joining and leaving the airways costs about the same on any flight, however short. */
const JOINING_ALLOWANCE_NM = 150;

/** The costs for a flight whose great circle is `distanceNm`. */
export function createCostModel(distanceNm: number): CostModel {
  return {
    directFactor: Math.min(
      MAX_DIRECT_FACTOR,
      LONG_HAUL_DIRECT_FACTOR + JOINING_ALLOWANCE_NM / distanceNm,
    ),
    directPenaltyNm: 20,
    joinPenaltyNm: 8,
    allowsSharpTurns: false,
  };
}
