import type { CostModel } from './kernel/types.ts';

const MIN_DIRECT_FACTOR = 1.12;
const MAX_DIRECT_FACTOR = 1.5;
/** Reaching the airways takes a similar detour on any flight, which weighs more on a short one. */
const JOINING_ALLOWANCE_NM = 150;
const DIRECT_PENALTY_NM = 20;
const JOIN_PENALTY_NM = 8;
/** On a shorter flight the penalties shrink in proportion, or no airway would be worth joining. */
const FULL_PENALTY_DISTANCE_NM = 300;

/** The costs for a flight whose great circle is `distanceNm`. */
export function createCostModel(distanceNm: number): CostModel {
  const penaltyScale = Math.min(1, distanceNm / FULL_PENALTY_DISTANCE_NM);
  return {
    directFactor: Math.min(
      MAX_DIRECT_FACTOR,
      MIN_DIRECT_FACTOR + JOINING_ALLOWANCE_NM / distanceNm,
    ),
    directPenaltyNm: DIRECT_PENALTY_NM * penaltyScale,
    joinPenaltyNm: JOIN_PENALTY_NM * penaltyScale,
    allowsSharpTurns: false,
  };
}
